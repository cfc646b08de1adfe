import { customBookSchema, redactHiddenBook } from '@inkgrove/domain';

import { firestore } from '../lib/admin';
import { iteratePages } from '../lib/batches';
import { getCollection, readDocument } from '../lib/documents';
import { findEvent, getEventReference } from './eventDocuments';

function syncEventBook(eventId: string, bookId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const event = await findEvent(eventId, transaction);
    const bookReference = getCollection('books').doc(bookId);
    const customBook = await readDocument(bookReference, customBookSchema, transaction);
    // The host may have chosen another book since the query ran.
    if (customBook !== null && event?.bookId === bookId) {
      transaction.update(getEventReference(eventId), { book: redactHiddenBook(customBook) });
    }
  });
}

/** Redacts or restores each event's copy of a custom book, by the book's current state. */
export async function syncEventBooks(bookId: string): Promise<void> {
  const query = getCollection('events').where('bookId', '==', bookId).select();
  for await (const documents of iteratePages(query)) {
    await Promise.all(documents.map(({ id }) => syncEventBook(id, bookId)));
  }
}
