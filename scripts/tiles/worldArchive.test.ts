import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
  type Coordinates,
  getMaxZoom,
  getTileId,
  MAX_WORLD_TILE_ZOOM,
  projectCoordinates,
  TILE_SIZE,
} from '@inkgrove/domain';

import { parseTileArchive, serializeTileArchive } from '@/services/map/tileArchive';
import { mapColors } from '@/theme/mapColors';

import areas from '../../assets/map/areas.json';
import { readBaseVenueRows } from '../venues/readVenueList';

const bytes = readFileSync(path.join(__dirname, '../../assets/map/world.inktiles'));
const archive = parseTileArchive(bytes);
const venues = readBaseVenueRows();

function findTile(position: Coordinates, zoom: number) {
  const { x, y } = projectCoordinates(position, zoom);
  return archive.findStoredTile({
    zoom,
    x: Math.floor(x / TILE_SIZE),
    y: Math.floor(y / TILE_SIZE),
  });
}

function listPaletteColors(png: Uint8Array) {
  const buffer = Buffer.from(png);
  const start = buffer.indexOf('PLTE');
  const palette = buffer.subarray(start + 4, start + 4 + buffer.readUInt32BE(start - 4));
  return palette
    .toString('hex')
    .match(/.{6}/g)
    ?.map((color) => `#${color}`);
}

test("the world's tiles take less than 25 MB, whatever streets an operator has added", () => {
  const firstAreaTileId = getTileId({ zoom: MAX_WORLD_TILE_ZOOM + 1, x: 0, y: 0 });
  const worldImages = [...archive.readAllImages()].filter(([tileId]) => tileId < firstAreaTileId);

  expect(serializeTileArchive(new Map(worldImages)).length).toBeLessThan(25_000_000);
});

test('every listed venue lies in an area with city zoom', () => {
  expect(venues.filter((venue) => getMaxZoom(areas, venue) < 14)).toEqual([]);
});

test.each([2, 5, 7, 9, 10, 12, 14])(
  'at zoom %d every listed venue has a tile, or a parent that the map can enlarge',
  (zoom) => {
    expect(venues.filter((venue) => findTile(venue, zoom) === null)).toEqual([]);
  },
);

test.each([
  ['the mid-Atlantic', { lat: 30, lng: -40 }],
  ['Hammerfest', { lat: 70.66, lng: 23.68 }],
  ['Longyearbyen', { lat: 78.22, lng: 15.63 }],
  ['Ushuaia', { lat: -54.8, lng: -68.3 }],
])('%s has a tile at its highest zoom', (_, position) => {
  expect(findTile(position, getMaxZoom(areas, position))).not.toBeNull();
});

test.each([
  ['Leeds', { lat: 53.8, lng: -1.55 }],
  ['Madison', { lat: 43.07, lng: -89.4 }],
  ['Pune', { lat: 18.52, lng: 73.86 }],
  ['Hay-on-Wye', { lat: 52.07, lng: -3.13 }],
])('the tile of %s has roads and built-up areas', (_, position) => {
  const tile = findTile(position, 10);

  expect(tile && listPaletteColors(archive.readImage(tile))).toEqual(
    expect.arrayContaining([mapColors.majorRoad, mapColors.texture]),
  );
});
