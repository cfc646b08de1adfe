import { z } from 'zod';

import { bookSchema } from '../books/book';
import { documentIdSchema } from '../schemas';
import { roomSchema } from './room';

export const MAX_NEW_ROOMS_PER_DAY = 30;

/** Returns the book's room. It first publishes the book and creates the room, unless they exist. */
export const createBookRoomContract = {
  name: 'createBookRoom',
  requestSchema: z.object({
    bookId: documentIdSchema,
    /** A book that the caller has just added, whose entry may not have reached the server. */
    unsyncedBook: bookSchema.optional(),
  }),
  responseSchema: z.object({ room: roomSchema }),
};
