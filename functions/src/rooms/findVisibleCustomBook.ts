import { type Book, bookSchema } from '@inkgrove/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { getCollection, readDocument } from '../lib/documents';

const storedBookSchema = bookSchema.extend({ hidden: z.boolean() });

/** Returns the fields that a room embeds, or null for a missing or hidden book. */
export async function findVisibleCustomBook(
  bookId: string,
  transaction: Transaction,
): Promise<Book | null> {
  const book = await readDocument(
    getCollection('books').doc(bookId),
    storedBookSchema,
    transaction,
  );
  return book === null || book.hidden ? null : bookSchema.parse(book);
}
