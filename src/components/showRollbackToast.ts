import { SECOND_MS, type ErrorReason } from '@inkgrove/domain';

import { ERROR_MESSAGES } from '@/lib/errorMessages';

import { showToast } from './toasts';

/** Longer than other errors, because a rollback can arrive late and on any screen. */
const TOAST_DURATION_MS = 10 * SECOND_MS;

/** Says why the server rejected a queued change. */
export function showRollbackToast(message: string, reason: ErrorReason): void {
  showToast({
    tone: 'error',
    message,
    detail: ERROR_MESSAGES[reason],
    durationMs: TOAST_DURATION_MS,
  });
}
