export { ADD_BUTTON_CLEARANCE, AddActivityButton } from './AddActivityButton';
export { AddFirstActivityButton, NoActivitiesState } from './NoActivitiesState';
