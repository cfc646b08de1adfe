import { z } from 'zod';

import { countSchema } from '../schemas';
import { userSchema } from './user';

export const publicProfileSchema = userSchema
  .pick({ id: true, handle: true, stars: true, level: true, listVisibility: true, createdAt: true })
  .extend({
    /** `getHandleId(handle)`, for prefix search. */
    handleKey: z.string(),
    followerCount: countSchema,
    followingCount: countSchema,
    wantCount: countSchema,
    readingCount: countSchema,
    readCount: countSchema,
  });
export type PublicProfile = z.infer<typeof publicProfileSchema>;
