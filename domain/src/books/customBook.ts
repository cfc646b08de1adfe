import { z } from 'zod';

import { containsInvitationCode } from '../clubs/invitationCode';
import { cleanLine } from '../moderation/cleanText';
import { containsSlur } from '../moderation/slurs';
import { timestampSchema } from '../schemas';
import {
  bookSchema,
  MAX_AUTHOR_LENGTH,
  MAX_SERIES_NAME_LENGTH,
  MAX_SERIES_NUMBER,
  MAX_TITLE_LENGTH,
  MAX_TOTAL_PAGES,
} from './book';

export const MAX_CUSTOM_BOOKS_PER_DAY = 50;
export const MAX_BOOK_EDITS_PER_DAY = 50;
const MAX_BOOK_YEAR = 2100;

/** A `books/{id}` document: the shared record of a book outside the catalog. */
export const customBookSchema = bookSchema.extend({
  /** Who typed the book in. Null for a book published from a list, and after that user's deletion. */
  createdBy: z.string().nullable(),
  createdAt: timestampSchema,
  hidden: z.boolean(),
  /** The book that replaces this duplicate. */
  mergedIntoId: z.string().nullable().default(null),
  /** Set by a moderator's edit, after which the creator cannot edit the book. */
  isLocked: z.boolean().default(false),
  /** From before the creator's first edit, so that many small edits cannot make another book. */
  originalName: bookSchema.pick({ title: true, author: true }).nullable().default(null),
});
export type CustomBook = z.infer<typeof customBookSchema>;

/** A `bookCreators/{bookId}` document, which only that user can read. */
export const bookCreatorSchema = z.object({ userId: z.string() });

function createTextSchema(label: string, maxLength: number): z.ZodType<string> {
  return z
    .string()
    .max(maxLength, `${label} can have at most ${maxLength} characters`)
    .transform(cleanLine)
    .refine(
      (text) => !containsSlur(text),
      `${label} includes a word our community rules don’t allow`,
    )
    .refine((text) => !containsInvitationCode(text), `${label} can’t hold a club invitation`);
}

function createRequiredTextSchema(label: string, maxLength: number): z.ZodType<string> {
  return createTextSchema(label, maxLength).refine((text) => text !== '', `${label} required`);
}

function createNumberSchema(maxValue: number, message: string): z.ZodType<number | null> {
  return z.number({ message }).int(message).min(1, message).max(maxValue, message).nullable();
}

const SERIES_NUMBER_MESSAGE = 'Enter a number, such as 2 or 2.5';
const seriesNumberSchema = z
  .number({ message: SERIES_NUMBER_MESSAGE })
  .min(0, SERIES_NUMBER_MESSAGE)
  .max(MAX_SERIES_NUMBER, SERIES_NUMBER_MESSAGE)
  .nullable();

/** What a reader types to add a book. */
export const customBookFieldsSchema = z.object({
  title: createRequiredTextSchema('Title', MAX_TITLE_LENGTH),
  author: createRequiredTextSchema('Author', MAX_AUTHOR_LENGTH),
  year: createNumberSchema(MAX_BOOK_YEAR, `Enter a year from 1 to ${MAX_BOOK_YEAR}`),
  totalPages: createNumberSchema(
    MAX_TOTAL_PAGES,
    `Enter 1 to ${MAX_TOTAL_PAGES.toLocaleString('en-US')} pages`,
  ),
});
export type CustomBookFields = z.infer<typeof customBookFieldsSchema>;

/** What a book's creator or a moderator can edit, besides its cover. */
export const bookDetailsSchema = customBookFieldsSchema.omit({ totalPages: true }).extend({
  series: z
    .object({
      name: createRequiredTextSchema('Series', MAX_SERIES_NAME_LENGTH),
      number: seriesNumberSchema,
    })
    .nullable(),
});
export type BookDetails = z.infer<typeof bookDetailsSchema>;

/** Gives null for empty text, and NaN for text that does not match `pattern`. */
function createNumberTextSchema(pattern: RegExp): z.ZodType<number | null, z.ZodTypeDef, string> {
  return z
    .string()
    .trim()
    .transform((text) => {
      if (text === '') return null;
      return pattern.test(text) ? Number(text.replace(',', '.')) : NaN;
    });
}

const integerTextSchema = createNumberTextSchema(/^\d+$/);
// A decimal keypad shows a comma in many locales.
const decimalTextSchema = createNumberTextSchema(/^\d+([.,]\d{1,2})?$/);

/** Parses the text of the form's fields by the same rules as the callable. */
export const customBookFormSchema = customBookFieldsSchema.extend({
  year: integerTextSchema.pipe(customBookFieldsSchema.shape.year),
  totalPages: integerTextSchema.pipe(customBookFieldsSchema.shape.totalPages),
});
export type CustomBookFormValues = z.input<typeof customBookFormSchema>;

export const bookDetailsFormSchema = customBookFormSchema
  .omit({ totalPages: true })
  .extend({
    seriesName: createTextSchema('Series', MAX_SERIES_NAME_LENGTH),
    seriesNumber: decimalTextSchema.pipe(seriesNumberSchema),
  })
  .refine(({ seriesName, seriesNumber }) => seriesName !== '' || seriesNumber === null, {
    path: ['seriesName'],
    message: 'Name the series, or clear its number',
  })
  .transform(({ seriesName, seriesNumber, ...details }): BookDetails => ({
    ...details,
    series: seriesName === '' ? null : { name: seriesName, number: seriesNumber },
  }));
export type BookDetailsFormValues = z.input<typeof bookDetailsFormSchema>;
