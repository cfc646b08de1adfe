import fc from 'fast-check';

import { calculateDistanceKm } from '../geo';
import { createEventQueryFields } from './eventQueryFields';
import { getGeohashCell, listNearbyCells, listViewportCells } from './geohashCells';

function generateDegrees(maxDegrees: number) {
  return fc
    .integer({ min: -maxDegrees * 1000, max: maxDegrees * 1000 })
    .map((value) => value / 1000);
}

test('getGeohashCell returns four characters', () => {
  expect(getGeohashCell({ lat: 41.0107, lng: 28.9662 })).toBe('sxk9');
});

test('listNearbyCells covers every point within 25 km, up to 70 degrees of latitude', () => {
  const degrees = [
    generateDegrees(70),
    generateDegrees(179),
    generateDegrees(0.25),
    generateDegrees(0.75),
  ] as const;

  fc.assert(
    fc.property(...degrees, (lat, lng, latOffset, lngOffset) => {
      const venue = { lat: lat + latOffset, lng: lng + lngOffset };
      fc.pre(calculateDistanceKm({ lat, lng }, venue) <= 25);

      expect(listNearbyCells({ lat, lng })).toContain(getGeohashCell(venue));
    }),
    { numRuns: 2000, seed: 1 },
  );
});

test('listNearbyCells crosses the antimeridian', () => {
  expect(listNearbyCells({ lat: -16.8, lng: 179.95 })).toContain(
    getGeohashCell({ lat: -16.8, lng: -179.95 }),
  );
});

test('listNearbyCells for Istanbul excludes Bursa', () => {
  expect(listNearbyCells({ lat: 41.01, lng: 28.98 })).not.toContain(
    getGeohashCell({ lat: 40.19, lng: 29.06 }),
  );
});

test('listNearbyCells returns at most 24 cells in the far north', () => {
  expect(listNearbyCells({ lat: 82.5, lng: -62.35 })).toHaveLength(24);
});

test.each([
  ['a district', { west: 28.95, south: 41, east: 29.01, north: 41.08 }],
  ['a county', { west: -3, south: 52.1, east: -2.4, north: 52.7 }],
  ['a continent', { west: -30, south: -35, east: 100, north: 72 }],
  ['the antimeridian', { west: 177, south: -19, east: -178, north: -15 }],
])('listViewportCells covers the corners of %s with at most 24 cells', (_, bounds) => {
  const cells = listViewportCells(bounds);

  const uncoveredCorners = [bounds.south, bounds.north]
    .flatMap((venueLat) => [bounds.west, bounds.east].map((venueLng) => ({ venueLat, venueLng })))
    .filter((corner) => {
      const { geohashes } = createEventQueryFields({ title: '', book: null, ...corner });
      return !geohashes.some((geohash) => cells.includes(geohash));
    });
  expect(uncoveredCorners).toEqual([]);
  expect(cells.length).toBeLessThanOrEqual(24);
});

test('listViewportCells uses 5 km cells for a district', () => {
  expect(listViewportCells({ west: 28.96, south: 41.01, east: 28.97, north: 41.02 })).toEqual([
    'sxk97',
  ]);
});
