import { onDocumentUpdated } from 'firebase-functions/firestore';

import { syncEventBooks } from './syncEventBooks';

/** An event shows its own copy of its book, so hiding a custom book must reach each copy. */
export const onEventBookUpdated = onDocumentUpdated(
  { document: 'books/{bookId}', retry: true },
  async ({ data, params }) => {
    if (data?.before.get('hidden') !== data?.after.get('hidden')) {
      await syncEventBooks(params.bookId);
    }
  },
);
