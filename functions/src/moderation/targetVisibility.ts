import {
  type Book,
  bookSchema,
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

import { generateHandle, isHandleTaken, replaceHandle } from '../accounts/handles';
import { MESSAGE_EDIT_FIELDS } from '../chat/messageEdits';
import { closeClub, reopenClub } from '../clubs/clubLifecycle';
import { getCollection, parseSnapshot, readDocument } from '../lib/documents';
import { writeListEntry } from '../lib/writeListEntry';
import { hideEntryBook, restoreEntryBook } from './entryBooks';
import { calculateRecordExpiry, getTargetReference } from './moderationDocuments';

/** What a hidden target lost. Readers fetch a document whole, so it cannot stay there. */
const hiddenContentSchema = z.object({
  text: z.string().nullable(),
  book: bookSchema.nullable().default(null),
});
type HiddenContent = z.infer<typeof hiddenContentSchema>;

interface VisibilityHandler {
  /** Returns what `restore` needs. */
  hide: (
    transaction: Transaction,
    snapshot: DocumentSnapshot,
  ) => Promise<Partial<HiddenContent>> | Partial<HiddenContent>;
  restore: (
    transaction: Transaction,
    snapshot: DocumentSnapshot,
    content: HiddenContent,
  ) => unknown;
}

function readText(snapshot: DocumentSnapshot, field: string): string | null {
  return hiddenContentSchema.shape.text.parse(snapshot.get(field));
}

/** The rules deny reading a document that has `hidden: true`. */
const HIDDEN_FLAG_HANDLER: VisibilityHandler = {
  hide: (transaction, { ref }) => {
    transaction.update(ref, { hidden: true });
    return {};
  },
  restore: (transaction, { ref }) => transaction.update(ref, { hidden: false }),
};

function readEntryBook(snapshot: DocumentSnapshot): Book {
  return bookSchema.parse(snapshot.get('book'));
}

/** `handleChangedAt` keeps the user from taking the handle back at once. */
async function resetHandle(
  transaction: Transaction,
  snapshot: DocumentSnapshot,
): Promise<Partial<HiddenContent>> {
  const user = parseSnapshot(snapshot, userSchema);
  replaceHandle(transaction, user, await generateHandle(transaction));
  transaction.update(snapshot.ref, { handleChangedAt: FieldValue.serverTimestamp() });
  return { text: user.handle };
}

/** Does nothing when the user has chosen another handle since, or when `handle` is taken. */
async function restoreHandle(
  transaction: Transaction,
  snapshot: DocumentSnapshot,
  { text: handle }: HiddenContent,
): Promise<void> {
  const user = parseSnapshot(snapshot, userSchema);
  if (handle === null || !isGeneratedHandle(user.handle)) {
    return;
  }
  if (!(await isHandleTaken(transaction, handle, user.id))) {
    replaceHandle(transaction, user, handle);
    transaction.update(snapshot.ref, { handleChangedAt: null });
  }
}

const HANDLERS: Record<ReportTarget['type'], VisibilityHandler> = {
  event: HIDDEN_FLAG_HANDLER,
  book: HIDDEN_FLAG_HANDLER,
  club: {
    hide: async (transaction, { id }) => {
      await closeClub(transaction, id);
      return {};
    },
    restore: (transaction, { id }) => reopenClub(transaction, id),
  },
  entry: {
    hide: async (transaction, snapshot) => ({
      book: await hideEntryBook(transaction, snapshot, readEntryBook(snapshot)),
    }),
    restore: (transaction, snapshot, { book }) =>
      restoreEntryBook(transaction, snapshot, readEntryBook(snapshot), book),
  },
  message: {
    hide: (transaction, snapshot) => {
      transaction.update(snapshot.ref, { ...MESSAGE_EDIT_FIELDS, hidden: true, body: '' });
      return { text: readText(snapshot, 'body') };
    },
    restore: (transaction, snapshot, { text }) =>
      transaction.update(snapshot.ref, {
        ...MESSAGE_EDIT_FIELDS,
        hidden: false,
        body: snapshot.get('isDeleted') === true ? '' : text,
      }),
  },
  review: {
    hide: (transaction, snapshot) => {
      writeListEntry(transaction, snapshot, { review: null });
      return { text: readText(snapshot, 'review') };
    },
    // A review that the owner has written since is kept.
    restore: (transaction, snapshot, { text }) =>
      writeListEntry(transaction, snapshot, { review: readText(snapshot, 'review') ?? text }),
  },
  user: { hide: resetHandle, restore: restoreHandle },
};

/** A handle or review can be rewritten and hidden again, so each of its cases has its own copy. */
function getHiddenContentReference({ id, target, createdAt }: ModerationCase): DocumentReference {
  return getCollection('hiddenContent').doc(target.type === 'message' ? id : `${id}_${createdAt}`);
}

/**
 * Returns false when the target does not exist. Reads and then writes, so call it after the
 * transaction's other reads.
 */
export async function hideTarget(
  transaction: Transaction,
  moderationCase: ModerationCase,
): Promise<boolean> {
  const { target } = moderationCase;
  const snapshot = await transaction.get(getTargetReference(target));
  if (snapshot.exists && snapshot.get('hidden') !== true) {
    const content = await HANDLERS[target.type].hide(transaction, snapshot);
    transaction.set(getHiddenContentReference(moderationCase), {
      text: null,
      ...content,
      expiresAt: calculateRecordExpiry(),
    });
  }
  return snapshot.exists;
}

/**
 * Returns false when there is nothing to restore. Reads and then writes, so call it after the
 * transaction's other reads.
 */
export async function restoreTarget(
  transaction: Transaction,
  moderationCase: ModerationCase,
): Promise<boolean> {
  const { target } = moderationCase;
  const reference = getHiddenContentReference(moderationCase);
  const hiddenContent = await readDocument(reference, hiddenContentSchema, transaction);
  const snapshot = await transaction.get(getTargetReference(target));
  if (hiddenContent === null || !snapshot.exists) {
    return false;
  }
  await HANDLERS[target.type].restore(transaction, snapshot, hiddenContent);
  transaction.delete(reference);
  return true;
}
