import { z } from 'zod';

import { timestampSchema } from '../schemas';

export const REACTION_TYPES = ['love', 'like', 'laugh', 'insight', 'sad'] as const;
export type ReactionType = (typeof REACTION_TYPES)[number];

export const reactionTypeSchema = z.enum(REACTION_TYPES);

export const reactionSchema = z.object({
  id: z.string(),
  roomId: z.string(),
  messageId: z.string(),
  userId: z.string(),
  type: reactionTypeSchema,
  createdAt: timestampSchema,
});
export type Reaction = z.infer<typeof reactionSchema>;

export function getReactionId(roomId: string, messageId: string, userId: string): string {
  return `${roomId}_${messageId}_${userId}`;
}
