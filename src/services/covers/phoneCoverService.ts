import { Directory, File, Paths } from 'expo-file-system';

import type { CoverService } from './CoverService';
import { encodeCover } from './encodeCover';
import { pickPhoto } from './pickPhoto';

/** Not the cache directory: the system could purge a cover that still waits for its upload. */
function getCoverDirectory(): Directory {
  return new Directory(Paths.document, 'covers');
}

function getCoverFile(coverKey: string): File {
  return new File(getCoverDirectory(), `${coverKey}.jpg`);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export const phoneCoverService: CoverService = {
  pickPhoto,
  encodeCover,
  async saveCover(coverKey, jpegBase64) {
    getCoverDirectory().create({ idempotent: true });
    getCoverFile(coverKey).write(jpegBase64, { encoding: 'base64' });
  },
  async readCover(coverKey) {
    const file = getCoverFile(coverKey);
    return file.exists ? file.base64() : null;
  },
  async findCoverUri(coverKey) {
    const file = getCoverFile(coverKey);
    return file.exists ? file.uri : null;
  },
  async deleteCover(coverKey) {
    deleteIfPresent(getCoverFile(coverKey));
  },
  async clearCovers() {
    deleteIfPresent(getCoverDirectory());
  },
};
