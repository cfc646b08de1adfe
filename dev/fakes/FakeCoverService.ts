import { createJpegDataUri } from '@inkgrove/domain';

import type { CoverService, PhotoPickResult } from '@/services/covers/CoverService';

/** A plain grey JPEG of 600 by 8 pixels. */
export const SAMPLE_COVER_BASE64 =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAAIAlgBAREA/8QAFQABAQAAAAAAAAAAAAAAAAAAAAH/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/9oACAEBAAA/AIAAAAAAAAAAAAAAAAAAAAAAAAD/2Q==';

export const CORRUPT_PHOTO_URI = 'file:///photos/corrupt.jpg';

export class FakeCoverService implements CoverService {
  /** What the next `pickPhoto` call returns. */
  pickResult: PhotoPickResult = {
    uri: 'file:///photos/cover.heic',
    mimeType: 'image/heic',
    byteCount: 2_000_000,
  };

  readonly savedCovers = new Map<string, string>();

  async pickPhoto(): Promise<PhotoPickResult> {
    return this.pickResult;
  }

  async encodeCover(photoUri: string): Promise<string> {
    if (photoUri === CORRUPT_PHOTO_URI) {
      throw new Error(`${photoUri} cannot be decoded`);
    }
    return SAMPLE_COVER_BASE64;
  }

  async saveCover(coverKey: string, jpegBase64: string): Promise<void> {
    this.savedCovers.set(coverKey, jpegBase64);
  }

  async readCover(coverKey: string): Promise<string | null> {
    return this.savedCovers.get(coverKey) ?? null;
  }

  async findCoverUri(coverKey: string): Promise<string | null> {
    const jpegBase64 = this.savedCovers.get(coverKey);
    return jpegBase64 === undefined ? null : createJpegDataUri(jpegBase64);
  }

  async deleteCover(coverKey: string): Promise<void> {
    this.savedCovers.delete(coverKey);
  }

  async clearCovers(): Promise<void> {
    this.savedCovers.clear();
  }
}
