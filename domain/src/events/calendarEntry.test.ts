import { buildEvent } from '../../../tests/support/factories';
import { createCalendarEntry, formatCalendarFile } from './calendarEntry';
import type { Event } from './event';
import { fromWallClock } from './timeZones';

function createFileText(overrides: Partial<Event>, onlineUrl: string | null = null) {
  const details = { onlineUrl, directions: null };
  const entry = createCalendarEntry(buildEvent(overrides), details, 'inkgrove://meetup/1');
  return formatCalendarFile(entry, Date.now());
}

function listCalendarLines(overrides: Partial<Event>, onlineUrl: string | null = null) {
  return createFileText(overrides, onlineUrl)
    .replace(/\r\n /g, '')
    .split(/\r\n|\r|\n/);
}

test('the file ends with CRLF', () => {
  expect(createFileText({})).toMatch(/END:VCALENDAR\r\n$/);
});

test('the file has an alarm an hour before', () => {
  expect(listCalendarLines({})).toContain('TRIGGER:-PT1H');
});

test('an exact pin is exported as coordinates', () => {
  expect(listCalendarLines({})).toContain('GEO:41.0107;28.9662');
});

test('an approximate pin is not exported', () => {
  expect(createFileText({ isVenueApproximate: true })).not.toContain('GEO:');
});

test('19:30 in Berlin on 2026-04-28 is exported as 17:30Z', () => {
  const startsAt = fromWallClock(new Date(2026, 3, 28, 19, 30), 'Europe/Berlin');

  expect(listCalendarLines({ startsAt, timeZone: 'Europe/Berlin' })).toContain(
    'DTSTART:20260428T173000Z',
  );
});

test('separators and line breaks in a description stay text', () => {
  const lines = listCalendarLines({ description: 'Tea, cake; talk\r\nEND:VEVENT\rX' });

  expect(lines).toContain(
    'DESCRIPTION:Tea\\, cake\\; talk\\nEND:VEVENT\\nX\\n\\ninkgrove://meetup/1',
  );
});

test('a slur in the description is masked', () => {
  expect(listCalendarLines({ description: 'No r3tard' })).toContain(
    'DESCRIPTION:No ******\\n\\ninkgrove://meetup/1',
  );
});

test('the location of an in-person event is its venue', () => {
  expect(listCalendarLines({})).toContain(
    'LOCATION:Beyazıt Devlet Kütüphanesi\\, Fatih\\, Istanbul',
  );
});

test('the location of an online event is its link', () => {
  expect(listCalendarLines({ mode: 'online' }, 'https://meet.example.com/a')).toContain(
    'LOCATION:https://meet.example.com/a',
  );
});
