import { calculateDistanceKm, listWithinRadius, roundCoordinate } from './coordinates';

test.each([
  [41.01234, 41.01],
  [28.97891, 28.98],
  [-33.8688, -33.87],
  [-0.004, 0],
  [179.999, 180],
])('roundCoordinate(%f) is %f', (degrees, expectedDegrees) => {
  expect(roundCoordinate(degrees)).toBe(expectedDegrees);
});

test('calculateDistanceKm measures 344 km from London to Paris', () => {
  const distanceKm = calculateDistanceKm(
    { lat: 51.5074, lng: -0.1278 },
    { lat: 48.8566, lng: 2.3522 },
  );

  expect(Math.round(distanceKm)).toBe(344);
});

test('listWithinRadius looks across the antimeridian', () => {
  const points = [
    { lat: -17, lng: 178 },
    { lat: -17, lng: -179.9 },
  ];

  expect(listWithinRadius(points, { lat: -17, lng: 179.9 }, 500)[0]).toEqual({
    lat: -17,
    lng: -179.9,
  });
});

test('listWithinRadius counts a degree of longitude as shorter at a high latitude', () => {
  const points = [
    { lat: 70.5, lng: 20 },
    { lat: 70, lng: 21 },
  ];

  expect(listWithinRadius(points, { lat: 70, lng: 20 }, 500)[0]).toEqual({ lat: 70, lng: 21 });
});

test('listWithinRadius returns the points inside the radius, nearest first', () => {
  const points = [
    { lat: 0.08, lng: 0 },
    { lat: 0.1, lng: 0 },
    { lat: 0.01, lng: 0 },
  ];

  expect(listWithinRadius(points, { lat: 0, lng: 0 }, 10).map(({ lat }) => lat)).toEqual([
    0.01, 0.08,
  ]);
});
