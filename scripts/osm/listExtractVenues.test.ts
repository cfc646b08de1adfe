import { listExtractVenues } from './listExtractVenues';

const POINT = { type: 'Point' as const, coordinates: [29, 41] };

test.each([
  [{ amenity: 'library' }, 'library'],
  [{ shop: 'books' }, 'bookshop'],
  [{ layer: 'pois', kind: 'cafe' }, 'cafe'],
])('a point tagged %j is a %s', (tags, expectedType) => {
  expect(listExtractVenues([{ geometry: POINT, properties: { name: 'Moda', ...tags } }])).toEqual([
    { name: 'Moda', type: expectedType, lat: 41, lng: 29 },
  ]);
});

test('a building is placed at its middle', () => {
  const ring = [
    [28, 40],
    [30, 40],
    [30, 42],
    [28, 40],
  ];
  const properties = { name: 'Pera', tourism: 'museum' };

  expect(
    listExtractVenues([{ geometry: { type: 'Polygon', coordinates: [ring] }, properties }]),
  ).toMatchObject([{ lat: 41, lng: 29 }]);
});

test.each([
  { amenity: 'library' },
  { name: 'Staff Library', amenity: 'library', access: 'private' },
  { name: 'Rose Cottage', building: 'house' },
])('a point tagged %j is no venue', (properties) => {
  expect(listExtractVenues([{ geometry: POINT, properties }])).toEqual([]);
});
