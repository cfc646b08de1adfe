import { z } from 'zod';

import { documentIdSchema, emptyObjectSchema } from '../schemas';
import { bookSchema } from './book';
import { bookCoverSchema } from './bookCover';
import { bookDetailsSchema, customBookFieldsSchema } from './customBook';

const bookRequestSchema = z.object({ bookId: documentIdSchema });

/** Publishes a typed book, unless the same book exists. Safe to repeat. */
export const createCustomBookContract = {
  name: 'createCustomBook',
  requestSchema: customBookFieldsSchema.extend({
    bookId: z.string().uuid(),
    cover: bookCoverSchema.nullable(),
  }),
  /** `isCoverUsed` is false when the book belongs to the catalog or to another reader. */
  responseSchema: z.object({ bookId: z.string(), isCoverUsed: z.boolean() }),
};
export type CreateCustomBookRequest = z.infer<typeof createCustomBookContract.requestSchema>;

/** For the book's creator or a moderator. The returned id differs when it became another book. */
export const updateCustomBookContract = {
  name: 'updateCustomBook',
  requestSchema: bookRequestSchema.extend({
    details: bookDetailsSchema,
    cover: z.union([z.enum(['keep', 'remove']), bookCoverSchema]),
  }),
  responseSchema: z.object({ bookId: z.string() }),
};
export type UpdateCustomBookRequest = z.infer<typeof updateCustomBookContract.requestSchema>;

export const withdrawCustomBookContract = {
  name: 'withdrawCustomBook',
  requestSchema: bookRequestSchema,
  responseSchema: emptyObjectSchema,
};

/** For a moderator. `bookId` names the book that stays. */
export const mergeBooksContract = {
  name: 'mergeBooks',
  requestSchema: bookRequestSchema.extend({ duplicateId: documentIdSchema }),
  responseSchema: emptyObjectSchema,
};

/** Stores the caller's own photo of the book. Clearing the entry's `ownCoverId` deletes it. */
export const saveEntryCoverContract = {
  name: 'saveEntryCover',
  requestSchema: bookRequestSchema.merge(bookCoverSchema).extend({ coverId: documentIdSchema }),
  responseSchema: emptyObjectSchema,
};

export const getBookStatisticsContract = {
  name: 'getBookStatistics',
  requestSchema: bookRequestSchema,
  responseSchema: z.object({ usualPageCount: bookSchema.shape.totalPages }),
};
