import { createJpegDataUri } from '@inkgrove/domain';

import type { CoverService } from '@/services/covers/CoverService';
import { encodeCover } from '@/services/covers/encodeCover';
import { pickPhoto } from '@/services/covers/pickPhoto';

import { previewSettingsStore } from './previewSettingsStore';

const CACHE_NAME = 'covers';

function getCacheKey(coverKey: string): string {
  return `/covers/${coverKey}`;
}

async function readCover(coverKey: string): Promise<string | null> {
  const response = await caches.match(getCacheKey(coverKey), { cacheName: CACHE_NAME });
  return response ? response.text() : null;
}

/** expo-file-system has no browser implementation, so covers are kept in Cache Storage. */
export const browserCoverService: CoverService = {
  async pickPhoto() {
    return previewSettingsStore.getState().isPhotoAccessDenied ? 'permission_denied' : pickPhoto();
  },
  encodeCover,
  readCover,
  async saveCover(coverKey, jpegBase64) {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(getCacheKey(coverKey), new Response(jpegBase64));
  },
  async findCoverUri(coverKey) {
    const jpegBase64 = await readCover(coverKey);
    return jpegBase64 === null ? null : createJpegDataUri(jpegBase64);
  },
  async deleteCover(coverKey) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(getCacheKey(coverKey));
  },
  async clearCovers() {
    await caches.delete(CACHE_NAME);
  },
};
