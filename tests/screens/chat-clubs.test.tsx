import { fireEvent, screen } from '@testing-library/react-native';

import { createReadingClub } from '../support/chatClubs';
import { expectTextAbsent, renderRoom, submitMessage } from '../support/chatScreen';
import { pressByLabel } from '../support/pressByLabel';
import { renderApp } from '../support/renderApp';
import { createTestMessage, createTestMessages, readStoredMessages } from '../support/rooms';
import { waitUntilPasses } from '../support/waitUntil';

test("a message about the club's earlier book is covered by the progress in that book", async () => {
  const { user, roomId, book, pastBook } = await createReadingClub();
  await createTestMessage(roomId, {
    body: 'About the island',
    bookId: pastBook.id,
    progressPercent: 40,
  });
  await createTestMessage(roomId, {
    body: 'About the tides',
    bookId: book.id,
    progressPercent: 40,
  });

  await renderRoom(user, roomId);

  expect(await screen.findByText('About the tides')).toBeOnTheScreen();
  expect(await screen.findByText('Written at 40% of Circe')).toBeOnTheScreen();
  expectTextAbsent(/island/);
});

test('a member picks a milestone as the position, and then writes about the earlier book', async () => {
  const { user, roomId, book, pastBook } = await createReadingClub();
  await renderRoom(user, roomId);

  fireEvent.press(await screen.findByRole('radio', { name: 'Parts 1–2' }));
  await submitMessage('On the first parts');
  await pressByLabel('About Piranesi');
  await pressByLabel('Circe');
  await screen.findByRole('radio', { name: 'My 20%', checked: true });
  await submitMessage('Still on the last one');

  await waitUntilPasses(async () =>
    expect(await readStoredMessages(roomId)).toMatchObject([
      { bookId: book.id, progressPercent: 33 },
      { bookId: pastBook.id, progressPercent: 20 },
    ]),
  );
});

test("the pinned question of a reached milestone opens that part's messages", async () => {
  const { user, roomId, book, pastBook } = await createReadingClub();
  await createTestMessage(roomId, { body: 'In the part', bookId: book.id, progressPercent: 33 });
  await createTestMessage(roomId, { body: 'Past the part', bookId: book.id, progressPercent: 34 });
  await createTestMessage(roomId, {
    body: 'Another book',
    bookId: pastBook.id,
    progressPercent: 10,
  });
  await renderRoom(user, roomId);
  await screen.findByText('Past the part');

  await pressByLabel('Pinned to Parts 1–2: Why does he trust the Other so completely?');

  expect(await screen.findByText('In the part')).toBeOnTheScreen();
  expectTextAbsent(/Past the part|Another book/);
});

test("a part's messages continue past the first page", async () => {
  const { user, roomId, book } = await createReadingClub();
  await createTestMessages(roomId, 31, { bookId: book.id, progressPercent: 66, authorId: null });
  await renderApp({ user, initialUrl: `/room/${roomId}?milestone=second` });
  await screen.findByText(/^30 messages/);

  await pressByLabel('Show newer messages');

  expect(await screen.findByText(/^31 messages/)).toBeOnTheScreen();
});

test('a milestone that the member has not reached shows neither its question nor its messages', async () => {
  const { user, roomId, book } = await createReadingClub();
  await createTestMessage(roomId, {
    body: 'The sixteenth is Raphael',
    bookId: book.id,
    progressPercent: 66,
  });

  await renderApp({ user, initialUrl: `/room/${roomId}?milestone=second` });

  expect(await screen.findByText('A pinned question opens at 66%.')).toBeOnTheScreen();
  expect(await screen.findByText('Safe from 66%')).toBeOnTheScreen();
  expectTextAbsent(/sixteenth/);
});
