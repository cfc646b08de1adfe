import {
  applyMarksEdit,
  bookMarksDocumentSchema,
  createMarksCopyEdit,
  getListEntryId,
} from '@inkgrove/domain';
import { FieldValue, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { firestore } from '../lib/admin';
import { iteratePages } from '../lib/batches';
import { getCollection } from '../lib/documents';

function mergeMarks(source: QueryDocumentSnapshot, userId: string, bookId: string): Promise<void> {
  const edit = createMarksCopyEdit(bookMarksDocumentSchema.parse(source.data()), bookId);
  const reference = getCollection('bookMarks').doc(getListEntryId(userId, bookId));
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    const stored = snapshot.exists ? bookMarksDocumentSchema.parse(snapshot.data()) : null;
    const marks = applyMarksEdit(stored, edit);
    transaction.set(reference, { ...marks, userId, syncedAt: FieldValue.serverTimestamp() });
  });
}

/** Adds the source account's tags, formats and marks to the target's. Safe to repeat. */
export async function copyAccountMarks(sourceId: string, targetId: string): Promise<void> {
  for await (const page of iteratePages(
    getCollection('bookMarks').where('userId', '==', sourceId),
  )) {
    await Promise.all(page.map((source) => mergeMarks(source, targetId, source.get('bookId'))));
  }
}

/** Adds each reader's marks of a merged duplicate to their marks of `bookId`. Safe to repeat. */
export async function copyDuplicateMarks(duplicateId: string, bookId: string): Promise<void> {
  for await (const page of iteratePages(
    getCollection('bookMarks').where('bookId', '==', duplicateId),
  )) {
    await Promise.all(page.map((source) => mergeMarks(source, source.get('userId'), bookId)));
  }
}
