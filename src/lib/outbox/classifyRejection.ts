import { type ErrorReason, isSuspended, type User } from '@inkgrove/domain';

import { getErrorReason } from '../getErrorReason';
import type { DeliveryOutcome, OperationHandler } from './Operation';

export type AttemptResult =
  | { type: 'delivered'; outcome: DeliveryOutcome }
  | { type: 'disconnected' }
  | { type: 'rate_limited'; waitMs: number }
  | { type: 'rejected'; reason: ErrorReason };

export interface AccountStatus {
  /** Null when the account is deleted. */
  user: User | null;
  serverTime: number;
}

/** Classifies an error that names its own cause. An expired token waits like a lost connection. */
export function classifyError(error: unknown): AttemptResult {
  const reason = getErrorReason(error);
  return reason === 'unreachable' || reason === 'unauthenticated'
    ? { type: 'disconnected' }
    : { type: 'rejected', reason };
}

/** The rules answer only `permission-denied`, so this re-reads the target and the user for the cause. */
export async function classifyRejection(
  handler: OperationHandler,
  payload: object,
  fetchAccountStatus: () => Promise<AccountStatus>,
): Promise<AttemptResult> {
  const targetResult = (await handler.inspectTarget?.(payload)) ?? null;
  if (targetResult === 'duplicate' || targetResult === 'stale') {
    return { type: 'delivered', outcome: targetResult };
  }
  // At once, because an operation cannot be cancelled while its attempt lasts.
  if (targetResult !== null && typeof targetResult === 'object') {
    return { type: 'rate_limited', waitMs: targetResult.waitMs };
  }

  const { user, serverTime } = await fetchAccountStatus();
  if (user === null) {
    return { type: 'rejected', reason: 'account_deleted' };
  }
  if (isSuspended(user, serverTime)) {
    return { type: 'rejected', reason: 'account_suspended' };
  }
  return { type: 'rejected', reason: targetResult ?? 'permission_denied' };
}
