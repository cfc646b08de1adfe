import { DAY_MS, type ListEntry } from '@inkgrove/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { getCatalogBook } from '../../dev/seed/catalogBooks';
import { adminFirestore, writeDocument } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { buildBook, createUniqueId } from '../support/factories';
import { createTestListEntry, readListEntry } from '../support/listEntries';
import { pickDate } from '../support/pickDate';
import { pressByLabel } from '../support/pressByLabel';
import { renderApp } from '../support/renderApp';
import { createStoredUser } from '../support/users';
import { waitUntil, waitUntilPasses } from '../support/waitUntil';

const READ_IN_2024 = { status: 'read', startedAt: '2024-05-01', finishedAt: '2024-05-20' } as const;

async function renderBookDetail(fields: Partial<ListEntry>) {
  const user = await createTestUser();
  const { bookId } = await createTestListEntry(user, { isImported: true, ...fields });
  const app = await renderApp({ user, initialUrl: `/book/${bookId}` });
  const expectStoredEntry = (expectedFields: Partial<ListEntry>) =>
    waitUntilPasses(async () =>
      expect(await readListEntry(user, bookId)).toMatchObject(expectedFields),
    );
  return { app, user, expectStoredEntry };
}

test.each([
  ['Add to Want to read', 'want'],
  ['Start reading', 'reading'],
])('"%s" adds the book with status %s', async (buttonLabel, expectedStatus) => {
  const user = await createTestUser();
  const book = getCatalogBook('Dune');
  await renderApp({ user, initialUrl: `/book/${book.id}` });

  await pressByLabel(buttonLabel);

  const entry = await waitUntil(() => readListEntry(user, book.id));
  expect(entry.status).toBe(expectedStatus);
});

test('the usual page count is offered once its field has the focus', async () => {
  const book = buildBook({ totalPages: null });
  const otherUser = await createStoredUser({ isLinked: true, listVisibility: 'public' });
  await createTestListEntry(otherUser, { book, totalPages: 412 });
  await renderBookDetail({ book, status: 'reading' });

  fireEvent(await screen.findByLabelText('Pages in your edition'), 'focus');
  await pressByLabel('Use 412, like other readers');

  expect(screen.getByLabelText('Pages in your edition')).toHaveDisplayValue('412');
});

test('an edited finish date is saved', async () => {
  const { expectStoredEntry } = await renderBookDetail(READ_IN_2024);

  await pressByLabel('Edit dates');
  await pressByLabel(/^Finished/);
  pickDate(new Date(2024, 11, 31, 21, 30));
  await pressByLabel('Save dates');

  await expectStoredEntry({ finishedAt: '2024-12-31' });
});

test('Undo after Read again returns the book to Read with its dates', async () => {
  await renderBookDetail(READ_IN_2024);
  await pressByLabel('Read again');
  await screen.findByText('Earlier reads');

  await pressByLabel('Undo');

  expect(await screen.findByText('You read this')).toBeOnTheScreen();
  expect(screen.getAllByText('1 May 2024 – 20 May 2024')).toHaveLength(1);
});

test('saving a review with spoilers keeps an imported rating of 4.25', async () => {
  const { expectStoredEntry } = await renderBookDetail({ ...READ_IN_2024, rating: 4.25 });

  await pressByLabel('Edit review');
  fireEvent.changeText(await screen.findByLabelText('Review (optional)'), 'She was the narrator.');
  await pressByLabel('Contains spoilers');
  await pressByLabel('Save review');

  await expectStoredEntry({ rating: 4.25, review: 'She was the narrator.', hasSpoilers: true });
});

test('a rejected rating shows its reason and rolls back', async () => {
  const { app, user } = await renderBookDetail(READ_IN_2024);
  await pressByLabel('Rate and review');
  app.connectivity.setOnline(false);
  await pressByLabel('Rate 4 of 5');
  await pressByLabel('Save review');
  await screen.findByLabelText('Rated 4 of 5');
  await adminFirestore
    .doc(`users/${user.uid}`)
    .update({ suspendedUntil: new Date(Date.now() + DAY_MS) });

  app.connectivity.setOnline(true);

  expect(
    await screen.findByText('You can’t post while your account is suspended.'),
  ).toBeOnTheScreen();
  await waitUntilPasses(() => expect(screen.queryByLabelText('Rated 4 of 5')).toBeNull());
});

describe('a screen reader announces', () => {
  const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

  test('the error of an empty page field', async () => {
    await renderBookDetail({ status: 'reading' });
    fireEvent.changeText(await screen.findByLabelText('Current page'), '');

    await pressByLabel('Save progress');

    await waitUntilPasses(() => expect(announceSpy).toHaveBeenCalledWith('Enter a whole number'));
  });

  test('the page after a step', async () => {
    await renderBookDetail({ status: 'reading', currentPage: 150, percent: 50 });

    await pressByLabel('One page forward');

    await waitUntilPasses(() => expect(announceSpy).toHaveBeenCalledWith('Page 151'));
  });

  test('the selected rating', async () => {
    await renderBookDetail(READ_IN_2024);
    await pressByLabel('Rate and review');

    await pressByLabel('Rate 3 of 5');

    await waitUntilPasses(() => expect(announceSpy).toHaveBeenCalledWith('Rated 3 of 5'));
  });
});

describe('another reader’s custom book, opened by deep link,', () => {
  async function openBook() {
    const book = buildBook({ source: 'custom' });
    await writeDocument(`books/${book.id}`, {
      ...book,
      createdBy: createUniqueId('user'),
      createdAt: Date.now(),
      hidden: false,
    });
    const app = await renderApp({ user: await createTestUser(), initialUrl: `/book/${book.id}` });
    await screen.findByText('Be the first');
    return { app, bookId: book.id };
  }

  test('offers Report', async () => {
    await openBook();

    await pressByLabel('Book options');

    expect(await screen.findByLabelText('Report book')).toBeOnTheScreen();
  });

  test('is shared with its link', async () => {
    const { app, bookId } = await openBook();

    await pressByLabel('Share book');

    expect(app.files.sharedTexts).toEqual([
      expect.stringMatching(`^The Salt Orchard by Mara Ellison\nhttp.+/book/${bookId}$`),
    ]);
  });
});
