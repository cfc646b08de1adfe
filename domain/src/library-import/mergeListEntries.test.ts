import fc from 'fast-check';

import { buildBook } from '../../../tests/support/factories';
import { createListEntry } from '../reading-list/createListEntry';
import { listEarnedStarActions } from '../reading-list/listEarnedStarActions';
import { LIST_STATUSES, type ListEntry } from '../reading-list/listEntry';
import { listFinishedReads } from '../reading-list/reads';
import { mergeImportedEntry } from './mergeImportedEntry';
import { mergeListEntries } from './mergeListEntries';

const book = buildBook({ totalPages: null });
const EDIT_TIME = Date.parse('2025-03-10T12:00:00Z');

function buildEntry(fields: Partial<ListEntry> = {}) {
  return createListEntry('ana', book, EDIT_TIME, fields);
}

function buildRead(finishedAt: string | null, fields: Partial<ListEntry> = {}) {
  return buildEntry({ status: 'read', finishedAt, ...fields });
}

function listFinishDates(entry: ListEntry, source: ListEntry) {
  const mergedEntry = { ...entry, ...mergeListEntries(entry, source) };
  return listFinishedReads(mergedEntry).map(({ finishedAt }) => finishedAt);
}

test('empty fields are filled', () => {
  const fields = { rating: 4, review: 'Twisty.', hasSpoilers: true, totalPages: 300 };

  expect(mergeListEntries(buildEntry(), buildEntry(fields))).toEqual(fields);
});

test('a rating, review and page count are never replaced', () => {
  const entry = buildEntry({ rating: 2, review: 'Mine.', totalPages: 280 });
  const source = buildEntry({ rating: 4, review: 'Other.', hasSpoilers: true, totalPages: 300 });

  expect(mergeListEntries(entry, source)).toEqual({});
});

test('a private source makes the entry private', () => {
  expect(mergeListEntries(buildEntry(), buildEntry({ isPrivate: true }))).toEqual({
    isPrivate: true,
  });
});

test.each([
  ['the same date', '2024-01-01', '2024-01-01', ['2024-01-01']],
  ['a date that the reader corrected', '2024-01-03', '2024-01-01', ['2024-01-03']],
  ['no date in the entry', null, '2024-01-01', ['2024-01-01']],
  ['no date in the source', '2024-01-01', null, ['2024-01-01']],
  ['an earlier read', '2024-01-01', '2019-07-04', ['2019-07-04', '2024-01-01']],
  ['a later read', '2019-07-04', '2024-01-01', ['2019-07-04', '2024-01-01']],
])('two read entries with %s keep each read once', (_, date, sourceDate, expectedDates) => {
  expect(listFinishDates(buildRead(date), buildRead(sourceDate))).toEqual(expectedDates);
});

test('a read that starts after the other one finished is a second read', () => {
  const source = buildRead('2024-01-08', { startedAt: '2024-01-02' });

  expect(listFinishDates(buildRead('2024-01-01'), source)).toEqual(['2024-01-01', '2024-01-08']);
});

describe('a book in progress', () => {
  const entry = buildEntry({ status: 'reading', startedAt: '2025-03-01', percent: 40 });

  test('keeps its progress and gains an earlier read', () => {
    expect(mergeListEntries(entry, buildRead('2019-07-04'))).toEqual({
      previousReads: [{ startedAt: null, finishedAt: '2019-07-04' }],
    });
  });

  test('is finished by a date after its last edit', () => {
    expect(mergeListEntries(entry, buildRead('2025-03-20'))).toEqual({
      status: 'read',
      percent: 100,
      finishedAt: '2025-03-20',
    });
  });

  test('is not finished by a date before its last edit', () => {
    expect(mergeListEntries(entry, buildRead('2025-03-05')).status).toBeUndefined();
  });

  test('does not take the other entry’s page', () => {
    expect(mergeListEntries(entry, buildEntry({ status: 'reading', percent: 70 }))).toEqual({});
  });
});

test('a read book does not return to Reading for the read that it has finished', () => {
  const source = buildEntry({ status: 'reading', startedAt: '2023-12-20', percent: 70 });

  expect(mergeListEntries(buildRead('2024-01-01'), source)).toEqual({});
});

test('a read book takes a reread that started after its last edit', () => {
  const source = buildEntry({ status: 'reading', startedAt: '2025-04-01', percent: 30 });

  expect(mergeListEntries(buildRead('2024-01-01'), source)).toMatchObject({
    status: 'reading',
    percent: 30,
    finishedAt: null,
    previousReads: [{ finishedAt: '2024-01-01' }],
  });
});

