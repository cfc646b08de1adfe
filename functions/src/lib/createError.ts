import type { ErrorReason } from '@inkgrove/domain';
import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';

/** `message` is technical; the app maps `reason` to the reader's text. */
export function createError(
  code: FunctionsErrorCode,
  reason: ErrorReason,
  message: string,
): HttpsError {
  return new HttpsError(code, message, { reason });
}
