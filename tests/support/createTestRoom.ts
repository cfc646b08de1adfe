import { randomUUID } from 'node:crypto';

import {
  type Book,
  createBookRoomFields,
  createMessageFields,
  getBookRoomId,
  getRoomMemberId,
  type Message,
  messageSchema,
  type Room,
  type RoomMember,
  SECOND_MS,
  type User,
} from '@inkgrove/domain';

import { toStoredFields } from '../../dev/seed/toStoredFields';
import { getMessageCollection, readDocuments } from '../../functions/src/lib/documents';
import { adminFirestore, readFields, writeDocument } from './admin';
import { createTestUser } from './createTestUser';
import { buildBook, buildUser } from './factories';
import { waitUntil } from './waitUntil';

type MessageOptions = Partial<Message> & { author?: Pick<User, 'id' | 'handle' | 'level'> };

export function buildRoom(book: Book = buildBook(), overrides: Partial<Room> = {}): Room {
  return {
    ...createBookRoomFields(book),
    id: getBookRoomId(book.id),
    memberCount: 0,
    lastMessageAt: null,
    createdAt: Date.now(),
    ...overrides,
  };
}

export function buildRoomMember(roomId: string, userId: string, joinedAt = Date.now()): RoomMember {
  return { id: getRoomMemberId(roomId, userId), roomId, userId, joinedAt };
}

export function buildMessage(
  roomId: string,
  { author = buildUser(), ...overrides }: MessageOptions = {},
): Message {
  const id = randomUUID();
  const fields = {
    id,
    roomId,
    body: 'The second chapter changed my mind.',
    replyToId: null,
    progressPercent: null,
  };
  return { ...createMessageFields(fields, author), id, sentAt: Date.now(), ...overrides };
}

export async function createTestRoom(book?: Book, overrides?: Partial<Room>) {
  const room = buildRoom(book, overrides);
  await writeDocument(`rooms/${room.id}`, room);
  return room;
}

export async function addRoomMember(roomId: string, userId: string, joinedAt?: number) {
  const member = buildRoomMember(roomId, userId, joinedAt);
  await writeDocument(`roomMembers/${member.id}`, member);
}

export function waitForStars(user: { uid: string }, expectedStars: number) {
  return waitUntil(async () => (await readFields(`users/${user.uid}`))?.stars === expectedStars);
}

/** Creates a user who has joined the room and received its 2 stars. */
export async function createTestMember(
  roomId: string,
  options?: Parameters<typeof createTestUser>[0],
) {
  const user = await createTestUser(options);
  await addRoomMember(roomId, user.uid);
  await waitForStars(user, user.stars + 2);
  return user;
}

export async function createTestMessage(roomId: string, options?: MessageOptions) {
  const message = buildMessage(roomId, options);
  await writeDocument(`rooms/${roomId}/messages/${message.id}`, message);
  return message;
}

/** Stores "Message 1" to "Message `count`" in one batch, 10 ms apart. Returns them oldest first. */
export async function createTestMessages(
  roomId: string,
  count: number,
  { sentAt = Date.now() - 10 * SECOND_MS, ...options }: MessageOptions = {},
) {
  const messages = Array.from({ length: count }, (_, index) =>
    buildMessage(roomId, { body: `Message ${index + 1}`, sentAt: sentAt + index * 10, ...options }),
  );
  const batch = adminFirestore.batch();
  messages.forEach((message) =>
    batch.set(getMessageCollection(roomId).doc(message.id), toStoredFields(message)),
  );
  await batch.commit();
  return messages;
}

/** Returns the room's stored messages, oldest first. */
export function readStoredMessages(roomId: string) {
  return readDocuments(getMessageCollection(roomId).orderBy('sentAt'), messageSchema);
}
