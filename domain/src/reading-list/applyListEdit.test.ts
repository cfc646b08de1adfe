import { buildListEntry } from '../../../tests/support/factories';
import { applyListEdit } from './applyListEdit';
import { createAddEdit, createChangeEdit } from './createListEdit';
import { type ListEdit, listEditSchema } from './listEdit';
import type { ListEntry, ListEntryChanges } from './listEntry';
import { changeProgress } from './progress';
import { deletePreviousRead } from './reads';
import { abandonReading, changeStatus, finishReadToday, startReread } from './statusChanges';

const TODAY = '2026-03-14';
const EARLIER = 2000;
const LATER = 3000;
const FIRST_READ = { startedAt: '2025-05-01', finishedAt: '2025-05-20' };

const readingEntry = buildListEntry({
  userId: 'ana',
  status: 'reading',
  totalPages: 300,
  currentPage: 150,
  percent: 50,
  startedAt: '2026-03-01',
  review: 'Slow start.',
  updatedAt: 1000,
});
const readEntry = buildListEntry({ userId: 'ana', status: 'read', ...FIRST_READ, updatedAt: 1000 });

function createClockReading(time: number) {
  return { time, measurement: { offsetMs: 0, measuredAt: 0 } };
}

function createEdit(entry: ListEntry, changes: ListEntryChanges, time: number): ListEdit {
  return listEditSchema.parse(createChangeEdit(entry, changes, createClockReading(time)));
}

function createPageEdit(entry: ListEntry, page: number, time: number): ListEdit {
  return createEdit(entry, changeProgress(entry, { unit: 'pages', value: page }, TODAY), time);
}

function createAdd(time: number, getChanges: (entry: ListEntry) => ListEntryChanges): ListEdit {
  const options = { userId: 'ana', book: readingEntry.book, knownEntry: null, getChanges };
  return listEditSchema.parse(
    createAddEdit({ ...options, clockReading: createClockReading(time) }),
  );
}

/** Returns the entry after the edits, for each order in which they can reach the server. */
function applyInBothOrders(entry: ListEntry | null, first: ListEdit, second: ListEdit) {
  return [
    applyListEdit(applyListEdit(entry, first), second),
    applyListEdit(applyListEdit(entry, second), first),
  ];
}

describe('edits from two devices, in either order of arrival:', () => {
  test('a finish with a review and a later page count both apply', () => {
    const finish = { ...finishReadToday(readingEntry, TODAY), rating: 5, review: 'Worth it.' };
    const expectedFields = { status: 'read', rating: 5, review: 'Worth it.', currentPage: 320 };

    expect(
      applyInBothOrders(
        readingEntry,
        createEdit(readingEntry, finish, EARLIER),
        createEdit(readingEntry, { totalPages: 320 }, LATER),
      ),
    ).toMatchObject([expectedFields, expectedFields]);
  });

  test('a page and a later page count give the percent of both', () => {
    const expectedFields = { currentPage: 200, totalPages: 400, percent: 50 };

    expect(
      applyInBothOrders(
        readingEntry,
        createPageEdit(readingEntry, 200, EARLIER),
        createEdit(readingEntry, { totalPages: 400 }, LATER),
      ),
    ).toMatchObject([expectedFields, expectedFields]);
  });

  test('a review and a later rating both apply', () => {
    const expectedFields = { review: 'It picks up.', rating: 4 };

    expect(
      applyInBothOrders(
        readingEntry,
        createEdit(readingEntry, { review: 'It picks up.' }, EARLIER),
        createEdit(readingEntry, { rating: 4 }, LATER),
      ),
    ).toMatchObject([expectedFields, expectedFields]);
  });

  test('privacy and a later cover both apply', () => {
    const expectedFields = { isPrivate: true, ownCoverId: 'photo' };

    expect(
      applyInBothOrders(
        readingEntry,
        createEdit(readingEntry, { isPrivate: true }, EARLIER),
        createEdit(readingEntry, { ownCoverId: 'photo' }, LATER),
      ),
    ).toMatchObject([expectedFields, expectedFields]);
  });

  test('the later page wins, also when it is lower', () => {
    expect(
      applyInBothOrders(
        readingEntry,
        createPageEdit(readingEntry, 250, EARLIER),
        createPageEdit(readingEntry, 160, LATER),
      ),
    ).toMatchObject([{ currentPage: 160 }, { currentPage: 160 }]);
  });

  test.each([
    ['page step', changeProgress(readingEntry, { unit: 'pages', value: 151 }, TODAY)],
    ['Did not finish', abandonReading(readingEntry)],
    ['move to Want to read', changeStatus(readingEntry, 'want', TODAY)],
  ])('a later %s does not undo a finish', (_description, changes) => {
    const expectedFields = { status: 'read', isAbandoned: false, percent: 100, finishedAt: TODAY };

    expect(
      applyInBothOrders(
        readingEntry,
        createEdit(readingEntry, finishReadToday(readingEntry, TODAY), EARLIER),
        createEdit(readingEntry, changes, LATER),
      ),
    ).toMatchObject([expectedFields, expectedFields]);
  });

  test('a later add does not reset a book that was added as finished', () => {
    const expectedFields = { status: 'read', finishedAt: TODAY, review: 'Worth it.' };

    expect(
      applyInBothOrders(
        null,
        createAdd(EARLIER, (entry) => ({ ...finishReadToday(entry, TODAY), review: 'Worth it.' })),
        createAdd(LATER, () => ({})),
      ),
    ).toMatchObject([expectedFields, expectedFields]);
  });

  test('two rereads count as one', () => {
    const expectedFields = { status: 'reading', previousReads: [FIRST_READ] };

    expect(
      applyInBothOrders(
        readEntry,
        createEdit(readEntry, startReread(readEntry, TODAY), EARLIER),
        createEdit(readEntry, startReread(readEntry, TODAY), LATER),
      ),
    ).toMatchObject([expectedFields, expectedFields]);
  });

  test('a corrected finish date follows its read into the earlier reads', () => {
    const expectedFields = {
      startedAt: TODAY,
      finishedAt: null,
      previousReads: [{ startedAt: '2025-05-01', finishedAt: '2025-06-02' }],
    };

    expect(
      applyInBothOrders(
        readEntry,
        createEdit(readEntry, startReread(readEntry, TODAY), EARLIER),
        createEdit(readEntry, { finishedAt: '2025-06-02' }, LATER),
      ),
    ).toMatchObject([expectedFields, expectedFields]);
  });

  test('deleting an earlier read keeps the read that a reread made earlier', () => {
    const entry = { ...readEntry, previousReads: [{ startedAt: null, finishedAt: '2019-01-01' }] };

    expect(
      applyInBothOrders(
        entry,
        createEdit(entry, startReread(entry, TODAY), EARLIER),
        createEdit(entry, deletePreviousRead(entry, 0), LATER),
      ),
    ).toMatchObject([{ previousReads: [FIRST_READ] }, { previousReads: [FIRST_READ] }]);
  });

  test('a later rating is kept on a removed entry, and does not restore it', () => {
    const expectedFields = { deletedAt: EARLIER, rating: 4 };

    expect(
      applyInBothOrders(
        readingEntry,
        createEdit(readingEntry, { deletedAt: EARLIER }, EARLIER),
        createEdit(readingEntry, { rating: 4 }, LATER),
      ),
    ).toMatchObject([expectedFields, expectedFields]);
  });
});

