import type SearchableMap from 'minisearch/SearchableMap';

/** Maps each indexed term to the ascending indexes of the items that contain it. */
export type Vocabulary = SearchableMap<number[]>;

const MAX_SIMILAR_TERMS = 12;
const MIN_CORRECTED_PREFIX_LENGTH = 5;
const EXACT_PREFIX_LENGTH = 3;

export function hasPrefix(vocabulary: Vocabulary, prefix: string): boolean {
  return vocabulary.atPrefix(prefix).values().next().done !== true;
}

/** Returns the terms one edit or one transposition away, most frequent first. */
export function findSimilarTerms(vocabulary: Vocabulary, term: string): string[] {
  const itemCounts = new Map<string, number>();
  for (const [similarTerm, [itemIndexes]] of vocabulary.fuzzyGet(term, 1)) {
    itemCounts.set(similarTerm, itemIndexes.length);
  }
  for (let index = 1; index < term.length; index++) {
    const swappedPair = term.charAt(index) + term.charAt(index - 1);
    const transposedTerm = term.slice(0, index - 1) + swappedPair + term.slice(index + 1);
    const itemIndexes = vocabulary.get(transposedTerm);
    if (itemIndexes) itemCounts.set(transposedTerm, itemIndexes.length);
  }
  itemCounts.delete(term);
  return [...itemCounts]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .slice(0, MAX_SIMILAR_TERMS)
    .map(([similarTerm]) => similarTerm);
}

/** Returns the term prefixes one edit away from a term that is still being typed. */
export function findSimilarPrefixes(vocabulary: Vocabulary, term: string): string[] {
  if (term.length < MIN_CORRECTED_PREFIX_LENGTH) return [];
  const alternatives: string[] = [];
  for (let index = EXACT_PREFIX_LENGTH; index < term.length; index++) {
    // A term holds only letters, digits and marks, so it needs no escaping.
    const [head, tail] = [term.slice(0, index), term.slice(index + 1)];
    alternatives.push(`${head}(?:.??|.${term.charAt(index)})${tail}`);
  }
  const pattern = new RegExp(`^(?:${alternatives.join('|')})`);
  const candidateTerms = [...vocabulary.atPrefix(term.slice(0, EXACT_PREFIX_LENGTH)).keys()];
  return [...new Set(candidateTerms.flatMap((candidate) => pattern.exec(candidate)?.[0] ?? []))];
}

/** Returns the ways to read `term` as two terms whose space is missing or became a letter. */
export function findTermSplits(vocabulary: Vocabulary, term: string): string[][] {
  const splits: string[][] = [];
  for (let index = 1; index < term.length; index++) {
    const head = term.slice(0, index);
    const tails = vocabulary.has(head) ? [term.slice(index), term.slice(index + 1)] : [];
    for (const tail of tails) {
      if (tail !== '' && hasPrefix(vocabulary, tail)) splits.push([head, tail]);
    }
  }
  return splits;
}
