import { bookSchema, createBookRoomFields, getBookRoomId } from '@inkgrove/domain';

import { findCustomBook } from '../books/findCustomBook';
import { firestore } from '../lib/admin';
import { getCollection } from '../lib/documents';
import { markRoomChanged } from './markRoomChanged';

/** Copies a custom book's edits to its room, and deletes the room of a hidden book. */
export async function syncBookRoom(bookId: string): Promise<void> {
  const reference = getCollection('rooms').doc(getBookRoomId(bookId));
  await firestore.runTransaction(async (transaction) => {
    if (!(await transaction.get(reference)).exists) {
      return;
    }
    const book = await findCustomBook(bookId, transaction);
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
