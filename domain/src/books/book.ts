import { z } from 'zod';

import { countSchema, documentIdSchema } from '../schemas';
import { genreSchema } from './genres';

export const MAX_TITLE_LENGTH = 300;
export const MAX_AUTHOR_LENGTH = 200;
export const MAX_TOTAL_PAGES = 20_000;
export const MAX_SERIES_NAME_LENGTH = 200;
export const MAX_SERIES_NUMBER = 9999;
export const MAX_BOOK_ISBNS = 10;

export const seriesSchema = z.object({
  name: z.string().min(1).max(MAX_SERIES_NAME_LENGTH),
  /** The position in reading order, such as 0 for a prequel or 2.5 for a novella. */
  number: z.number().min(0).max(MAX_SERIES_NUMBER).nullable(),
});
export type Series = z.infer<typeof seriesSchema>;

/** A book as the catalog lists it, and as entries, rooms, events and feed items embed it. */
export const bookSchema = z.object({
  id: documentIdSchema,
  /** A `custom` book was published in `books/{id}`. An `imported` one is the reader's own copy. */
  source: z.enum(['catalog', 'custom', 'imported']),
  title: z.string().min(1).max(MAX_TITLE_LENGTH),
  author: z.string().min(1).max(MAX_AUTHOR_LENGTH),
  year: z.number().int().nullable(),
  genre: genreSchema.nullable(),
  totalPages: z.number().int().min(1).max(MAX_TOTAL_PAGES).nullable(),
  /** True when `bookCovers/{id}` holds a photo. */
  hasCover: z.boolean(),
  /** Increases when that photo is replaced or removed, which invalidates the devices' copies. */
  coverVersion: countSchema.default(0),
  series: seriesSchema.nullable().default(null),
  /** ISBN-13s without hyphens. */
  isbns: z
    .array(z.string().regex(/^\d{13}$/))
    .max(MAX_BOOK_ISBNS)
    .default([]),
});
export type Book = z.infer<typeof bookSchema>;
