import type { IdArray, IndexFile } from './indexFile';

/** The ids, from `start` up to `end`, of the terms that begin with `prefix`. */
export interface TermRange {
  prefix: string;
  start: number;
  end: number;
}

/** Sorts before every code unit, as a term sorts before the terms that extend it. */
const END_OF_TERM = -1;

function getCodeUnit({ terms }: IndexFile, termId: number, position: number): number {
  const offset = (terms.offsets[termId] ?? 0) + position;
  return offset < (terms.offsets[termId + 1] ?? 0) ? (terms.values[offset] ?? 0) : END_OF_TERM;
}

/** Returns the first term of `range` in which the prefix is followed by `codeUnit` or a later one. */
function findLowerBound(file: IndexFile, range: TermRange, codeUnit: number): number {
  let { start: low, end: high } = range;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (getCodeUnit(file, middle, range.prefix.length) < codeUnit) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the terms of `range` that continue with `suffix`, or null if there is none. */
export function narrowRange(file: IndexFile, range: TermRange, suffix: string): TermRange | null {
  let narrowedRange = range;
  for (let index = 0; index < suffix.length; index++) {
    const codeUnit = suffix.charCodeAt(index);
    const start = findLowerBound(file, narrowedRange, codeUnit);
    const end = findLowerBound(file, narrowedRange, codeUnit + 1);
    if (start === end) return null;
    narrowedRange = { prefix: narrowedRange.prefix + suffix.charAt(index), start, end };
  }
  return narrowedRange;
}

/** Returns null if no term begins with `prefix`. */
export function findTermRange(file: IndexFile, prefix: string): TermRange | null {
  return narrowRange(file, { prefix: '', start: 0, end: file.terms.offsets.length - 1 }, prefix);
}

/** Tells whether the prefix is itself a term, whose id is then `range.start`. */
export function isWholeTerm(file: IndexFile, range: TermRange): boolean {
  return getCodeUnit(file, range.start, range.prefix.length) === END_OF_TERM;
}

/** Splits `range` by the code unit after its prefix, up to `maxCodeUnit`. */
export function listChildRanges(
  file: IndexFile,
  range: TermRange,
  maxCodeUnit: number,
): TermRange[] {
  const childRanges: TermRange[] = [];
  let start = isWholeTerm(file, range) ? range.start + 1 : range.start;
  while (start < range.end) {
    const codeUnit = getCodeUnit(file, start, range.prefix.length);
    if (codeUnit > maxCodeUnit) break;
    const end = findLowerBound(file, range, codeUnit + 1);
    childRanges.push({ prefix: range.prefix + String.fromCharCode(codeUnit), start, end });
    start = end;
  }
  return childRanges;
}

/** Returns the postings of all terms of `range`. An item with two such terms appears twice. */
export function getPostings({ postings }: IndexFile, { start, end }: TermRange): IdArray {
  return postings.values.subarray(postings.offsets[start], postings.offsets[end]);
}
