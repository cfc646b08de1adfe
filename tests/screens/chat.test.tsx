import { type ListEntry, MINUTE_MS } from '@inkgrove/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderRoom, submitMessage, typeMessage } from '../support/chatScreen';
import { createTestUser } from '../support/createTestUser';
import { buildBook } from '../support/factories';
import { createTestListEntry, writeListEntries } from '../support/listEntries';
import { pressByLabel } from '../support/pressByLabel';
import { renderApp } from '../support/renderApp';
import {
  addRoomMember,
  createTestMessage,
  createTestMessages,
  createTestRoom,
  readStoredMessages,
} from '../support/rooms';
import { waitUntil } from '../support/waitUntil';

const READING_AT_42: Partial<ListEntry> = { status: 'reading', percent: 42, currentPage: 126 };

async function createMemberInRoom() {
  const book = buildBook();
  const [room, user] = await Promise.all([createTestRoom(book), createTestUser()]);
  await addRoomMember(room.id, user.uid, Date.now() - MINUTE_MS);
  return { book, roomId: room.id, user };
}

/** Searches drawn text and labels, also where a screen reader would not reach them. */
function expectTextAbsent(pattern: RegExp) {
  const options = { includeHiddenElements: true };
  expect(
    screen.queryAllByText(pattern, options).length +
      screen.queryAllByLabelText(pattern, options).length,
  ).toBe(0);
}

test('opening an unread room clears its mark', async () => {
  const { roomId, user } = await createMemberInRoom();
  await createTestMessage(roomId, { body: 'Anyone here?' });
  await renderApp({ user });

  await pressByLabel(/, New messages, /);
  await screen.findByText('Anyone here?');
  await pressByLabel('Back');

  await screen.findByText('Your rooms');
  await waitUntil(() => expect(screen.queryByText('New messages')).toBeNull());
});

test('offline and after a restart, a room marks the messages that its cache lacks', async () => {
  const { roomId, user } = await createMemberInRoom();
  await createTestMessage(roomId, { body: 'Anyone here?' });
  const app = await renderApp({ user });
  await pressByLabel(/, New messages, /);
  await screen.findByText('Anyone here?');
  await pressByLabel('Back');
  await waitUntil(() => screen.queryByText('New messages') === null);
  await createTestMessage(roomId);
  await screen.findByText('New messages');

  act(() => app.connectivity.setOnline(false));
  await app.restart();
  await pressByLabel(/, New messages, /);

  expect(await screen.findByText('Anyone here?')).toBeOnTheScreen();
  expect(screen.getByText('Newer messages load when you reconnect')).toBeOnTheScreen();
});

describe('the composer', () => {
  test('keeps its draft through a restart', async () => {
    const { roomId, user } = await createMemberInRoom();
    const app = await renderRoom(user, roomId);
    await typeMessage('A draft');
    await screen.findByDisplayValue('A draft');

    await app.restart(`/room/${roomId}`);

    expect(await screen.findByDisplayValue('A draft')).toBeOnTheScreen();
  });

  test('cannot send 1,001 characters', async () => {
    const { roomId, user } = await createMemberInRoom();
    await renderRoom(user, roomId);

    await typeMessage('a'.repeat(1001));

    expect(await screen.findByText('Too long to send: 1,001 / 1,000 characters')).toBeOnTheScreen();
    expect(screen.getByLabelText('Send')).toBeDisabled();
  });

  test('sends without the progress after a tap on its label', async () => {
    const { book, roomId, user } = await createMemberInRoom();
    await createTestListEntry(user, { book, ...READING_AT_42 });
    await renderRoom(user, roomId);

    await pressByLabel('At 42%');
    await screen.findByLabelText('No spoilers');
    await submitMessage('Nothing about the plot');

    await waitUntil(async () =>
      expect(await readStoredMessages(roomId)).toMatchObject([{ progressPercent: null }]),
    );
  });
});

test('offline, Delete is disabled and says why', async () => {
  const { roomId, user } = await createMemberInRoom();
  await createTestMessage(roomId, { author: user, body: 'A typo' });
  const app = await renderRoom(user, roomId);
  await screen.findByText('A typo');
  act(() => app.connectivity.setOnline(false));

  await pressByLabel(/^You: A typo/);

  expect(await screen.findByLabelText('Delete')).toBeDisabled();
  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
});

