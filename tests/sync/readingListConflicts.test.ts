import {
  type BookFormat,
  createChangeEdit,
  DAY_MS,
  finishReadToday,
  type ListEntryChanges,
  SECOND_MS,
} from '@inkgrove/domain';

import { writeListEdit } from '@/features/reading-list/api';
import { getBookMarksStore } from '@/features/reading-list/stores/bookMarksStore';

import { readFields, waitUntilFieldsMatch } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { buildBook } from '../support/factories';
import { getListState, openOfflineDevice, reconnectDevice, setPage } from '../support/listDevices';
import { createTestListEntry, readListEntry } from '../support/listEntries';
import { openTestDevice, type TestDevice } from '../support/openTestDevice';
import { waitUntilPasses } from '../support/waitUntil';

const readRealTime = Date.now;

afterEach(() => jest.restoreAllMocks());

/** Both devices are offline. The tablet stands for an online device by reconnecting first. */
async function openTwoDevices() {
  const user = await createTestUser();
  const { bookId } = await createTestListEntry(user, {
    status: 'reading',
    currentPage: 100,
    percent: 33,
    review: 'Slow start.',
  });
  const [phone, tablet] = await Promise.all([openOfflineDevice(user), openOfflineDevice(user)]);

  async function syncAndReadEntry(entryBookId = bookId) {
    await reconnectDevice(tablet);
    await reconnectDevice(phone);
    return readListEntry(user, entryBookId);
  }
  return { user, bookId, phone, tablet, syncAndReadEntry };
}

function editFields(device: TestDevice, bookId: string, changes: ListEntryChanges) {
  return getListState(device).editEntry(bookId, () => changes);
}

/** Every device in this process shares the clock. */
function setClockError(errorMs: number) {
  jest.spyOn(Date, 'now').mockImplementation(() => readRealTime() + errorMs);
}

/** Dates `edit` further back than the error of a clock measurement, so that it is the earlier one. */
async function editEarlier(edit: () => Promise<void>) {
  setClockError(-30 * SECOND_MS);
  await edit();
  setClockError(0);
}

test('a finish, rating and review survive a later page count', async () => {
  const { bookId, phone, tablet, syncAndReadEntry } = await openTwoDevices();
  await getListState(phone).editEntry(bookId, finishReadToday);
  await editFields(phone, bookId, { rating: 5, review: 'Worth it.' });
  await editFields(tablet, bookId, { totalPages: 320 });

  expect(await syncAndReadEntry()).toMatchObject({
    status: 'read',
    rating: 5,
    review: 'Worth it.',
    totalPages: 320,
    currentPage: 320,
  });
});

test('a book that was added, finished and reviewed survives a later add', async () => {
  const { phone, tablet, syncAndReadEntry } = await openTwoDevices();
  const book = buildBook();
  await getListState(phone).addBook(book);
  await getListState(phone).editEntry(book.id, finishReadToday);
  await editFields(phone, book.id, { review: 'Worth it.' });
  await getListState(tablet).addBook(book);

  expect(await syncAndReadEntry(book.id)).toMatchObject({ status: 'read', review: 'Worth it.' });
});

test('a rewritten review survives a later rating, and nothing is offered', async () => {
  const { bookId, phone, tablet, syncAndReadEntry } = await openTwoDevices();
  await editFields(phone, bookId, { review: 'It picks up.' });
  await editFields(tablet, bookId, { rating: 4 });

  expect(await syncAndReadEntry()).toMatchObject({ review: 'It picks up.', rating: 4 });
  expect(getListState(phone).displacedReviews).toEqual([]);
});

test('a page step does not undo a finish that it did not know of', async () => {
  const { bookId, phone, tablet, syncAndReadEntry } = await openTwoDevices();
  await getListState(tablet).editEntry(bookId, finishReadToday);
  await setPage(phone, bookId, 101);

  expect(await syncAndReadEntry()).toMatchObject({
    status: 'read',
    finishedAt: expect.any(String),
  });
});

