import { SAMPLE_COVER_BASE64 } from '../../dev/fakes/FakeCoverService';
import { getCatalogBook } from '../../dev/seed/catalogBooks';
import { chooseCoverPhoto } from '../../tests/support/browser/chooseCoverPhoto';
import { clickButton } from '../../tests/support/browser/clickButton';
import { expect, test } from '../../tests/support/browser/fixtures';
import { goOffline } from '../../tests/support/browser/network';
import { renderCoverPhoto } from '../../tests/support/browser/renderCoverPhoto';
import { createTestUser } from '../../tests/support/createTestUser';
import { addTypedBook } from '../../tests/support/customBooks';
import { buildImportedBook } from '../../tests/support/factories';
import { createTestListEntry } from '../../tests/support/listEntries';
import { createStoredUser } from '../../tests/support/users';
import { captureScreen } from './captureScreen';

test('Edit book, as its creator', async ({ openApp }) => {
  const user = await createTestUser();
  const book = await addTypedBook(user);
  await createTestListEntry(await createStoredUser(), { book });
  const page = await openApp({ user, path: `/book/${book.id}` });
  await clickButton(page, 'Book options');
  await expect(page.getByRole('button', { name: 'Edit book' })).toBeVisible();
  await captureScreen(page, 'book-edit-options');

  await clickButton(page, 'Edit book');
  await page.getByRole('textbox', { name: 'Series', exact: true }).fill('The Tide Cycle');
  await captureScreen(page, 'book-edit-form');

  await page.getByRole('textbox', { name: 'Title' }).fill('Tax Law for Gardeners');
  await clickButton(page, 'Save changes');
  await expect(page.getByText(/needs a moderator/)).toBeVisible();
  await page.getByRole('button', { name: 'Withdraw this book' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'book-edit-needs-moderator');

  await clickButton(page, 'Withdraw this book');
  await captureScreen(page, 'book-edit-withdraw');

  await clickButton(page, 'Cancel');
  await goOffline(page);
  await expect(page.getByText('Offline. Editing needs a connection.')).toBeVisible();
  await captureScreen(page, 'book-edit-offline');
});

test('Correct book, as a moderator', async ({ openApp }) => {
  const book = await addTypedBook(await createTestUser(), {
    cover: { jpegBase64: SAMPLE_COVER_BASE64 },
  });
  const moderator = await createTestUser({ isLinked: true, role: 'moderator' });
  const page = await openApp({ user: moderator, path: `/books/edit?bookId=${book.id}` });
  await expect(page.getByRole('button', { name: 'Remove cover' })).toBeVisible();
  await page.getByRole('button', { name: 'Merge into another book' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'book-edit-moderator');

  await clickButton(page, 'Merge into another book');
  await page.getByRole('searchbox').fill('piranesi');
  await clickButton(page, 'Piranesi by Susanna Clarke');
  await captureScreen(page, 'book-edit-merge');

  await page.getByRole('button', { name: 'Merge', exact: true }).click();
  await expect(page.getByText('Books merged')).toBeVisible();
  await page.goto('/moderation');
  await page.getByRole('tab', { name: 'History' }).click();
  await page.getByText(`Book: ${book.title}`).scrollIntoViewIfNeeded();
  await captureScreen(page, 'book-edit-merge-history');
});

test('Edit book, for a catalog book and an unknown one', async ({ openApp }) => {
  const user = await createTestUser({ isLinked: true, role: 'moderator' });
  const page = await openApp({ user, path: `/books/edit?bookId=${getCatalogBook('Dune').id}` });
  await expect(page.getByText('This book is in the catalog')).toBeVisible();
  await captureScreen(page, 'book-edit-catalog');

  await page.goto('/books/edit?bookId=unknown');
  await expect(page.getByText('This book can’t be edited')).toBeVisible();
  await captureScreen(page, 'book-edit-not-found');
});

test('An imported book, and its own cover', async ({ openApp }) => {
  const user = await createTestUser();
  const book = buildImportedBook({
    title: 'The Salt Ledger',
    series: { name: 'The Tide Cycle', number: 2 },
  });
  await createTestListEntry(user, { book });
  const page = await openApp({ user, path: `/book/${book.id}` });
  await page.getByRole('button', { name: 'Host a meetup' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'book-edit-imported');

  await clickButton(page, 'Book options');
  await clickButton(page, 'Use my own cover');
  await chooseCoverPhoto(page, renderCoverPhoto(800, 1200));
  await expect(page.getByRole('button', { name: 'Remove cover' })).toBeVisible();
  await captureScreen(page, 'book-edit-own-cover');

  await clickButton(page, 'Save cover');
  await page.getByRole('img', { name: 'Cover of The Salt Ledger' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'book-edit-own-cover-saved');
});

test('Adding a missing book from Rooms', async ({ openApp }) => {
  const page = await openApp({ user: await createTestUser() });
  await page.getByRole('searchbox').fill('zzyzx road diaries');
  await expect(page.getByText('No rooms found')).toBeVisible();
  await captureScreen(page, 'book-edit-rooms-empty');

  await clickButton(page, 'Add this book');
  await captureScreen(page, 'book-edit-rooms-add');

  await page.goto('/rooms/new');
  await page.getByRole('searchbox').fill('zzyzx road diaries');
  await expect(page.getByText('No books found')).toBeVisible();
  await captureScreen(page, 'book-edit-picker-empty');
});
