export { OccurrenceList } from './OccurrenceList';
