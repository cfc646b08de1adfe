import { fireEvent, screen } from '@testing-library/react-native';

import { writeDocument } from '../support/admin';
import { createMemberInRoom } from '../support/chatMembers';
import { expectTextAbsent, renderRoom, submitMessage, typeMessage } from '../support/chatScreen';
import { createTestUser } from '../support/createTestUser';
import { buildFeedItem } from '../support/factories';
import { readListEntry } from '../support/listEntries';
import { pressByLabel } from '../support/pressByLabel';
import { renderApp } from '../support/renderApp';
import {
  addRoomMember,
  createTestMessage,
  createTestPrivateRoom,
  readStoredMessages,
} from '../support/rooms';
import { waitUntil, waitUntilPasses } from '../support/waitUntil';

const SPOILER = { body: 'The gardener did it', progressPercent: 78, authorHandle: 'marcus' };

/** A cover ignores a tap that follows its appearance as closely as a double tap would. */
function peekAtSpoiler() {
  return waitUntil(() => {
    fireEvent.press(screen.getByLabelText(/^marcus: (Written at|Marked as)/));
    return screen.queryByLabelText(/^marcus: The gardener did it/);
  });
}

function waitUntilStoredMessagesMatch(roomId: string, expectedMessages: object[]) {
  return waitUntilPasses(async () =>
    expect(await readStoredMessages(roomId)).toMatchObject(expectedMessages),
  );
}

describe('a reader at 42%', () => {
  async function renderRoomWithSpoiler() {
    const { roomId, user } = await createMemberInRoom(42);
    const spoiler = await createTestMessage(roomId, SPOILER);
    await createTestMessage(roomId, { body: 'No way', replyToId: spoiler.id });
    await renderRoom(user, roomId);
    await screen.findByText('Spoilers hidden past your 42%');
    await screen.findByText('No way');
    return roomId;
  }

  test('finds a covered text in no quote or label', async () => {
    await renderRoomWithSpoiler();

    expectTextAbsent(/gardener/);
  });

  test('sees all messages with the room setting', async () => {
    await renderRoomWithSpoiler();

    await pressByLabel('Room options');
    await pressByLabel('Show all messages');
    await pressByLabel('Close sheet');

    expect(await screen.findByLabelText(/^marcus: The gardener did it/)).toBeOnTheScreen();
  });

  test("answers a peeked message at that message's position", async () => {
    const roomId = await renderRoomWithSpoiler();
    fireEvent.press(await peekAtSpoiler());
    await pressByLabel('Reply');
    await screen.findByRole('radio', { name: '78%', checked: true });

    await submitMessage('I did not see that coming');

    await waitUntilStoredMessagesMatch(roomId, [{}, {}, { progressPercent: 78 }]);
  });

  test('chooses "Start" for one message only', async () => {
    const { roomId, user } = await createMemberInRoom(42);
    await renderRoom(user, roomId);
    await screen.findByRole('radio', { name: 'My 42%', checked: true });

    await pressByLabel('Start');
    await submitMessage('Nothing about the plot');
    await submitMessage('About the plot');

    await waitUntilStoredMessagesMatch(roomId, [{ progressPercent: 0 }, { progressPercent: 42 }]);
  });

  test("finds another reader's unmarked review of the book covered", async () => {
    const { book, user } = await createMemberInRoom(42, { isLinked: true });
    const feedItem = buildFeedItem({
      userId: user.uid,
      book,
      bookId: book.id,
      review: 'The gardener did it',
    });
    await writeDocument(`feedItems/${feedItem.id}`, feedItem);

    await renderApp({ user, initialUrl: '/readers' });

    expect(await screen.findByLabelText('Show review before you finish')).toBeOnTheScreen();
    expectTextAbsent(/gardener/);
  });
});

describe('a reader who has not listed the book', () => {
  async function renderRoomWithSpoiler() {
    const member = await createMemberInRoom();
    await createTestMessage(member.roomId, SPOILER);
    await renderRoom(member.user, member.roomId);
    await screen.findByText('Written at 78%');
    return member;
  }

  test('opens messages by giving a page, which does not list the book', async () => {
    const { book, user } = await renderRoomWithSpoiler();

    await pressByLabel('Reading');
    fireEvent.changeText(await screen.findByLabelText('Page, of 300'), '240');
    await pressByLabel('Save');

    expect(await screen.findByText('The gardener did it')).toBeOnTheScreen();
    expect(await screen.findByText('1 message has just opened')).toBeOnTheScreen();
    expect(await readListEntry(user, book.id)).toBeNull();
  });

  test('is refused a page past the end', async () => {
    await renderRoomWithSpoiler();

    await pressByLabel('Reading');
    fireEvent.changeText(await screen.findByLabelText('Page, of 300'), '301');
    await pressByLabel('Save');

    expect(await screen.findByText('Enter a whole number from 0 to 300')).toBeOnTheScreen();
  });

  test('is asked where they are before their first message, which takes that position', async () => {
    const { roomId } = await renderRoomWithSpoiler();
    await typeMessage('What an ending');

    await pressByLabel('Send');
    await screen.findByText(/^Where are you in .+\?$/);
    await pressByLabel('Finished');

    await waitUntilStoredMessagesMatch(roomId, [
      {},
      { body: 'What an ending', progressPercent: 100 },
    ]);
  });
});

describe('in a room without a book', () => {
  async function renderRoomWithoutBook() {
    const [room, user] = await Promise.all([createTestPrivateRoom(), createTestUser()]);
    await addRoomMember(room.id, user.uid);
    await createTestMessage(room.id, { ...SPOILER, progressPercent: null, isSpoiler: true });
    await renderRoom(user, room.id);
    await screen.findByText('Marked as a spoiler');
    return room.id;
  }

  test('a marked message opens on a tap', async () => {
    await renderRoomWithoutBook();
    expectTextAbsent(/gardener/);

    expect(await peekAtSpoiler()).toBeOnTheScreen();
  });

  test('an author marks one message as a spoiler', async () => {
    const roomId = await renderRoomWithoutBook();

    await pressByLabel('Mark as a spoiler');
    await submitMessage('The twist in Rebecca');
    await submitMessage('Any recommendations?');

    await waitUntilStoredMessagesMatch(roomId, [{}, { isSpoiler: true }, { isSpoiler: false }]);
  });
});
