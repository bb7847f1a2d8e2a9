export { PauseMenuRow } from './PauseMenuRow';
export { PauseNotice } from './PauseNotice';
export { usePause } from './usePause';
