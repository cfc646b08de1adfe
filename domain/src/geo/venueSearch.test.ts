import type { Venue } from './venue';
import { createVenueIndex, searchVenues } from './venueSearch';

const ISTANBUL = { lat: 41.01, lng: 28.98 };
const PERTH = { lat: -31.95, lng: 115.86 };
const VENUES: Venue[] = [
  {
    name: 'Hyde Park',
    type: 'park',
    lat: 51.507,
    lng: -0.166,
    area: 'London',
    timeZone: 'Europe/London',
  },
  {
    name: 'Hyde Park',
    type: 'park',
    lat: -31.938,
    lng: 115.863,
    area: 'Perth',
    timeZone: 'Australia/Perth',
  },
  {
    name: 'Atatürk Kitaplığı',
    type: 'library',
    lat: 41.039,
    lng: 28.99,
    area: 'Taksim, Istanbul',
    timeZone: 'Europe/Istanbul',
  },
];

test('searchVenues orders namesakes by their distance from the origin', async () => {
  const index = await createVenueIndex(VENUES);

  expect(searchVenues(index, 'hyde', PERTH).map(({ area }) => area)).toEqual(['Perth', 'London']);
  expect(searchVenues(index, 'hyde', ISTANBUL).map(({ area }) => area)).toEqual([
    'London',
    'Perth',
  ]);
});

test.each(['ataturk kitapligi', 'İSTANBUL', 'taksim', 'library istanbul', 'atatrk'])(
  'searchVenues finds the library for "%s"',
  async (query) => {
    const index = await createVenueIndex(VENUES);

    expect(searchVenues(index, query, PERTH).map(({ name }) => name)).toEqual([
      'Atatürk Kitaplığı',
    ]);
  },
);
