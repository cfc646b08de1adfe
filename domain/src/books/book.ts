import { z } from 'zod';

import { documentIdSchema } from '../schemas';
import { genreSchema } from './genres';

export const MAX_TITLE_LENGTH = 300;
export const MAX_AUTHOR_LENGTH = 200;
export const MAX_TOTAL_PAGES = 20_000;

/** A book as the catalog lists it, and as entries, rooms, events and feed items embed it. */
export const bookSchema = z.object({
  id: documentIdSchema,
  /** An `imported` book matched no catalog book and exists only inside list entries. */
  source: z.enum(['catalog', 'custom', 'imported']),
  title: z.string().min(1).max(MAX_TITLE_LENGTH),
  author: z.string().min(1).max(MAX_AUTHOR_LENGTH),
  year: z.number().int().nullable(),
  genre: genreSchema.nullable(),
  totalPages: z.number().int().min(1).max(MAX_TOTAL_PAGES).nullable(),
  /** True when `bookCovers/{id}` holds a photo. */
  hasCover: z.boolean(),
});
export type Book = z.infer<typeof bookSchema>;
