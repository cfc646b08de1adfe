import { FIELD_BOUNDARY, type IdArray, type IndexFile } from './indexFile';
import { listKeyCandidates } from './keyTable';
import { findTermRange, getPostings, isWholeTerm, type TermRange } from './termRanges';

/** How closely an item matches a query; lower is closer. */
export const RELEVANCE = {
  wholeField: 0,
  /** The terms are adjacent and in order, and either start a field or are all complete. */
  phrase: 1,
  scatteredTerms: 2,
} as const;

export interface RankingOptions {
  limit: number;
  /** Lowest first. It must not fall as `relevance` rises. It runs per candidate, so keep it cheap. */
  getCost: (itemIndex: number, relevance: number) => number;
}

interface Match {
  itemIndex: number;
  cost: number;
}

/** A query whose terms each begin at least one indexed term. */
interface Query {
  ranges: TermRange[];
  /** The id of each term, or -1 for one that is only a prefix. */
  termIds: number[];
}

function resolveQuery(file: IndexFile, terms: string[]): Query | null {
  const ranges = terms.map((term) => findTermRange(file, term));
  if (!ranges.every((range) => range !== null)) return null;
  return { ranges, termIds: ranges.map((range) => (isWholeTerm(file, range) ? range.start : -1)) };
}

function hasAllTerms({ itemTerms }: IndexFile, itemIndex: number, { ranges }: Query): boolean {
  const { offsets, values } = itemTerms;
  const itemEnd = offsets[itemIndex + 1] ?? 0;
  return ranges.every(({ start, end }) => {
    for (let offset = offsets[itemIndex] ?? 0; offset < itemEnd; offset++) {
      const termId = values[offset] ?? FIELD_BOUNDARY;
      if (termId >= start && termId < end) return true;
    }
    return false;
  });
}

/** Returns the offsets in `itemTerms.values` at which the terms are adjacent and in order. */
function listPhraseOffsets({ itemTerms }: IndexFile, itemIndex: number, query: Query): number[] {
  const { offsets, values } = itemTerms;
  const { ranges, termIds } = query;
  const lastIndex = ranges.length - 1;
  const { start = 0, end = 0 } = ranges[lastIndex] ?? {};
  const itemEnd = offsets[itemIndex + 1] ?? 0;
  const phraseOffsets: number[] = [];
  for (let offset = offsets[itemIndex] ?? 0; offset + lastIndex < itemEnd; offset++) {
    let index = 0;
    while (index < lastIndex && values[offset + index] === termIds[index]) index++;
    // The last term may still be unfinished, so it matches as a prefix.
    const lastTermId = values[offset + lastIndex] ?? FIELD_BOUNDARY;
    if (index === lastIndex && lastTermId >= start && lastTermId < end) phraseOffsets.push(offset);
  }
  return phraseOffsets;
}

function classifyRelevance(file: IndexFile, itemIndex: number, query: Query): number {
  const { values } = file.itemTerms;
  const { termIds } = query;
  let relevance: number = RELEVANCE.scatteredTerms;
  for (const offset of listPhraseOffsets(file, itemIndex, query)) {
    const endOffset = offset + termIds.length;
    const startsField = values[offset - 1] === FIELD_BOUNDARY;
    const isComplete = values[endOffset - 1] === termIds[termIds.length - 1];
    if (startsField && isComplete && values[endOffset] === FIELD_BOUNDARY) {
      return RELEVANCE.wholeField;
    }
    if (startsField || isComplete) relevance = RELEVANCE.phrase;
  }
  return relevance;
}

/** Returns the `limit` cheapest matches, with each item once. */
function selectBestMatches(matches: Match[], limit: number): Match[] {
  const seenItemIndexes = new Set<number>();
  return matches
    .sort((first, second) => first.cost - second.cost)
    .filter(({ itemIndex }) => !seenItemIndexes.has(itemIndex) && seenItemIndexes.add(itemIndex))
    .slice(0, limit);
}

/** Returns the indexes of the best items that match any of `queries`, each a list of terms. */
export function rankMatches(
  file: IndexFile,
  queries: string[][],
  { limit, getCost }: RankingOptions,
): number[] {
  let matches: Match[] = [];
  let maxCost = Infinity;

  /** Skips a candidate, unread, if even `bestRelevance` would not place it in the results. */
  function addMatches(query: Query, candidates: IdArray, bestRelevance: number): void {
    for (let index = 0; index < candidates.length; index++) {
      const itemIndex = candidates[index] ?? 0;
      if (getCost(itemIndex, bestRelevance) >= maxCost) continue;
      if (!hasAllTerms(file, itemIndex, query)) continue;
      matches.push({
        itemIndex,
        cost: getCost(itemIndex, classifyRelevance(file, itemIndex, query)),
      });
      if (matches.length >= 2 * limit) {
        matches = selectBestMatches(matches, limit);
        maxCost = matches[limit - 1]?.cost ?? Infinity;
      }
    }
  }

  for (const terms of queries) {
    const query = resolveQuery(file, terms);
    if (query === null) continue;
    const rarestPostings = query.ranges
      .map((range) => getPostings(file, range))
      .reduce((shortest, postings) => (postings.length < shortest.length ? postings : shortest));
    // The key table finds every whole field, so no other candidate can be better than a phrase.
    addMatches(query, listKeyCandidates(file.keys, terms.join(' ')), RELEVANCE.wholeField);
    addMatches(query, rarestPostings, RELEVANCE.phrase);
  }
  return selectBestMatches(matches, limit).map(({ itemIndex }) => itemIndex);
}

/** Tells whether one of the items has `terms` adjacent and in order. */
export function hasPhraseMatch(file: IndexFile, itemIndexes: number[], terms: string[]): boolean {
  const query = resolveQuery(file, terms);
  return (
    query !== null &&
    itemIndexes.some((itemIndex) => listPhraseOffsets(file, itemIndex, query).length > 0)
  );
}

/** Returns the ascending indexes of the items of which one field is exactly `terms`. */
export function listWholeFieldMatches(file: IndexFile, terms: string[]): number[] {
  const query = resolveQuery(file, terms);
  if (query === null) return [];
  return Array.from(listKeyCandidates(file.keys, terms.join(' '))).filter(
    (itemIndex) => classifyRelevance(file, itemIndex, query) === RELEVANCE.wholeField,
  );
}
