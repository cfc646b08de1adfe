export { awardStarsOnListEntryWritten } from './awardStarsOnListEntryWritten';
