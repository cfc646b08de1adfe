import { type CustomBook, customBookSchema } from '@inkgrove/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { getCollection, readDocument } from '../lib/documents';

/** Also returns a hidden book. */
export function findCustomBook(
  bookId: string,
  transaction?: Transaction,
): Promise<CustomBook | null> {
  return readDocument(getCollection('books').doc(bookId), customBookSchema, transaction);
}
