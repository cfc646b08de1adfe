export const DELETED_READER_HANDLE = 'Deleted reader';
