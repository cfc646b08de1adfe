import { normalizeSearchText } from '../search/normalizeSearchText';
import { getBookTextKeys } from './getBookTextKeys';
import type { ListEntry } from './listEntry';

const LATIN_TERM = /^[a-z\d]/;

/**
 * Keeps, in order, the entries whose title or author contains every word of `query`. A Latin term
 * must start a word; others match anywhere, since some scripts do not separate words.
 */
export function searchListEntries(
  entries: readonly ListEntry[],
  query: string,
): readonly ListEntry[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') {
    return entries;
  }
  const terms = normalizedQuery
    .split(' ')
    .map((term) => (LATIN_TERM.test(term) ? ` ${term}` : term));
  return entries.filter(({ book }) => {
    const { searchText } = getBookTextKeys(book);
    return terms.every((term) => searchText.includes(term));
  });
}
