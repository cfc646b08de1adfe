import { format } from 'date-fns/format';

import { fromWallClock, toWallClock } from './timeZones';

afterEach(() => jest.restoreAllMocks());

/** Loads the module on a runtime that, like Hermes on iOS, rejects `rejectedName`. */
function importWithoutTimeZone(rejectedName: string) {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options?.timeZone === rejectedName) {
      throw new RangeError('Incorrect timeZone information provided');
    }
    return new DateTimeFormat(locale, options);
  });
  jest.resetModules();
  return jest.requireActual<typeof import('./timeZones')>('./timeZones');
}

test.each([
  ['Asia/Kolkata', '17:30'],
  ['Asia/Saigon', '19:00'],
  ['Europe/Kyiv', '14:00'],
])('a runtime that rejects %s shows its time by the other name', (timeZone, expectedTime) => {
  const timeZones = importWithoutTimeZone(timeZone);

  const wallClock = timeZones.toWallClock(Date.parse('2027-01-16T12:00Z'), timeZone);

  expect(format(wallClock, 'HH:mm')).toBe(expectedTime);
});

test('toWallClock shows midnight on its own day', () => {
  const wallClock = toWallClock(Date.parse('2027-03-13T15:00Z'), 'Asia/Tokyo');

  expect(format(wallClock, 'd MMM HH:mm')).toBe('14 Mar 00:00');
});

test.each([
  ['an hour after the spring change', '2027-03-14T03:30Z', '2027-03-14T07:30Z'],
  ['a skipped time', '2027-03-14T02:30Z', '2027-03-14T07:30Z'],
  ['a repeated time', '2027-11-07T01:30Z', '2027-11-07T05:30Z'],
])('fromWallClock resolves %s in New York', (_, clockText, expectedTime) => {
  const wallClock = toWallClock(Date.parse(clockText), 'UTC');

  expect(fromWallClock(wallClock, 'America/New_York')).toBe(Date.parse(expectedTime));
});
