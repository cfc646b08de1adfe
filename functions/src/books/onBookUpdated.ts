import type { CollectionId } from '@inkgrove/domain';
import { onDocumentUpdated } from 'firebase-functions/firestore';

import { syncEventBook } from '../events/syncEventBook';
import { iteratePages } from '../lib/batches';
import { getCollection } from '../lib/documents';
import { syncEntryBook } from '../reading-list/syncEntryBook';
import { syncBookRoom } from '../rooms/syncBookRoom';

async function syncCopies(
  collectionId: CollectionId,
  bookId: string,
  syncCopy: (documentId: string) => Promise<void>,
): Promise<void> {
  const query = getCollection(collectionId).where('bookId', '==', bookId).select();
  for await (const documents of iteratePages(query)) {
    await Promise.all(documents.map(({ id }) => syncCopy(id)));
  }
}

/** Rooms, events and list entries embed their book, so hiding a custom book must reach each copy. */
export const onBookUpdated = onDocumentUpdated(
  { document: 'books/{bookId}', retry: true, timeoutSeconds: 540 },
  async ({ data, params: { bookId } }) => {
    await syncBookRoom(bookId);
    if (data?.before.get('hidden') !== data?.after.get('hidden')) {
      await syncCopies('events', bookId, syncEventBook);
      await syncCopies('listEntries', bookId, syncEntryBook);
    }
  },
);
