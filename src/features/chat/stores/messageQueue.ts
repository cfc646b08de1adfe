import {
  calculateSlotWaitMs,
  createMessageFields,
  findOldestSlotIndex,
  inheritPosition,
  isPublicRoomId,
  MAX_MESSAGES_PER_MINUTE,
  type Message,
  messageBodySchema,
  type OutgoingMessage,
  outgoingMessageSchema,
} from '@inkgrove/domain';
import { createStore } from 'zustand/vanilla';

import { fetchMembership } from '@/features/rooms/api/memberships';
import { getRoomOrderKey } from '@/features/rooms/stores/membershipStore';
import { createId } from '@/lib/createId';
import type { RetryDelay } from '@/lib/outbox/Operation';
import { memoizePerSession } from '@/lib/session/memoizePerSession';
import type { Session } from '@/lib/session/Session';

import { createMessage, fetchMessage, fetchMessageRateLimit } from '../api/messages';
import { updateMessageCache } from './messageCache';

/** `isLimited` while the queued messages wait for a free slot. */
export const getRateLimitStore = memoizePerSession(() =>
  createStore(() => ({ nextSlotIndex: 0, isLimited: false })),
);

/** Returns an own message as it is drawn until a snapshot holds it. */
export function createLocalMessage(
  session: Session,
  message: OutgoingMessage,
  sentAt: number,
): Message {
  return { ...createMessageFields(message, session.userStore.getState()), id: message.id, sentAt };
}

async function deliverMessage(session: Session, message: OutgoingMessage): Promise<void> {
  const { roomId, replyToId } = message;
  // A reply can be written offline, when the device does not hold the message that it answers.
  const quotedMessage =
    replyToId === null ? null : await fetchMessage(session, { roomId, id: replyToId });
  const position = quotedMessage && inheritPosition(message, quotedMessage);
  const rateLimitStore = getRateLimitStore(session);
  const slotIndex = rateLimitStore.getState().nextSlotIndex;
  await createMessage(session, { ...message, ...position }, slotIndex);
  rateLimitStore.setState({
    nextSlotIndex: (slotIndex + 1) % MAX_MESSAGES_PER_MINUTE,
    isLimited: false,
  });
}

/**
 * Returns null unless the denied slot was in use. Another device or an earlier session may have
 * used it, and then a different slot is free at once.
 */
async function inspectRateLimit(session: Session): Promise<RetryDelay | null> {
  const rateLimitStore = getRateLimitStore(session);
  const rateLimit = await fetchMessageRateLimit(session);
  const now = session.clock.getTime();
  if (
    rateLimit === null ||
    calculateSlotWaitMs(rateLimit, rateLimitStore.getState().nextSlotIndex, now) === 0
  ) {
    rateLimitStore.setState({ isLimited: false });
    return null;
  }
  const nextSlotIndex = findOldestSlotIndex(rateLimit);
  const waitMs = calculateSlotWaitMs(rateLimit, nextSlotIndex, now);
  rateLimitStore.setState({ nextSlotIndex, isLimited: waitMs > 0 });
  return { waitMs };
}

/** The outbox's pending and failed messages, of every room. */
export const getMessageQueue = memoizePerSession((session) =>
  session.outbox.registerHandler<OutgoingMessage>({
    kind: 'message',
    payloadSchema: outgoingMessageSchema,
    getOrderKey: getRoomOrderKey,
    send: (message) => deliverMessage(session, message),
    inspectTarget: async (message) => {
      const isMember = (await fetchMembership(session, message.roomId)) !== null;
      // Only members can read a member-only room.
      const canRead = isMember || isPublicRoomId(message.roomId);
      if (canRead && (await fetchMessage(session, message))?.authorId === session.uid) {
        return 'duplicate';
      }
      return isMember ? inspectRateLimit(session) : 'not_room_member';
    },
    onDelivered: (message) =>
      updateMessageCache(session, message.roomId, ({ deliveredMessages }) => ({
        deliveredMessages: [
          ...deliveredMessages.filter(({ id }) => id !== message.id),
          createLocalMessage(session, message, session.clock.getTime()),
        ],
      })),
  }),
);

/** The message is in the queue's store at once; the promise resolves when it is on the device. */
export async function sendMessage(
  session: Session,
  fields: Omit<OutgoingMessage, 'id'>,
): Promise<void> {
  const message = { ...fields, id: createId(), body: messageBodySchema.parse(fields.body) };
  await getMessageQueue(session).enqueueOperation(message.id, message);
}
