import { bundledGeoData, findBundledTown } from '../../../tests/support/bundledGeoData';
import { getTypedVenueName, searchPlaces } from './placeSearch';

const LONDON = { lat: 51.51, lng: -0.13, countryCode: 'GB' };
const ISTANBUL = { lat: 41.01, lng: 28.98, countryCode: 'TR' };

test.each([
  ['Cork library', LONDON, 'Cork'],
  ['York library', LONDON, 'York'],
  ['Lyme Regis Library', LONDON, 'Lyme Regis'],
  ['Waterstones High Street Leeds', LONDON, 'Leeds'],
  ['Bakewell', LONDON, 'Bakewell'],
  ['salt gal', LONDON, 'SALT Galata'],
  ['ataturk kitapligi', LONDON, 'Atatürk Kitaplığı'],
  ['ataturk kitaplgi', ISTANBUL, 'Atatürk Kitaplığı'],
  ['hyde park', LONDON, 'Hyde Park'],
])('"%s" from %j finds %s first', (query, origin, expectedName) => {
  expect(searchPlaces(bundledGeoData, query, origin)[0]?.name).toBe(expectedName);
});

test('a type and a city find the nearest venue of that type', () => {
  expect(searchPlaces(bundledGeoData, 'library istanbul', ISTANBUL)[0]).toMatchObject({
    type: 'library',
    timeZone: 'Europe/Istanbul',
  });
});

test.each([
  ['Lyme Regis Library', 'Lyme Regis Library'],
  ['lyme reg', null],
  ['lyme regs', null],
  ['Lyme Regis, United Kingdom', null],
])('getTypedVenueName("%s") is %j', (query, expectedName) => {
  const town = findBundledTown('Lyme Regis', 'GB');

  expect(getTypedVenueName(bundledGeoData.towns, query, town)).toBe(expectedName);
});
