import { createBookRoomFields, getBookRoomId } from '@inkgrove/domain';
import { onDocumentUpdated } from 'firebase-functions/firestore';

import { firestore } from '../lib/admin';
import { getCollection } from '../lib/documents';
import { findVisibleCustomBook } from './findVisibleCustomBook';

/** Copies a custom book's edits to its room, and deletes the room of a hidden book. */
export async function syncBookRoom(bookId: string): Promise<void> {
  const reference = getCollection('rooms').doc(getBookRoomId(bookId));
  await firestore.runTransaction(async (transaction) => {
    if (!(await transaction.get(reference)).exists) {
      return;
    }
    const book = await findVisibleCustomBook(bookId, transaction);
    if (book === null) {
      transaction.delete(reference);
    } else {
      transaction.update(reference, { ...createBookRoomFields(book) });
    }
  });
}

export const onRoomBookUpdated = onDocumentUpdated(
  { document: 'books/{bookId}', retry: true },
  ({ params }) => syncBookRoom(params.bookId),
);
