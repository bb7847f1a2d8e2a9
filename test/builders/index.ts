export * from './addHistory';
export * from './buildDailyActivities';
export * from './buildUserData';
