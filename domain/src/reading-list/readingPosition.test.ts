import { buildListEntry } from '../../../tests/support/factories';
import { type BookMarks, NO_BOOK_MARKS } from './bookMarks';
import type { ListEntry, ListEntryChanges } from './listEntry';
import { findProgressUpdate, getReadingPosition, listeningFormSchema } from './readingPosition';
import { finishRead, startReread } from './statusChanges';

const TODAY = '2026-03-14';
const entry = buildListEntry({ userId: 'ana', status: 'reading', currentPage: 150, percent: 50 });
const audioMarks: BookMarks = { ...NO_BOOK_MARKS, format: 'audio', totalMinutes: 1200 };

function findUpdate(before: ListEntry, changes: ListEntryChanges) {
  return findProgressUpdate(before, { ...before, ...changes }, NO_BOOK_MARKS, TODAY);
}

test.each([
  [null, 600],
  [603, 603],
  [100, 600],
])(
  'at 50%% of 1,200 minutes, listenedMinutes %s gives minute %i',
  (listenedMinutes, expectedMinute) => {
    expect(getReadingPosition(entry, { ...audioMarks, listenedMinutes }).value).toBe(
      expectedMinute,
    );
  },
);

test('a page update is reported as a range', () => {
  expect(findUpdate(entry, { currentPage: 180, percent: 60 })).toMatchObject({
    unit: 'pages',
    start: 150,
    end: 180,
  });
});

test('a finish today reports the remaining pages', () => {
  expect(findUpdate(entry, finishRead(entry, TODAY))).toMatchObject({ start: 150, end: 300 });
});

const wantEntry = buildListEntry({ userId: 'ana' });
const readEntry = buildListEntry({ userId: 'ana', status: 'read', finishedAt: '2025-05-20' });

test.each<[string, ListEntry, ListEntryChanges]>([
  ['marking an unstarted book as read', wantEntry, finishRead(wantEntry, TODAY)],
  ['a finish on an earlier day', entry, finishRead(entry, '2019-06-30')],
  ['a new page count', entry, { totalPages: 400, percent: 38 }],
  ['a new page count of a finished book', readEntry, { totalPages: 400, currentPage: 400 }],
  ['starting a reread', readEntry, startReread(readEntry, TODAY)],
])('%s reports no reading', (_description, before, changes) => {
  expect(findUpdate(before, changes)).toBeNull();
});

describe('listeningFormSchema', () => {
  const form = {
    mode: 'elapsed',
    hours: '9',
    minutes: '40',
    lengthHours: '21',
    lengthMinutes: '02',
  };

  test.each([
    ['elapsed', 580],
    ['remaining', 682],
  ])('9 h 40 %s of 21 h 02 is minute %i', (mode, listenedMinutes) => {
    expect(listeningFormSchema.parse({ ...form, mode })).toEqual({
      listenedMinutes,
      totalMinutes: 1262,
    });
  });

  test.each([
    [{ hours: '94' }, 'Longer than the book'],
    [{ minutes: '75' }, 'Enter 0 to 59'],
    [{ lengthHours: '', lengthMinutes: '' }, 'Enter the length'],
  ])('rejects %j', (fields, expectedMessage) => {
    expect(listeningFormSchema.safeParse({ ...form, ...fields }).error?.issues[0]?.message).toBe(
      expectedMessage,
    );
  });
});
