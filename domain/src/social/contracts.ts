import { z } from 'zod';

import { documentIdSchema, emptyObjectSchema } from '../schemas';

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
