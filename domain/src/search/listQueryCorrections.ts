import type SearchableMap from 'minisearch/SearchableMap';

/** Maps each indexed term to the ascending indexes of the items that contain it. */
export type Vocabulary = SearchableMap<number[]>;

const MIN_CORRECTED_TERM_LENGTH = 2;
const MIN_CORRECTED_PREFIX_LENGTH = 5;
const EXACT_PREFIX_LENGTH = 3;
const MAX_UNKNOWN_TERM_COUNT = 2;
const MAX_CORRECTIONS_PER_TERM = 12;

function hasPrefix(vocabulary: Vocabulary, prefix: string): boolean {
  return vocabulary.atPrefix(prefix).values().next().done !== true;
}

/** Returns the terms one edit or one transposition away, most frequent first. */
function findSimilarTerms(vocabulary: Vocabulary, term: string): string[] {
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
    .slice(0, MAX_CORRECTIONS_PER_TERM)
    .map(([similarTerm]) => similarTerm);
}

/** Returns the term prefixes one edit away from a term that is still being typed. */
function findSimilarPrefixes(vocabulary: Vocabulary, term: string): string[] {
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

/** Returns the ways to read `term` as two terms with a missing space. */
function findTermSplits(vocabulary: Vocabulary, term: string): string[][] {
  const splits: string[][] = [];
  for (let index = 1; index < term.length; index++) {
    const [head, tail] = [term.slice(0, index), term.slice(index)];
    if (vocabulary.has(head) && hasPrefix(vocabulary, tail)) splits.push([head, tail]);
  }
  return splits;
}

function correctTerm(vocabulary: Vocabulary, queries: string[][], termIndex: number): string[][] {
  const term = queries[0]?.[termIndex];
  if (term === undefined || term.length < MIN_CORRECTED_TERM_LENGTH) return [];
  const isLastTerm = queries[0]?.length === termIndex + 1;
  const similarTerms = new Set([
    ...findSimilarTerms(vocabulary, term),
    ...(isLastTerm ? findSimilarPrefixes(vocabulary, term) : []),
  ]);
  const replacements = [...similarTerms, ...findTermSplits(vocabulary, term)];
  return queries.flatMap((terms) =>
    replacements.map((replacement) =>
      terms.slice(0, termIndex).concat(replacement, terms.slice(termIndex + 1)),
    ),
  );
}

/** Returns the queries without one stray space, and the one with spaced initials joined. */
function joinTerms(vocabulary: Vocabulary, terms: string[]): string[][] {
  const queries = terms.flatMap((term, index) => {
    const nextTerm = terms[index + 1];
    if (nextTerm === undefined || !hasPrefix(vocabulary, term + nextTerm)) return [];
    return [[...terms.slice(0, index), term + nextTerm, ...terms.slice(index + 2)]];
  });
  const joinedInitials = terms
    .join(' ')
    .replace(/\b([a-z]) (?=[a-z]\b)/g, '$1')
    .split(' ');
  return joinedInitials.length < terms.length ? [...queries, joinedInitials] : queries;
}

/** Returns the queries, as lists of terms, of which `terms` could be a mistyping. */
export function listQueryCorrections(vocabulary: Vocabulary, terms: string[]): string[][] {
  const unknownTermIndexes = terms.flatMap((term, index) =>
    hasPrefix(vocabulary, term) ? [] : [index],
  );
  const joinedQueries = joinTerms(vocabulary, terms);
  if (unknownTermIndexes.length > MAX_UNKNOWN_TERM_COUNT) return joinedQueries;
  if (unknownTermIndexes.length === 0) {
    // The typo formed another real word, so any term can be the wrong one.
    return joinedQueries.concat(
      ...terms.map((_, index) => correctTerm(vocabulary, [terms], index)),
    );
  }
  // Right to left, because a split shifts the indexes of the terms after it.
  return joinedQueries.concat(
    unknownTermIndexes.reduceRight(
      (queries, termIndex) => correctTerm(vocabulary, queries, termIndex),
      [terms],
    ),
  );
}
