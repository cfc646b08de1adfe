import { countSchema, type ErrorReason, timestampSchema } from '@inkgrove/domain';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { createError } from './createError';
import { getCollection, readDocument } from './documents';

export interface RateLimit {
  name: string;
  maxCount: number;
  /** The window starts at the first counted action. */
  windowMs: number;
  reason: ErrorReason;
}

interface RateLimitCounter {
  count: number;
  expiresAt: number;
  /** These add a write to the transaction; call them after the transaction's last read. */
  increment(): void;
  decrement(): void;
}

const counterSchema = z.object({ count: countSchema, expiresAt: timestampSchema });

/** `subjectId` is a uid, or a keyed hash of an e-mail or IP address. */
export async function readRateLimitCounter(
  transaction: Transaction,
  rateLimit: RateLimit,
  subjectId: string,
): Promise<RateLimitCounter> {
  const now = Date.now();
  const reference = getCollection('rateLimits').doc(`${rateLimit.name}_${subjectId}`);
  const stored = await readDocument(reference, counterSchema, transaction);
  const { count, expiresAt } =
    stored !== null && stored.expiresAt > now
      ? stored
      : { count: 0, expiresAt: now + rateLimit.windowMs };
  const writeCount = (newCount: number): void => {
    transaction.set(reference, {
      subjectId,
      count: newCount,
      expiresAt: Timestamp.fromMillis(expiresAt),
    });
  };
  return {
    count,
    expiresAt,
    increment: () => writeCount(count + 1),
    decrement: () => writeCount(Math.max(0, count - 1)),
  };
}

/** Throws `rateLimit.reason` when the window's count is exhausted. */
export async function requireWithinRateLimit(
  transaction: Transaction,
  rateLimit: RateLimit,
  subjectId: string,
): Promise<RateLimitCounter> {
  const counter = await readRateLimitCounter(transaction, rateLimit, subjectId);
  if (counter.count >= rateLimit.maxCount) {
    throw createError(
      'resource-exhausted',
      rateLimit.reason,
      `${rateLimit.name} allows ${rateLimit.maxCount} calls per ${rateLimit.windowMs} ms`,
    );
  }
  return counter;
}
