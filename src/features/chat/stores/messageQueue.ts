import {
  createMessageFields,
  type Message,
  type OutgoingMessage,
  outgoingMessageSchema,
} from '@inkgrove/domain';

import { fetchMembership } from '@/features/rooms/api/memberships';
import { createId } from '@/lib/createId';
import { memoizePerSession } from '@/lib/session/memoizePerSession';
import type { Session } from '@/lib/session/Session';

import { createMessage, fetchMessage } from '../api/messages';
import { getHistoryStore } from './historyStore';

/** Returns an own message as it is drawn until a snapshot holds it. */
export function createLocalMessage(
  session: Session,
  message: OutgoingMessage,
  sentAt: number,
): Message {
  return { ...createMessageFields(message, session.userStore.getState()), id: message.id, sentAt };
}

/** The outbox's pending and failed messages, of every room. */
export const getMessageQueue = memoizePerSession((session) =>
  session.outbox.registerHandler<OutgoingMessage>({
    kind: 'message',
    payloadSchema: outgoingMessageSchema,
    send: (message) => createMessage(session, message),
    inspectTarget: async (message) => {
      if ((await fetchMessage(session, message))?.authorId === session.uid) {
        return 'duplicate';
      }
      return (await fetchMembership(session, message.roomId)) === null ? 'not_room_member' : null;
    },
    onDelivered: (message) =>
      getHistoryStore(session, message.roomId)
        .getState()
        .addDeliveredMessage(createLocalMessage(session, message, session.clock.getTime())),
  }),
);

/** The message is in the queue's store at once; the promise resolves when it is on the device. */
export async function sendMessage(
  session: Session,
  fields: Omit<OutgoingMessage, 'id'>,
): Promise<void> {
  const message = outgoingMessageSchema.parse({ ...fields, id: createId() });
  await getMessageQueue(session).enqueueOperation(message.id, message);
}
