import { parseTileArchive, serializeTileArchive } from './tileArchive';

const IMAGES = new Map([
  ['0/0/0', Uint8Array.from({ length: 70_000 }, (_, index) => index % 251)],
  ['14/9510/6142', Uint8Array.of(7)],
]);

test('parseTileArchive returns the images that were serialized', () => {
  expect(parseTileArchive(serializeTileArchive(IMAGES))).toEqual(IMAGES);
});

test('parseTileArchive reads an archive that starts inside its buffer', () => {
  const archive = Uint8Array.from([9, ...serializeTileArchive(IMAGES)]).subarray(1);

  expect(parseTileArchive(archive)).toEqual(IMAGES);
});

test.each([
  ['an empty file', new Uint8Array(0)],
  ['a file of zeros', new Uint8Array(160)],
  ['a truncated header', serializeTileArchive(IMAGES).subarray(0, -2)],
  ['a truncated image', serializeTileArchive(IMAGES).subarray(0, -1)],
])('parseTileArchive rejects %s', (_, archive) => {
  expect(() => parseTileArchive(archive)).toThrow(RangeError);
});
