export * from './createUserDataStore';
export * from './hooks';
export { parseUserData, type ParseFailure } from './parseUserData';
export * from './updaters';
export {
  createEmptyUserData,
  getOccurrenceActivity,
  USER_DATA_STORAGE_KEY,
  type UserData,
} from './userData';
