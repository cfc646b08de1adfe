import { createTagReplacementEdits, type MarksEdit, NO_BOOK_MARKS } from '@inkgrove/domain';

import { getBookMarks, getBookMarksStore } from '@/features/reading-list/stores/bookMarksStore';
import {
  saveListeningPosition,
  subscribeToProgress,
} from '@/features/reading-list/stores/readingPosition';

import { copyAccountMarks } from '../../functions/src/reading-list/copyBookMarks';
import { readFields, writeDocument } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { getListState, openOfflineDevice, reconnectDevice, setPage } from '../support/listDevices';
import { createTestListEntry } from '../support/listEntries';
import type { TestDevice } from '../support/openTestDevice';
import { waitUntilPasses } from '../support/waitUntil';

function editMarks(device: TestDevice, edits: MarksEdit[]) {
  return getBookMarksStore(device.session).getState().editMarks(edits);
}

async function openReadingDevice() {
  const user = await createTestUser();
  const { bookId } = await createTestListEntry(user, {
    status: 'reading',
    currentPage: 150,
    percent: 50,
  });
  const device = await openOfflineDevice(user);
  const listener = jest.fn();
  subscribeToProgress(device.session, listener);
  return { device, bookId, listener };
}

test('tags and marks from two offline devices all apply, also after a restart', async () => {
  const user = await createTestUser();
  const [phone, tablet] = await Promise.all([openOfflineDevice(user), openOfflineDevice(user)]);
  await editMarks(phone, [{ bookId: 'dune', addedTags: ['gift'], fields: { isOwned: true } }]);
  await editMarks(tablet, [{ bookId: 'dune', addedTags: ['loan'], fields: { format: 'audio' } }]);
  await phone.restart();
  getBookMarksStore(phone.session);

  await reconnectDevice(tablet);
  await reconnectDevice(phone);

  expect(getBookMarks(phone.session, 'dune')).toMatchObject({
    tags: ['loan', 'gift'],
    isOwned: true,
    format: 'audio',
  });
  await waitUntilPasses(() => expect(getBookMarks(tablet.session, 'dune').isOwned).toBe(true));
});

test('a rename reaches more books than one operation holds', async () => {
  const user = await createTestUser();
  const device = await openOfflineDevice(user);
  await editMarks(
    device,
    Array.from({ length: 51 }, (_, index) => ({ bookId: `book-${index}`, addedTags: ['gift'] })),
  );
  const { marksByBookId } = getBookMarksStore(device.session).getState();

  await editMarks(device, createTagReplacementEdits(marksByBookId, 'gift', 'present'));

  await reconnectDevice(device);
  expect(await readFields(`bookMarks/${user.uid}_book-50`)).toMatchObject({ tags: ['present'] });
});

test('a page update reaches the progress listener and ends a pause', async () => {
  const { device, bookId, listener } = await openReadingDevice();
  await editMarks(device, [{ bookId, fields: { isPaused: true } }]);

  await setPage(device, bookId, 180);

  expect(listener.mock.calls).toEqual([
    [{ bookId, readNumber: 0, unit: 'pages', start: 150, end: 180 }],
  ]);
  expect(getBookMarks(device.session, bookId).isPaused).toBe(false);
});

test('listening continues from the percent reached in print, and is reported once', async () => {
  const { device, bookId, listener } = await openReadingDevice();
  await editMarks(device, [{ bookId, fields: { format: 'audio' } }]);

  await saveListeningPosition(device.session, bookId, { listenedMinutes: 720, totalMinutes: 1200 });

  expect(listener.mock.calls).toMatchObject([[{ unit: 'minutes', start: 600, end: 720 }]]);
  expect(getListState(device).entries).toMatchObject([{ percent: 60 }]);
});

test('an account merge adds tags and keeps the target’s format', async () => {
  const [source, target] = await Promise.all([createTestUser(), createTestUser()]);
  const fields = { ...NO_BOOK_MARKS, bookId: 'dune', updatedAt: 1, syncedAt: null };
  await writeDocument(`bookMarks/${source.uid}_dune`, {
    ...fields,
    userId: source.uid,
    tags: ['gift'],
    format: 'print',
  });
  await writeDocument(`bookMarks/${target.uid}_dune`, {
    ...fields,
    userId: target.uid,
    tags: ['loan'],
    format: 'audio',
  });

  await copyAccountMarks(source.uid, target.uid);

  expect(await readFields(`bookMarks/${target.uid}_dune`)).toMatchObject({
    tags: ['loan', 'gift'],
    format: 'audio',
  });
});
