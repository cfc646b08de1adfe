import {
  findSimilarPrefixes,
  findSimilarTerms,
  findTermSplits,
  hasPrefix,
  type Vocabulary,
} from './vocabulary';

const MAX_UNKNOWN_TERM_COUNT = 2;
const MAX_CORRECTION_COUNT = 100;
/** Every letter is one edit from a single character, and volume 2 is no typo for volume 1. */
const UNCORRECTED_TERM = /^(.|\d+)$/;

function listReplacements(vocabulary: Vocabulary, terms: string[], termIndex: number): string[][] {
  const term = terms[termIndex];
  if (term === undefined || UNCORRECTED_TERM.test(term)) return [];
  const isLastTerm = termIndex === terms.length - 1;
  const similarTerms = new Set([
    ...findSimilarTerms(vocabulary, term),
    ...(isLastTerm ? findSimilarPrefixes(vocabulary, term) : []),
  ]);
  return [
    ...Array.from(similarTerms, (similarTerm) => [similarTerm]),
    ...findTermSplits(vocabulary, term),
  ];
}

function replaceTerms(
  terms: string[],
  startIndex: number,
  count: number,
  replacement: string[],
): string[] {
  return terms.slice(0, startIndex).concat(replacement, terms.slice(startIndex + count));
}

/** Returns the queries in which one space is removed or moved. */
function correctSpaces(vocabulary: Vocabulary, terms: string[]): string[][] {
  return terms.flatMap((term, index) => {
    const nextTerm = terms[index + 1];
    if (nextTerm === undefined) return [];
    return [
      [term + nextTerm],
      [term + nextTerm.charAt(0), nextTerm.slice(1)],
      [term.slice(0, -1), term.slice(-1) + nextTerm],
    ]
      .filter((parts) => parts.every((part) => part !== '' && hasPrefix(vocabulary, part)))
      .map((parts) => replaceTerms(terms, index, 2, parts));
  });
}

function correctTerms(vocabulary: Vocabulary, terms: string[]): string[][] {
  const correctTerm = (queries: string[][], termIndex: number): string[][] =>
    listReplacements(vocabulary, terms, termIndex).flatMap((replacement) =>
      queries.map((query) => replaceTerms(query, termIndex, 1, replacement)),
    );
  const unknownTermIndexes = terms.flatMap((term, index) =>
    hasPrefix(vocabulary, term) ? [] : [index],
  );
  if (unknownTermIndexes.length > MAX_UNKNOWN_TERM_COUNT) return [];
  if (unknownTermIndexes.length === 0) {
    // The typo formed another real word, so any term can be the wrong one.
    return terms.flatMap((_, termIndex) => correctTerm([terms], termIndex));
  }
  // Right to left, because a split shifts the indexes of the terms after it.
  return unknownTermIndexes.reduceRight(correctTerm, [terms]);
}

/** Returns `terms`, and for "j r r tolkien" also "jrr tolkien", which is how initials are indexed. */
export function listQuerySpellings(terms: string[]): string[][] {
  const joinedTerms = terms
    .join(' ')
    .replace(/\b([a-z]) (?=[a-z]\b)/g, '$1')
    .split(' ');
  return joinedTerms.length < terms.length ? [terms, joinedTerms] : [terms];
}

/** Returns the queries, as lists of terms, of which `terms` could be a mistyping. */
export function listQueryCorrections(vocabulary: Vocabulary, terms: string[]): string[][] {
  return [...correctSpaces(vocabulary, terms), ...correctTerms(vocabulary, terms)].slice(
    0,
    MAX_CORRECTION_COUNT,
  );
}
