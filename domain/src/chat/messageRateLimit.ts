import { z } from 'zod';

import { MINUTE_MS, SECOND_MS } from '../durations';
import { timestampSchema } from '../schemas';
import type { Message } from './message';

export const MAX_MESSAGES_PER_MINUTE = 60;

/** A minute, and a margin for the error of the device's estimate of the server's time. */
const SLOT_REUSE_DELAY_MS = MINUTE_MS + 2 * SECOND_MS;

/**
 * An author has MAX_MESSAGES_PER_MINUTE slots. The rules accept a message only in a batch that
 * stores the time in a slot that has been unused for a minute.
 */
export const messageRateLimitSchema = z.object({ sentTimes: z.record(timestampSchema) });
export type MessageRateLimit = z.infer<typeof messageRateLimitSchema>;

/** The id of the user's document in `rateLimits`. */
export function getMessageRateLimitId(userId: string): string {
  return `sendMessage_${userId}`;
}

/** Returns the fields to merge into that document. They name one message, so a batch holds one. */
export function createRateLimitFields(
  userId: string,
  { roomId, id }: Pick<Message, 'roomId' | 'id'>,
  slotIndex: number,
  serverTimestamp: unknown,
): Record<string, unknown> {
  return {
    subjectId: userId,
    roomId,
    messageId: id,
    slotIndex,
    sentTimes: { [slotIndex]: serverTimestamp },
  };
}

/** Returns 0 when the slot is free at `now`. */
export function calculateSlotWaitMs(
  { sentTimes }: MessageRateLimit,
  slotIndex: number,
  now: number,
): number {
  return Math.max(0, (sentTimes[slotIndex] ?? 0) + SLOT_REUSE_DELAY_MS - now);
}

export function findOldestSlotIndex({ sentTimes }: MessageRateLimit): number {
  const times = Array.from(
    { length: MAX_MESSAGES_PER_MINUTE },
    (_, index) => sentTimes[index] ?? 0,
  );
  return times.indexOf(Math.min(...times));
}
