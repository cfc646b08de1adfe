import { HOUR_MS } from '@inkgrove/domain';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { createError } from '../lib/createError';
import { getCollection } from '../lib/documents';
import { noticeMailsPerHour, signInMailsPerHour } from './parameters';

/** Each kind has its own limit, so that notices about a large meetup cannot stop sign-ins. */
const LIMITS_BY_KIND = { sign_in: signInMailsPerHour, notice: noticeMailsPerHour };
export type MailKind = keyof typeof LIMITS_BY_KIND;

/**
 * Counts one mail in the clock hour of `now`, and throws `mail_hourly_limit` past the limit.
 * All senders share the counter, so it is incremented without a transaction and read afterwards.
 * Concurrent calls can then be rejected early, but the limit is never exceeded.
 */
export async function reserveHourlyMailQuota(kind: MailKind, now: number): Promise<void> {
  const limit = LIMITS_BY_KIND[kind];
  const hourIndex = Math.floor(now / HOUR_MS);
  const reference = getCollection('rateLimits').doc(`${limit.name}_${hourIndex}`);
  await reference.set(
    { count: FieldValue.increment(1), expiresAt: Timestamp.fromMillis((hourIndex + 1) * HOUR_MS) },
    { merge: true },
  );
  if ((await reference.get()).get('count') > limit.value()) {
    const message = `mail limit reached: ${limit.name} is ${limit.value()}`;
    logger.error(message);
    throw createError('resource-exhausted', 'mail_hourly_limit', message);
  }
}
