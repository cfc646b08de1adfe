import { type BookFormat, type JournalEntry, NO_BOOK_MARKS } from '@inkgrove/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { adminFirestore } from './admin';

export async function writeJournalEntries(user: { uid: string }, entries: JournalEntry[]) {
  const batch = adminFirestore.batch();
  for (const entry of entries) {
    batch.set(adminFirestore.doc(`journalEntries/${user.uid}_${entry.id}`), {
      userId: user.uid,
      entry,
      isDeleted: false,
      syncedAt: FieldValue.serverTimestamp(),
    });
  }
  await batch.commit();
}

/** Leaves out tombstones. */
export async function readStoredJournal(user: { uid: string }): Promise<JournalEntry[]> {
  const query = adminFirestore.collection('journalEntries').where('userId', '==', user.uid);
  const { docs } = await query.get();
  return docs
    .filter((document) => !document.get('isDeleted'))
    .map((document) => document.get('entry'));
}

export async function writeBookFormat(user: { uid: string }, bookId: string, format: BookFormat) {
  await adminFirestore.doc(`bookMarks/${user.uid}_${bookId}`).set({
    ...NO_BOOK_MARKS,
    userId: user.uid,
    bookId,
    format,
    updatedAt: Date.now(),
    syncedAt: FieldValue.serverTimestamp(),
  });
}
