import { type Book, getBookRoomId, type Room, searchGenres } from '@inkgrove/domain';

import type { Session } from '@/lib/session/Session';

import {
  fetchBookRooms,
  fetchGenreRooms,
  fetchRoomsByPrefix,
  MAX_ROOM_SEARCH_RESULTS,
} from './api/rooms';

/** A room, or a book that has none. */
export type RoomSearchResult = { id: string; room: Room } | { id: string; book: Book };

/**
 * `matchingBooks` are the book search's results for `queryText`, which bring typo tolerance and
 * ranking. The prefix query adds the rooms of books that rank below those.
 */
export async function searchRooms(
  session: Session,
  queryText: string,
  matchingBooks: Book[],
): Promise<RoomSearchResult[]> {
  const books = matchingBooks.slice(0, MAX_ROOM_SEARCH_RESULTS);
  const [genreRooms, prefixRooms, bookRooms] = await Promise.all([
    fetchGenreRooms(session, searchGenres(queryText)),
    fetchRoomsByPrefix(session, queryText),
    fetchBookRooms(
      session,
      books.map(({ id }) => id),
    ),
  ]);
  const rankedRooms = [
    ...genreRooms,
    ...prefixRooms.filter(({ kind }) => kind === 'genre'),
    ...books.flatMap(({ id }) => bookRooms.filter(({ bookId }) => bookId === id)),
    ...prefixRooms,
  ];
  const roomsById = new Map(rankedRooms.map((room) => [room.id, room]));
  return [
    ...Array.from(roomsById, ([id, room]) => ({ id, room })),
    ...books
      .map((book) => ({ id: getBookRoomId(book.id), book }))
      .filter(({ id }) => !roomsById.has(id)),
  ];
}
