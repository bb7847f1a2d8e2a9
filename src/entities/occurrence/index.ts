export * from './occurrence';
export { HISTORY_DAY_COUNT } from './pruneHistory';
export * from './queries';
export { reconcileOccurrences } from './reconcileOccurrences';
export { completeOccurrence, reopenOccurrence, snoozeOccurrence } from './transitions';
