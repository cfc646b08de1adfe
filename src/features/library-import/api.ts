import { type ListEntry, listEntrySchema, serializeListEntry } from '@inkgrove/domain';
import { serverTimestamp, writeBatch } from 'firebase/firestore';

import { fetchDocument } from '@/lib/firebase/fetchDocuments';
import { getDocumentReference } from '@/lib/firebase/references';
import { getErrorReason } from '@/lib/getErrorReason';
import type { Session } from '@/lib/session/Session';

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

/** The rules reject the whole batch when one entry has a newer edit; that entry is then left out. */
export async function writeImportedEntries(session: Session, entries: ListEntry[]): Promise<void> {
  try {
    await commitEntries(session, entries);
  } catch (error) {
    if (getErrorReason(error) !== 'permission_denied') {
      throw error;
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
