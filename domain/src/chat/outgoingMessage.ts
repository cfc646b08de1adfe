import { z } from 'zod';

import type { User } from '../accounts/user';
import { MAX_MESSAGE_LENGTH, type Message, messageSchema } from './message';

/** A message as the outbox holds it. The author's handle and level are added when it is sent. */
export const outgoingMessageSchema = messageSchema
  .pick({
    id: true,
    roomId: true,
    replyToId: true,
    bookId: true,
    progressPercent: true,
    isSpoiler: true,
  })
  .extend({ body: z.string().min(1).max(MAX_MESSAGE_LENGTH) });
export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>;

/** The only change that an author can make to a stored message. */
export const MESSAGE_TOMBSTONE_FIELDS = { body: '', isDeleted: true };

export function createMessageFields(
  { roomId, body, replyToId, bookId, progressPercent, isSpoiler }: OutgoingMessage,
  author: Pick<User, 'id' | 'handle' | 'level'>,
): Omit<Message, 'id' | 'sentAt'> {
  return {
    roomId,
    authorId: author.id,
    authorHandle: author.handle,
    authorLevel: author.level,
    body,
    hidden: false,
    isDeleted: false,
    replyToId,
    bookId,
    progressPercent,
    isSpoiler,
    reactionCounts: {},
  };
}
