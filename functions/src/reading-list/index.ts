export { onListedBookUpdated } from './onListedBookUpdated';
export { onListEntryWritten } from './onListEntryWritten';
