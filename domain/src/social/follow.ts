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

/** `followeeIndexes/{uid}` lists a user's followees, for one read instead of one for each follow. */
export const followeeIndexSchema = z.object({ followeeIds: z.array(z.string()) });

export function getFollowId(followerId: string, followeeId: string): string {
  return `${followerId}_${followeeId}`;
}
