import { z } from 'zod';

import { customBookFormSchema } from '../books/customBook';
import {
  MAX_REVIEW_LENGTH,
  readingDatesSchema,
  type ReadingDates,
  reviewSchema,
} from './listEntry';

export const progressFormSchema = z.object({
  value: z.string().trim().regex(/^\d+$/, 'Enter a whole number').transform(Number),
});

export const pageCountFormSchema = customBookFormSchema.pick({ totalPages: true });

export const reviewFormSchema = reviewSchema
  .extend({
    review: z
      .string()
      .trim()
      .max(
        MAX_REVIEW_LENGTH,
        `Use at most ${MAX_REVIEW_LENGTH.toLocaleString('en-US')} characters`,
      ),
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
