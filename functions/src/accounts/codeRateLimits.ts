import {
  CODE_RESEND_INTERVAL_SECONDS,
  DAY_MS,
  getMailbox,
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
/** Shared by all aliases of an address, since they fill one inbox. */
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

/** Counts one code against every limit, or against none when one is exhausted. */
export function reserveCodeQuota(email: string, network: string | null): Promise<void> {
  const emailHash = createKeyedHash('email', email);
  const mailboxHash = createKeyedHash('mailbox', getMailbox(email));
  return firestore.runTransaction(async (transaction) => {
    const counters = [
      await requireWithinRateLimit(transaction, DAILY_LIMIT, mailboxHash),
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
  const mailboxHash = createKeyedHash('mailbox', getMailbox(email));
  return firestore.runTransaction(async (transaction) => {
    const counters = [
      await readRateLimitCounter(transaction, DAILY_LIMIT, mailboxHash),
      await readRateLimitCounter(transaction, RESEND_LIMIT, emailHash),
    ];
    counters.forEach((counter) => counter.decrement());
  });
}
