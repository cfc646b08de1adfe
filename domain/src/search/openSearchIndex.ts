import { type PackedLists, parseIndexFile } from './indexFile';
import type { IndexFormat } from './IndexFormat';
import { listKeyCandidates } from './keyTable';
import { listTypoCorrections } from './listTypoCorrections';
import {
  hasPhraseMatch,
  listWholeFieldMatches,
  type RankingOptions,
  rankMatches,
} from './rankMatches';
import { tokenizeSearchText } from './tokenizeSearchText';

export interface IndexSearchOptions {
  limit: number;
  /** Replaces the default order, which is by relevance and then by item index. */
  getCost?: RankingOptions['getCost'];
  /** True by default. */
  correctsTypos?: boolean;
}

export interface SearchIndex<Item, Column extends string = never> {
  itemCount: number;
  /** Parses the row on each call. */
  getItem(itemIndex: number): Item;
  /** Returns the values of one of the format's `columns`, by item index. */
  getColumn(name: Column): Float32Array;
  /** Returns the items whose `getKeys` include `key`, in index order. */
  findByKey(key: string): Item[];
  /** Returns the items of which one search field equals `text` once normalized, in index order. */
  findByField(text: string): Item[];
  /** Returns the items with a word starting with each query term; corrected typos come last. */
  search(query: string, options: IndexSearchOptions): Item[];
}

export const MAX_SEARCH_QUERY_LENGTH = 200;
/** A query with this many matches is taken to have no typo. */
export const MIN_DIRECT_MATCH_COUNT = 3;

/** Returns `terms`, and for "j r r tolkien" also "jrr tolkien", which is how initials are indexed. */
function listQuerySpellings(terms: string[]): string[][] {
  const joinedTerms = terms
    .join(' ')
    .replace(/\b([a-z]) (?=[a-z]\b)/g, '$1')
    .split(' ');
  return joinedTerms.length < terms.length ? [terms, joinedTerms] : [terms];
}

/**
 * Opens the output of `buildSearchIndex`. Nothing is parsed or indexed here: searches read `bytes`
 * in place, and parse only the rows that they return. Throws if `bytes` is not of `format`.
 */
export function openSearchIndex<Item, Column extends string = never>(
  bytes: Uint8Array,
  format: IndexFormat<Item, Column>,
): SearchIndex<Item, Column> {
  const file = parseIndexFile(format.name, bytes);
  const itemCount = file.rows.offsets.length - 1;
  const decoder = new TextDecoder();

  function decodeRow({ offsets, values }: PackedLists<Uint8Array>, index: number): unknown {
    return JSON.parse(decoder.decode(values.subarray(offsets[index], offsets[index + 1])));
  }

  function getItem(itemIndex: number): Item {
    if (!Number.isInteger(itemIndex) || itemIndex < 0 || itemIndex >= itemCount) {
      throw new RangeError(`itemIndex must be from 0 to ${itemCount - 1}, got ${itemIndex}`);
    }
    const sharedRowId = file.sharedRowIds[itemIndex];
    return format.parseRow(decodeRow(file.rows, itemIndex), {
      sharedRow: sharedRowId === undefined ? null : decodeRow(file.sharedRows, sharedRowId),
      getColumnValue: (name) => getColumn(name)[itemIndex] ?? 0,
    });
  }

  function getColumn(name: Column): Float32Array {
    const column = file.columns[name];
    if (column === undefined) throw new RangeError(`the index file has no column "${name}"`);
    return column;
  }

  function findByKey(key: string): Item[] {
    return Array.from(listKeyCandidates(file.keys, key), getItem).filter((item) =>
      format.getKeys?.(item).includes(key),
    );
  }

  function findByField(text: string): Item[] {
    const terms = tokenizeSearchText(text);
    return terms.length === 0 ? [] : listWholeFieldMatches(file, terms).map(getItem);
  }

  function getDefaultCost(itemIndex: number, relevance: number): number {
    return relevance * itemCount + itemIndex;
  }

  function search(query: string, options: IndexSearchOptions): Item[] {
    const { limit, getCost = getDefaultCost, correctsTypos = true } = options;
    const terms = tokenizeSearchText(query.slice(0, MAX_SEARCH_QUERY_LENGTH));
    if (terms.length === 0) return [];
    const directMatches = rankMatches(file, listQuerySpellings(terms), { limit, getCost });
    const needsCorrection =
      correctsTypos &&
      directMatches.length < MIN_DIRECT_MATCH_COUNT &&
      !hasPhraseMatch(file, directMatches, terms);
    const correctedMatches = needsCorrection
      ? rankMatches(file, listTypoCorrections(file, terms), { limit, getCost })
      : [];
    return [...new Set([...directMatches, ...correctedMatches])].slice(0, limit).map(getItem);
  }

  return { itemCount, getItem, getColumn, findByKey, findByField, search };
}
