import { buildEventInput, TEST_PLACE } from '../../../tests/support/factories';
import { DAY_MS } from '../durations';
import { eventInputSchema } from './eventInput';

function listInvalidFields(overrides: object) {
  const result = eventInputSchema.safeParse({
    ...buildEventInput({ startsAt: 1000 }),
    ...overrides,
  });
  return result.error?.issues.map(({ path }) => path[0]) ?? [];
}

test.each([
  ['a title of 5 characters', { title: 'Dune!' }],
  ['a title of 80 characters', { title: 'a'.repeat(80) }],
  ['a description of 2000 characters', { description: 'a'.repeat(2000) }],
  ['capacity 2', { capacity: 2 }],
  ['capacity 200', { capacity: 200 }],
  ['an online event without a place', { mode: 'online', place: null }],
  ['a time zone that this device lacks', { place: { ...TEST_PLACE, timeZone: 'Europe/Unknown' } }],
  ['an in-person event with leftover link text', { onlineUrl: 'not a link' }],
])('eventInputSchema accepts %s', (_, overrides) => {
  expect(listInvalidFields(overrides)).toEqual([]);
});

test.each([
  ['a title of 4 characters after trimming', { title: ' Dune ' }, 'title'],
  ['a title of 81 characters', { title: 'a'.repeat(81) }, 'title'],
  ['a title with a line break', { title: 'Dune\nnight' }, 'title'],
  ['a description of 2001 characters', { description: 'a'.repeat(2001) }, 'description'],
  ['a title of invisible characters', { title: '\u200b'.repeat(5) }, 'title'],
  ['directions of 501 characters', { directions: 'a'.repeat(501) }, 'directions'],
  ['capacity 1', { capacity: 1 }, 'capacity'],
  ['capacity 201', { capacity: 201 }, 'capacity'],
  ['a fractional capacity', { capacity: 2.5 }, 'capacity'],
  ['an end equal to the start', { endsAt: 1000 }, 'endsAt'],
  ['a duration over 31 days', { endsAt: 32 * DAY_MS }, 'endsAt'],
  ['an in-person event without a place', { place: null }, 'place'],
  ['a place of type address', { place: { ...TEST_PLACE, type: 'address' } }, 'place'],
  ['an empty time zone', { timeZone: '' }, 'timeZone'],
])('eventInputSchema rejects %s', (_, overrides, expectedField) => {
  expect(listInvalidFields(overrides)).toEqual([expectedField]);
});

test.each([
  '',
  'not a link',
  'http://meet.example.com',
  'zoommtg://meet.example.com',
  'https://',
  'https://meet.example.com@other.example.org',
  'https://meet.example.com/\u202egro.elpmaxe',
])('eventInputSchema rejects the online link "%s"', (onlineUrl) => {
  expect(listInvalidFields({ mode: 'online', onlineUrl })).toEqual(['onlineUrl']);
});

test('eventInputSchema reports every invalid field at once', () => {
  expect(listInvalidFields({ title: '', capacity: 0, place: null })).toEqual([
    'capacity',
    'title',
    'place',
  ]);
});

test.each([
  ['meet.google.com/abc-defg-hij', 'https://meet.google.com/abc-defg-hij', ''],
  ['https://zoom.us/j/123 Passcode: 99', 'https://zoom.us/j/123', 'Passcode: 99'],
  ['Join here:\nhttps://zoom.us/j/123', 'https://zoom.us/j/123', 'Join here:'],
])('the pasted text "%s" gives a link and directions', (pastedText, onlineUrl, directions) => {
  const input = buildEventInput({ mode: 'online', onlineUrl: pastedText });

  expect(eventInputSchema.parse(input)).toMatchObject({ onlineUrl, directions });
});
