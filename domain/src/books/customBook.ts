import { z } from 'zod';

import type { CallableContract } from '../callableContract';
import { containsSlur } from '../moderation/slurs';
import { emptyObjectSchema, timestampSchema } from '../schemas';
import { bookSchema, MAX_AUTHOR_LENGTH, MAX_TITLE_LENGTH, MAX_TOTAL_PAGES } from './book';
import { bookCoverSchema } from './bookCover';

export const MAX_CUSTOM_BOOKS_PER_DAY = 50;
const MAX_BOOK_YEAR = 2100;

/** A `books/{id}` document. */
export const customBookSchema = bookSchema.extend({
  /** Null once the creator's data is deleted. */
  createdBy: z.string().nullable(),
  createdAt: timestampSchema,
  hidden: z.boolean(),
});
export type CustomBook = z.infer<typeof customBookSchema>;

function createTextSchema(label: string, maxLength: number): z.ZodType<string> {
  return z
    .string()
    .max(maxLength, `${label} can have at most ${maxLength} characters`)
    .transform((text) => text.replace(/[\s\u200b]+/g, ' ').trim())
    .refine((text) => text !== '', `${label} required`)
    .refine(
      (text) => !containsSlur(text),
      `${label} includes a word our community rules don’t allow`,
    );
}

function createNumberSchema(maxValue: number, message: string): z.ZodType<number | null> {
  return z.number({ message }).int(message).min(1, message).max(maxValue, message).nullable();
}

const customBookFieldsSchema = z.object({
  title: createTextSchema('Title', MAX_TITLE_LENGTH),
  author: createTextSchema('Author', MAX_AUTHOR_LENGTH),
  year: createNumberSchema(MAX_BOOK_YEAR, `Enter a year from 1 to ${MAX_BOOK_YEAR}`),
  totalPages: createNumberSchema(
    MAX_TOTAL_PAGES,
    `Enter 1 to ${MAX_TOTAL_PAGES.toLocaleString('en-US')} pages`,
  ),
});
export type CustomBookFields = z.infer<typeof customBookFieldsSchema>;

function parseOptionalDigits(text: string): number | null {
  if (text === '') return null;
  return /^\d+$/.test(text) ? Number(text) : NaN;
}

const optionalDigitsSchema = z.string().trim().transform(parseOptionalDigits);

/** Parses the text of the form's fields by the same rules as the callable. */
export const customBookFormSchema = customBookFieldsSchema.extend({
  year: optionalDigitsSchema.pipe(customBookFieldsSchema.shape.year),
  totalPages: optionalDigitsSchema.pipe(customBookFieldsSchema.shape.totalPages),
});
export type CustomBookFormValues = z.input<typeof customBookFormSchema>;

const createCustomBookRequestSchema = customBookFieldsSchema.extend({
  /** Version 4 only, so a request cannot claim the derived id of a catalog or imported book. */
  bookId: z.string().regex(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[\da-f]{4}-[\da-f]{12}$/),
  cover: bookCoverSchema.nullable(),
});
export type CreateCustomBookRequest = z.infer<typeof createCustomBookRequestSchema>;

export const createCustomBookContract: CallableContract<CreateCustomBookRequest, object> = {
  name: 'createCustomBook',
  requestSchema: createCustomBookRequestSchema,
  responseSchema: emptyObjectSchema,
};
