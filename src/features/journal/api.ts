import {
  getJournalDocumentId,
  type JournalChange,
  journalChangeSchema,
  type JournalEntry,
} from '@inkgrove/domain';
import {
  type DocumentData,
  documentId,
  type DocumentReference,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';
import { z } from 'zod';

import { getCollection, getDocumentReference } from '@/lib/firebase/references';
import {
  type QueryObserver,
  subscribeToQuery,
  type Unsubscribe,
} from '@/lib/firebase/subscriptions';
import { reportError } from '@/lib/reportError';
import { requireOnline } from '@/lib/session/requireOnline';
import type { Session } from '@/lib/session/Session';

export const SYNC_PAGE_SIZE = 50;

export const journalCursorSchema = z.object({
  id: z.string(),
  syncedAt: z.object({ seconds: z.number(), nanoseconds: z.number() }),
});
export type JournalCursor = z.infer<typeof journalCursorSchema>;

export interface ChangedDocument {
  cursor: JournalCursor;
  /** Null when the document fails its schema; it still advances the cursor. */
  change: JournalChange | null;
}

const changedDocumentSchema = journalCursorSchema
  .passthrough()
  .transform(({ id, syncedAt, ...fields }): ChangedDocument => {
    const { data = null, error } = journalChangeSchema.safeParse(fields);
    if (error) {
      reportError(`parseJournalEntry(${id})`, error);
    }
    return { cursor: { id, syncedAt }, change: data };
  });

function getEntryReference({ firebase, uid }: Session, entry: JournalEntry): DocumentReference {
  return getDocumentReference(firebase, 'journalEntries', getJournalDocumentId(uid, entry.id));
}

function createFields({ uid }: Session, change: JournalChange): DocumentData {
  return { ...change, userId: uid, syncedAt: serverTimestamp() };
}

/** Listens to the next page of the user's entries and tombstones written after `cursor`. */
export function subscribeToJournalChanges(
  { firebase, uid }: Session,
  cursor: JournalCursor | null,
  observer: QueryObserver<ChangedDocument>,
): Unsubscribe {
  const changesQuery = query(
    getCollection(firebase, 'journalEntries'),
    where('userId', '==', uid),
    orderBy('syncedAt'),
    orderBy(documentId()),
    ...(cursor === null
      ? []
      : [
          startAfter(
            new Timestamp(cursor.syncedAt.seconds, cursor.syncedAt.nanoseconds),
            cursor.id,
          ),
        ]),
    limit(SYNC_PAGE_SIZE),
  );
  return subscribeToQuery(changesQuery, changedDocumentSchema, observer);
}

/** Safe to repeat. Resolves to false, without a write, when the entry is already deleted. */
export function writeJournalChange(session: Session, change: JournalChange): Promise<boolean> {
  const reference = getEntryReference(session, change.entry);
  return runTransaction(session.firebase.firestore, async (transaction) => {
    const isDeleted = (await transaction.get(reference)).get('isDeleted') === true;
    if (!isDeleted) {
      transaction.set(reference, createFields(session, change));
    }
    return !isDeleted;
  });
}

/** A transaction and not a batch, whose promise would stay pending without a connection. */
export async function writeNewJournalEntries(
  session: Session,
  changes: JournalChange[],
): Promise<void> {
  requireOnline(session);
  await runTransaction(session.firebase.firestore, (transaction) => {
    for (const change of changes) {
      transaction.set(getEntryReference(session, change.entry), createFields(session, change));
    }
    return Promise.resolve();
  });
}
