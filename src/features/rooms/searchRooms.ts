import { type Book, getBookRoomId, type Room } from '@inkgrove/domain';

import type { Session } from '@/lib/session/Session';

import { fetchRoomsById, fetchRoomsByPrefix, MAX_ROOM_SEARCH_RESULTS } from './api/rooms';

/** A room, or a catalog book that has none. */
export type RoomSearchResult =
  { id: string; room: Room; isUnread?: boolean } | { id: string; book: Book };

/**
 * `catalogBooks` are the catalog's matches for `queryText`, which bring typo tolerance and ranking.
 * The prefix query adds the rooms of genres and custom books.
 */
export async function searchRooms(
  session: Session,
  queryText: string,
  catalogBooks: Book[],
): Promise<RoomSearchResult[]> {
  const books = catalogBooks.slice(0, MAX_ROOM_SEARCH_RESULTS);
  const [prefixRooms, catalogRooms] = await Promise.all([
    fetchRoomsByPrefix(session, queryText),
    fetchRoomsById(
      session,
      books.map(({ id }) => getBookRoomId(id)),
    ),
  ]);
  const rankedRooms = [
    ...prefixRooms.filter(({ kind }) => kind === 'genre'),
    ...books.flatMap(({ id }) => catalogRooms.filter(({ bookId }) => bookId === id)),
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
