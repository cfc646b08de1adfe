import type { Shelf } from '../reading-list/shelf';
import { normalizeSearchText } from '../search/normalizeSearchText';

const STANDARD_SHELVES = new Map<string, Shelf>([
  ['to read', 'want'],
  ['want to read', 'want'],
  ['currently reading', 'reading'],
  ['reading', 'reading'],
  ['read', 'read'],
  ['did not finish', 'abandoned'],
]);

/** The first match decides. */
const SHELF_PATTERNS: [RegExp, Shelf][] = [
  [/abandon|\bdnf|unfinished|gave up|(not|nt|never) finish|dropped/, 'abandoned'],
  [/\b(to (be )?read|tbr|want|wish)/, 'want'],
  [/reading|paused|on hold|started/, 'reading'],
  [/^(read|finished)\b/, 'read'],
];

/** Returns null for a shelf that the reader named. */
export function findStandardShelf(shelfName: string): Shelf | null {
  return STANDARD_SHELVES.get(normalizeSearchText(shelfName)) ?? null;
}

export function proposeShelf(shelfName: string): Shelf {
  const name = normalizeSearchText(shelfName);
  return SHELF_PATTERNS.find(([pattern]) => pattern.test(name))?.[1] ?? 'want';
}
