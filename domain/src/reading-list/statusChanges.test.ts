import { buildListEntry } from '../../../tests/support/factories';
import type { ListEntry, ListStatus } from './listEntry';
import {
  abandonReading,
  cancelReread,
  changeAddedStatus,
  changeStatus,
  deleteCurrentRead,
  eraseHistory,
  finishRead,
  finishReadToday,
  hasHistory,
  startReread,
} from './statusChanges';

const TODAY = '2026-03-14';
const readingEntry = buildListEntry({
  userId: 'ana',
  status: 'reading',
  totalPages: 300,
  currentPage: 150,
  percent: 50,
  startedAt: '2026-03-01',
});
const readEntry = buildListEntry({
  userId: 'ana',
  status: 'read',
  startedAt: '2024-05-01',
  finishedAt: '2024-05-20',
  rating: 4.25,
});

const FIRST_READ = { startedAt: '2024-05-01', finishedAt: '2024-05-20', rating: 4.25 };
const rereadEntry = {
  ...readEntry,
  ...startReread(readEntry, TODAY),
  currentPage: 30,
  percent: 10,
};

function applyStatuses(entry: ListEntry, ...statuses: ListStatus[]): ListEntry {
  return statuses.reduce(
    (result, status) => ({ ...result, ...changeStatus(result, status, TODAY) }),
    entry,
  );
}

describe('changeStatus', () => {
  test('read sets 100%, the last page and the finish date', () => {
    expect(changeStatus(readingEntry, 'read', TODAY)).toMatchObject({
      status: 'read',
      percent: 100,
      currentPage: 300,
      finishedAt: TODAY,
    });
  });

  test('read never finishes before the start date', () => {
    expect(
      changeStatus({ ...readingEntry, startedAt: '2026-03-15' }, 'read', TODAY).finishedAt,
    ).toBe('2026-03-15');
  });

  test('read on a read entry keeps the finish date', () => {
    expect(changeStatus(readEntry, 'read', TODAY)).not.toHaveProperty('finishedAt');
  });

  test('reading starts a Want to read entry today', () => {
    expect(changeStatus(buildListEntry({ userId: 'ana' }), 'reading', TODAY).startedAt).toBe(TODAY);
  });

  test.each(['reading', 'want'] as const)(
    '%s keeps a finished read as an earlier one',
    (status) => {
      expect(applyStatuses(readEntry, status)).toMatchObject({
        status,
        percent: 0,
        finishedAt: null,
        previousReads: [FIRST_READ],
      });
    },
  );

  test.each(['reading', 'want'] as const)('%s, then read, keeps the finish date', (status) => {
    expect(applyStatuses(readEntry, status, 'read')).toEqual(readEntry);
  });

  test('reading takes back a finish of today without recording a read', () => {
    expect(applyStatuses(readingEntry, 'read', 'reading')).toMatchObject({
      startedAt: '2026-03-01',
      finishedAt: null,
      previousReads: [],
    });
  });

  test('read on an abandoned reread counts the book once', () => {
    expect(applyStatuses({ ...rereadEntry, isAbandoned: true }, 'read')).toEqual(readEntry);
  });

  test('reading resumes an abandoned entry', () => {
    expect(changeStatus({ ...readingEntry, isAbandoned: true }, 'reading', TODAY)).toEqual({
      status: 'reading',
      isAbandoned: false,
    });
  });

  test('want keeps the page of an entry in progress', () => {
    expect(changeStatus(readingEntry, 'want', TODAY)).toEqual({
      status: 'want',
      isAbandoned: false,
    });
  });
});

describe('finishRead', () => {
  test('records a second read', () => {
    expect({ ...rereadEntry, ...finishReadToday(rereadEntry, TODAY) }).toMatchObject({
      status: 'read',
      finishedAt: TODAY,
      previousReads: [FIRST_READ],
    });
  });

  test('leaves the date empty when the reader does not remember it', () => {
    expect(finishRead(readingEntry, null)).toMatchObject({ status: 'read', finishedAt: null });
  });

  test('drops a start date that is after the finish', () => {
    expect(finishRead(readingEntry, '2019-06-30').startedAt).toBeNull();
  });
});

test('cancelReread restores the earlier read', () => {
  expect({ ...rereadEntry, ...cancelReread(rereadEntry) }).toEqual(readEntry);
});

describe('deleteCurrentRead', () => {
  test('makes the earlier read the current one', () => {
    const entry = { ...rereadEntry, ...finishReadToday(rereadEntry, TODAY) };

    expect({ ...entry, ...deleteCurrentRead(entry) }).toEqual(readEntry);
  });

  test('moves a book that was read once to Want to read', () => {
    expect(deleteCurrentRead(readEntry)).toMatchObject({
      status: 'want',
      percent: 0,
      finishedAt: null,
    });
  });
});

test('changeAddedStatus leaves a finished book under Read', () => {
  expect(changeAddedStatus(readEntry, 'want', TODAY)).toEqual({});
});

describe('eraseHistory', () => {
  const entry = { ...rereadEntry, review: 'A favourite.', isPrivate: true };
  const erasedEntry = { ...entry, ...eraseHistory(entry, 5000) };

  test('leaves no history', () => {
    expect(hasHistory(erasedEntry)).toBe(false);
  });

  test('removes the entry and keeps it private', () => {
    expect(erasedEntry).toMatchObject({ deletedAt: 5000, isPrivate: true });
  });
});

describe('startReread', () => {
  test('starts at 0% and keeps the earlier dates and the rating', () => {
    expect({ ...readEntry, ...startReread(readEntry, TODAY) }).toMatchObject({
      status: 'reading',
      percent: 0,
      startedAt: TODAY,
      finishedAt: null,
      rating: 4.25,
      previousReads: [FIRST_READ],
    });
  });

  test('refuses to drop the oldest of 100 earlier reads', () => {
    const entry = { ...readEntry, previousReads: Array(100).fill(FIRST_READ) };

    expect(() => startReread(entry, TODAY)).toThrow('maximum of 100');
  });

  test('ignores an entry that is not read', () => {
    expect(startReread(readingEntry, TODAY)).toEqual({});
  });
});

describe('abandonReading', () => {
  test('changes only isAbandoned', () => {
    expect(abandonReading(readingEntry)).toEqual({ isAbandoned: true });
  });

  test('ignores a read entry', () => {
    expect(abandonReading(readEntry)).toEqual({});
  });
});
