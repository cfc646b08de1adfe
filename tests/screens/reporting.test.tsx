import { redactBook } from '@inkgrove/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { adminFirestore } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { buildBook } from '../support/factories';
import { createTestListEntry } from '../support/listEntries';
import { createMessageTarget, listReports, reportAndResolve } from '../support/moderation';
import { pressButton } from '../support/pressButton';
import { pressByLabel } from '../support/pressByLabel';
import { renderApp } from '../support/renderApp';
import { createTestFeedItem } from '../support/social';
import { createStoredUser } from '../support/users';

/** Opens the report sheet about the title of a book in the feed. */
async function openEntryReport() {
  const [user, owner] = await Promise.all([
    createStoredUser({ isLinked: true }),
    createStoredUser({ isLinked: true, listVisibility: 'public' }),
  ]);
  const entry = await createTestListEntry(owner, { book: buildBook({ source: 'imported' }) });
  await createTestFeedItem({ userId: user.id, actorId: owner.id, book: entry.book });
  await renderApp({ user, initialUrl: '/readers' });
  await pressButton('More options for The Salt Orchard');
  await pressButton('Report title or author');
  return entry;
}

test('a title in the feed is reported from its card', async () => {
  const { id } = await openEntryReport();

  await pressByLabel('Abuse');
  await pressButton('Send report');

  expect(await screen.findByText('Report sent')).toBeOnTheScreen();
  expect(await listReports({ type: 'entry', id })).toMatchObject([{ reason: 'abuse' }]);
});

test('a report needs a reason', async () => {
  await openEntryReport();

  await pressButton('Send report');

  expect(await screen.findByText('Choose a reason')).toBeOnTheScreen();
});

test('a rejected report shows the reason and keeps its note', async () => {
  const { id } = await openEntryReport();
  await pressByLabel('Abuse');
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Aimed at me');
  await adminFirestore.doc(`listEntries/${id}`).update({ isPrivate: true });

  await pressButton('Send report');

  expect(await screen.findByText(/there is nothing to report/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Aimed at me')).toBeOnTheScreen();
});

test.each([
  ['a hidden book', redactBook(buildBook({ source: 'custom' }))],
  ['a title with a slur', buildBook({ source: 'imported', title: 'What a retard' })],
])('the feed card of %s offers no way to list or discuss it', async (_description, book) => {
  const user = await createStoredUser({ isLinked: true });
  await createTestFeedItem({ userId: user.id, book });

  await renderApp({ user, initialUrl: '/readers' });

  await screen.findByLabelText(/^elif\.reads finished/);
  expect(screen.queryByText('Want to read')).toBeNull();
  expect(screen.queryByText('Room')).toBeNull();
});

test('the notice of a hidden message names the rule and leads to the contact address', async () => {
  const moderator = await createTestUser({ isLinked: true, role: 'moderator' });
  const user = await createStoredUser();
  await reportAndResolve(moderator, await createMessageTarget(user), 'hide');
  await renderApp({ user, initialUrl: '/notifications' });

  await pressButton(/A moderator hid your message, Rule: “Stay with the books”/);

  expect(await screen.findByText('Stay with the books')).toBeOnTheScreen();
  expect(screen.getByText('Write to us')).toBeOnTheScreen();
});

test('the queue is closed to a reader', async () => {
  await renderApp({ user: await createStoredUser(), initialUrl: '/moderation' });

  expect(await screen.findByText('For moderators only')).toBeOnTheScreen();
});
