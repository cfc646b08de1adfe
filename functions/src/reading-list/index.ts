export { onListEntryWritten } from './onListEntryWritten';
