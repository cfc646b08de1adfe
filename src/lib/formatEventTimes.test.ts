import { formatEventDate, formatEventTimeRange, formatReaderTime } from './formatEventTimes';

const deviceTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
const localTimes = {
  startsAt: new Date(2027, 0, 16, 15).getTime(),
  endsAt: new Date(2027, 0, 16, 17).getTime(),
};

test("an in-person event shows the venue's date and time, with no-break spaces and a label", () => {
  const event = {
    mode: 'in_person',
    startsAt: Date.parse('2027-01-15T23:00Z'),
    endsAt: Date.parse('2027-01-16T01:00Z'),
    timeZone: 'Australia/Lord_Howe',
  } as const;

  expect(formatEventDate(event, event.startsAt)).toBe('Saturday 16\u00a0January');
  expect(formatEventTimeRange(event)).toBe('10:00–12:00 Lord\u00a0Howe\u00a0time');
});

test("an in-person event in the reader's time zone has no label", () => {
  expect(formatEventTimeRange({ ...localTimes, mode: 'in_person', timeZone: deviceTimeZone })).toBe(
    '15:00–17:00',
  );
});

test("a time zone that the device lacks shows the reader's time, and says so", () => {
  expect(
    formatEventTimeRange({ ...localTimes, mode: 'in_person', timeZone: 'Europe/Unknown' }),
  ).toBe('15:00–17:00 your\u00a0time');
});

test("an online event shows the reader's time", () => {
  expect(
    formatEventTimeRange({ ...localTimes, mode: 'online', timeZone: 'Australia/Lord_Howe' }),
  ).toBe('15:00–17:00');
});

test('an end on another day names that day', () => {
  const endsAt = new Date(2027, 0, 17, 1).getTime();

  expect(formatEventTimeRange({ ...localTimes, endsAt, mode: 'online', timeZone: 'UTC' })).toBe(
    '15:00 – 17 Jan 01:00',
  );
});

test("the reader's own time is given for a venue in another time zone", () => {
  expect(
    formatReaderTime({ ...localTimes, mode: 'in_person', timeZone: 'Australia/Lord_Howe' }),
  ).toBe('Sat 15:00 your time');
});

test("the reader's own time is not repeated for a venue in their time zone", () => {
  expect(
    formatReaderTime({ ...localTimes, mode: 'in_person', timeZone: deviceTimeZone }),
  ).toBeNull();
});
