export { ADD_BUTTON_CLEARANCE, AddActivityButton } from './AddActivityButton';
export { NoActivitiesState } from './NoActivitiesState';
