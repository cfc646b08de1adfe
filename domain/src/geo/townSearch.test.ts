import { parseTowns, serializeTowns } from './geoFiles';
import { findTownsInQuery, searchTowns } from './townSearch';

const TOWN = { lat: 0, lng: 0, population: 0, timeZone: 'UTC', region: '' };
const TOWNS = parseTowns(
  serializeTowns(['Bathinda', 'Bath', 'Tromsø'].map((name) => ({ ...TOWN, name }))),
);

test.each([
  ['bat', ['Bathinda', 'Bath']],
  ['Bath', ['Bath', 'Bathinda']],
  ['tromso', ['Tromsø']],
  ['?', []],
])('searchTowns("%s") gives %j', (query, expectedNames) => {
  expect(searchTowns(TOWNS, query).map(({ name }) => name)).toEqual(expectedNames);
});

test.each([
  ['Bath central library', ['Bath']],
  ['library, tromso', ['Tromsø']],
  ['bathing house', []],
  ['?', []],
])('findTownsInQuery("%s") gives %j', (query, expectedNames) => {
  expect(findTownsInQuery(TOWNS, query).map(({ name }) => name)).toEqual(expectedNames);
});
