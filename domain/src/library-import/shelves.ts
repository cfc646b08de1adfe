import type { Shelf } from '../reading-list/shelf';
import { normalizeSearchText } from '../search/normalizeSearchText';

const STANDARD_SHELVES = new Map<string, Shelf>([
  ['to read', 'want'],
  ['want to read', 'want'],
  ['currently reading', 'reading'],
  ['reading', 'reading'],
  ['read', 'read'],
  ['planned', 'want'],
  ['in progress', 'reading'],
  ['finished', 'read'],
  ['did not finish', 'abandoned'],
]);

/** The first match decides. */
const SHELF_PATTERNS: [RegExp, Shelf][] = [
  [/abandon|\bdnf|unfinished|\b(gave|given) up|(not|nt|never) finish/, 'abandoned'],
  [/dropped|stopped|\bquit\b|discontinued|no longer|set aside/, 'abandoned'],
  [/\b(to (be )?(re ?)?read|tbr|want|wish|unread|not (yet )?(started|read)|next|future)/, 'want'],
  [/\breading list/, 'want'],
  [/^((already|have) )?(read|finished|done|completed)\b/, 'read'],
  [/reading|listening|paused|on hold|started|in progress/, 'reading'],
];

/** Returns null for a shelf that the reader named. */
export function findStandardShelf(shelfName: string): Shelf | null {
  return STANDARD_SHELVES.get(normalizeSearchText(shelfName)) ?? null;
}

export function proposeShelf(shelfName: string): Shelf {
  const name = normalizeSearchText(shelfName);
  return SHELF_PATTERNS.find(([pattern]) => pattern.test(name))?.[1] ?? 'want';
}
