import {
  CODE_RESEND_INTERVAL_SECONDS,
  DAY_MS,
  HOUR_MS,
  MAX_CODES_PER_EMAIL_PER_DAY,
  MAX_CODES_PER_NETWORK_PER_HOUR,
  SECOND_MS,
} from '@inkgrove/domain';

import { firestore } from '../lib/admin';
import { type RateLimit, readRateLimitCounter, requireWithinRateLimit } from '../lib/rateLimits';
import { createKeyedHash } from './createKeyedHash';

const NETWORK_LIMIT: RateLimit = {
  name: 'codesPerNetwork',
  maxCount: MAX_CODES_PER_NETWORK_PER_HOUR,
  windowMs: HOUR_MS,
  reason: 'code_network_limit',
};
const DAILY_LIMIT: RateLimit = {
  name: 'codesPerEmail',
  maxCount: MAX_CODES_PER_EMAIL_PER_DAY,
  windowMs: DAY_MS,
  reason: 'code_daily_limit',
};
const RESEND_LIMIT: RateLimit = {
  name: 'codeResend',
  maxCount: 1,
  windowMs: CODE_RESEND_INTERVAL_SECONDS * SECOND_MS,
  reason: 'code_resend_too_soon',
};

/** Counts one code against every limit, or against none when one is used up. */
export function reserveCodeQuota(email: string, network: string | null): Promise<void> {
  const emailHash = createKeyedHash('email', email);
  return firestore.runTransaction(async (transaction) => {
    const counters = [
      await requireWithinRateLimit(transaction, DAILY_LIMIT, emailHash),
      await requireWithinRateLimit(transaction, RESEND_LIMIT, emailHash),
    ];
    if (network !== null) {
      const networkHash = createKeyedHash('network', network);
      counters.push(await requireWithinRateLimit(transaction, NETWORK_LIMIT, networkHash));
    }
    counters.forEach((counter) => counter.increment());
  });
}

/** Undoes the address's counts after a failed send, so an SMTP outage locks nobody out. */
export function releaseCodeQuota(email: string): Promise<void> {
  const emailHash = createKeyedHash('email', email);
  return firestore.runTransaction(async (transaction) => {
    const counters = [
      await readRateLimitCounter(transaction, DAILY_LIMIT, emailHash),
      await readRateLimitCounter(transaction, RESEND_LIMIT, emailHash),
    ];
    counters.forEach((counter) => counter.decrement());
  });
}
