import { getTileId } from '@inkgrove/domain';

import { parseTileArchive, serializeTileArchive } from './tileArchive';

const WORLD_TILE = { zoom: 0, x: 0, y: 0 };
const STREET_TILE = { zoom: 14, x: 16_383, y: 16_383 };
const IMAGES = new Map([
  [getTileId(STREET_TILE), Uint8Array.of(7)],
  [getTileId(WORLD_TILE), Uint8Array.from({ length: 70_000 }, (_, index) => index % 251)],
]);

test('an archive returns the images that were serialized', () => {
  expect(parseTileArchive(serializeTileArchive(IMAGES)).readAllImages()).toEqual(IMAGES);
});

test('an archive is read where it starts inside its buffer', () => {
  const bytes = Uint8Array.from([9, ...serializeTileArchive(IMAGES)]).subarray(1);

  expect(parseTileArchive(bytes).readImage(STREET_TILE)).toEqual(Uint8Array.of(7));
});

test('an image that several tiles share is stored once', () => {
  const image = new Uint8Array(1000);

  expect(serializeTileArchive(new Map([1, 2, 3].map((id) => [id, image])))).toHaveLength(1040);
});

test.each([
  [{ zoom: 3, x: 5, y: 2 }, WORLD_TILE],
  [{ zoom: 4, x: 5, y: 2 }, null],
  [STREET_TILE, STREET_TILE],
])('findStoredTile(%j) is %j', (tile, expectedTile) => {
  expect(parseTileArchive(serializeTileArchive(IMAGES)).findStoredTile(tile)).toEqual(expectedTile);
});

test.each([
  ['an empty file', new Uint8Array(0)],
  ['a file of zeros', new Uint8Array(160)],
  ['a truncated directory', serializeTileArchive(IMAGES).subarray(0, 20)],
  ['a truncated image', serializeTileArchive(IMAGES).subarray(0, -1)],
])('reading %s throws', (_, bytes) => {
  expect(() => parseTileArchive(bytes).readAllImages()).toThrow(RangeError);
});
