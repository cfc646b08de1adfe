import { z } from 'zod';

import { bookSchema } from '../books/book';
import { documentIdSchema, localDateSchema, percentSchema, timestampSchema } from '../schemas';

export const MAX_MILESTONES = 52;
export const MAX_PAST_BOOKS = 100;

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

/** The fields of `clubs/{id}` that say what the club reads. */
export const clubReadingSchema = z.object({
  currentBook: bookSchema.nullable().default(null),
  /** The schedule of `currentBook`, in reading order. */
  milestones: z.array(milestoneSchema).default([]),
  /** The winner of the latest poll, until the owner starts it. */
  nextBook: bookSchema.nullable().default(null),
  /** The poll that is open, or that waits for the owner to break a tie. */
  pollId: z.string().nullable().default(null),
  /** Latest first. */
  pastBooks: z.array(z.object({ book: bookSchema, finishedAt: timestampSchema })).default([]),
});
export type ClubReading = z.infer<typeof clubReadingSchema>;

/** The fields of `clubMembers/{id}` that a member shares from their list. Only functions write them. */
export const memberReadingSchema = z.object({
  sharesProgress: z.boolean().default(true),
  /** Null while the member shares no progress, or has not listed the club's current book. */
  progress: z.object({ bookId: z.string(), percent: percentSchema }).nullable().default(null),
  /** The ratings that the member chose to share, by the id of a past book. */
  ratings: z.record(z.number()).default({}),
});
export type MemberReading = z.infer<typeof memberReadingSchema>;
