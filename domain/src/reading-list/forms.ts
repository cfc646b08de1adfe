import { z } from 'zod';

import { customBookFormSchema } from '../books/customBook';
import { containsInvitationCode } from '../clubs/invitationCode';
import { cleanText } from '../moderation/cleanText';
import {
  type ListEntry,
  MAX_REVIEW_LENGTH,
  readingDatesSchema,
  type ReadingDates,
  reviewSchema,
} from './listEntry';

const totalPagesTextSchema = customBookFormSchema.shape.totalPages;

/** `totalPages` is filled in only while the entry has no page count. */
export const progressFormSchema = z.object({
  value: z.string().trim().regex(/^\d+$/, 'Enter a whole number').transform(Number),
  totalPages: totalPagesTextSchema,
});

/** The first update in pages of a book without a page count also asks for that count. */
export const firstProgressFormSchema = progressFormSchema
  .refine(({ totalPages }) => totalPages !== null, {
    path: ['totalPages'],
    message: 'Enter the number of pages, or switch to %',
  })
  .refine(({ value, totalPages }) => totalPages === null || value <= totalPages, {
    path: ['totalPages'],
    message: 'This is fewer pages than you have read',
  });

/** Refuses a count below the reader's page, which is most likely mistyped. */
export function createPageCountFormSchema({
  status,
  currentPage,
}: ListEntry): z.ZodType<{ totalPages: number | null }, z.ZodTypeDef, { totalPages: string }> {
  const minPageCount = status === 'read' ? 0 : (currentPage ?? 0);
  return z.object({
    totalPages: totalPagesTextSchema.refine((count) => count === null || count >= minPageCount, {
      message: `You’re on page ${minPageCount.toLocaleString('en-US')}. Enter at least that many, or change your page first.`,
    }),
  });
}

export const reviewFormSchema = reviewSchema
  .extend({
    review: z
      .string()
      .trim()
      .max(MAX_REVIEW_LENGTH, `Use at most ${MAX_REVIEW_LENGTH.toLocaleString('en-US')} characters`)
      .transform(cleanText)
      .refine((text) => !containsInvitationCode(text), 'A review can’t hold a club invitation'),
  })
  .transform((form) => (form.review === '' ? { ...form, review: null, hasSpoilers: false } : form));

/** `today` is the reader's local date, as YYYY-MM-DD. */
export function createReadingDatesFormSchema(today: string): z.ZodType<ReadingDates> {
  const isNotFuture = (date: string | null): boolean => date === null || date <= today;
  return readingDatesSchema
    .refine(({ startedAt }) => isNotFuture(startedAt), {
      path: ['startedAt'],
      message: 'Choose today or an earlier day',
    })
    .refine(({ finishedAt }) => isNotFuture(finishedAt), {
      path: ['finishedAt'],
      message: 'Choose today or an earlier day',
    })
    .refine(
      ({ startedAt, finishedAt }) =>
        startedAt === null || finishedAt === null || startedAt <= finishedAt,
      { path: ['finishedAt'], message: 'The finish date is before the start date' },
    );
}
