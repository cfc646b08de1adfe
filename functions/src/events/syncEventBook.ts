import { createEventQueryFields } from '@inkgrove/domain';

import { resolveBook } from '../books/resolveBook';
import { firestore } from '../lib/admin';
import { findEvent, getEventReference } from './eventDocuments';
import { syncEventRoom } from './eventRoom';

/** Makes the event follow its book's edit, hiding, restoring or merge, by the book's current state. */
export async function syncEventBook(eventId: string): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const event = await findEvent(eventId, transaction);
    if (event === null || event.bookId === null) {
      return;
    }
    const book = await resolveBook(event.bookId, transaction);
    if (book !== null) {
      transaction.update(getEventReference(eventId), {
        bookId: book.id,
        book,
        ...createEventQueryFields({ ...event, book }),
      });
    }
  });
  await syncEventRoom(eventId);
}
