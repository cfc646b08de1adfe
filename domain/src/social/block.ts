import { z } from 'zod';

import { timestampSchema } from '../schemas';

export const MAX_BLOCKED_USERS = 1000;

export const blockSchema = z.object({
  id: z.string(),
  blockerId: z.string(),
  blockedId: z.string(),
  /** Embedded, since an anonymous user has no public profile. */
  blockedHandle: z.string(),
  createdAt: timestampSchema,
});
export type Block = z.infer<typeof blockSchema>;

export function getBlockId(blockerId: string, blockedId: string): string {
  return `${blockerId}_${blockedId}`;
}

/** Tells a blocked user's device which host's events to leave out. */
export const hiddenHostSchema = z.object({ id: z.string(), hostId: z.string() });
export type HiddenHost = z.infer<typeof hiddenHostSchema>;
