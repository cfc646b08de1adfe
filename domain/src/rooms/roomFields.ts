import type { Book } from '../books/book';
import { type Genre, GENRE_LABELS } from '../books/genres';
import { createSearchPrefixes } from '../search/searchPrefixes';
import {
  getBookRoomId,
  getGenreRoomId,
  getPrivateRoomId,
  type PrivateRoomKind,
  type Room,
} from './room';

/** The stored fields that derive from a room's subject. */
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

/** The club or event that a member-only room belongs to. */
export interface PrivateRoomSubject {
  kind: PrivateRoomKind;
  id: string;
  name: string;
  book: Book | null;
}

export function createPrivateRoomFields({ kind, id, name, book }: PrivateRoomSubject): RoomFields {
  return {
    kind,
    bookId: book?.id ?? null,
    book,
    genre: null,
    name,
    conversationId: getPrivateRoomId(kind, id),
    searchPrefixes: {},
  };
}
