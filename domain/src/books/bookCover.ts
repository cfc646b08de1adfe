import { z } from 'zod';

export const COVER_WIDTH_PIXELS = 600;
export const MAX_COVER_HEIGHT_PIXELS = 1000;
export const MAX_COVER_PHOTO_MEGABYTES = 5;
export const MAX_ENTRY_COVERS_PER_DAY = 200;
/** Keeps a cover document under Firestore's 1 MiB. */
export const MAX_COVER_BASE64_LENGTH = 900_000;

const MAX_COVER_PHOTO_BYTES = MAX_COVER_PHOTO_MEGABYTES * 1024 * 1024;
// An iPhone's library returns its own photos as HEIC.
const COVER_PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/heic', 'image/heif'];

/** A `bookCovers/{bookId}` document. */
export const bookCoverSchema = z.object({
  jpegBase64: z.string().min(1).max(MAX_COVER_BASE64_LENGTH),
});
export type BookCover = z.infer<typeof bookCoverSchema>;

/** An `entryCovers/{entryId}` document: a reader's own photo, which only that reader can see. */
export const entryCoverSchema = bookCoverSchema.extend({
  /** The entry's `ownCoverId` for this photo. */
  coverId: z.string(),
});

export interface PhotoMetadata {
  mimeType: string;
  byteCount: number;
}

/** Returns why a photo cannot become a cover, or null when it can. */
export function findCoverPhotoError(photo: PhotoMetadata): 'unsupported_type' | 'too_large' | null {
  if (!COVER_PHOTO_TYPES.includes(photo.mimeType.toLowerCase())) return 'unsupported_type';
  return photo.byteCount > MAX_COVER_PHOTO_BYTES ? 'too_large' : null;
}

export function createJpegDataUri(jpegBase64: string): string {
  return `data:image/jpeg;base64,${jpegBase64}`;
}
