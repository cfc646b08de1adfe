import { type Book, createBookRoomFields, getBookRoomId, isHiddenBook } from '@inkgrove/domain';

import { resolveBook } from '../books/resolveBook';
import { firestore } from '../lib/admin';
import { updateDocuments } from '../lib/batches';
import { getCollection, getMessageCollection } from '../lib/documents';
import { updateLastMessageAt, updateMemberCount } from './roomCounters';
import { createRoomDocument } from './roomDocuments';

/** Members and messages outlive the room document of a hidden book. */
async function hasMembersOrMessages(roomId: string): Promise<boolean> {
  const snapshots = await Promise.all([
    getCollection('roomMembers').where('roomId', '==', roomId).limit(1).get(),
    getMessageCollection(roomId).limit(1).get(),
  ]);
  return snapshots.some(({ empty }) => !empty);
}

function canShowRoom(book: Book | null, bookId: string): book is Book {
  return book?.id === bookId && !isHiddenBook(book);
}

/**
 * Makes the room match its book's current state: it takes the book's edits, is deleted while the
 * book is hidden or merged, and returns for its members when the book is restored.
 */
export async function syncBookRoom(bookId: string): Promise<void> {
  const reference = getCollection('rooms').doc(getBookRoomId(bookId));
  const isInUse = await hasMembersOrMessages(reference.id);
  await firestore.runTransaction(async (transaction) => {
    const room = await transaction.get(reference);
    const book = await resolveBook(bookId, transaction);
    if (!canShowRoom(book, bookId)) {
      transaction.delete(reference);
    } else if (room.exists) {
      transaction.update(reference, { ...createBookRoomFields(book) });
    } else if (isInUse) {
      transaction.create(reference, createRoomDocument(createBookRoomFields(book)));
    }
  });
  if (isInUse) {
    await Promise.all([updateMemberCount(reference.id), updateLastMessageAt(reference.id)]);
  }
}

/** The room of a meetup or club embeds the book that its messages are about. */
export function syncPrivateRoomBooks(bookId: string, book: Book): Promise<void> {
  const query = getCollection('rooms')
    .where('bookId', '==', bookId)
    .where('kind', 'in', ['club', 'event']);
  return updateDocuments(query, { bookId: book.id, book });
}
