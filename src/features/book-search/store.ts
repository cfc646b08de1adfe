import {
  AppError,
  type Book,
  bookSchema,
  createBookId,
  type CustomBookFields,
  finishRead,
  type ListStatus,
} from '@inkgrove/domain';
import { z } from 'zod';

import { showRollbackToast } from '@/components/showRollbackToast';
import { getReadingListStore } from '@/features/reading-list/store';
import { createId } from '@/lib/createId';
import type { OperationQueue } from '@/lib/outbox/openOutbox';
import { memoizePerSession } from '@/lib/session/memoizePerSession';
import type { Session } from '@/lib/session/Session';

import { uploadCustomBook, uploadEntryCover } from './api';

/** A book as the reader typed it. */
export interface BookDraft extends CustomBookFields {
  status: ListStatus;
  coverBase64: string | null;
}

const entryCoverOperationSchema = z.object({ bookId: z.string(), coverId: z.string() });
type EntryCoverOperation = z.infer<typeof entryCoverOperationSchema>;

/** A file, because a few queued covers would fill Android's AsyncStorage. */
async function saveCoverFile(session: Session, coverKey: string, base64: string): Promise<void> {
  await session.covers.saveCover(coverKey, base64).catch((cause: unknown) => {
    throw new AppError('storage_full', `saveCover failed for coverKey ${coverKey}`, { cause });
  });
}

function createEntryCoverQueue(session: Session): OperationQueue<EntryCoverOperation> {
  return session.outbox.registerHandler({
    kind: 'entry_cover',
    payloadSchema: entryCoverOperationSchema,
    send: async (operation) => {
      // The file is missing when the reader has replaced or removed the photo since.
      const jpegBase64 = await session.covers.readCover(operation.coverId);
      if (jpegBase64 !== null) {
        await uploadEntryCover(session, { ...operation, jpegBase64 });
      }
    },
    onRolledBack: (_, reason) => showRollbackToast('Your cover is only on this device', reason),
  });
}

export const getEntryCoverQueue = memoizePerSession(createEntryCoverQueue);

/** Sets the reader's own photo on their entry, or removes it for a null `coverBase64`. */
export async function setOwnCover(
  session: Session,
  bookId: string,
  coverBase64: string | null,
): Promise<void> {
  const list = getReadingListStore(session).getState();
  const previousCoverId = list.entriesByBookId.get(bookId)?.ownCoverId ?? null;
  const coverId = createId();
  if (coverBase64 !== null) {
    await saveCoverFile(session, coverId, coverBase64);
    await getEntryCoverQueue(session).enqueueOperation(bookId, { bookId, coverId });
  }
  await list.editEntry(bookId, () => ({ ownCoverId: coverBase64 === null ? null : coverId }));
  if (previousCoverId !== null) {
    await session.covers.deleteCover(previousCoverId);
  }
}

/** When another reader has added the book first, the photo becomes the reader's own cover. */
async function sendCustomBook(session: Session, book: Book): Promise<void> {
  const coverBase64 = book.hasCover ? await session.covers.readCover(book.id) : null;
  const isCoverUsed = await uploadCustomBook(session, book, coverBase64);
  if (coverBase64 !== null && !isCoverUsed) {
    await setOwnCover(session, book.id, coverBase64);
    await session.covers.deleteCover(book.id);
  }
}

/** A book that the server rejects stays on the list, and My List offers to send it again. */
function createCustomBookQueue(session: Session): OperationQueue<Book> {
  return session.outbox.registerHandler({
    kind: 'custom_book',
    payloadSchema: bookSchema,
    send: (book) => sendCustomBook(session, book),
    onFailed: (book, reason) =>
      showRollbackToast(`“${book.title}” is on your list, but isn’t shared yet`, reason),
  });
}

export const getCustomBookQueue = memoizePerSession(createCustomBookQueue);

/** The form does not ask when a book was read, so it gets no date. */
function addToList(session: Session, book: Book, status: ListStatus): Promise<void> {
  const { addBook } = getReadingListStore(session).getState();
  return addBook(book, status, (entry) => (status === 'read' ? finishRead(entry, null) : {}));
}

/** Returns the book that `fields` describe. Its id is the one that an import would give it. */
export function createTypedBook({ title, author, year, totalPages }: CustomBookFields): Book {
  const fields = { title, author, year, totalPages, genre: null, hasCover: false };
  return bookSchema.parse({ ...fields, id: createBookId(title, author), source: 'custom' });
}

/** Lists a new book and queues its upload. Resolves once both are stored on the device. */
export async function addCustomBook(session: Session, draft: BookDraft): Promise<Book> {
  const book = { ...createTypedBook(draft), hasCover: draft.coverBase64 !== null };
  if (draft.coverBase64 !== null) {
    await saveCoverFile(session, book.id, draft.coverBase64);
  }
  await addToList(session, book, draft.status);
  await getCustomBookQueue(session).enqueueOperation(book.id, book);
  return book;
}

/** Lists a book that exists already. The typed page count and photo go on the reader's entry. */
export async function addExistingBook(
  session: Session,
  book: Book,
  { status, totalPages, coverBase64 }: BookDraft,
): Promise<void> {
  await addToList(session, book, status);
  if (totalPages !== null) {
    const { editEntry } = getReadingListStore(session).getState();
    // A listed book keeps the page count that its progress was entered against.
    await editEntry(book.id, (entry) =>
      entry.status === 'reading' && entry.percent > 0 ? {} : { totalPages },
    );
  }
  if (coverBase64 !== null) {
    await setOwnCover(session, book.id, coverBase64);
  }
}
