import {
  calculateDistanceKm,
  isKnownTimeZone,
  isPublicVenue,
  meetingPlaceSchema,
} from '@inkgrove/domain';

import { groupBy } from '../lib/groupBy';
import { createTownGrid } from '../towns/createTownGrid';
import { readTownList } from '../towns/townList';
import { createVenues } from './createVenues';
import { readBaseVenueRows } from './readVenueList';

const rows = readBaseVenueRows();
const cities = [...groupBy(rows, ({ city }) => city).values()];
const towns = readTownList();
const venues = createVenues(rows, createTownGrid(towns));

test('the list has at least 600 public venues in at least 60 cities', () => {
  expect(venues.filter(isPublicVenue).length).toBeGreaterThanOrEqual(600);
  expect(cities.length).toBeGreaterThanOrEqual(60);
});

test('every city has a street', () => {
  expect(cities.filter((cityRows) => !cityRows.some(({ type }) => type === 'address'))).toEqual([]);
});

test('every venue lies within 20 km of the first one of its city', () => {
  const outliers = cities.flatMap((cityRows) =>
    cityRows.filter((row) => calculateDistanceKm(row, cityRows[0]) > 20),
  );

  expect(outliers).toEqual([]);
});

test('every public venue is a valid meeting place', () => {
  expect(
    venues.filter((venue) => isPublicVenue(venue) && !meetingPlaceSchema.safeParse(venue).success),
  ).toEqual([]);
});

test('every town has a known time zone', () => {
  const timeZones = new Set(towns.map(({ timeZone }) => timeZone));

  expect([...timeZones].filter((timeZone) => !isKnownTimeZone(timeZone))).toEqual([]);
});

test.each([
  ['Beyazıt Devlet Kütüphanesi', 'Fatih, Istanbul', 'Europe/Istanbul'],
  ['Strand Book Store', 'East Village, New York City', 'America/New_York'],
  ['Gleebooks', 'Glebe, Sydney', 'Australia/Sydney'],
])('%s is in %s, on %s time', (name, area, timeZone) => {
  expect(venues.find((venue) => venue.name === name)).toMatchObject({ area, timeZone });
});
