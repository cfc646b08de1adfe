import { addLocalDays, formatLocalDate } from '@inkgrove/domain';

import { getCatalogBook } from '../../dev/seed/catalogBooks';
import { clickButton } from '../../tests/support/browser/clickButton';
import { expect, test } from '../../tests/support/browser/fixtures';
import { goOffline } from '../../tests/support/browser/network';
import { buildFinishedFields, buildStartedFields } from '../../tests/support/factories';
import {
  buildFailedJournalOperation,
  buildJournalNote,
  buildProgressRecord,
} from '../../tests/support/factories/journal';
import { writeBookFormat, writeJournalEntries } from '../../tests/support/journal';
import { createTestListEntry } from '../../tests/support/listEntries';
import { createStoredUser } from '../../tests/support/users';
import { captureScreen } from './captureScreen';

async function createJournalReader() {
  const user = await createStoredUser();
  const today = formatLocalDate(Date.now());
  const createEntry = (title: string, fields: object) =>
    createTestListEntry(user, {
      book: getCatalogBook(title),
      totalPages: 272,
      // An import earns no stars, so no toast covers the screen.
      isImported: true,
      isImportedAsRead: true,
      ...fields,
    });
  const { bookId } = await createEntry('Piranesi', {
    ...buildStartedFields(),
    currentPage: 125,
    percent: 46,
  });
  const audioEntry = await createEntry('Dune', buildStartedFields());
  const finishedEntry = await createEntry('Circe', { ...buildFinishedFields(), rating: 5 });
  await createEntry('Jane Eyre', { ...buildFinishedFields(), rating: 4 });
  await writeBookFormat(user, finishedEntry.bookId, 'ebook');
  const earlierRecords = Array.from({ length: 110 }, (_, index) =>
    buildProgressRecord({
      bookId: finishedEntry.bookId,
      date: addLocalDays(today, -2 - index),
      end: (index * 37) % 70,
    }),
  ).filter(({ end }) => end > 18);
  await writeJournalEntries(user, [
    ...earlierRecords,
    buildProgressRecord({ bookId, date: addLocalDays(today, -1), start: 60, end: 88 }),
    buildProgressRecord({
      bookId: audioEntry.bookId,
      date: today,
      unit: 'minutes',
      start: 535,
      end: 580,
      createdAt: 0,
    }),
    buildProgressRecord({ bookId, date: today, start: 88, end: 125 }),
    buildJournalNote({
      bookId,
      date: today,
      text: 'He numbers the halls the way I number my notebooks. Ask the club about the missing years.',
    }),
    buildJournalNote({
      bookId,
      date: addLocalDays(today, -1),
      kind: 'quote',
      text: 'The tides again.',
      page: 70,
    }),
  ]);
  return { user, bookId };
}

test('journal', async ({ openApp }) => {
  const page = await openApp({ user: (await createJournalReader()).user, path: '/journal' });
  await expect(page.getByText('+37', { exact: true }).first()).toBeVisible();
  await captureScreen(page, 'journal');

  await page.getByText('Pages 88–125').click();
  await captureScreen(page, 'journal-record');
  await page.keyboard.press('Escape');
  await page.getByText('“The tides again.”').click();
  await captureScreen(page, 'journal-quote');
  await page.keyboard.press('Escape');
  await clickButton(page, 'Add to your journal');
  await captureScreen(page, 'journal-add');
  await page.keyboard.press('Escape');

  await goOffline(page);
  await clickButton(page, 'Search notes and quotes');
  await page.getByLabel('Words, title or author').fill('zebra');
  await captureScreen(page, 'journal-no-results');
});

test('the dialogs of a quote', async ({ openApp }) => {
  const page = await openApp({ user: (await createJournalReader()).user, path: '/journal' });
  await page.getByText('“The tides again.”').click();
  await clickButton(page, 'Send to the book’s room');
  await expect(page.getByText('Send this quote?')).toBeVisible();
  await captureScreen(page, 'journal-send-quote');

  await clickButton(page, 'Cancel');
  await clickButton(page, 'Delete quote');
  await expect(page.getByText('Delete this quote?')).toBeVisible();
  await captureScreen(page, 'journal-delete-quote');
});

test('an invalid record', async ({ openApp }) => {
  const page = await openApp({ user: (await createJournalReader()).user, path: '/journal' });
  await page.getByText('Pages 88–125').click();
  await page.getByLabel('To page').fill('12');
  await clickButton(page, 'Save');
  await expect(page.getByText('Must be after where you started')).toBeVisible();
  await captureScreen(page, 'journal-record-invalid');
});

test('a change that the server refused', async ({ openApp }) => {
  const { user, bookId } = await createJournalReader();
  const page = await openApp({ user, path: '/journal' });
  await expect(page.getByText('Pages 88–125')).toBeVisible();
  await page.evaluate(([key, text]) => localStorage.setItem(key, text), [
    `inkgrove/${user.uid}/data/outbox/1`,
    JSON.stringify({
      version: 1,
      value: buildFailedJournalOperation(buildJournalNote({ bookId })),
    }),
  ] as const);
  await page.reload();
  await expect(page.getByText('Discard unsynced changes')).toBeVisible();
  await captureScreen(page, 'journal-unsynced');
});

test('the journal button on My List', async ({ openApp }) => {
  const page = await openApp({ user: (await createJournalReader()).user, path: '/list' });
  await expect(page.getByRole('button', { name: 'Journal' })).toBeVisible();
  await captureScreen(page, 'journal-button');
});

test('empty journal', async ({ openApp }) => {
  const page = await openApp({ user: await createStoredUser(), path: '/journal' });
  await expect(page.getByText('Your journal starts with a page')).toBeVisible();
  await captureScreen(page, 'journal-empty');

  await clickButton(page, 'Add an entry');
  await expect(page.getByText('You’re not reading a book')).toBeVisible();
  await captureScreen(page, 'journal-add-empty');
});

test('journal on a book', async ({ openApp }) => {
  const { user, bookId } = await createJournalReader();
  const page = await openApp({ user, path: `/book/${bookId}` });
  await page.getByText('“The tides again.”').scrollIntoViewIfNeeded();
  await captureScreen(page, 'journal-book');
});

test('journal in statistics', async ({ openApp }) => {
  const page = await openApp({ user: (await createJournalReader()).user, path: '/statistics' });
  await page.getByText('Journal', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'journal-statistics');
  await page.getByRole('button', { name: /in review$/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'journal-statistics-end');
  await clickButton(page, /in review$/);
  await captureScreen(page, 'year-in-review');
});
