import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getMaxZoom, projectCoordinates, TILE_SIZE } from '@inkgrove/domain';

import { parseTileArchive } from '@/services/map/tileArchive';

import areas from '../../assets/map/areas.json';
import { readBaseVenueRows } from '../venues/readVenueList';

const archive = readFileSync(path.join(__dirname, '../../assets/map/world.inktiles'));
const venues = readBaseVenueRows();
const images = parseTileArchive(archive);

test('the committed archive is under 15 MB', () => {
  expect(archive.length).toBeLessThan(15_000_000);
});

test('every listed venue lies in an area with city zoom', () => {
  expect(venues.filter((venue) => getMaxZoom(areas, venue) < 14)).toEqual([]);
});

test.each([2, 5, 7, 8, 10, 13, 14])(
  'at zoom %d every listed venue has a tile, or a parent that the map can enlarge',
  (zoom) => {
    const uncoveredVenues = venues.filter((venue) =>
      [zoom, zoom - 1, zoom - 2, zoom - 3].every((tileZoom) => {
        const { x, y } = projectCoordinates(venue, tileZoom);
        return !images.has(`${tileZoom}/${Math.floor(x / TILE_SIZE)}/${Math.floor(y / TILE_SIZE)}`);
      }),
    );

    expect(uncoveredVenues).toEqual([]);
  },
);
