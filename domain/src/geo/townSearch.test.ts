import { parseTowns, serializeTowns } from './geoFiles';
import { searchTowns } from './townSearch';

const TOWN = { lat: 0, lng: 0, population: 0, timeZone: 'UTC' };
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
