import { meetingPlaceSchema } from './meetingPlace';

const PLACE = {
  name: 'SALT Galata',
  type: 'museum',
  lat: 41.0238,
  lng: 28.9735,
  area: 'Karaköy, Istanbul',
  timeZone: 'Europe/Istanbul',
};

test('meetingPlaceSchema accepts a listed venue that is named like a street', () => {
  expect(meetingPlaceSchema.safeParse({ ...PLACE, name: 'Alserkal Avenue' }).success).toBe(true);
});

test.each([
  { type: 'address' },
  { type: 'home' },
  { type: 'other', name: '12 Elm Street' },
  { name: ' ' },
  { lat: 91 },
  { timeZone: '' },
])('meetingPlaceSchema rejects %j', (fields) => {
  expect(meetingPlaceSchema.safeParse({ ...PLACE, ...fields }).success).toBe(false);
});
