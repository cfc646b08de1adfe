import { type Book, bookSchema } from '@inkgrove/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { createError } from '../lib/createError';
import { findCatalogBook } from './findCatalogBook';
import { findCustomBook } from './findCustomBook';

/** Returns the catalog book or the visible custom book with this id. */
export async function requireBook(bookId: string, transaction?: Transaction): Promise<Book> {
  const catalogBook = findCatalogBook(bookId);
  if (catalogBook !== null) {
    return catalogBook;
  }
  const customBook = await findCustomBook(bookId, transaction);
  if (customBook === null || customBook.hidden) {
    throw createError('not-found', 'book_not_found', `book ${bookId} is unknown or hidden`);
  }
  // Drops the creator's uid, which must not be embedded in other documents.
  return bookSchema.parse(customBook);
}
