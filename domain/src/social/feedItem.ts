import { z } from 'zod';

import { bookSchema } from '../books/book';
import { reviewSchema } from '../reading-list/listEntry';
import { timestampSchema } from '../schemas';

export const feedItemSchema = reviewSchema.extend({
  id: z.string(),
  /** The follower whose feed holds the item. */
  userId: z.string(),
  actorId: z.string(),
  actorHandle: z.string(),
  actorLevel: z.number().int().positive(),
  action: z.enum(['started', 'finished']),
  bookId: z.string(),
  book: bookSchema,
  createdAt: timestampSchema,
});
export type FeedItem = z.infer<typeof feedItemSchema>;
