import type { Book } from '../books/book';
import { type Genre, GENRE_LABELS } from '../books/genres';
import { getBookRoomId, getGenreRoomId, type Room } from './room';
import { createRoomSearchPrefixes } from './roomSearch';

/** The stored fields that derive from a room's book or genre. */
export interface RoomFields extends Pick<
  Room,
  'kind' | 'bookId' | 'book' | 'genre' | 'name' | 'conversationId'
> {
  searchPrefixes: Record<string, true>;
}

export function createBookRoomFields(book: Book): RoomFields {
  const subject = { name: book.title, book, genre: null };
  return {
    ...subject,
    kind: 'book',
    bookId: book.id,
    conversationId: getBookRoomId(book.id),
    searchPrefixes: createRoomSearchPrefixes(subject),
  };
}

export function createGenreRoomFields(genre: Genre): RoomFields {
  const subject = { name: GENRE_LABELS[genre], book: null, genre };
  return {
    ...subject,
    kind: 'genre',
    bookId: null,
    conversationId: getGenreRoomId(genre),
    searchPrefixes: createRoomSearchPrefixes(subject),
  };
}
