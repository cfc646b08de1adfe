import type { ListEntry } from '@inkgrove/domain';
import type { Page } from '@playwright/test';

import { getCatalogBook } from '../../dev/seed/catalogBooks';
import { readFields } from '../support/admin';
import { clickButton } from '../support/browser/clickButton';
import { expectNoSeriousAxeViolations } from '../support/browser/expectNoSeriousAxeViolations';
import { expect, test } from '../support/browser/fixtures';
import { failRequests, goOffline, goOnline } from '../support/browser/network';
import { createTestUser } from '../support/createTestUser';
import { createTestListEntry, readListEntry } from '../support/listEntries';

const FRANKENSTEIN = getCatalogBook('Frankenstein');
const BOOK_PATH = `/book/${FRANKENSTEIN.id}`;
const ON_PAGE_75 = { status: 'reading', currentPage: 75, percent: 25 } as const;

async function createReader(fields: Partial<ListEntry>) {
  const user = await createTestUser({ readingGoals: { [new Date().getFullYear()]: 24 } });
  await createTestListEntry(user, { book: FRANKENSTEIN, totalPages: 300, ...fields });
  return { user, readServerEntry: () => readListEntry(user, FRANKENSTEIN.id) };
}

async function savePage(page: Page, pageNumber: string) {
  await page.getByRole('textbox', { name: 'Current page' }).fill(pageNumber);
  await clickButton(page, 'Save progress');
}

async function saveReview(page: Page, review: string) {
  await page.getByRole('textbox', { name: 'Review (optional)' }).fill(review);
  await clickButton(page, 'Save review');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a new reader adds a book and sets its edition and a page', async ({ openApp }) => {
  const user = await createTestUser();
  const page = await openApp({ user, path: '/list' });
  await expect(page.getByText('Add your first book.')).toBeVisible();
  await page.getByRole('button', { name: 'Add book' }).last().click();
  await page.getByRole('searchbox').fill('frankenstein');
  await clickButton(page, 'Add Frankenstein');
  await clickButton(page, 'Back');

  await clickButton(page, /^Frankenstein by Mary Shelley/);
  await clickButton(page, 'Book options');
  await clickButton(page, 'Edit page count');
  await page.getByRole('textbox', { name: 'Number of pages' }).fill('300');
  await clickButton(page, 'Save page count');
  await savePage(page, '74');
  await clickButton(page, 'One page forward');

  await expect.poll(() => readListEntry(user, FRANKENSTEIN.id)).toMatchObject(ON_PAGE_75);
  await expectNoSeriousAxeViolations(page);
});

test('an offline page survives a restart and is sent on reconnecting', async ({ openApp }) => {
  const { user, readServerEntry } = await createReader(ON_PAGE_75);
  const page = await openApp({ user, path: '/list' });
  await clickButton(page, 'Update progress');
  await goOffline(page);
  await savePage(page, '150');
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.reload();

  await expect(page.getByText('Page 150 of 300')).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  expect(await readServerEntry()).toMatchObject({ currentPage: 75 });
  await goOffline(page);
  await goOnline(page);
  await expect.poll(readServerEntry).toMatchObject({ currentPage: 150 });
});

test('finishing a book offers a rating and counts towards the goal', async ({ openApp }) => {
  const { user, readServerEntry } = await createReader(ON_PAGE_75);
  const page = await openApp({ user, path: '/list' });

  await clickButton(page, 'Update progress');
  await savePage(page, '350');
  await clickButton(page, 'Mark as Read');
  await clickButton(page, 'Rate 5 of 5');
  await clickButton(page, 'Rate 4.5 of 5');
  await saveReview(page, 'The creature has the best lines.');

  await expect(page.getByRole('link', { name: '1 of 24 books this year' })).toBeVisible();
  await expect.poll(readServerEntry).toMatchObject({ status: 'read', rating: 4.5 });
  await expect.poll(() => readFields(`users/${user.uid}`)).toMatchObject({ stars: 6 });
});

test('a search of the list leads to the segment that has the match', async ({ openApp }) => {
  const { user } = await createReader({ status: 'read' });
  const page = await openApp({ user, path: '/list' });
  await page.getByRole('tab', { name: 'Want to read' }).click();

  await clickButton(page, 'Search your list');
  await page.getByRole('searchbox').fill('shelley');
  await clickButton(page, 'Look in Read');

  await expect(page.getByRole('button', { name: /^Frankenstein by/ })).toBeVisible();
});

test('Undo restores a removed book', async ({ openApp }) => {
  const { user } = await createReader({ status: 'read', rating: 4.5, isImported: true });
  const page = await openApp({ user, path: '/list' });
  await clickButton(page, /^Frankenstein by Mary Shelley/);
  await clickButton(page, 'Remove from my list');
  await expect(page.getByText('Add your first book.')).toBeVisible();

  await clickButton(page, 'Undo');

  await expect(page.getByRole('img', { name: 'Rated 4.5 of 5' })).toBeVisible();
});

test('a reader who reviews a book on two devices can keep both texts', async ({ openApp }) => {
  const { user, readServerEntry } = await createReader({ status: 'read', isImported: true });
  const phone = await openApp({ user, path: BOOK_PATH });
  const tablet = await openApp({ user, path: BOOK_PATH });
  await clickButton(phone, /^Rate and review/);
  await goOffline(phone);
  await saveReview(phone, 'Written on the train.');
  await clickButton(tablet, /^Rate and review/);
  await saveReview(tablet, 'Written at home.');
  await expect.poll(readServerEntry).toMatchObject({ review: 'Written at home.' });

  await goOnline(phone);
  await clickButton(phone, 'Two versions of your review of Frankenstein');
  await expectNoSeriousAxeViolations(phone);
  await clickButton(phone, 'Keep both');

  await expect(tablet.getByText(/Written at home\.\s+Written on the train\./)).toBeVisible();
});

test('a custom book that the server fails on holds back no other edit', async ({ openApp }) => {
  const { user, readServerEntry } = await createReader(ON_PAGE_75);
  const page = await openApp({ user, path: '/list' });
  await page.route(/\/createCustomBook$/, (route) =>
    route.fulfill({
      status: 500,
      headers: { 'access-control-allow-origin': '*' },
      json: { error: { status: 'INTERNAL', message: 'INTERNAL' } },
    }),
  );
  await clickButton(page, 'Add book');
  await clickButton(page, 'Not in catalog');
  await page.getByRole('textbox', { name: 'Title' }).fill('The Salt Orchard');
  await page.getByRole('textbox', { name: 'Author' }).fill(`Mara ${user.uid}`);
  await clickButton(page, 'Add to Want to read');
  await expect(page.getByText('1 change waiting to sync.').last()).toBeVisible();

  await page.goto(BOOK_PATH);
  await savePage(page, '150');

  await expect.poll(readServerEntry).toMatchObject({ currentPage: 150 });
});

test('saving a goal says so when Firestore is unreachable', async ({ openApp }) => {
  const page = await openApp({ user: await createTestUser(), path: '/statistics' });
  await clickButton(page, 'Set a goal');
  await failRequests(page, 'firestore');

  await page.getByRole('textbox', { name: 'Number of books' }).fill('12');
  await clickButton(page, 'Save goal');

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('connection');
  await expect(page.getByRole('textbox', { name: 'Number of books' })).toHaveValue('12');
});
