export * from './describeEntryUpdate';
export * from './formatLibraryExport';
export * from './importedEntry';
export { LibraryFileError } from './importErrors';
export type { DateOrder } from './parseDateText';
export * from './parseLibraryExport';
export * from './planLibraryImport';
export * from './mergeListEntries';
export * from './mergeImportedEntry';
