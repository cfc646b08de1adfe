import {
  generateInvitationCode,
  getReactionId,
  MESSAGE_TOMBSTONE_FIELDS,
  MINUTE_MS,
} from '@inkgrove/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { adminFirestore, writeDocument } from '../support/admin';
import { createMemberInRoom } from '../support/chatMembers';
import { expectTextAbsent, renderRoom, submitMessage, typeMessage } from '../support/chatScreen';
import { createTestUser } from '../support/createTestUser';
import { pressByLabel } from '../support/pressByLabel';
import { renderApp } from '../support/renderApp';
import {
  addRoomMember,
  createTestMessage,
  createTestMessages,
  createTestPrivateRoom,
  fillMessageRateLimit,
} from '../support/rooms';
import { waitUntil } from '../support/waitUntil';

test('offline and after a restart, a room marks the messages that its cache lacks', async () => {
  const { roomId, user } = await createMemberInRoom();
  await createTestMessage(roomId, { body: 'Anyone here?' });
  const app = await renderApp({ user });
  await pressByLabel(/, 1 new message, /);
  await screen.findByText('Anyone here?');
  await pressByLabel('Back');
  await createTestMessage(roomId);
  await screen.findByText('2 new messages');

  act(() => app.connectivity.setOnline(false));
  await app.restart();
  await pressByLabel(/, 2 new messages, /);

  expect(await screen.findByText('Anyone here?')).toBeOnTheScreen();
  expect(screen.getByText('Newer messages load when you reconnect')).toBeOnTheScreen();
});

test('a message that the rate limit holds says so, and can be cancelled', async () => {
  const { roomId, user } = await createMemberInRoom();
  await fillMessageRateLimit(user.uid, Date.now() + MINUTE_MS);
  await renderRoom(user, roomId);
  await submitMessage('One too many');

  await pressByLabel(/^You: One too many, .*Waiting: 60 messages a minute at most$/);
  await pressByLabel('Cancel sending');

  await waitUntil(
    () => screen.queryByText('One too many', { includeHiddenElements: true }) === null,
  );
});

test("a message's sheet closes when the message is deleted", async () => {
  const { roomId, user } = await createMemberInRoom();
  const message = await createTestMessage(roomId, { body: 'Soon deleted' });
  await renderRoom(user, roomId);
  await pressByLabel(/: Soon deleted/);
  await screen.findByLabelText('Copy text');

  await adminFirestore
    .doc(`rooms/${roomId}/messages/${message.id}`)
    .update(MESSAGE_TOMBSTONE_FIELDS);

  expect(await screen.findByText('This message was deleted.')).toBeOnTheScreen();
  await waitUntil(() => screen.queryByLabelText('Copy text') === null);
});

test('a reaction from another device is highlighted', async () => {
  const { roomId, user } = await createMemberInRoom();
  const { id: messageId } = await createTestMessage(roomId);
  await writeDocument(`reactions/${getReactionId(roomId, messageId, user.uid)}`, {
    roomId,
    messageId,
    userId: user.uid,
    type: 'love',
    createdAt: Date.now(),
  });

  await renderRoom(user, roomId);

  expect(
    await screen.findByRole('checkbox', { name: 'Love, 1 reaction', checked: true }),
  ).toBeOnTheScreen();
});

test('a long message is folded until "Show more"', async () => {
  const { roomId, user } = await createMemberInRoom();
  await createTestMessage(roomId, { body: 'Line\n'.repeat(100) });
  await renderRoom(user, roomId);
  expect(await screen.findByText(/^Line/)).toHaveProp('numberOfLines', 8);

  await pressByLabel('Show more');

  expect(screen.getByText(/^Line/)).not.toHaveProp('numberOfLines');
});

test('a member-only room closes when the membership is removed', async () => {
  const [room, user] = await Promise.all([createTestPrivateRoom(), createTestUser()]);
  await addRoomMember(room.id, user.uid);
  await createTestMessage(room.id, { body: 'Members only' });
  await renderRoom(user, room.id);
  await screen.findByText('Members only');

  await adminFirestore.doc(`roomMembers/${room.id}_${user.uid}`).delete();

  expect(await screen.findByText('Room not found')).toBeOnTheScreen();
  expectTextAbsent(/Members only/);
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

  test('asks before it sends an e-mail address', async () => {
    const { roomId, user } = await createMemberInRoom();
    await renderRoom(user, roomId);

    await submitMessage('Write to reader@example.com');
    await pressByLabel('Send anyway');

    expect(await screen.findByLabelText(/^You: Write to .*, Sent$/)).toBeOnTheScreen();
  });

  test('keeps a club invitation out of a public room, and says why', async () => {
    const { roomId, user } = await createMemberInRoom();
    await renderRoom(user, roomId);

    await typeMessage(`Join us: ${generateInvitationCode(() => 3)}`);

    expect(await screen.findByText(/^Club invitations can’t be posted here/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Send')).toBeDisabled();
  });

  test('cannot send 1,001 characters', async () => {
    const { roomId, user } = await createMemberInRoom();
    await renderRoom(user, roomId);

    await typeMessage('a'.repeat(1001));

    expect(await screen.findByText('Too long to send: 1,001 / 1,000 characters')).toBeOnTheScreen();
    expect(screen.getByLabelText('Send')).toBeDisabled();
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

describe('render counts', () => {
  /** A row that renders again gives its text element a new props object. */
  async function renderRowCounter() {
    const { roomId, user } = await createMemberInRoom();
    await createTestMessages(roomId, 10);
    await renderRoom(user, roomId);
    await screen.findByLabelText('Message');
    await screen.findByLabelText('Not started');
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
