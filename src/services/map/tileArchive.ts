// An archive is a sequence of records. Each has a header of four big-endian 32-bit integers (zoom,
// x, y and the image's byte length) and then a PNG image, which is compressed already.

/** PNG images by `zoom/x/y`. */
export type TileImages = Map<string, Uint8Array>;

const FIELD_SIZE = 4;
const HEADER_SIZE = 4 * FIELD_SIZE;

export function serializeTileArchive(images: TileImages): Uint8Array {
  const byteLength = [...images.values()].reduce(
    (sum, { length }) => sum + HEADER_SIZE + length,
    0,
  );
  const archive = new Uint8Array(byteLength);
  const view = new DataView(archive.buffer);
  let offset = 0;
  for (const [tilePath, image] of images) {
    const fields = [...tilePath.split('/').map(Number), image.length];
    fields.forEach((value, index) => view.setUint32(offset + index * FIELD_SIZE, value));
    archive.set(image, offset + HEADER_SIZE);
    offset += HEADER_SIZE + image.length;
  }
  return archive;
}

/** The images are views of `archive`, not copies. Throws a RangeError for a malformed archive. */
export function parseTileArchive(archive: Uint8Array): TileImages {
  const view = new DataView(archive.buffer, archive.byteOffset, archive.length);
  const images: TileImages = new Map();
  let offset = 0;
  const readField = (index: number): number => view.getUint32(offset + index * FIELD_SIZE);
  do {
    const imageOffset = offset + HEADER_SIZE;
    const endOffset = imageOffset + readField(3);
    if (endOffset === imageOffset || endOffset > archive.length) {
      throw new RangeError(`the tile at offset ${offset} has an invalid length of ${readField(3)}`);
    }
    const tilePath = `${readField(0)}/${readField(1)}/${readField(2)}`;
    images.set(tilePath, archive.subarray(imageOffset, endOffset));
    offset = endOffset;
  } while (offset < archive.length);
  return images;
}
