import { onDocumentUpdated } from 'firebase-functions/firestore';

import { iteratePages } from '../lib/batches';
import { getCollection } from '../lib/documents';
import { syncEntryBook } from './syncEntryBook';

/** Feeds and public profiles show an entry's copy of its book, so hiding must reach each copy. */
export const onListedBookUpdated = onDocumentUpdated(
  { document: 'books/{bookId}', retry: true, timeoutSeconds: 540 },
  async ({ data, params }) => {
    if (data?.before.get('hidden') === data?.after.get('hidden')) {
      return;
    }
    const query = getCollection('listEntries').where('bookId', '==', params.bookId).select();
    for await (const documents of iteratePages(query)) {
      await Promise.all(documents.map(({ id }) => syncEntryBook(id)));
    }
  },
);
