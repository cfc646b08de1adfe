import {
  AppError,
  isSuspended,
  type ListEntry,
  listEntrySchema,
  mergeImportedEntry,
  serializeListEntry,
} from '@inkgrove/domain';
import { runTransaction, serverTimestamp, writeBatch } from 'firebase/firestore';

import { parseSnapshot } from '@/lib/firebase/parseSnapshot';
import { getDocumentReference } from '@/lib/firebase/references';
import { getErrorReason } from '@/lib/getErrorReason';
import type { Session } from '@/lib/session/Session';
import { fetchUser } from '@/lib/session/userDocument';

import type { ImportItem } from './importJobStorage';

/** Returns false when the rules reject the batch, as they do when one of its entries exists. */
async function createEntries({ firebase }: Session, items: ImportItem[]): Promise<boolean> {
  const batch = writeBatch(firebase.firestore);
  for (const { entry } of items) {
    batch.set(
      getDocumentReference(firebase, 'listEntries', entry.id),
      serializeListEntry(entry, serverTimestamp()),
    );
  }
  try {
    await batch.commit();
    return true;
  } catch (error) {
    if (getErrorReason(error) !== 'permission_denied') {
      throw error;
    }
    return false;
  }
}

function applyItem(storedEntry: ListEntry | null, { entry, action }: ImportItem): ListEntry | null {
  if (storedEntry === null) {
    return entry;
  }
  const wasRemovedAfterPreview = storedEntry.deletedAt !== null && action !== 'restore';
  return wasRemovedAfterPreview ? null : mergeImportedEntry(storedEntry, entry);
}

/** Merges into the server's copy, which another device can have edited since the preview. */
function mergeEntry({ firebase }: Session, item: ImportItem): Promise<void> {
  const reference = getDocumentReference(firebase, 'listEntries', item.entry.id);
  return runTransaction(firebase.firestore, async (transaction) => {
    const snapshot = await transaction.get(reference);
    const entry = applyItem(
      snapshot.exists() ? parseSnapshot(snapshot, listEntrySchema) : null,
      item,
    );
    if (entry !== null) {
      transaction.set(reference, serializeListEntry(entry, serverTimestamp()), { merge: true });
    }
  });
}

async function requireNotSuspended({ firebase, uid, clock }: Session): Promise<void> {
  const user = await fetchUser(firebase, uid);
  if (user !== null && isSuspended(user, clock.getTime())) {
    throw new AppError('account_suspended', `suspended user ${uid} cannot import a review`);
  }
}

/** Safe to repeat. Throws `account_suspended` for a suspended user's rating or review. */
export async function writeImportItems(session: Session, items: ImportItem[]): Promise<void> {
  const areAllNew = items.every(({ action }) => action === 'add');
  if (areAllNew && (await createEntries(session, items))) {
    return;
  }
  try {
    await Promise.all(items.map((item) => mergeEntry(session, item)));
  } catch (error) {
    if (getErrorReason(error) === 'permission_denied') {
      await requireNotSuspended(session);
    }
    throw error;
  }
}
