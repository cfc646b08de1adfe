import { addLocalDays, formatLocalDate } from '@inkgrove/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { writeStoredValue } from '@/lib/storage/storedValues';

import { FakeDeviceStorage } from '../../dev/fakes/FakeDeviceStorage';
import { buildFinishedFields } from '../support/factories';
import {
  buildFailedJournalOperation,
  buildJournalNote,
  buildProgressRecord,
} from '../support/factories/journal';
import { readStoredJournal, writeBookFormat, writeJournalEntries } from '../support/journal';
import { createTestListEntry } from '../support/listEntries';
import { pressByLabel } from '../support/pressByLabel';
import { renderApp } from '../support/renderApp';
import { createTestRoom, readStoredMessages } from '../support/rooms';
import { createStoredUser } from '../support/users';
import { waitUntilPasses } from '../support/waitUntil';

async function createReaderOnPage120() {
  const user = await createStoredUser();
  const entry = await createTestListEntry(user, {
    status: 'reading',
    currentPage: 120,
    percent: 40,
  });
  return { user, entry, bookId: entry.bookId, today: formatLocalDate(Date.now()) };
}

test('a streak longer than the calendar is counted whole', async () => {
  const { user, bookId, today } = await createReaderOnPage120();
  await writeJournalEntries(
    user,
    Array.from({ length: 200 }, (_, index) =>
      buildProgressRecord({ bookId, date: addLocalDays(today, -index) }),
    ),
  );

  await renderApp({ user, initialUrl: '/journal' });

  expect(await screen.findByLabelText('200 Day streak')).toBeOnTheScreen();
});

test('a record can be corrected', async () => {
  const { user, bookId, today } = await createReaderOnPage120();
  await writeJournalEntries(user, [buildProgressRecord({ bookId, date: today, end: 120 })]);
  await renderApp({ user, initialUrl: '/journal' });
  fireEvent.press(await screen.findByText('+120'));

  fireEvent.changeText(await screen.findByLabelText('From page'), '83');
  await pressByLabel('Save');

  expect(await screen.findByText('+37')).toBeOnTheScreen();
  await waitUntilPasses(async () =>
    expect(await readStoredJournal(user)).toMatchObject([{ start: 83, end: 120 }]),
  );
});

test('search finds a note of years ago, whatever its accents', async () => {
  const { user, bookId, today } = await createReaderOnPage120();
  await writeJournalEntries(user, [
    buildJournalNote({ bookId, date: '2019-03-01', text: 'The café scene' }),
    ...[0, -40, -80].map((offset) =>
      buildJournalNote({ bookId, date: addLocalDays(today, offset) }),
    ),
  ]);
  await renderApp({ user, initialUrl: '/journal' });

  await pressByLabel('Search notes and quotes');
  fireEvent.changeText(await screen.findByLabelText('Words, title or author'), 'cafe');

  expect(await screen.findByText('The café scene')).toBeOnTheScreen();
  await waitUntilPasses(() => expect(screen.queryByText('Ask the club.')).toBeNull());
});

test("a quote on the book's page is sent to its room at the quote's position", async () => {
  const { user, entry, bookId } = await createReaderOnPage120();
  const room = await createTestRoom(entry.book);
  await writeJournalEntries(user, [
    buildJournalNote({ bookId, kind: 'quote', text: 'Salt keeps.', page: 75 }),
  ]);
  await renderApp({ user, initialUrl: `/book/${bookId}` });
  fireEvent.press(await screen.findByText('“Salt keeps.”'));

  await pressByLabel('Send to the book’s room');
  await pressByLabel('Send quote');

  await waitUntilPasses(async () =>
    expect(await readStoredMessages(room.id)).toMatchObject([
      { body: '“Salt keeps.”', progressPercent: 25 },
    ]),
  );
});

test('Statistics shows the pages of a book that is not finished', async () => {
  const { user, bookId, today } = await createReaderOnPage120();
  await writeJournalEntries(user, [buildProgressRecord({ bookId, date: today, end: 120 })]);

  await renderApp({ user, initialUrl: '/statistics' });

  expect(await screen.findByLabelText('120 Pages logged')).toBeOnTheScreen();
});

test('Statistics counts the formats of finished books', async () => {
  const user = await createStoredUser();
  const { bookId } = await createTestListEntry(user, buildFinishedFields());
  await writeBookFormat(user, bookId, 'ebook');

  await renderApp({ user, initialUrl: '/statistics' });

  expect(await screen.findByText('E-book')).toBeOnTheScreen();
});

test("erasing a book's history deletes its journal entries, and no others", async () => {
  const { user, bookId } = await createReaderOnPage120();
  await writeJournalEntries(user, [
    buildJournalNote({ bookId }),
    buildProgressRecord({ bookId, date: '2019-03-01' }),
    buildJournalNote({ bookId: 'other', text: 'Kept' }),
  ]);
  await renderApp({ user, initialUrl: `/book/${bookId}` });
  await screen.findByText('Ask the club.');

  await pressByLabel('Book options');
  await pressByLabel('Remove and erase history');
  await pressByLabel('Erase');

  await waitUntilPasses(async () =>
    expect(await readStoredJournal(user)).toMatchObject([{ text: 'Kept' }]),
  );
});

test('a change that the server refused is shown until it is discarded', async () => {
  const { user, bookId } = await createReaderOnPage120();
  const operation = buildFailedJournalOperation(buildJournalNote({ bookId }));
  const deviceStorage = new FakeDeviceStorage();
  await writeStoredValue(deviceStorage, `inkgrove/${user.uid}/data/outbox/1`, operation);
  await renderApp({ user, initialUrl: '/journal', services: { deviceStorage } });
  await screen.findByText('Ask the club.');

  await pressByLabel('Discard unsynced changes');
  await pressByLabel('Discard');

  expect(await screen.findByText('Your journal starts with a page')).toBeOnTheScreen();
});
