import { z } from 'zod';

import { documentIdSchema } from '../schemas';

/** For a `review`, `id` is the list entry's id. */
export const reportTargetSchema = z.union([
  z.object({ type: z.literal('message'), id: documentIdSchema, roomId: documentIdSchema }),
  z.object({ type: z.enum(['user', 'event', 'book', 'review']), id: documentIdSchema }),
]);
export type ReportTarget = z.infer<typeof reportTargetSchema>;