describe('of two reviews', () => {
  async function writeTwoReviews() {
    const devices = await openTwoDevices();
    const { bookId, phone, tablet } = devices;
    await editEarlier(() => editFields(phone, bookId, { review: 'From the phone.' }));
    await editFields(tablet, bookId, { review: 'From the tablet.' });
    return { ...devices, entry: await devices.syncAndReadEntry() };
  }

  function waitUntilReviewsOffered(device: TestDevice, expectedTexts: string[]) {
    return waitUntilPasses(() =>
      expect(getListState(device).displacedReviews.map(({ review }) => review)).toEqual(
        expectedTexts,
      ),
    );
  }

  test('the later wins, and a new device is offered the other', async () => {
    const { user, entry } = await writeTwoReviews();

    expect(entry).toMatchObject({ review: 'From the tablet.' });
    await waitUntilReviewsOffered(await openTestDevice(user), ['From the phone.']);
  });

  test('a decision on one device ends the offer on the other', async () => {
    const { bookId, phone, tablet } = await writeTwoReviews();
    await waitUntilReviewsOffered(phone, ['From the phone.']);
    await waitUntilReviewsOffered(tablet, ['From the phone.']);

    await getListState(tablet).dismissDisplacedReview({
      bookId,
      review: 'From the phone.',
      hasSpoilers: false,
    });

    await waitUntilReviewsOffered(phone, []);
  });

  test('erasing the book deletes the other from the server', async () => {
    const { user, bookId, phone } = await writeTwoReviews();
    await waitUntilReviewsOffered(phone, ['From the phone.']);

    await getListState(phone).eraseEntry(bookId);

    await waitUntilFieldsMatch(`bookMarks/${user.uid}_${bookId}`, { displacedReviews: [] });
  });
});

test('edits whose transactions overlap are all saved, without a rejection', async () => {
  const user = await createTestUser();
  const entry = await createTestListEntry(user);
  const { session } = await openTestDevice(user);
  const allChanges = [{ rating: 4 }, { totalPages: 320 }, { isPrivate: true }];
  const edits = allChanges.flatMap(
    (changes) => createChangeEdit(entry, changes, session.clock.getReading()) ?? [],
  );

  await Promise.all(edits.map((edit) => writeListEdit(session, edit)));

  expect(await readListEntry(user, entry.bookId)).toMatchObject(Object.assign({}, ...allChanges));
});

test('an old offline mark does not replace a newer one', async () => {
  const { user, bookId, phone, tablet, syncAndReadEntry } = await openTwoDevices();
  const setFormat = ({ session }: TestDevice, format: BookFormat) =>
    getBookMarksStore(session)
      .getState()
      .editMarks([{ bookId, fields: { format } }]);
  await editEarlier(() => setFormat(phone, 'print'));
  await setFormat(tablet, 'audio');

  await syncAndReadEntry();

  expect(await readFields(`bookMarks/${user.uid}_${bookId}`)).toMatchObject({ format: 'audio' });
});

describe.each([
  ['until after it reconnects', (errorMs: number) => errorMs],
  ['until just before it reconnects', () => 0],
])('an offline phone whose clock is wrong %s', (_description, getErrorAtSendMs) => {
  async function sendPhoneEdit(phone: TestDevice, errorMs: number) {
    setClockError(getErrorAtSendMs(errorMs));
    await reconnectDevice(phone);
    setClockError(0);
  }

  test('does not win with an earlier page, though a day fast', async () => {
    const { user, bookId, phone, tablet } = await openTwoDevices();
    setClockError(DAY_MS - 30 * SECOND_MS);
    await setPage(phone, bookId, 120);
    setClockError(0);
    await setPage(tablet, bookId, 180);
    await reconnectDevice(tablet);

    await sendPhoneEdit(phone, DAY_MS);

    expect(await readListEntry(user, bookId)).toMatchObject({ currentPage: 180 });
  });

  test('wins with a later page, though a day slow', async () => {
    const { user, bookId, phone, tablet } = await openTwoDevices();
    await editEarlier(() => setPage(tablet, bookId, 120));
    await reconnectDevice(tablet);
    setClockError(-DAY_MS);
    await setPage(phone, bookId, 180);

    await sendPhoneEdit(phone, -DAY_MS);

    expect(await readListEntry(user, bookId)).toMatchObject({ currentPage: 180 });
  });
});
