import { tokenizeSearchText } from '../search/tokenizeSearchText';
import type { Room } from './room';

const MAX_PREFIX_LENGTH = 12;
const MAX_QUERY_PREFIXES = 8;

/** Counts code points, because half of a surrogate pair is not a valid Firestore field name. */
function listPrefixes(term: string): string[] {
  const characters = Array.from(term).slice(0, MAX_PREFIX_LENGTH);
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

/**
 * Returns the stored `searchPrefixes` of a room. It is a map and not an array, because a Firestore
 * query combines any number of equality filters but allows one `array-contains`.
 */
export function createRoomSearchPrefixes(
  room: Pick<Room, 'name' | 'book' | 'genre'>,
): Record<string, true> {
  const terms = tokenizeSearchText(`${room.name} ${room.book?.author ?? room.genre ?? ''}`);
  return Object.fromEntries(terms.flatMap(listPrefixes).map((prefix) => [prefix, true]));
}

/** Returns the keys of `searchPrefixes` that a room must have to match `queryText`. */
export function listRoomQueryPrefixes(queryText: string): string[] {
  const prefixes = tokenizeSearchText(queryText).flatMap((term) => listPrefixes(term).slice(-1));
  return [...new Set(prefixes)].slice(0, MAX_QUERY_PREFIXES);
}
