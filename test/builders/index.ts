export * from './addHistory';
export * from './buildBenchmarkData';
export * from './buildDailyActivities';
export * from './buildUserData';