test('a finish from a read that has since ended does not finish the reread', () => {
  const rereadEntry = { ...readEntry, ...startReread(readEntry, TODAY) };
  const edit = createEdit(readingEntry, finishReadToday(readingEntry, TODAY), LATER);

  expect(applyListEdit(rereadEntry, edit)).toBe(rereadEntry);
});

test('a later Start reading keeps the page that another device has reached', () => {
  const edit = createAdd(LATER, (entry) => changeStatus(entry, 'reading', TODAY));

  expect(applyListEdit(readingEntry, edit)).toMatchObject({
    currentPage: 150,
    startedAt: '2026-03-01',
  });
});

test('an add restores a tombstone that the device did not know, with all that it held', () => {
  const tombstone = { ...readingEntry, deletedAt: 1000, isImported: true };

  expect(
    applyListEdit(
      tombstone,
      createAdd(LATER, () => ({})),
    ),
  ).toMatchObject({
    deletedAt: null,
    currentPage: 150,
    review: 'Slow start.',
    isImported: true,
  });
});

test('an edit applies whatever its time when no other device changed its group', () => {
  expect(applyListEdit(readingEntry, createEdit(readingEntry, { rating: 4 }, 1))).toMatchObject({
    rating: 4,
    updatedAt: 1001,
  });
});

test.each([
  [180, 200],
  [220, 220],
])('page %i at an unknown time, against page 200, gives page %i', (page, expectedPage) => {
  const storedEntry = applyListEdit(readingEntry, createPageEdit(readingEntry, 200, EARLIER));
  const edit = { ...createPageEdit(readingEntry, page, LATER), isTimeUnknown: true };

  expect(applyListEdit(storedEntry, edit)?.currentPage).toBe(expectedPage);
});

test('a repeated edit returns the stored entry itself', () => {
  const edit = createEdit(readingEntry, finishReadToday(readingEntry, TODAY), EARLIER);
  const storedEntry = applyListEdit(readingEntry, edit);

  expect(applyListEdit(storedEntry, edit)).toBe(storedEntry);
});

test('a page count of 47, corrected to 470, keeps the page', () => {
  const mistypedEntry = applyListEdit(
    readingEntry,
    createEdit(readingEntry, { totalPages: 47 }, EARLIER),
  );
  const correction = createEdit({ ...readingEntry, totalPages: 47 }, { totalPages: 470 }, LATER);

  expect(applyListEdit(mistypedEntry, correction)).toMatchObject({ currentPage: 150, percent: 32 });
});
