import { AppError, type Book, bookSchema, type CustomBookFields } from '@inkgrove/domain';

import { showRollbackToast } from '@/components/showRollbackToast';
import { getReadingListStore } from '@/features/reading-list/store';
import type { OperationQueue } from '@/lib/outbox/openOutbox';
import { memoizePerSession } from '@/lib/session/memoizePerSession';
import type { Session } from '@/lib/session/Session';

import { uploadCustomBook } from './api';

interface CustomBookDraft extends CustomBookFields {
  id: string;
  coverBase64: string | null;
}

function createCustomBookQueue(session: Session): OperationQueue<Book> {
  return session.outbox.registerHandler({
    kind: 'custom_book',
    payloadSchema: bookSchema,
    send: (book) => uploadCustomBook(session, book),
    onRolledBack: async (book, reason) => {
      showRollbackToast(`“${book.title}” wasn’t added`, reason);
      await session.covers.deleteCover(book.id);
      await getReadingListStore(session).getState().removeEntry(book.id);
    },
  });
}

export const getCustomBookQueue = memoizePerSession(createCustomBookQueue);

/** Puts a new custom book under Want to read. Resolves once it is stored on the device. */
export async function addCustomBook(session: Session, draft: CustomBookDraft): Promise<void> {
  const { coverBase64, ...fields } = draft;
  const book: Book = { ...fields, source: 'custom', genre: null, hasCover: coverBase64 !== null };
  if (coverBase64 !== null) {
    // A file, because a few queued covers would fill Android's AsyncStorage.
    await session.covers.saveCover(book.id, coverBase64).catch((cause: unknown) => {
      throw new AppError('storage_full', `saveCover failed for book ${book.id}`, { cause });
    });
  }
  await getCustomBookQueue(session).enqueueOperation(book.id, book);
  await getReadingListStore(session).getState().addBook(book);
}
