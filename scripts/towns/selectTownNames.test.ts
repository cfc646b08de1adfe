import { type GeoNamesEntry, selectTownNames } from './selectTownNames';

function buildEntry(name: string, overrides: Partial<GeoNamesEntry>): GeoNamesEntry {
  return {
    name,
    asciiName: name,
    alternateNames: [],
    countryCode: 'GB',
    population: 2000,
    ...overrides,
  };
}

test('a British town takes the full name that GeoNames has only as an alternate', () => {
  expect(selectTownNames(buildEntry('Hay', { alternateNames: ['Hay', 'Hay-on-wye'] }))).toEqual({
    name: 'Hay-on-Wye',
    alternateNames: ['Hay'],
  });
});

test('a city keeps its foreign names, without airport codes and transliterations', () => {
  const alternateNames = ['CGN', 'Cologne', 'ke long', 'Кёльн'];
  const entry = buildEntry('Köln', {
    asciiName: 'Koeln',
    alternateNames,
    countryCode: 'DE',
    population: 960_000,
  });

  expect(selectTownNames(entry).alternateNames).toEqual(['Koeln', 'Cologne']);
});

test("a small town keeps only its name in its country's script", () => {
  const entry = buildEntry('Obuse', {
    alternateNames: ['Obuze', 'Обусе', '小布施'],
    countryCode: 'JP',
  });

  expect(selectTownNames(entry).alternateNames).toEqual(['小布施']);
});
