export * from './healthStore';
export * from './reminderHealth';
