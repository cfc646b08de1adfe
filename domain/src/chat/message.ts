import { z } from 'zod';

import { countSchema, percentSchema, timestampSchema } from '../schemas';
import { reactionTypeSchema } from './reaction';

export const MAX_MESSAGE_LENGTH = 1000;
export const MAX_MESSAGES_PER_MINUTE = 60;

/** What an author may send. */
export const messageBodySchema = z.string().trim().min(1).max(MAX_MESSAGE_LENGTH);

export const messageSchema = z.object({
  id: z.string(),
  roomId: z.string(),
  /** Null, like `authorLevel`, once the author's account is deleted. */
  authorId: z.string().nullable(),
  authorHandle: z.string(),
  authorLevel: z.number().int().positive().nullable(),
  /** Empty while `hidden` or `isDeleted`. */
  body: z.string(),
  sentAt: timestampSchema,
  /** Set by the server for moderation. */
  hidden: z.boolean(),
  /** The author replaced the message with a tombstone. */
  isDeleted: z.boolean(),
  replyToId: z.string().nullable(),
  /** The author's progress in the room's book; null marks the message as free of spoilers. */
  progressPercent: percentSchema.nullable(),
  reactionCounts: z.record(reactionTypeSchema, countSchema),
});
export type Message = z.infer<typeof messageSchema>;

/** True for a tombstone and for a message hidden by moderation. */
export function isMessageRemoved(message: Pick<Message, 'hidden' | 'isDeleted'>): boolean {
  return message.hidden || message.isDeleted;
}

export function isAuthorBlocked(
  { authorId }: Pick<Message, 'authorId'>,
  blockedUserIds: ReadonlySet<string>,
): boolean {
  return authorId !== null && blockedUserIds.has(authorId);
}
