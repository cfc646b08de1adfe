import {
  CODE_RESEND_INTERVAL_SECONDS,
  DAY_MS,
  getMailbox,
  HOUR_MS,
  MAX_CODES_PER_EMAIL_AND_NETWORK_PER_DAY,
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
/** Bounds the mails to one inbox, and the guesses at its codes. All aliases share it. */
const DAILY_LIMIT: RateLimit = {
  name: 'codesPerEmail',
  maxCount: MAX_CODES_PER_EMAIL_PER_DAY,
  windowMs: DAY_MS,
  reason: 'code_daily_limit',
};
/** Keeps one network from exhausting `DAILY_LIMIT`, which would lock the mailbox's owner out. */
const DAILY_NETWORK_LIMIT: RateLimit = {
  name: 'codesPerEmailAndNetwork',
  maxCount: MAX_CODES_PER_EMAIL_AND_NETWORK_PER_DAY,
  windowMs: DAY_MS,
  reason: 'code_daily_network_limit',
};
const RESEND_LIMIT: RateLimit = {
  name: 'codeResend',
  maxCount: 1,
  windowMs: CODE_RESEND_INTERVAL_SECONDS * SECOND_MS,
  reason: 'code_resend_too_soon',
};

interface Quota {
  limit: RateLimit;
  subjectId: string;
}

function listAddressQuotas(email: string, network: string | null): Quota[] {
  const mailbox = getMailbox(email);
  const networkQuotas =
    network === null
      ? []
      : [{ limit: DAILY_NETWORK_LIMIT, subjectId: createKeyedHash('mailbox', mailbox, network) }];
  return [
    { limit: DAILY_LIMIT, subjectId: createKeyedHash('mailbox', mailbox) },
    ...networkQuotas,
    { limit: RESEND_LIMIT, subjectId: createKeyedHash('email', email, network) },
  ];
}

/** Counts one code against every limit, or against none when one is exhausted. */
export function reserveCodeQuota(email: string, network: string | null): Promise<void> {
  const quotas = listAddressQuotas(email, network);
  if (network !== null) {
    quotas.push({ limit: NETWORK_LIMIT, subjectId: createKeyedHash('network', network) });
  }
  return firestore.runTransaction(async (transaction) => {
    const counters = [];
    for (const { limit, subjectId } of quotas) {
      counters.push(await requireWithinRateLimit(transaction, limit, subjectId));
    }
    counters.forEach((counter) => counter.increment());
  });
}

/** Undoes the address's counts after a failed send, so an SMTP outage locks nobody out. */
export function releaseCodeQuota(email: string, network: string | null): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const counters = await Promise.all(
      listAddressQuotas(email, network).map(({ limit, subjectId }) =>
        readRateLimitCounter(transaction, limit, subjectId),
      ),
    );
    counters.forEach((counter) => counter.decrement());
  });
}
