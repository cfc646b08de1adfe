import { getMaxZoom, hasStreets } from './mapCoverage';

const ISTANBUL_AREA = { west: 28.9, south: 40.97, east: 29.06, north: 41.06, maxZoom: 14 };

test.each([
  ['inside an area', 28.98, 14],
  ['5 km from an area', 29.12, 11],
  ['far from every area', 35, 10],
])('getMaxZoom %s', (_description, lng, expectedZoom) => {
  expect(getMaxZoom([ISTANBUL_AREA], { lat: 41, lng })).toBe(expectedZoom);
});

test('getMaxZoom takes the most detailed of overlapping areas', () => {
  const areas = [ISTANBUL_AREA, { ...ISTANBUL_AREA, maxZoom: 15 }];

  expect(getMaxZoom(areas, { lat: 41, lng: 28.98 })).toBe(15);
});

test('getMaxZoom is lower in the Arctic, which has only coarse tiles', () => {
  expect(getMaxZoom([], { lat: 78.2, lng: 15.6 })).toBe(7);
});

test.each([
  ['a schematic city', 14, 28.98, false],
  ['an extract', 15, 28.98, true],
  ['the outside of an extract', 15, 29.07, false],
])('hasStreets in %s', (_description, maxZoom, lng, expectedResult) => {
  expect(hasStreets([{ ...ISTANBUL_AREA, maxZoom }], { lat: 41, lng })).toBe(expectedResult);
});
