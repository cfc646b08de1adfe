import { z } from 'zod';

import { bookSchema } from '../books/book';
import { MAX_LIST_ENTRIES } from '../reading-list/listEntry';
import { countSchema, documentIdSchema, emptyObjectSchema } from '../schemas';

const followerRequestSchema = z.object({ followerId: documentIdSchema });

export const acceptFollowRequestContract = {
  name: 'acceptFollowRequest',
  requestSchema: followerRequestSchema,
  responseSchema: emptyObjectSchema,
};

/** Also declines a follow request. */
export const removeFollowerContract = {
  name: 'removeFollower',
  requestSchema: followerRequestSchema,
  responseSchema: emptyObjectSchema,
};

const commonBooksSchema = z.object({
  count: countSchema,
  /** Some of the books, from the start of `bookIds`. */
  books: z.array(bookSchema),
});
export type CommonBooks = z.infer<typeof commonBooksSchema>;

export const getCommonBooksContract = {
  name: 'getCommonBooks',
  requestSchema: z.object({
    ownerId: documentIdSchema,
    bookIds: z.array(documentIdSchema).max(MAX_LIST_ENTRIES),
  }),
  responseSchema: commonBooksSchema,
};
