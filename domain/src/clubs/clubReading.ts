import { z } from 'zod';

import { bookSchema } from '../books/book';
import { documentIdSchema, localDateSchema, percentSchema, timestampSchema } from '../schemas';

export const MAX_MILESTONES = 52;
/** With every member's ratings, this many books still fit the 1 MiB of the club's document. */
export const MAX_PAST_BOOKS = 250;

export const milestoneSchema = z.object({
  id: documentIdSchema,
  name: z.string(),
  /** Where the milestone ends. A percentage suits every edition. */
  percent: percentSchema,
  /** A calendar date, which each member reads in their own time zone. */
  dueDate: localDateSchema,
  /** The owner's pinned question, or the empty string. */
  question: z.string(),
});
export type Milestone = z.infer<typeof milestoneSchema>;

/** `id` keys the members' ratings. Unlike the book's id, it survives a merge of duplicates. */
export const pastBookSchema = z.object({
  id: z.string(),
  book: bookSchema,
  finishedAt: timestampSchema,
});
export type PastBook = z.infer<typeof pastBookSchema>;

/** The fields of `clubs/{id}` that say what the club reads. */
export const clubReadingSchema = z.object({
  currentBook: bookSchema.nullable().default(null),
  /** The schedule of `currentBook`, in reading order. */
  milestones: z.array(milestoneSchema).default([]),
  /** The winner of the latest poll, until the owner starts it. */
  nextBook: bookSchema.nullable().default(null),
  /** Latest first. */
  pastBooks: z.array(pastBookSchema).default([]),
});

/** What a member shares with the club. */
export const memberReadingSchema = z.object({
  sharesProgress: z.boolean().default(true),
  /** Null while sharing is off or the club has no book. `percent` is null for a private entry. */
  progress: z
    .object({ bookId: z.string(), percent: percentSchema.nullable() })
    .nullable()
    .default(null),
  /** The ratings that the member chose to share, by `PastBook.id`. */
  ratings: z.record(z.number()).default({}),
  /** The candidates of the club's poll that the member votes for. */
  votedIds: z.array(z.string()).default([]),
});
export type MemberReading = z.infer<typeof memberReadingSchema>;
