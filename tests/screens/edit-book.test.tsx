import { fireEvent, screen } from '@testing-library/react-native';

import { createTestUser } from '../support/createTestUser';
import { addTypedBook, readBookRecord } from '../support/customBooks';
import { buildBook, buildImportedBook } from '../support/factories';
import { createTestListEntry } from '../support/listEntries';
import { pressByLabel } from '../support/pressByLabel';
import { renderApp } from '../support/renderApp';
import { createStoredUser } from '../support/users';
import { waitUntilPasses } from '../support/waitUntil';

test('the creator adds a series from Book Detail, which then shows it', async () => {
  const user = await createTestUser();
  const book = await addTypedBook(user);
  await renderApp({ user, initialUrl: `/book/${book.id}` });
  await pressByLabel('Book options');
  await pressByLabel('Edit book');

  fireEvent.changeText(await screen.findByLabelText('Series'), 'Tides');
  fireEvent.changeText(screen.getByLabelText('No. in series'), '2,5');
  await pressByLabel('Save changes');

  expect(await screen.findByText('Tides · Book 2.5')).toBeOnTheScreen();
});

test('a change that needs a moderator says so and keeps the typed title', async () => {
  const user = await createTestUser();
  const book = await addTypedBook(user);
  await createTestListEntry(await createStoredUser(), { book });
  await renderApp({ user, initialUrl: `/books/edit?bookId=${book.id}` });

  fireEvent.changeText(await screen.findByLabelText('Title'), 'Tax Law');
  await pressByLabel('Save changes');

  expect(await screen.findByText(/This change needs a moderator/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tax Law');
});

test('the creator withdraws a book after a question', async () => {
  const user = await createTestUser();
  const book = await addTypedBook(user);
  await renderApp({ user, initialUrl: `/books/edit?bookId=${book.id}` });

  await pressByLabel('Withdraw this book');
  await pressByLabel('Withdraw');

  await screen.findByText('Book withdrawn');
  expect(await readBookRecord(book.id)).toBeNull();
});

test('another reader gets no form', async () => {
  const book = await addTypedBook(await createTestUser());

  await renderApp({ user: await createTestUser(), initialUrl: `/books/edit?bookId=${book.id}` });

  expect(await screen.findByText('This book can’t be edited')).toBeOnTheScreen();
});

test('a moderator merges a book into the one that they pick', async () => {
  const duplicate = await addTypedBook(await createTestUser());
  const book = await addTypedBook(await createTestUser());
  const moderator = await createTestUser({ isLinked: true, role: 'moderator' });
  await renderApp({ user: moderator, initialUrl: `/books/edit?bookId=${duplicate.id}` });

  await pressByLabel('Merge into another book');
  fireEvent.changeText(await screen.findByRole('searchbox'), book.title);
  await pressByLabel(`${book.title} by ${book.author}`);
  await pressByLabel('Merge');

  await screen.findByText('Books merged');
  expect(await readBookRecord(duplicate.id)).toMatchObject({ mergedIntoId: book.id });
});

test("a link to a merged book shows the reader's entry for the book that stays", async () => {
  const user = await createTestUser();
  const duplicate = await addTypedBook(await createTestUser());
  const book = await addTypedBook(user);
  const moderator = await createTestUser({ isLinked: true, role: 'moderator' });
  await moderator.callFunction('mergeBooks', { duplicateId: duplicate.id, bookId: book.id });

  await renderApp({ user, initialUrl: `/book/${duplicate.id}` });

  expect(await screen.findByRole('heading', { name: book.title })).toBeOnTheScreen();
  expect(await screen.findByLabelText('Remove from my list')).toBeOnTheScreen();
});

test('a book that is listed under another spelling shows that entry, and no add button', async () => {
  const user = await createTestUser();
  const book = await addTypedBook(await createTestUser());
  await createTestListEntry(user, { book: buildImportedBook({ title: `${book.title}: A Novel` }) });

  await renderApp({ user, initialUrl: `/book/${book.id}` });

  expect(await screen.findByLabelText('Remove from my list')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add to Want to read')).not.toBeOnTheScreen();
});

test('a reader puts their own photo on a catalog book', async () => {
  const user = await createTestUser();
  const book = buildBook();
  await createTestListEntry(user, { book });
  await renderApp({ user, initialUrl: `/book/${book.id}` });
  await pressByLabel('Book options');
  await pressByLabel('Use my own cover');

  await pressByLabel('Add a cover');
  await screen.findByLabelText('Remove cover');
  await pressByLabel('Save cover');

  await waitUntilPasses(() =>
    expect(screen.getByLabelText(`Cover of ${book.title}`)).toHaveProp('source'),
  );
});
