import { type Book, createEmbeddedBook, customBookSchema, isHiddenBook } from '@inkgrove/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { isDeepStrictEqual } from 'node:util';

import { syncClubBooks } from '../clubs/clubBooks';
import { syncEventBook } from '../events/syncEventBook';
import { parseSnapshot } from '../lib/documents';
import { syncEntryBook } from '../reading-list/syncEntryBook';
import { syncBookRoom, syncPrivateRoomBooks } from '../rooms/syncBookRoom';
import { forEachBookCopy } from './bookRecords';
import { moveBookUses } from './moveBookUses';
import { resolveBook } from './resolveBook';
import { syncRoomTitle } from './syncBookTitle';

function parseEmbeddedBook(snapshot: DocumentSnapshot | undefined): Book | null {
  return snapshot?.exists ? createEmbeddedBook(parseSnapshot(snapshot, customBookSchema)) : null;
}

/** Rooms, events and list entries embed their book, so an edit, a hide or a merge must reach each. */
export const onBookWritten = onDocumentWritten(
  { document: 'books/{bookId}', retry: true, timeoutSeconds: 540 },
  async ({ data, params: { bookId } }) => {
    const book = await resolveBook(bookId);
    if (book === null) {
      return;
    }
    if (book.id !== bookId) {
      await moveBookUses(bookId, book);
      await syncRoomTitle(book);
      return;
    }
    const before = parseEmbeddedBook(data?.before);
    const after = parseEmbeddedBook(data?.after);
    // Publishing changes nobody's entry. Hiding a title that exists only in lists creates it hidden.
    if (after === null || (before === null && !isHiddenBook(after))) {
      return;
    }
    if (!isDeepStrictEqual(before, after)) {
      await syncBookRoom(bookId);
      await syncPrivateRoomBooks(bookId, book);
      await syncClubBooks(bookId, book);
      await forEachBookCopy('events', bookId, syncEventBook);
      await forEachBookCopy('listEntries', bookId, syncEntryBook);
    }
    if (before?.title !== after.title) {
      await syncRoomTitle(book);
    }
  },
);
