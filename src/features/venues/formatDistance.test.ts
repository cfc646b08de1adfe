import { formatDistance } from './formatDistance';

test.each([
  [0, '0.1 km'],
  [1.24, '1.2 km'],
  [2.98, '3 km'],
  [24.6, '25 km'],
  [1204.2, '1,204 km'],
])('formatDistance(%f) is "%s"', (distanceKm, expectedText) => {
  expect(formatDistance(distanceKm)).toBe(expectedText);
});
