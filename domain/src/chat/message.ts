import { z } from 'zod';

import { cleanText } from '../moderation/cleanText';
import { countSchema, percentSchema, timestampSchema } from '../schemas';
import { reactionTypeSchema } from './reaction';

export const MAX_MESSAGE_LENGTH = 1000;

/** What an author may send. */
export const messageBodySchema = z
  .string()
  .transform(cleanText)
  .pipe(z.string().min(1).max(MAX_MESSAGE_LENGTH));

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
  /** Read it through `getMessageBookId`. */
  bookId: z.string().nullable().default(null),
  /** The percent of the book from which the message is safe. Read it through `getSafePercent`. */
  progressPercent: percentSchema.nullable(),
  /** The author's mark, for a message that has no position because it is about no one book. */
  isSpoiler: z.boolean().default(false),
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
