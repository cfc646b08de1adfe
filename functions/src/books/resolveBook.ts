import { type Book, createEmbeddedBook, isHiddenBook } from '@inkgrove/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { createError } from '../lib/createError';
import { findCustomBook } from './bookRecords';
import { findCatalogBook } from './findCatalogBook';

/**
 * Returns the catalog book or shared record that `bookId` stands for, following `mergedIntoId`.
 * A hidden book is redacted. Returns null for a book that nobody has published.
 */
export async function resolveBook(bookId: string, transaction?: Transaction): Promise<Book | null> {
  const catalogBook = findCatalogBook(bookId);
  if (catalogBook !== null) {
    return catalogBook;
  }
  const record = await findCustomBook(bookId, transaction);
  if (record === null) {
    return null;
  }
  // A merge resolves its target in the same transaction, so the pointers form no cycle.
  return record.mergedIntoId === null
    ? createEmbeddedBook(record)
    : resolveBook(record.mergedIntoId, transaction);
}

/** Like `resolveBook`, but throws for a book that is unpublished or hidden. */
export async function requireBook(bookId: string, transaction?: Transaction): Promise<Book> {
  const book = await resolveBook(bookId, transaction);
  if (book === null || isHiddenBook(book)) {
    throw createError('not-found', 'book_not_found', `book ${bookId} is unknown or hidden`);
  }
  return book;
}
