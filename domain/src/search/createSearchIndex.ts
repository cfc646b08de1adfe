import SearchableMap from 'minisearch/SearchableMap';

import { forEachInSlices } from './forEachInSlices';
import { listQueryCorrections, listQuerySpellings } from './listQueryCorrections';
import { tokenizeSearchText } from './tokenizeSearchText';
import type { Vocabulary } from './vocabulary';

export interface SearchOptions<Item> {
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

interface Match {
  itemIndex: number;
  cost: number;
}

const MAX_QUERY_LENGTH = 200;
const MIN_SELECTIVE_TERM_LENGTH = 3;
/** A query with fewer matches than this is also tried with its typos corrected. */
const MIN_DIRECT_MATCH_COUNT = 3;

/** Returns the posting lists of the term that the fewest items contain. */
function findCandidates(vocabulary: Vocabulary, terms: string[]): number[][] {
  const longestLength = Math.max(...terms.map((term) => term.length));
  const minLength = Math.min(longestLength, MIN_SELECTIVE_TERM_LENGTH);
  let best = { postingLists: [] as number[][], itemCount: Infinity };
  for (const term of terms.filter(({ length }) => length >= minLength)) {
    const postingLists = [...vocabulary.atPrefix(term).values()];
    const itemCount = postingLists.reduce((sum, postingList) => sum + postingList.length, 0);
    if (itemCount < best.itemCount) best = { postingLists, itemCount };
  }
  return best.postingLists;
}

/** The returned function gives 0 for a whole field, 1 for a phrase and 2 for scattered terms. */
function createRelevanceClassifier(terms: string[]): (text: string) => number {
  const phrase = terms.join(' ');
  const [wholeField, fieldStart, wholeWords] = [`| ${phrase} |`, `| ${phrase}`, ` ${phrase} `];
  return (text) => {
    if (text.includes(fieldStart)) return text.includes(wholeField) ? 0 : 1;
    return text.includes(wholeWords) ? 1 : 2;
  };
}

/** Keeps `matches` sorted by cost, free of duplicates and at most `limit` long. */
function insertMatch(matches: Match[], match: Match, limit: number): void {
  const duplicate = matches.find(({ itemIndex }) => itemIndex === match.itemIndex);
  if (duplicate && duplicate.cost <= match.cost) return;
  if (duplicate) matches.splice(matches.indexOf(duplicate), 1);
  const position = matches.findIndex(({ cost }) => cost > match.cost);
  matches.splice(position === -1 ? matches.length : position, 0, match);
  if (matches.length > limit) matches.pop();
}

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
  // One string per item, such as "| the hobbit | jrr tolkien |", makes each test one `includes`.
  const texts: string[] = [];
  const postingLists = new Map<string, number[]>();
  await forEachInSlices(items, (item, itemIndex) => {
    const fields = getFields(item).map(tokenizeSearchText);
    texts.push(['|', ...fields.map((terms) => `${terms.join(' ')} |`)].join(' '));
    for (const term of new Set(fields.flat())) {
      const postingList = postingLists.get(term);
      if (postingList) postingList.push(itemIndex);
      else postingLists.set(term, [itemIndex]);
    }
  });
  const vocabulary: Vocabulary = new SearchableMap();
  await forEachInSlices(postingLists, ([term, postingList]) => vocabulary.set(term, postingList));
  postingLists.clear();

  function findMatches(queries: string[][], { limit, getDistance }: SearchOptions<Item>): Match[] {
    const matches: Match[] = [];
    let maxCost = Infinity;
    for (const terms of queries) {
      const wordStarts = terms.map((term) => ` ${term}`);
      const classifyRelevance = createRelevanceClassifier(terms);
      for (const postingList of findCandidates(vocabulary, terms)) {
        postingList.forEach((itemIndex) => {
          const item = items[itemIndex];
          const text = texts[itemIndex];
          if (item === undefined || text === undefined) return;
          const cost = getDistance
            ? getDistance(item)
            : classifyRelevance(text) * items.length + itemIndex;
          if (cost >= maxCost || !wordStarts.every((start) => text.includes(start))) return;
          insertMatch(matches, { itemIndex, cost }, limit);
          maxCost = matches[limit - 1]?.cost ?? Infinity;
        });
      }
    }
    return matches;
  }

  function search(query: string, options: SearchOptions<Item>): Item[] {
    const terms = tokenizeSearchText(query.slice(0, MAX_QUERY_LENGTH));
    if (terms.length === 0) return [];
    const matches = findMatches(listQuerySpellings(terms), options);
    if (matches.length < MIN_DIRECT_MATCH_COUNT) {
      matches.push(...findMatches(listQueryCorrections(vocabulary, terms), options));
    }
    return [...new Set(matches.map(({ itemIndex }) => items[itemIndex]))]
      .filter((item) => item !== undefined)
      .slice(0, options.limit);
  }

  return { search };
}
