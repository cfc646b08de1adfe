import { createTownGrid } from '../towns/createTownGrid';
import { findLocality } from './findLocality';

const TOWNS = [
  { name: 'Berlin', lat: 52.524, lng: 13.411, population: 3_400_000, timeZone: 'Europe/Berlin' },
  { name: 'Kreuzberg', lat: 52.5, lng: 13.403, population: 150_000, timeZone: 'Europe/Berlin' },
  { name: 'Potsdam', lat: 52.399, lng: 13.066, population: 180_000, timeZone: 'Europe/Berlin' },
  { name: 'Detroit', lat: 42.331, lng: -83.046, population: 680_000, timeZone: 'America/Detroit' },
  { name: 'Windsor', lat: 42.3, lng: -83.017, population: 230_000, timeZone: 'America/Toronto' },
];

test.each([
  [52.497, 13.4, 'Kreuzberg, Berlin'],
  [52.525, 13.41, 'Berlin'],
  [52.4, 13.06, 'Potsdam'],
  [52.2, 12.5, 'Near Potsdam'],
])('findLocality names %f, %f "%s"', (lat, lng, expectedArea) => {
  expect(findLocality(createTownGrid(TOWNS), { lat, lng }).area).toBe(expectedArea);
});

test('findLocality ignores a larger city across a border', () => {
  expect(findLocality(createTownGrid(TOWNS), { lat: 42.305, lng: -83.02 })).toEqual({
    area: 'Windsor',
    timeZone: 'America/Toronto',
  });
});
