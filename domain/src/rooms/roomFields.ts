import type { Book } from '../books/book';
import { type Genre, GENRE_LABELS } from '../books/genres';
import { createSearchPrefixes } from '../search/searchPrefixes';
import { getBookRoomId, getGenreRoomId, type Room } from './room';

/** The stored fields that derive from a room's book or genre. */
export interface RoomFields extends Pick<
  Room,
  'kind' | 'bookId' | 'book' | 'genre' | 'name' | 'conversationId'
> {
  searchPrefixes: Record<string, true>;
}

export function createBookRoomFields(book: Book): RoomFields {
  return {
    kind: 'book',
    bookId: book.id,
    book,
    genre: null,
    name: book.title,
    conversationId: getBookRoomId(book.id),
    searchPrefixes: createSearchPrefixes(`${book.title} ${book.author}`),
  };
}

export function createGenreRoomFields(genre: Genre): RoomFields {
  return {
    kind: 'genre',
    bookId: null,
    book: null,
    genre,
    name: GENRE_LABELS[genre],
    conversationId: getGenreRoomId(genre),
    // With the genre's id, "science fiction" finds the room named "Sci-Fi".
    searchPrefixes: createSearchPrefixes(`${GENRE_LABELS[genre]} ${genre}`),
  };
}
