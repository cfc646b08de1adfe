import { redactHiddenBook } from '@inkgrove/domain';

import { findCustomBook } from '../books/findCustomBook';
import { firestore } from '../lib/admin';
import { findEvent, getEventReference } from './eventDocuments';

/** Redacts or restores the event's copy of a custom book, by the book's current state. */
export function syncEventBook(eventId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const event = await findEvent(eventId, transaction);
    if (event === null || event.bookId === null) {
      return;
    }
    const customBook = await findCustomBook(event.bookId, transaction);
    if (customBook !== null) {
      transaction.update(getEventReference(eventId), { book: redactHiddenBook(customBook) });
    }
  });
}
