import type { PhotoMetadata } from '@inkgrove/domain';

interface PickedPhoto extends PhotoMetadata {
  uri: string;
}

export type PhotoPickResult = PickedPhoto | 'cancelled' | 'permission_denied';

/** Picks and encodes cover photos, and keeps each in a file on the device, named by its key. */
export interface CoverService {
  pickPhoto(): Promise<PhotoPickResult>;
  /** Returns a base64 JPEG, 600 px wide and without EXIF. Rejects when the photo is corrupt. */
  encodeCover(photoUri: string): Promise<string>;
  saveCover(coverKey: string, jpegBase64: string): Promise<void>;
  /** Returns the saved JPEG as base64, or null. */
  readCover(coverKey: string): Promise<string | null>;
  /** Returns a URI that an `Image` can show, or null when no cover is saved. */
  findCoverUri(coverKey: string): Promise<string | null>;
  deleteCover(coverKey: string): Promise<void>;
  clearCovers(): Promise<void>;
}
