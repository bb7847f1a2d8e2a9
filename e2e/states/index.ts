import { activitiesStates } from './activitiesStates';
import { editorStates } from './editorStates';
import { launchStates } from './launchStates';
import { settingsStates } from './settingsStates';
import { todayStates } from './todayStates';

export { swipeStates } from './activitiesStates';

export const screenStates = {
  ...launchStates,
  ...todayStates,
  ...editorStates,
  ...activitiesStates,
  ...settingsStates,
};
