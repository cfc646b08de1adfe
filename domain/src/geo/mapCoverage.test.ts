import { getMaxZoom } from './mapCoverage';

const ISTANBUL_AREA = { west: 28.9, south: 40.97, east: 29.06, north: 41.06, maxZoom: 14 };

test.each([
  ['inside an area', 28.98, 14],
  ['12 km from an area', 29.2, 10],
  ['far from every area', 35, 8],
])('getMaxZoom %s', (_description, lng, expectedZoom) => {
  expect(getMaxZoom([ISTANBUL_AREA], { lat: 41, lng })).toBe(expectedZoom);
});

test('getMaxZoom takes the most detailed of overlapping areas', () => {
  const areas = [ISTANBUL_AREA, { ...ISTANBUL_AREA, maxZoom: 15 }];

  expect(getMaxZoom(areas, { lat: 41, lng: 28.98 })).toBe(15);
});
