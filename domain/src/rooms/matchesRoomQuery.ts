import { searchGenres } from '../books/searchGenres';
import { createSearchPrefixes, listQueryPrefixes } from '../search/searchPrefixes';
import type { Room } from './room';

/** Applies the search for rooms to one room on the device. */
export function matchesRoomQuery(
  room: Pick<Room, 'name' | 'book' | 'genre'>,
  queryText: string,
): boolean {
  if (room.genre !== null && searchGenres(queryText).includes(room.genre)) {
    return true;
  }
  const searchPrefixes = createSearchPrefixes(`${room.name} ${room.book?.author ?? ''}`);
  return listQueryPrefixes(queryText).every((prefix) => searchPrefixes[prefix] === true);
}
