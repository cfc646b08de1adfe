import type { z } from 'zod';

import type { User } from '../accounts/user';
import { type Message, messageBodySchema, messageSchema } from './message';

/** A message as the outbox holds it. The author's handle and level are added when it is sent. */
export const outgoingMessageSchema = messageSchema
  .pick({ id: true, roomId: true, replyToId: true, progressPercent: true })
  .extend({ body: messageBodySchema });
export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>;

/** The only change that an author can make to a stored message. */
export const MESSAGE_TOMBSTONE_FIELDS = { body: '', isDeleted: true };

export function createMessageFields(
  { roomId, body, replyToId, progressPercent }: OutgoingMessage,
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
    progressPercent,
    reactionCounts: {},
  };
}
