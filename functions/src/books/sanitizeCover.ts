import { type BookCover, COVER_WIDTH_PIXELS, MAX_COVER_HEIGHT_PIXELS } from '@inkgrove/domain';

import { createError } from '../lib/createError';

const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
/** Baseline, extended and progressive frames. */
const FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
/** EXIF and XMP, IPTC, and comments. */
const METADATA_MARKERS = [0xffe1, 0xffed, 0xfffe];
const MARKER_LENGTH = 2;
const FRAME_HEIGHT_OFFSET = 5;
const FRAME_WIDTH_OFFSET = 7;

/** Returns 0 past the end of `bytes`, which is no valid marker or size. */
function readUint16(bytes: Buffer, offset: number): number {
  return offset + 2 <= bytes.length ? bytes.readUInt16BE(offset) : 0;
}

/** Splits a JPEG into its segments; the last one holds the compressed image. */
function splitSegments(jpeg: Buffer): Buffer[] {
  const segments = [jpeg.subarray(0, MARKER_LENGTH)];
  let offset = MARKER_LENGTH;
  while (readUint16(jpeg, 0) === START_OF_IMAGE && jpeg[offset] === 0xff) {
    if (readUint16(jpeg, offset) === START_OF_SCAN) {
      return [...segments, jpeg.subarray(offset)];
    }
    const endOffset = offset + MARKER_LENGTH + readUint16(jpeg, offset + MARKER_LENGTH);
    segments.push(jpeg.subarray(offset, endOffset));
    offset = endOffset;
  }
  throw createError('invalid-argument', 'invalid_request', `cover is not a JPEG at byte ${offset}`);
}

/** Checks that a cover is a JPEG of the stored size, and returns it without its metadata. */
export function sanitizeCover({ jpegBase64 }: BookCover): BookCover {
  const segments = splitSegments(Buffer.from(jpegBase64, 'base64'));
  const frame = segments.find((segment) => FRAME_MARKERS.includes(readUint16(segment, 0)));
  const width = frame ? readUint16(frame, FRAME_WIDTH_OFFSET) : 0;
  const height = frame ? readUint16(frame, FRAME_HEIGHT_OFFSET) : 0;
  if (width !== COVER_WIDTH_PIXELS || height < 1 || height > MAX_COVER_HEIGHT_PIXELS) {
    throw createError(
      'invalid-argument',
      'invalid_request',
      `cover must be ${COVER_WIDTH_PIXELS} px wide and at most ${MAX_COVER_HEIGHT_PIXELS} px high, got ${width}x${height}`,
    );
  }
  const imageSegments = segments.filter(
    (segment) => !METADATA_MARKERS.includes(readUint16(segment, 0)),
  );
  return { jpegBase64: Buffer.concat(imageSegments).toString('base64') };
}
