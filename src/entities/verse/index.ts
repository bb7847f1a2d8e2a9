export { attachPauseMarks, getDailyVerse } from './dailyVerse';
