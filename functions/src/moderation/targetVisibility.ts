import {
  isGeneratedHandle,
  type ModerationCase,
  type ReportTarget,
  userSchema,
} from '@inkgrove/domain';
import {
  type DocumentReference,
  type DocumentSnapshot,
  FieldValue,
  type Transaction,
} from 'firebase-admin/firestore';
import { z } from 'zod';

import { generateHandle, getHandleReference, replaceHandle } from '../accounts/handles';
import { getCollection, parseSnapshot, readDocument } from '../lib/documents';
import { calculateRecordExpiry, getTargetReference } from './moderationDocuments';

interface VisibilityHandler {
  /** The field whose value moves to `hiddenContent`, since readers can fetch the document whole. */
  textField?: string;
  hide: (transaction: Transaction, snapshot: DocumentSnapshot) => unknown;
  restore: (transaction: Transaction, snapshot: DocumentSnapshot, text: string | null) => unknown;
}

const hiddenContentSchema = z.object({ text: z.string().nullable() });

/** The rules deny reading a document that has `hidden: true`. */
const HIDDEN_FLAG_HANDLER: VisibilityHandler = {
  hide: (transaction, { ref }) => transaction.update(ref, { hidden: true }),
  restore: (transaction, { ref }) => transaction.update(ref, { hidden: false }),
};

/** `syncedAt` makes the owner's devices fetch the change. */
function writeReview(transaction: Transaction, { ref }: DocumentSnapshot, review: unknown): void {
  transaction.update(ref, { review, syncedAt: FieldValue.serverTimestamp() });
}

/** `handleChangedAt` keeps the user from taking the handle back at once. */
async function resetHandle(transaction: Transaction, snapshot: DocumentSnapshot): Promise<void> {
  replaceHandle(
    transaction,
    parseSnapshot(snapshot, userSchema),
    await generateHandle(transaction),
  );
  transaction.update(snapshot.ref, { handleChangedAt: FieldValue.serverTimestamp() });
}

/** Does nothing when the user has chosen another handle since, or when `handle` is taken. */
async function restoreHandle(
  transaction: Transaction,
  snapshot: DocumentSnapshot,
  handle: string | null,
): Promise<void> {
  const user = parseSnapshot(snapshot, userSchema);
  if (handle === null || !isGeneratedHandle(user.handle)) {
    return;
  }
  if (!(await transaction.get(getHandleReference(handle))).exists) {
    replaceHandle(transaction, user, handle);
    transaction.update(snapshot.ref, { handleChangedAt: null });
  }
}

const HANDLERS: Record<ReportTarget['type'], VisibilityHandler> = {
  event: HIDDEN_FLAG_HANDLER,
  book: HIDDEN_FLAG_HANDLER,
  message: {
    textField: 'body',
    hide: (transaction, { ref }) => transaction.update(ref, { hidden: true, body: '' }),
    restore: (transaction, snapshot, text) =>
      transaction.update(snapshot.ref, {
        hidden: false,
        body: snapshot.get('isDeleted') === true ? '' : text,
      }),
  },
  review: {
    textField: 'review',
    hide: (transaction, snapshot) => writeReview(transaction, snapshot, null),
    // A review that the owner has written since is kept.
    restore: (transaction, snapshot, text) =>
      writeReview(transaction, snapshot, snapshot.get('review') ?? text),
  },
  user: { textField: 'handle', hide: resetHandle, restore: restoreHandle },
};

/** A handle or review can be rewritten and hidden again, so each of its cases has its own copy. */
function getHiddenContentReference({ id, target, createdAt }: ModerationCase): DocumentReference {
  return getCollection('hiddenContent').doc(target.type === 'message' ? id : `${id}_${createdAt}`);
}

/** Reads and then writes, so call it after the transaction's other reads. */
export async function hideTarget(
  transaction: Transaction,
  moderationCase: ModerationCase,
): Promise<void> {
  const { target } = moderationCase;
  const snapshot = await transaction.get(getTargetReference(target));
  if (!snapshot.exists || snapshot.get('hidden') === true) {
    return;
  }
  const { textField, hide } = HANDLERS[target.type];
  const text: unknown = textField === undefined ? null : snapshot.get(textField);
  await hide(transaction, snapshot);
  transaction.set(getHiddenContentReference(moderationCase), {
    text,
    expiresAt: calculateRecordExpiry(),
  });
}

/** Reads and then writes, so call it after the transaction's other reads. */
export async function restoreTarget(
  transaction: Transaction,
  moderationCase: ModerationCase,
): Promise<void> {
  const { target } = moderationCase;
  const reference = getHiddenContentReference(moderationCase);
  const hiddenContent = await readDocument(reference, hiddenContentSchema, transaction);
  const snapshot = await transaction.get(getTargetReference(target));
  if (hiddenContent !== null && snapshot.exists) {
    await HANDLERS[target.type].restore(transaction, snapshot, hiddenContent.text);
    transaction.delete(reference);
  }
}
