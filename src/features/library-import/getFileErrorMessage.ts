import { LibraryFileError } from '@inkgrove/domain';

export function getFileErrorMessage(error: unknown): string {
  return error instanceof LibraryFileError
    ? error.message
    : 'This file can’t be read. Save it as CSV (UTF-8) and choose it again.';
}
