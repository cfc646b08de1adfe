import { buildBook } from '../../../tests/support/factories';
import { createListEntry } from '../reading-list/createListEntry';
import type { ListEntry } from '../reading-list/listEntry';
import { findNewActivity } from './listEntryWrite';

const NOW = Date.parse('2027-01-10T09:00:00Z');
const WANT = createListEntry('ana', buildBook({ id: 'dune' }), NOW - 1);
const READING: ListEntry = { ...WANT, status: 'reading', startedAt: '2027-01-10' };
const READ: ListEntry = { ...READING, status: 'read', finishedAt: '2027-01-10' };
const IMPORTED_READING = { ...READING, isImported: true };
const IMPORTED_READ = { ...READ, isImported: true };

function findAction(before: ListEntry | null, after: ListEntry, updatedAt = NOW) {
  return findNewActivity({ before, after: { ...after, updatedAt } })?.action ?? null;
}

test('an activity carries the time of the edit', () => {
  expect(findNewActivity({ before: READING, after: { ...READ, updatedAt: NOW } })).toEqual({
    id: 'ana_dune_finished',
    actorId: 'ana',
    bookId: 'dune',
    action: 'finished',
    createdAt: NOW,
  });
});

test.each([
  ['moving a book to Reading', 'started', WANT, READING],
  ['adding a book as Reading', 'started', null, READING],
  ['marking an unstarted book read', 'finished', WANT, READ],
  ['finishing an imported book in the app', 'finished', IMPORTED_READING, IMPORTED_READ],
  ['reading a book again', 'started', { ...READ, startedAt: '2020-05-01' }, READING],
])('%s is "%s"', (_description, expectedAction, before, after) => {
  expect(findAction(before, after)).toBe(expectedAction);
});

test.each([
  ['adding to Want to read', null, WANT],
  ['a page update', READING, { ...READING, percent: 40 }],
  ['a rating', READ, { ...READ, rating: 4 }],
  ['a backdated start', WANT, { ...READING, startedAt: '2027-01-08' }],
  ['a backdated finish', READING, { ...READ, finishedAt: '2027-01-08' }],
  ['a removal', READ, { ...READ, deletedAt: NOW }],
  ['an import dated today', null, IMPORTED_READ],
  ['an import over a tombstone', { ...WANT, deletedAt: NOW }, IMPORTED_READ],
])('%s is no activity', (_description, before, after) => {
  expect(findAction(before, after)).toBeNull();
});

test.each(['2027-01-10T00:00:00+14:00', '2027-01-10T23:59:59-12:00'])(
  'a finish at %s is not backdated',
  (localTime) => {
    expect(findAction(READING, READ, Date.parse(localTime))).toBe('finished');
  },
);
