import {
  type Book,
  getMessageRateLimitId,
  MAX_MESSAGES_PER_MINUTE,
  messageSchema,
  type Room,
  SECOND_MS,
  STAR_POINTS,
} from '@inkgrove/domain';

import { toStoredFields } from '../../dev/seed/toStoredFields';
import { getMessageCollection, readDocuments } from '../../functions/src/lib/documents';
import { adminFirestore, writeDocument } from './admin';
import { createTestUser } from './createTestUser';
import {
  buildBook,
  buildMessage,
  buildPrivateRoom,
  buildRoom,
  buildRoomMember,
  type MessageOptions,
  type UserOptions,
} from './factories';
import { waitUntilStarsEqual } from './users';

/** Stores a custom book directly, for a test of its room. */
export async function writeCustomBook() {
  const book = buildBook({ source: 'custom' });
  await writeDocument(`books/${book.id}`, {
    ...book,
    createdBy: 'creator',
    createdAt: Date.now(),
    hidden: false,
  });
  return book;
}

export async function createTestRoom(book?: Book, overrides?: Partial<Room>) {
  const room = buildRoom(book, overrides);
  await writeDocument(`rooms/${room.id}`, room);
  return room;
}

export async function createTestPrivateRoom(book?: Book) {
  const room = buildPrivateRoom(book);
  await writeDocument(`rooms/${room.id}`, room);
  return room;
}

/** Stores a rate limit whose slots were all used at `usedAt`. */
export function fillMessageRateLimit(userId: string, usedAt: number) {
  const slots = Array.from(
    { length: MAX_MESSAGES_PER_MINUTE },
    (_, index) => [index, new Date(usedAt)] as const,
  );
  return adminFirestore
    .doc(`rateLimits/${getMessageRateLimitId(userId)}`)
    .set({ subjectId: userId, sentTimes: Object.fromEntries(slots) });
}

export async function addRoomMember(roomId: string, userId: string, joinedAt?: number) {
  const member = buildRoomMember(roomId, userId, joinedAt);
  await writeDocument(`roomMembers/${member.id}`, member);
}

/** Creates a user who has joined the room and received the stars for it. */
export async function createTestMember(roomId: string, options?: UserOptions) {
  const user = await createTestUser(options);
  await addRoomMember(roomId, user.uid);
  await waitUntilStarsEqual(user, user.stars + STAR_POINTS.join_room);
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