test('leaving a room replaces the composer with Join room', async () => {
  const { roomId, user } = await createMemberInRoom();
  await renderRoom(user, roomId);
  await screen.findByLabelText('Message');

  await pressByLabel('Room options');
  await pressByLabel('Leave room');

  expect(await screen.findByLabelText('Join room')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('blocking an author removes their message and its quote', async () => {
  const [{ roomId, user }, author] = await Promise.all([createMemberInRoom(), createTestUser()]);
  const message = await createTestMessage(roomId, { author, body: 'Buy my course' });
  await createTestMessage(roomId, { replyToId: message.id, body: 'No thanks' });
  await renderRoom(user, roomId);

  fireEvent(await screen.findByLabelText(`${author.handle}, level 1`), 'longPress');
  await pressByLabel(`Block ${author.handle}`);
  await pressByLabel('Block');

  expect(await screen.findByText('This message isn’t available.')).toBeOnTheScreen();
  expectTextAbsent(/Buy my course/);
});

describe('spoilers', () => {
  async function renderRoomWithSpoiler() {
    const { book, roomId, user } = await createMemberInRoom();
    const entry = await createTestListEntry(user, { book, ...READING_AT_42 });
    const spoiler = await createTestMessage(roomId, {
      body: 'The gardener did it',
      progressPercent: 78,
      authorHandle: 'marcus',
    });
    await createTestMessage(roomId, { body: 'No way', replyToId: spoiler.id });
    await renderRoom(user, roomId);
    await screen.findByText('Spoilers hidden past your 42%');
    await screen.findByText('No way');
    return entry;
  }

  test('a covered text is in no quote or label until a tap reveals it', async () => {
    await renderRoomWithSpoiler();
    expectTextAbsent(/gardener/);

    await pressByLabel(/^marcus: Written at 78%/);

    expect(screen.getByLabelText(/^marcus: The gardener did it/)).toBeOnTheScreen();
  });

  test('a covered message opens when the progress passes it', async () => {
    const entry = await renderRoomWithSpoiler();

    await writeListEntries([{ ...entry, percent: 80, currentPage: 240, updatedAt: Date.now() }]);

    expect(await screen.findByLabelText(/^marcus: The gardener did it/)).toBeOnTheScreen();
  });

  test('the room setting shows all messages', async () => {
    await renderRoomWithSpoiler();

    await pressByLabel('Room options');
    await pressByLabel('Show all messages');
    await pressByLabel('Close sheet');

    expect(await screen.findByLabelText(/^marcus: The gardener did it/)).toBeOnTheScreen();
  });

  test('a reader without the book sees everything, and the offer to set their progress', async () => {
    const { roomId, user } = await createMemberInRoom();
    await createTestMessage(roomId, { body: 'The gardener did it', progressPercent: 78 });
    await renderRoom(user, roomId);
    await screen.findByText('The gardener did it');

    await pressByLabel('Set your progress to hide spoilers');

    expect(await screen.findByLabelText('Current page')).toBeOnTheScreen();
  });
});

describe('render counts', () => {
  /** A row that renders again gives its text element a new props object. */
  async function renderRowCounter() {
    const { roomId, user } = await createMemberInRoom();
    await createTestMessages(roomId, 10);
    await renderRoom(user, roomId);
    await screen.findByLabelText('Message');
    await screen.findByLabelText('Set your progress to hide spoilers');
    await screen.findByText('Message 10');
    const listRowProps = () => screen.getAllByText(/^Message \d+$/).map(({ props }) => props);
    const initialProps = new Set(listRowProps());
    return {
      roomId,
      countRenderedRows: () => listRowProps().filter((props) => !initialProps.has(props)).length,
    };
  }

  test('typing renders no message row', async () => {
    const { countRenderedRows } = await renderRowCounter();

    await typeMessage('A draft');

    expect(countRenderedRows()).toBe(0);
  });

  test('an incoming message renders only its own row', async () => {
    const { roomId, countRenderedRows } = await renderRowCounter();

    await createTestMessage(roomId, { body: 'Message 11' });

    await screen.findByText('Message 11');
    expect(countRenderedRows()).toBe(1);
  });
});
