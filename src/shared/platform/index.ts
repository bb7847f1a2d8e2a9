export { PlatformContext, usePlatform } from './context';
export type * from './fileTransfer';
export type * from './homeWidget';
export { latestReleaseSchema, type LatestRelease } from './latestRelease';
export type * from './reminderScheduler';
export type * from './services';
export type * from './systemSettings';
