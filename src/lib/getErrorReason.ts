import { AppError, errorDetailsSchema, type ErrorReason } from '@inkgrove/domain';
import { z } from 'zod';

const firebaseErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.unknown(),
});

/**
 * A callable's network failure and a server fault share their codes. The SDK ends the message with
 * the HTTP status, which is 0 when no server answered.
 */
const SERVER_FAULT_PATTERN = /\[(429|5\d\d)\]$/;

const REASONS_BY_CODE: Partial<Record<string, ErrorReason>> = {
  'auth/network-request-failed': 'unreachable',
  'auth/timeout': 'unreachable',
  'auth/too-many-requests': 'rate_limited',
  'auth/user-token-expired': 'unauthenticated',
  'deadline-exceeded': 'unreachable',
  'functions/deadline-exceeded': 'unreachable',
  'functions/internal': 'unreachable',
  'functions/unauthenticated': 'unauthenticated',
  'permission-denied': 'permission_denied',
  unauthenticated: 'unauthenticated',
  unavailable: 'unreachable',
};

export function getErrorReason(error: unknown): ErrorReason {
  if (error instanceof AppError) {
    return error.reason;
  }
  const firebaseError = firebaseErrorSchema.safeParse(error).data;
  if (firebaseError === undefined) {
    return 'unknown';
  }
  const details = errorDetailsSchema.safeParse(firebaseError.details).data;
  if (details !== undefined) {
    return details.reason;
  }
  if (SERVER_FAULT_PATTERN.test(firebaseError.message)) {
    return 'unknown';
  }
  return REASONS_BY_CODE[firebaseError.code] ?? 'unknown';
}
