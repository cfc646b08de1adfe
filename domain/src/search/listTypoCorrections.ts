import type { IndexFile } from './indexFile';
import {
  findTermRange,
  getPostings,
  isWholeTerm,
  listChildRanges,
  narrowRange,
  type TermRange,
} from './termRanges';

const MAX_UNKNOWN_TERM_COUNT = 2;
const MAX_CORRECTION_COUNT = 200;
const MAX_SIMILAR_TERM_COUNT = 24;
const MIN_CORRECTED_PREFIX_LENGTH = 5;
/** The alphabets end here. The thousands of characters that follow are terms of their own. */
const MAX_ALPHABET_CODE_UNIT = 0x0dff;
/** Every letter is one edit from a single character, and volume 2 is no typo for volume 1. */
const UNCORRECTED_TERM = /^(.|\d+)$/;

function hasPrefix(file: IndexFile, prefix: string): boolean {
  return prefix !== '' && findTermRange(file, prefix) !== null;
}

/** Returns the indexed prefixes that one deletion, transposition, substitution or insertion gives. */
function listEditedPrefixes(file: IndexFile, term: string): TermRange[] {
  const ranges: (TermRange | null)[] = [];
  let head = findTermRange(file, '');
  for (let index = 0; head !== null && index <= term.length; index++) {
    const [character, tail] = [term.charAt(index), term.slice(index + 1)];
    ranges.push(
      narrowRange(file, head, tail),
      narrowRange(file, head, tail.charAt(0) + character + tail.slice(1)),
    );
    for (const child of listChildRanges(file, head, MAX_ALPHABET_CODE_UNIT)) {
      ranges.push(narrowRange(file, child, tail), narrowRange(file, child, character + tail));
    }
    head = narrowRange(file, head, character);
  }
  return ranges.filter((range) => range !== null).filter(({ prefix }) => prefix !== term);
}

function selectMostFrequent(file: IndexFile, ranges: TermRange[]): string[] {
  const countsByPrefix = new Map(
    ranges.map((range) => [range.prefix, getPostings(file, range).length]),
  );
  return [...countsByPrefix]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .slice(0, MAX_SIMILAR_TERM_COUNT)
    .map(([prefix]) => prefix);
}

/** Returns whole terms, and then prefixes if `term` may be unfinished. */
function listSimilarTerms(file: IndexFile, term: string, isLastTerm: boolean): string[] {
  const ranges = listEditedPrefixes(file, term);
  const wholeTerms = ranges
    .filter((range) => isWholeTerm(file, range))
    .map((range) => ({ ...range, end: range.start + 1 }));
  const prefixes = isLastTerm && term.length >= MIN_CORRECTED_PREFIX_LENGTH ? ranges : [];
  return [
    ...new Set([...selectMostFrequent(file, wholeTerms), ...selectMostFrequent(file, prefixes)]),
  ];
}

/** Returns the ways to read `term` as two terms whose space is missing or became a letter. */
function listTermSplits(file: IndexFile, term: string): string[][] {
  const splits: string[][] = [];
  for (let index = 1; index < term.length; index++) {
    const head = findTermRange(file, term.slice(0, index));
    if (head === null) break;
    const tails = isWholeTerm(file, head) ? [term.slice(index), term.slice(index + 1)] : [];
    for (const tail of tails) {
      if (hasPrefix(file, tail)) splits.push([head.prefix, tail]);
    }
  }
  return splits;
}

function listReplacements(file: IndexFile, terms: string[], termIndex: number): string[][] {
  const term = terms[termIndex];
  if (term === undefined || UNCORRECTED_TERM.test(term)) return [];
  const similarTerms = listSimilarTerms(file, term, termIndex === terms.length - 1);
  return [...similarTerms.map((similarTerm) => [similarTerm]), ...listTermSplits(file, term)];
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
function correctSpaces(file: IndexFile, terms: string[]): string[][] {
  return terms.flatMap((term, index) => {
    const nextTerm = terms[index + 1];
    if (nextTerm === undefined) return [];
    return [
      [term + nextTerm],
      [term + nextTerm.charAt(0), nextTerm.slice(1)],
      [term.slice(0, -1), term.slice(-1) + nextTerm],
    ]
      .filter((parts) => parts.every((part) => hasPrefix(file, part)))
      .map((parts) => replaceTerms(terms, index, 2, parts));
  });
}

function correctTerms(file: IndexFile, terms: string[]): string[][] {
  const correctTerm = (queries: string[][], termIndex: number): string[][] =>
    listReplacements(file, terms, termIndex).flatMap((replacement) =>
      queries.map((query) => replaceTerms(query, termIndex, 1, replacement)),
    );
  const unknownTermIndexes = terms.flatMap((term, index) => (hasPrefix(file, term) ? [] : [index]));
  if (unknownTermIndexes.length > MAX_UNKNOWN_TERM_COUNT) return [];
  if (unknownTermIndexes.length === 0) {
    // The typo formed another real word, so any term can be the wrong one.
    return terms.flatMap((_, termIndex) => correctTerm([terms], termIndex));
  }
  // Right to left, because a split shifts the indexes of the terms after it.
  return unknownTermIndexes.reduceRight(correctTerm, [terms]);
}

/** Returns the queries, as lists of terms, of which `terms` could be a mistyping. */
export function listTypoCorrections(file: IndexFile, terms: string[]): string[][] {
  return [...correctSpaces(file, terms), ...correctTerms(file, terms)].slice(
    0,
    MAX_CORRECTION_COUNT,
  );
}
