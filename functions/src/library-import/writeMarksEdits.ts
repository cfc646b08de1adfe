import {
  applyMarksEdit,
  bookMarksDocumentSchema,
  getListEntryId,
  type MarksEdit,
} from '@inkgrove/domain';
import { type DocumentReference, FieldValue, type Transaction } from 'firebase-admin/firestore';

import { getCollection } from '../lib/documents';

/** Takes at most one edit for each book. It reads first, so it must precede other writes. */
export async function writeMarksEdits(
  transaction: Transaction,
  userId: string,
  edits: MarksEdit[],
): Promise<void> {
  if (edits.length === 0) {
    return;
  }
  const getReference = ({ bookId }: MarksEdit): DocumentReference =>
    getCollection('bookMarks').doc(getListEntryId(userId, bookId));
  const snapshots = await transaction.getAll(...edits.map(getReference));
  edits.forEach((edit, index) => {
    const storedFields = snapshots[index]?.data();
    const storedMarks = storedFields ? bookMarksDocumentSchema.parse(storedFields) : null;
    const marks = applyMarksEdit(storedMarks, edit);
    if (marks !== storedMarks) {
      const syncedAt = FieldValue.serverTimestamp();
      transaction.set(getReference(edit), { ...marks, userId, syncedAt });
    }
  });
}
