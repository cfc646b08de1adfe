import { getJournalDocumentId, type JournalChange, type JournalEntry } from '@inkgrove/domain';
import {
  type DocumentData,
  type DocumentReference,
  runTransaction,
  serverTimestamp,
} from 'firebase/firestore';

import { getDocumentReference } from '@/lib/firebase/references';
import { requireOnline } from '@/lib/session/requireOnline';
import type { Session } from '@/lib/session/Session';

function getEntryReference({ firebase, uid }: Session, entry: JournalEntry): DocumentReference {
  return getDocumentReference(firebase, 'journalEntries', getJournalDocumentId(uid, entry.id));
}

function createFields({ uid }: Session, change: JournalChange): DocumentData {
  return { ...change, userId: uid, syncedAt: serverTimestamp() };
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
