import {
  AppError,
  hasRatingOrReview,
  isSuspended,
  type ListEntry,
  listEntrySchema,
  serializeListEntry,
} from '@inkgrove/domain';
import { serverTimestamp, writeBatch } from 'firebase/firestore';

import { fetchDocument } from '@/lib/firebase/fetchDocuments';
import { getDocumentReference } from '@/lib/firebase/references';
import { getErrorReason } from '@/lib/getErrorReason';
import type { Session } from '@/lib/session/Session';
import { fetchUser } from '@/lib/session/userDocument';

function commitEntries({ firebase }: Session, entries: ListEntry[]): Promise<void> {
  const batch = writeBatch(firebase.firestore);
  for (const entry of entries) {
    batch.set(
      getDocumentReference(firebase, 'listEntries', entry.id),
      serializeListEntry(entry, serverTimestamp()),
    );
  }
  return batch.commit();
}

async function isNewerThanStoredEntry({ firebase }: Session, entry: ListEntry): Promise<boolean> {
  const storedEntry = await fetchDocument(
    getDocumentReference(firebase, 'listEntries', entry.id),
    listEntrySchema,
  );
  return storedEntry === null || entry.updatedAt > storedEntry.updatedAt;
}

async function requireNotSuspended({ firebase, uid, clock }: Session): Promise<void> {
  const user = await fetchUser(firebase, uid);
  if (user !== null && isSuspended(user, clock.getTime())) {
    throw new AppError('account_suspended', `suspended user ${uid} cannot import a review`);
  }
}

/**
 * The rules reject the whole batch when one entry has a newer edit, which is then left out, or
 * holds a suspended user's rating or review, which throws `account_suspended`.
 */
export async function writeImportedEntries(session: Session, entries: ListEntry[]): Promise<void> {
  try {
    await commitEntries(session, entries);
  } catch (error) {
    if (getErrorReason(error) !== 'permission_denied') {
      throw error;
    }
    if (entries.some(hasRatingOrReview)) {
      await requireNotSuspended(session);
    }
    const areNewer = await Promise.all(
      entries.map((entry) => isNewerThanStoredEntry(session, entry)),
    );
    await commitEntries(
      session,
      entries.filter((_, index) => areNewer[index]),
    );
  }
}
