import { bundledGeoData } from '../../../tests/support/bundledGeoData';
import { findDefaultTown, listTownsAround, searchTowns } from './townSearch';

const { towns } = bundledGeoData;
const LONDON = { lat: 51.51, lng: -0.13, countryCode: 'GB' };
const NEW_YORK = { lat: 40.71, lng: -74.01, countryCode: 'US' };
const ISLE_OF_WIGHT = { lat: 50.68, lng: -1.3, countryCode: 'GB' };

test('the list has about 200,000 towns', () => {
  expect(towns.itemCount).toBeGreaterThan(199_000);
});

test.each([
  ['Lyme Regis', LONDON, 'Lyme Regis, United Kingdom'],
  ['Sedbergh', LONDON, 'Sedbergh, United Kingdom'],
  ['Hay-on-Wye', LONDON, 'Hay-on-Wye, United Kingdom'],
  ['hay on w', LONDON, 'Hay-on-Wye, United Kingdom'],
  ['Bakewell', LONDON, 'Bakewell, United Kingdom'],
  ['Ludlow', LONDON, 'Ludlow, United Kingdom'],
  ['Ludlow', NEW_YORK, 'Ludlow, MA, United States'],
  ['Newport', ISLE_OF_WIGHT, 'Newport, near Southampton, United Kingdom'],
  ['Paris', LONDON, 'Paris, France'],
  ['manch', LONDON, 'Manchester, United Kingdom'],
  ['Cologne', LONDON, 'Köln, Germany'],
  ['München', LONDON, 'Munich, Germany'],
  ['Тверь', LONDON, 'Tver, Russia'],
  ['松本', LONDON, 'Matsumoto, Japan'],
  ['tromso', LONDON, 'Tromsø, Norway'],
  ['lyme regs', LONDON, 'Lyme Regis, United Kingdom'],
  ['Madison, GA', NEW_YORK, 'Madison, GA, United States'],
  ['Perth Australia', LONDON, 'Perth, Australia'],
])('"%s" from %j finds %s first', (query, origin, expectedTown) => {
  const [town] = searchTowns(towns, query, origin);

  expect(`${town?.name}, ${town?.region}`).toBe(expectedTown);
});

test.each(['?', '   ', 'zzzzqq'])('"%s" finds no town', (query) => {
  expect(searchTowns(towns, query, LONDON)).toEqual([]);
});

test.each([
  ['Europe/London', 'London'],
  ['Asia/Kolkata', 'Mumbai'],
  ['Asia/Calcutta', 'Mumbai'],
  ['UTC', undefined],
])('the default town of %s is %s', (timeZone, expectedName) => {
  expect(findDefaultTown(towns, timeZone)?.name).toBe(expectedName);
});

test('listTownsAround starts with the town that a position lies in', () => {
  expect(listTownsAround(towns, { lat: 53.8003, lng: -1.5487 })[0]?.name).toBe('Leeds');
});
