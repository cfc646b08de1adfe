import { tokenizeSearchText } from './tokenizeSearchText';

const MAX_PREFIX_LENGTH = 12;
const MAX_QUERY_PREFIXES = 8;

/** Counts code points, because half of a surrogate pair is not a valid Firestore field name. */
function listPrefixes(term: string): string[] {
  const characters = Array.from(term).slice(0, MAX_PREFIX_LENGTH);
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

/**
 * Returns the `searchPrefixes` field of a searchable document. It is a map and not an array,
 * because a Firestore query combines many equality filters but allows one `array-contains`.
 */
export function createSearchPrefixes(text: string): Record<string, true> {
  const prefixes = tokenizeSearchText(text).flatMap(listPrefixes);
  return Object.fromEntries(prefixes.map((prefix) => [prefix, true]));
}

/** Returns the keys of `searchPrefixes` that a document must have to match `queryText`. */
export function listQueryPrefixes(queryText: string): string[] {
  const prefixes = tokenizeSearchText(queryText).flatMap((term) => listPrefixes(term).slice(-1));
  return [...new Set(prefixes)].slice(0, MAX_QUERY_PREFIXES);
}
