import { isInTown } from './town';

const LYME_REGIS = { lat: 50.727, lng: -2.935, population: 4700 };
const CHARMOUTH = { lat: 50.739, lng: -2.9, population: 1300 };
const LEEDS = { lat: 53.796, lng: -1.548, population: 460_000 };
const HEADINGLEY = { lat: 53.821, lng: -1.578, population: 15_000 };
const TOWNS = [LYME_REGIS, CHARMOUTH, LEEDS, HEADINGLEY];

test.each([
  ['its centre', { lat: 50.728, lng: -2.936 }, true],
  ['the countryside beside it', { lat: 50.73, lng: -2.98 }, true],
  ['the next village', CHARMOUTH, false],
  ['London', { lat: 51.507, lng: -0.128 }, false],
])('isInTown for Lyme Regis and %s', (_description, position, expectedResult) => {
  expect(isInTown(position, LYME_REGIS, TOWNS)).toBe(expectedResult);
});

test('a district is in its city', () => {
  expect(isInTown(HEADINGLEY, LEEDS, TOWNS)).toBe(true);
});

test('a distant position is in no town, even without a nearer one', () => {
  expect(isInTown({ lat: 50.2, lng: -2.9 }, LYME_REGIS, [])).toBe(false);
});
