import { z } from 'zod';

import { documentIdSchema } from '../schemas';
import { roomSchema } from './room';

export const MAX_NEW_ROOMS_PER_DAY = 30;

/** Returns the book's room, and creates it first unless it exists. */
export const createBookRoomContract = {
  name: 'createBookRoom',
  requestSchema: z.object({ bookId: documentIdSchema }),
  responseSchema: z.object({ room: roomSchema }),
};
