import { createTownGrid } from '../towns/createTownGrid';
import { createVenues } from './createVenues';
import type { VenueRow } from './readVenueList';

const TOWN_GRID = createTownGrid([
  { name: 'Paris', lat: 48.853, lng: 2.349, population: 2_100_000, timeZone: 'Europe/Paris' },
  { name: 'Belleville', lat: 48.872, lng: 2.383, population: 0, timeZone: 'Europe/Paris' },
]);
const ROW: VenueRow = {
  name: 'Café Chéri',
  type: 'cafe',
  district: '',
  city: '',
  lat: 48.874,
  lng: 2.375,
};

test.each([
  [{}, 'Belleville, Paris'],
  [{ city: 'PARIS' }, 'Belleville, Paris'],
  [{ district: 'Combat', city: 'Paris' }, 'Combat, Paris'],
  [{ city: 'Giverny', lat: 49.076, lng: 1.53 }, 'Giverny'],
])('createVenues gives a row with %j the area "%s"', (fields, expectedArea) => {
  expect(createVenues([{ ...ROW, ...fields }], TOWN_GRID)).toMatchObject([
    { area: expectedArea, timeZone: 'Europe/Paris' },
  ]);
});

test('createVenues drops a repeated venue and keeps a distant one of the same name', () => {
  const rows = [ROW, { ...ROW, name: 'CAFE CHERI', lat: 48.875 }, { ...ROW, lat: 48.85 }];

  expect(createVenues(rows, TOWN_GRID).map(({ lat }) => lat)).toEqual([48.874, 48.85]);
});
