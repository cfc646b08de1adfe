import { writeTemporaryFile } from '../../tests/support/writeTemporaryFile';
import { readStreetExtract } from './readStreetExtract';

const LINE = {
  type: 'LineString',
  coordinates: [
    [29, 41],
    [29.1, 41.2],
  ],
};
const POLYGON = {
  type: 'Polygon',
  coordinates: [
    [
      [28, 40],
      [30, 40],
      [30, 42],
      [28, 40],
    ],
  ],
};
const STREET = { geometry: LINE, properties: { highway: 'residential' } };

function writeExtract(features: object[]) {
  return writeTemporaryFile(
    'extract.geojson',
    JSON.stringify({ type: 'FeatureCollection', features }),
  );
}

test.each([
  [{ highway: 'primary' }, 'majorRoad', LINE],
  [{ layer: 'roads', kind: 'minor_road' }, 'street', LINE],
  [{ leisure: 'park' }, 'park', POLYGON],
  [{ layer: 'landuse', kind: 'forest' }, 'park', POLYGON],
  [{ natural: 'water' }, 'pond', POLYGON],
])('readStreetExtract puts %j in the layer %s', (properties, expectedLayer, geometry) => {
  const { features } = readStreetExtract(writeExtract([{ geometry, properties }, STREET]));

  expect(features[0]?.properties.layer).toBe(expectedLayer);
});

test('readStreetExtract skips buildings and features without a geometry', () => {
  const filePath = writeExtract([
    STREET,
    { geometry: POLYGON, properties: { building: 'yes' } },
    { geometry: null },
  ]);

  expect(readStreetExtract(filePath).features).toHaveLength(1);
});

test('readStreetExtract takes its bounds from the roads alone', () => {
  const filePath = writeExtract([STREET, { geometry: POLYGON, properties: { leisure: 'park' } }]);

  expect(readStreetExtract(filePath).bounds).toEqual({
    west: 29,
    south: 41,
    east: 29.1,
    north: 41.2,
  });
});

test('readStreetExtract rejects projected coordinates', () => {
  const geometry = {
    type: 'LineString',
    coordinates: [
      [3228000, 5012000],
      [3229000, 5013000],
    ],
  };

  expect(() => readStreetExtract(writeExtract([{ ...STREET, geometry }]))).toThrow(
    'expected WGS 84 degrees, got 3228000, 5012000',
  );
});

test('readStreetExtract rejects a file that is not GeoJSON', () => {
  expect(() => readStreetExtract(writeTemporaryFile('extract.osm', '<osm/>'))).toThrow(
    'expected a GeoJSON FeatureCollection',
  );
});
