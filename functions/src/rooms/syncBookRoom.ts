import {
  bookSchema,
  createBookRoomFields,
  customBookSchema,
  getBookRoomId,
} from '@inkgrove/domain';
import { onDocumentUpdated } from 'firebase-functions/firestore';

import { firestore } from '../lib/admin';
import { getCollection, readDocument } from '../lib/documents';
import { markRoomChanged } from './markRoomChanged';

/** Copies a custom book's edits to its room, and deletes the room of a hidden book. */
async function syncBookRoom(bookId: string): Promise<void> {
  const reference = getCollection('rooms').doc(getBookRoomId(bookId));
  await firestore.runTransaction(async (transaction) => {
    if (!(await transaction.get(reference)).exists) {
      return;
    }
    const book = await readDocument(
      getCollection('books').doc(bookId),
      customBookSchema,
      transaction,
    );
    if (book === null || book.hidden) {
      transaction.delete(reference);
    } else {
      // Parsing drops the creator's uid, which a room must not embed.
      transaction.update(reference, { ...createBookRoomFields(bookSchema.parse(book)) });
    }
  });
  // Also without a room: a retried trigger may have deleted it in its first attempt.
  await markRoomChanged(reference.id);
}

export const onRoomBookUpdated = onDocumentUpdated(
  { document: 'books/{bookId}', retry: true },
  ({ params }) => syncBookRoom(params.bookId),
);
