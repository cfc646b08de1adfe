import { randomInt, timingSafeEqual } from 'node:crypto';

import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  type CodeSubmission,
  countSchema,
  MAX_CODE_ATTEMPTS,
  MINUTE_MS,
  timestampSchema,
} from '@inkgrove/domain';
import { type DocumentReference, Timestamp, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { firestore } from '../lib/admin';
import { createError } from '../lib/createError';
import { getCollection, parseSnapshot, readDocument } from '../lib/documents';
import { createKeyedHash } from './createKeyedHash';

const REJECTION_MESSAGES = {
  code_expired: 'email has no unused, unexpired code',
  code_incorrect: 'code does not match the stored hash',
  code_attempt_limit: `code is locked after ${MAX_CODE_ATTEMPTS} incorrect attempts`,
};
type RejectionReason = keyof typeof REJECTION_MESSAGES;

const redemptionSchema = z.object({ expiresAt: timestampSchema });
const storedCodeSchema = redemptionSchema.extend({
  codeHash: z.string(),
  attemptCount: countSchema,
});

type CodeRequest = Pick<CodeSubmission, 'email' | 'installationId'>;

/** Each installation has its own code, so nobody else can replace it or exhaust its attempts. */
function getCodeReference({ email, installationId }: CodeRequest): DocumentReference {
  return getCollection('signInCodes').doc(createKeyedHash('email', email, installationId ?? null));
}

/** A redemption records one successful submission, so that only its sender can repeat it. */
function getRedemptionReference(
  { email, code, requestId }: CodeSubmission,
  callerId: string | null,
): DocumentReference | null {
  if (requestId === undefined) {
    return null;
  }
  const id = createKeyedHash('redemption', email, code, requestId, callerId);
  return getCollection('signInCodes').doc(id);
}

function createExpiry(): Timestamp {
  return Timestamp.fromMillis(Date.now() + CODE_LIFETIME_MINUTES * MINUTE_MS);
}

export function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** Replaces the installation's earlier code for the address. */
export async function storeCode(request: CodeRequest, code: string): Promise<void> {
  await getCodeReference(request).set({
    codeHash: createKeyedHash('code', request.email, code),
    attemptCount: 0,
    expiresAt: createExpiry(),
  });
}

/** Returns the rejection rather than throwing it: a throw would roll back `attemptCount`. */
async function consumeCode(
  transaction: Transaction,
  { email, code, installationId }: CodeSubmission,
): Promise<RejectionReason | null> {
  // A code that was requested without an `installationId` is accepted from any installation.
  const snapshots = await transaction.getAll(
    getCodeReference({ email, installationId }),
    getCodeReference({ email }),
  );
  const snapshot = snapshots.find(({ exists }) => exists);
  const storedCode = snapshot && parseSnapshot(snapshot, storedCodeSchema);
  if (snapshot === undefined || storedCode === undefined || storedCode.expiresAt <= Date.now()) {
    return 'code_expired';
  }
  if (storedCode.attemptCount >= MAX_CODE_ATTEMPTS) {
    return 'code_attempt_limit';
  }

  const codeHash = createKeyedHash('code', email, code);
  if (!timingSafeEqual(Buffer.from(codeHash), Buffer.from(storedCode.codeHash))) {
    const attemptCount = storedCode.attemptCount + 1;
    transaction.update(snapshot.ref, { attemptCount });
    return attemptCount < MAX_CODE_ATTEMPTS ? 'code_incorrect' : 'code_attempt_limit';
  }
  transaction.delete(snapshot.ref);
  return null;
}

/** Consumes the code, or accepts a repetition of the submission that consumed it. Throws otherwise. */
export async function redeemCode(
  submission: CodeSubmission,
  callerId: string | null,
): Promise<void> {
  const reference = getRedemptionReference(submission, callerId);
  const rejectionReason = await firestore.runTransaction(async (transaction) => {
    const redemption = reference && (await readDocument(reference, redemptionSchema, transaction));
    if (redemption !== null && redemption.expiresAt > Date.now()) {
      return null;
    }
    const reason = await consumeCode(transaction, submission);
    if (reason === null && reference !== null) {
      transaction.set(reference, { expiresAt: createExpiry() });
    }
    return reason;
  });
  if (rejectionReason !== null) {
    throw createError('permission-denied', rejectionReason, REJECTION_MESSAGES[rejectionReason]);
  }
}
