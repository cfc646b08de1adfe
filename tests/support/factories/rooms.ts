import { randomUUID } from 'node:crypto';

import {
  type Book,
  createBookRoomFields,
  createMessageFields,
  createPrivateRoomFields,
  getBookRoomId,
  getRoomMemberId,
  type Message,
  type Room,
  type RoomMember,
  type User,
} from '@inkgrove/domain';

import { buildBook } from './books';
import { buildUser } from './users';

export type MessageOptions = Partial<Message> & { author?: Pick<User, 'id' | 'handle' | 'level'> };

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

/** Returns the member-only room of a new event. */
export function buildPrivateRoom(book: Book | null = null): Room {
  const fields = createPrivateRoomFields({
    kind: 'event',
    id: randomUUID(),
    name: 'Tuesday circle',
    book,
  });
  return { ...buildRoom(), ...fields, id: fields.conversationId };
}

export function buildRoomMember(roomId: string, userId: string, joinedAt = Date.now()): RoomMember {
  return { id: getRoomMemberId(roomId, userId), roomId, userId, joinedAt, lastReadAt: null };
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
    bookId: null,
    progressPercent: 0,
    isSpoiler: false,
  };
  return { ...createMessageFields(fields, author), id, sentAt: Date.now(), ...overrides };
}
