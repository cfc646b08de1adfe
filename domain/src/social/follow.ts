import { z } from 'zod';

import { timestampSchema } from '../schemas';

/** A `follows` document, or a `followRequests` document with the same id and fields. */
export const followSchema = z.object({
  id: z.string(),
  followerId: z.string(),
  followeeId: z.string(),
  createdAt: timestampSchema,
});
export type Follow = z.infer<typeof followSchema>;

export function getFollowId(followerId: string, followeeId: string): string {
  return `${followerId}_${followeeId}`;
}
