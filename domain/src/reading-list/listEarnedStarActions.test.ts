import { buildBook } from '../../../tests/support/factories';
import { createListEntry } from './createListEntry';
import { listEarnedStarActions } from './listEarnedStarActions';

const book = buildBook();
const previousReads = [{ startedAt: null, finishedAt: '2024-05-20' }];

test('an added book earns add_book', () => {
  expect(listEarnedStarActions(createListEntry('ana', book, 0))).toEqual(['add_book']);
});

test('a read book also earns finish_book', () => {
  expect(listEarnedStarActions(createListEntry('ana', book, 0, { status: 'read' }))).toEqual([
    'add_book',
    'finish_book',
  ]);
});

test('a book in its reread has earned finish_book', () => {
  const entry = createListEntry('ana', book, 0, { status: 'reading', previousReads });

  expect(listEarnedStarActions(entry)).toEqual(['add_book', 'finish_book']);
});

test.each(['want', 'reading', 'read'] as const)('a book imported as %s earns nothing', (status) => {
  const entry = createListEntry('ana', book, 0, { status, previousReads, isImported: true });

  expect(listEarnedStarActions(entry)).toEqual([]);
});

test.each(['want', 'reading'] as const)(
  'a book imported as %s and then finished earns finish_book',
  (status) => {
    const entry = createListEntry('ana', book, 0, { status, isImported: true });

    expect(listEarnedStarActions({ ...entry, status: 'read' })).toEqual(['finish_book']);
  },
);
