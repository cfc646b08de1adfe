import { normalizeSearchText } from '../search/normalizeSearchText';
import { getBookTextKeys } from './getBookTextKeys';
import type { ListEntry } from './listEntry';

/** Keeps, in order, the entries whose title or author contains every word of `query`. */
export function searchListEntries(
  entries: readonly ListEntry[],
  query: string,
): readonly ListEntry[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') {
    return entries;
  }
  const terms = normalizedQuery.split(' ');
  return entries.filter(({ book }) => {
    const { searchText } = getBookTextKeys(book);
    return terms.every((term) => searchText.includes(term));
  });
}
