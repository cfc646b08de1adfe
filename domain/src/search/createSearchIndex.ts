import { buildTermIndex } from './buildTermIndex';
import { findMatches, type MatchOptions } from './findMatches';
import { listQueryCorrections, listQuerySpellings } from './listQueryCorrections';
import { tokenizeSearchText } from './tokenizeSearchText';

interface SearchOptions<Item> {
  limit: number;
  /**
   * Orders matches by this value, lowest first, in place of relevance. It runs once per
   * candidate, so it must be cheap.
   */
  getDistance?: (item: Item) => number;
}

export interface SearchIndex<Item> {
  /** Returns the items with a word starting with each query term; corrected typos come last. */
  search(query: string, options: SearchOptions<Item>): Item[];
}

const MAX_QUERY_LENGTH = 200;
/** A query with this many matches is taken to have no typo. */
const MIN_DIRECT_MATCH_COUNT = 3;

/**
 * Indexes the texts that `getFields` returns, without blocking the event loop. Equally relevant
 * matches keep the order of `items`.
 *
 * MiniSearch's radix tree finds terms by prefix and edit distance. Its full-text layer is not
 * used, because it scores every posting of every term; here only the rarest term's are visited.
 */
export async function createSearchIndex<Item>(
  items: readonly Item[],
  getFields: (item: Item) => string[],
): Promise<SearchIndex<Item>> {
  const index = await buildTermIndex(items, getFields);

  function findItemIndexes(terms: string[], options: MatchOptions): number[] {
    const directMatches = findMatches(index, listQuerySpellings(terms), options);
    const phraseStart = ` ${terms.join(' ')}`;
    const hasPhraseMatch = directMatches.some((itemIndex) =>
      index.texts[itemIndex]?.includes(phraseStart),
    );
    if (hasPhraseMatch || directMatches.length >= MIN_DIRECT_MATCH_COUNT) {
      return directMatches;
    }
    const corrections = listQueryCorrections(index.vocabulary, terms);
    const correctedMatches = findMatches(index, corrections, options);
    return [...new Set([...directMatches, ...correctedMatches])].slice(0, options.limit);
  }

  function search(query: string, { limit, getDistance }: SearchOptions<Item>): Item[] {
    const terms = tokenizeSearchText(query.slice(0, MAX_QUERY_LENGTH));
    if (terms.length === 0) return [];
    const options: MatchOptions = { limit };
    if (getDistance) {
      options.getDistance = (itemIndex) => {
        const item = items[itemIndex];
        return item === undefined ? Infinity : getDistance(item);
      };
    }
    return findItemIndexes(terms, options)
      .map((itemIndex) => items[itemIndex])
      .filter((item) => item !== undefined);
  }

  return { search };
}