test('a repeated merge changes nothing', () => {
  const periods: [string, string][] = [
    ['2019-06-01', '2019-07-04'],
    ['2025-02-20', '2025-03-05'],
    ['2025-03-08', '2025-03-20'],
    ['2025-08-01', '2025-09-01'],
  ];
  const readsArbitrary = fc.subarray(periods, { minLength: 1 }).chain((selectedPeriods) =>
    fc.tuple(
      ...selectedPeriods.map(([start, finish]) =>
        fc.record({
          startedAt: fc.constantFrom(start, null),
          finishedAt: fc.constantFrom(finish, null),
        }),
      ),
    ),
  );
  const entryArbitrary = fc
    .tuple(fc.constantFrom(...LIST_STATUSES), readsArbitrary, fc.constantFrom(null, 2, 5))
    .map(([status, reads, rating]) =>
      buildEntry({
        status,
        rating,
        ...reads.at(-1),
        ...(status !== 'read' && { finishedAt: null }),
        previousReads: reads.slice(0, -1),
      }),
    );

  fc.assert(
    fc.property(entryArbitrary, entryArbitrary, (entry, source) => {
      const mergedEntry = { ...entry, ...mergeListEntries(entry, source) };

      expect(mergeListEntries(mergedEntry, source)).toEqual({});
    }),
    { seed: 20270110, numRuns: 5000 },
  );
});

describe('mergeImportedEntry', () => {
  test('does not bring back a review that the reader deleted', () => {
    const storedEntry = buildEntry({ editedAt: { rating: 0, review: EDIT_TIME } });

    const mergedEntry = mergeImportedEntry(storedEntry, buildEntry({ rating: 4, review: 'Old.' }));

    expect(mergedEntry).toMatchObject({ rating: 4, review: null });
  });

  test('puts a removed book back with the review that it had', () => {
    const tombstone = buildEntry({ review: 'Mine.', deletedAt: EDIT_TIME });

    expect(mergeImportedEntry(tombstone, buildEntry({ review: 'Other.' }))).toMatchObject({
      review: 'Mine.',
      deletedAt: null,
      updatedAt: EDIT_TIME + 1,
    });
  });

  test.each(['want', 'reading'] as const)(
    'earns no stars for a read that a %s entry gains',
    (status) => {
      const mergedEntry = mergeImportedEntry(buildEntry({ status }), buildRead('2019-07-04'));

      expect(mergedEntry && listEarnedStarActions(mergedEntry)).toEqual([]);
    },
  );
});

test('a read that is added keeps its own rating', () => {
  const entry = buildEntry({ status: 'read', finishedAt: '2025-05-20', rating: 5 });
  const source = buildEntry({ status: 'read', finishedAt: '2019-06-30', rating: 2 });

  expect(mergeListEntries(entry, source)).toEqual({
    previousReads: [{ startedAt: null, finishedAt: '2019-06-30', rating: 2 }],
  });
});

test('an earlier read without a rating takes that of its counterpart', () => {
  const read = { startedAt: null, finishedAt: '2019-06-30' };
  const entry = buildEntry({ previousReads: [read] });
  const source = buildEntry({ previousReads: [{ ...read, rating: 2 }] });

  expect(mergeListEntries(entry, source)).toEqual({ previousReads: [{ ...read, rating: 2 }] });
});

describe('a later read with another rating', () => {
  const source = buildRead('2025-05-20', { rating: 5 });
  const earlierRead = { startedAt: null, finishedAt: '2019-06-30', rating: 2 };

  test('brings its rating, and the earlier read keeps its own', () => {
    expect(mergeListEntries(buildRead('2019-06-30', { rating: 2 }), source)).toEqual({
      finishedAt: '2025-05-20',
      rating: 5,
      previousReads: [earlierRead],
    });
  });

  test('brings its rating to the reread that it finishes', () => {
    const entry = buildEntry({ status: 'reading', rating: 2, previousReads: [earlierRead] });

    expect(mergeListEntries(entry, source)).toMatchObject({ status: 'read', rating: 5 });
  });

  test('brings its rating to an entry that the reader rated by hand', () => {
    const entry = buildRead('2019-06-30', {
      rating: 2,
      editedAt: { review: 0, rating: EDIT_TIME },
    });

    expect(mergeImportedEntry(entry, source)).toMatchObject({
      rating: 5,
      previousReads: [earlierRead],
    });
  });
});

test('another rating for the same read does not replace the reader’s', () => {
  const entry = buildRead('2025-05-20', { rating: 2 });

  expect(mergeListEntries(entry, buildRead('2025-05-20', { rating: 5 }))).toEqual({});
});
