import {
  type Book,
  type BookCover,
  bookCreatorSchema,
  createSearchPrefixes,
  type CustomBook,
  customBookSchema,
  listBookMatchKeys,
} from '@inkgrove/domain';
import {
  type DocumentData,
  type DocumentReference,
  FieldValue,
  type Transaction,
} from 'firebase-admin/firestore';

import { iteratePages } from '../lib/batches';
import { createError } from '../lib/createError';
import { getCollection, readDocument } from '../lib/documents';

export function getBookReference(bookId: string): DocumentReference {
  return getCollection('books').doc(bookId);
}

export function getCoverReference(bookId: string): DocumentReference {
  return getCollection('bookCovers').doc(bookId);
}

/** Names the reader who published a book from their list, which the readable record must not reveal. */
export function getCreatorReference(bookId: string): DocumentReference {
  return getCollection('bookCreators').doc(bookId);
}

/** Returns the creator of `record`, whether the record names them or not. */
export async function findCreatorId(
  record: CustomBook,
  transaction?: Transaction,
): Promise<string | null> {
  if (record.createdBy !== null) {
    return record.createdBy;
  }
  const creator = await readDocument(
    getCreatorReference(record.id),
    bookCreatorSchema,
    transaction,
  );
  return creator?.userId ?? null;
}

/** Also returns a hidden or merged record. */
export function findCustomBook(
  bookId: string,
  transaction?: Transaction,
): Promise<CustomBook | null> {
  return readDocument(getBookReference(bookId), customBookSchema, transaction);
}

/** Returns the record, unless it is missing, hidden or merged. */
export async function requireCustomBook(
  bookId: string,
  transaction?: Transaction,
): Promise<CustomBook> {
  const record = await findCustomBook(bookId, transaction);
  if (record === null || record.hidden || record.mergedIntoId !== null) {
    throw createError(
      'not-found',
      'book_not_found',
      `books/${bookId} is missing, hidden or merged`,
    );
  }
  return record;
}

export async function requireCreator(record: CustomBook, uid: string): Promise<void> {
  const { id, isLocked } = record;
  if ((await findCreatorId(record)) !== uid) {
    throw createError('permission-denied', 'permission_denied', `books/${id} has another creator`);
  }
  if (isLocked) {
    throw createError('permission-denied', 'book_needs_moderator', `books/${id} is locked`);
  }
}

/** The fields by which searches and `findSameBook` find a record. */
export function createBookQueryFields(book: Book): DocumentData {
  return {
    searchPrefixes: createSearchPrefixes(`${book.title} ${book.author} ${book.series?.name ?? ''}`),
    matchKeys: [...new Set([...listBookMatchKeys(book), ...book.isbns])],
  };
}

export function createBookRecord(book: Book, createdBy: string | null): DocumentData {
  const record: DocumentData = {
    ...book,
    source: 'custom',
    hidden: false,
    mergedIntoId: null,
    isLocked: false,
    originalName: null,
    createdAt: FieldValue.serverTimestamp(),
    createdBy,
    ...createBookQueryFields(book),
  };
  delete record.id;
  return record;
}

/** The fields that make a record a pointer to `bookId`, which no search finds. */
export function createMergedFields(bookId: string): DocumentData {
  return { mergedIntoId: bookId, searchPrefixes: {}, matchKeys: [], hasCover: false };
}

/** Replaces the record's photo, or deletes it for a null `cover`. */
export function writeBookCover(
  transaction: Transaction,
  record: CustomBook,
  cover: BookCover | null,
): void {
  transaction.update(getBookReference(record.id), {
    hasCover: cover !== null,
    coverVersion: record.coverVersion + 1,
  });
  if (cover === null) {
    transaction.delete(getCoverReference(record.id));
  } else {
    transaction.set(getCoverReference(record.id), cover);
  }
}

/** Calls `updateCopy` with the id of each document that embeds the book. */
export async function forEachBookCopy(
  collectionId: 'events' | 'listEntries',
  bookId: string,
  updateCopy: (documentId: string) => Promise<void>,
): Promise<void> {
  const query = getCollection(collectionId).where('bookId', '==', bookId).select();
  for await (const documents of iteratePages(query)) {
    await Promise.all(documents.map(({ id }) => updateCopy(id)));
  }
}
