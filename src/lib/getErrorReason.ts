import { AppError, errorDetailsSchema, type ErrorReason } from '@inkgrove/domain';
import { z } from 'zod';

const firebaseErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.unknown(),
});

const REASONS_BY_CODE: Partial<Record<string, ErrorReason>> = {
  'auth/network-request-failed': 'unreachable',
  'auth/timeout': 'unreachable',
  'auth/too-many-requests': 'rate_limited',
  'auth/user-token-expired': 'unauthenticated',
  'deadline-exceeded': 'unreachable',
  'functions/deadline-exceeded': 'unreachable',
  'functions/resource-exhausted': 'unreachable',
  'functions/unauthenticated': 'unauthenticated',
  'functions/unavailable': 'unreachable',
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
  // A network failure and a server crash share this code; only the server writes "INTERNAL".
  if (firebaseError.code === 'functions/internal') {
    return firebaseError.message.includes('INTERNAL') ? 'unknown' : 'unreachable';
  }
  return REASONS_BY_CODE[firebaseError.code] ?? 'unknown';
}
