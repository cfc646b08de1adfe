import { z } from 'zod';

import { type Book, bookSchema } from '../books/book';
import { type Genre, genreSchema } from '../books/genres';
import { countSchema, timestampSchema } from '../schemas';

export const MAX_JOINED_ROOMS = 100;

export const roomSchema = z.object({
  id: z.string(),
  kind: z.enum(['book', 'genre']),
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

/** When a room's document or messages last changed. It outlives a deleted room. */
export const roomChangeSchema = z.object({ roomId: z.string(), changedAt: timestampSchema });
export type RoomChange = z.infer<typeof roomChangeSchema>;

export const roomMemberSchema = z.object({
  id: z.string(),
  roomId: z.string(),
  userId: z.string(),
  joinedAt: timestampSchema,
});
export type RoomMember = z.infer<typeof roomMemberSchema>;

export function getBookRoomId(bookId: string): string {
  return `book-${bookId}`;
}

export function getGenreRoomId(genre: Genre): string {
  return `genre-${genre}`;
}

export function getRoomMemberId(roomId: string, userId: string): string {
  return `${roomId}_${userId}`;
}

/** An imported book has no document of its own that the server could verify or a moderator hide. */
export function canHaveRoom(book: Pick<Book, 'source'>): boolean {
  return book.source !== 'imported';
}
