import {
  LibraryFileError,
  MAX_IMPORT_FILE_BYTES,
  MAX_IMPORT_FILE_MEGABYTES,
} from '@inkgrove/domain';

import { createId } from '@/lib/createId';
import type { FileService } from '@/services/files/FileService';

export interface LibraryFile {
  /** Differs for each pick, also of the same file. */
  id: string;
  name: string;
  text: string;
}

/** Returns null when the reader cancels. A file over the limit is rejected before it is read. */
export async function pickLibraryFile(files: FileService): Promise<LibraryFile | null> {
  const file = await files.pickFile();
  if (file === null) {
    return null;
  }
  if (file.sizeInBytes > MAX_IMPORT_FILE_BYTES) {
    throw new LibraryFileError(
      `This file is larger than ${MAX_IMPORT_FILE_MEGABYTES} MB, the most Inkgrove can import.`,
    );
  }
  return { id: createId(), name: file.name, text: await file.readText() };
}
