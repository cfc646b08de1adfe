import { z } from 'zod';

import { bookSchema } from '../books/book';
import { type Genre, genreSchema } from '../books/genres';
import { countSchema, documentIdSchema, emptyObjectSchema, timestampSchema } from '../schemas';

/** Counts public rooms only. */
export const MAX_JOINED_ROOMS = 100;

/** Any user reads and joins these. A query on `rooms` must filter by them, or the rules deny it. */
export const PUBLIC_ROOM_KINDS = ['book', 'genre'] as const;
/** Only members read these, and only functions write their memberships. */
const PRIVATE_ROOM_KINDS = ['club', 'event'] as const;
export type PrivateRoomKind = (typeof PRIVATE_ROOM_KINDS)[number];

export const roomSchema = z.object({
  id: z.string(),
  kind: z.enum([...PUBLIC_ROOM_KINDS, ...PRIVATE_ROOM_KINDS]),
  /** The book that new messages are about. */
  bookId: z.string().nullable(),
  book: bookSchema.nullable(),
  genre: genreSchema.nullable(),
  name: z.string(),
  memberCount: countSchema,
  lastMessageAt: timestampSchema.nullable(),
  /** Equals `id`: a room's messages are its own subcollection. */
  conversationId: z.string(),
  createdAt: timestampSchema,
});
export type Room = z.infer<typeof roomSchema>;

export const roomMemberSchema = z.object({
  id: z.string(),
  roomId: z.string(),
  userId: z.string(),
  joinedAt: timestampSchema,
  /** The `sentAt` of the newest message that the member has read, on any device. */
  lastReadAt: timestampSchema.nullable().default(null),
});
export type RoomMember = z.infer<typeof roomMemberSchema>;

/** Joins a public room. Does nothing for a member. */
export const joinRoomContract = {
  name: 'joinRoom',
  requestSchema: z.object({ roomId: documentIdSchema }),
  responseSchema: emptyObjectSchema,
};

export function getBookRoomId(bookId: string): string {
  return `book-${bookId}`;
}

export function getGenreRoomId(genre: Genre): string {
  return `genre-${genre}`;
}

export function getPrivateRoomId(kind: PrivateRoomKind, subjectId: string): string {
  return `${kind}-${subjectId}`;
}

/** Returns the id of the room's book, genre, club or event, or null for a room of another kind. */
export function getRoomSubjectId(roomId: string, kind: Room['kind']): string | null {
  return roomId.startsWith(`${kind}-`) ? roomId.slice(kind.length + 1) : null;
}

export function isPublicRoomId(roomId: string): boolean {
  return PUBLIC_ROOM_KINDS.some((kind) => getRoomSubjectId(roomId, kind) !== null);
}

export function getRoomMemberId(roomId: string, userId: string): string {
  return `${roomId}_${userId}`;
}
