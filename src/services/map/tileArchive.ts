// An archive starts with its tile count and a directory, which has three little-endian 32-bit
// integers for each tile in the order of their ids: the id, and the offset and length of its PNG
// image. Identical images, such as open sea, are stored once.

import { getTileId, type TileAddress } from '@inkgrove/domain';

export interface TileArchive {
  /** Returns the tile that the map shows at `tile`: itself, a parent that it enlarges, or null. */
  findStoredTile(tile: TileAddress): TileAddress | null;
  /** Throws a RangeError for a tile that is not stored. */
  readImage(tile: TileAddress): Uint8Array;
  /** Returns the input of `serializeTileArchive`. */
  readAllImages(): Map<number, Uint8Array>;
}

/** Returns up to `length` bytes of the archive, starting at `offset`. */
export type ByteReader = (offset: number, length: number) => Uint8Array;

const FIELD_SIZE = 4;
const ENTRY_SIZE = 3 * FIELD_SIZE;
/** react-native-maps looks this many levels up for a tile to enlarge. */
const MAX_PARENT_DEPTH = 3;

/** Tiles that share one image object are stored once. */
export function serializeTileArchive(imagesByTileId: Map<number, Uint8Array>): Uint8Array {
  const entries = [...imagesByTileId].sort(([firstId], [secondId]) => firstId - secondId);
  const offsetsByImage = new Map<Uint8Array, number>();
  let byteLength = FIELD_SIZE + entries.length * ENTRY_SIZE;
  for (const image of new Set(entries.map(([, entryImage]) => entryImage))) {
    offsetsByImage.set(image, byteLength);
    byteLength += image.length;
  }

  const archive = new Uint8Array(byteLength);
  const view = new DataView(archive.buffer);
  const fields = entries.flatMap(([id, image]) => [
    id,
    offsetsByImage.get(image) ?? 0,
    image.length,
  ]);
  [entries.length, ...fields].forEach((value, index) =>
    view.setUint32(index * FIELD_SIZE, value, true),
  );
  offsetsByImage.forEach((offset, image) => archive.set(image, offset));
  return archive;
}

/** Reads the directory only. Throws a RangeError for a malformed archive. */
export function openTileArchive(readBytes: ByteReader): TileArchive {
  function readView(offset: number, length: number): DataView {
    const bytes = readBytes(offset, length);
    if (bytes.length !== length) {
      throw new RangeError(`expected ${length} bytes at offset ${offset}, got ${bytes.length}`);
    }
    return new DataView(bytes.buffer, bytes.byteOffset, length);
  }

  const tileCount = readView(0, FIELD_SIZE).getUint32(0, true);
  if (tileCount === 0) throw new RangeError('the tile archive has a tileCount of 0');
  const directory = readView(FIELD_SIZE, tileCount * ENTRY_SIZE);
  const readField = (entryIndex: number, fieldIndex: number): number =>
    directory.getUint32(entryIndex * ENTRY_SIZE + fieldIndex * FIELD_SIZE, true);

  function findEntryIndex(tile: TileAddress): number | null {
    const tileId = getTileId(tile);
    let [low, high] = [0, tileCount - 1];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (readField(middle, 0) < tileId) low = middle + 1;
      else high = middle;
    }
    return readField(low, 0) === tileId ? low : null;
  }

  function readEntryImage(entryIndex: number): Uint8Array {
    const view = readView(readField(entryIndex, 1), readField(entryIndex, 2));
    return new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
  }

  return {
    findStoredTile({ zoom, x, y }) {
      for (let depth = 0; depth <= Math.min(zoom, MAX_PARENT_DEPTH); depth++) {
        const tile = { zoom: zoom - depth, x: x >> depth, y: y >> depth };
        if (findEntryIndex(tile) !== null) return tile;
      }
      return null;
    },
    readImage(tile) {
      const entryIndex = findEntryIndex(tile);
      if (entryIndex === null) throw new RangeError(`tile ${JSON.stringify(tile)} is not stored`);
      return readEntryImage(entryIndex);
    },
    readAllImages() {
      const imagesByOffset = new Map<number, Uint8Array>();
      const imagesByTileId = new Map<number, Uint8Array>();
      for (let entryIndex = 0; entryIndex < tileCount; entryIndex++) {
        const offset = readField(entryIndex, 1);
        const image = imagesByOffset.get(offset) ?? readEntryImage(entryIndex);
        imagesByOffset.set(offset, image);
        imagesByTileId.set(readField(entryIndex, 0), image);
      }
      return imagesByTileId;
    },
  };
}

/** Opens an archive that is in memory. */
export function parseTileArchive(bytes: Uint8Array): TileArchive {
  return openTileArchive((offset, length) => bytes.subarray(offset, offset + length));
}
