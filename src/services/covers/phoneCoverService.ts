import { Directory, File, Paths } from 'expo-file-system';

import type { CoverService } from './CoverService';
import { encodeCover } from './encodeCover';
import { pickPhoto } from './pickPhoto';

/** Not the cache directory: the system could purge a cover that still waits for its upload. */
function getCoverDirectory(): Directory {
  return new Directory(Paths.document, 'covers');
}

function getCoverFile(bookId: string): File {
  return new File(getCoverDirectory(), `${bookId}.jpg`);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export const phoneCoverService: CoverService = {
  pickPhoto,
  encodeCover,
  async saveCover(bookId, jpegBase64) {
    getCoverDirectory().create({ idempotent: true });
    getCoverFile(bookId).write(jpegBase64, { encoding: 'base64' });
  },
  async readCover(bookId) {
    const file = getCoverFile(bookId);
    return file.exists ? file.base64() : null;
  },
  async findCoverUri(bookId) {
    const file = getCoverFile(bookId);
    return file.exists ? file.uri : null;
  },
  async deleteCover(bookId) {
    deleteIfPresent(getCoverFile(bookId));
  },
  async clearCovers() {
    deleteIfPresent(getCoverDirectory());
  },
};
