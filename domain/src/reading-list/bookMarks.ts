import { z } from 'zod';

import { cleanLine } from '../moderation/cleanText';
import { countSchema, percentSchema, timestampSchema } from '../schemas';
import type { WrittenReview } from './listEntry';

export const MAX_TAGS = 200;
export const MAX_TAGS_PER_BOOK = 50;
export const MAX_TAG_LENGTH = 40;
export const MAX_UP_NEXT_BOOKS = 5;
export const MAX_TOTAL_MINUTES = 60_000;

export const BOOK_FORMATS = ['print', 'ebook', 'audio'] as const;
export type BookFormat = (typeof BOOK_FORMATS)[number];

export const BOOK_FORMAT_LABELS: Record<BookFormat, string> = {
  print: 'Print',
  ebook: 'E-book',
  audio: 'Audio',
};

export const tagSchema = z
  .string()
  .transform(cleanLine)
  .pipe(
    z
      .string()
      .min(1, 'Enter a name')
      .max(MAX_TAG_LENGTH, `Use at most ${MAX_TAG_LENGTH} characters`),
  );

export const tagFormSchema = z.object({ tag: tagSchema });

export const markFieldsSchema = z.object({
  format: z.enum(BOOK_FORMATS).nullable(),
  /** The length of the audiobook. */
  totalMinutes: z.number().int().min(1).max(MAX_TOTAL_MINUTES).nullable(),
  /** Refines the entry's whole percent, and is ignored once the two disagree. */
  listenedMinutes: countSchema.max(MAX_TOTAL_MINUTES).nullable(),
  isOwned: z.boolean(),
  isPaused: z.boolean(),
  /** True when the reader does not want the book suggested. */
  isDismissed: z.boolean().default(false),
  /** Where the reader said in a room that they are, for a book that is not on their list. */
  statedPercent: percentSchema.nullable().default(null),
  /** Orders Up next, lowest first; null for a book that is not in it. */
  upNextRank: z.number().nullable(),
});

/** What only its owner knows about a book. A list entry is read whole by others, so it holds none. */
export const bookMarksDocumentSchema = markFieldsSchema.extend({
  bookId: z.string(),
  tags: z.array(z.string()),
  /** Review texts that lost to another device's, until the reader has decided on each. */
  displacedReviews: z.array(z.string()).default([]),
  /** True when one of `displacedReviews` has spoilers. The rules can bound only a list of strings. */
  hasDisplacedSpoilers: z.boolean().default(false),
  /** Epoch milliseconds of each field's last edit. */
  editedAt: z.record(z.number()).default({}),
  /** Increases with each write, so it orders the document's versions. */
  updatedAt: timestampSchema,
  syncedAt: timestampSchema.nullable(),
});
export type BookMarksDocument = z.infer<typeof bookMarksDocumentSchema>;
export type BookMarks = Omit<BookMarksDocument, 'bookId' | 'editedAt' | 'updatedAt' | 'syncedAt'>;

export const NO_BOOK_MARKS: BookMarks = {
  tags: [],
  format: null,
  totalMinutes: null,
  listenedMinutes: null,
  isOwned: false,
  isPaused: false,
  isDismissed: false,
  statedPercent: null,
  upNextRank: null,
  displacedReviews: [],
  hasDisplacedSpoilers: false,
};

export function createEmptyMarks(bookId: string): BookMarksDocument {
  return { ...NO_BOOK_MARKS, bookId, editedAt: {}, updatedAt: 0, syncedAt: null };
}

export function getTagKey(tag: string): string {
  return tag.toLowerCase();
}

/** Returns the number of books with each tag, in alphabetical order of the tags. */
export function countTags(allMarks: Iterable<BookMarks>): Map<string, number> {
  const countsByTag = new Map<string, number>();
  for (const tag of [...allMarks].flatMap(({ tags }) => tags)) {
    countsByTag.set(tag, (countsByTag.get(tag) ?? 0) + 1);
  }
  return new Map([...countsByTag].sort(([first], [second]) => first.localeCompare(second)));
}

export function listDisplacedReviews(marks: BookMarks): WrittenReview[] {
  return marks.displacedReviews.map((review) => ({
    review,
    hasSpoilers: marks.hasDisplacedSpoilers,
  }));
}
