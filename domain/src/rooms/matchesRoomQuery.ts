import { createSearchPrefixes, listQueryPrefixes } from '../search/searchPrefixes';
import type { Room } from './room';

/** Applies the server's word-prefix search to a room on the device. */
export function matchesRoomQuery(room: Pick<Room, 'name' | 'book'>, queryText: string): boolean {
  const searchPrefixes = createSearchPrefixes(`${room.name} ${room.book?.author ?? ''}`);
  return listQueryPrefixes(queryText).every((prefix) => searchPrefixes[prefix] === true);
}
