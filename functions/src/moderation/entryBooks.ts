import { type Book, createBookId, isHiddenBook, redactBook } from '@inkgrove/domain';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import { createBookRecord, findCustomBook, getBookReference } from '../books/bookRecords';
import { resolveBook } from '../books/resolveBook';
import { writeListEntry } from '../lib/writeListEntry';

/** True when an entry's `book` only repeats the name of a record that a user has published. */
export async function isCopyOfRecord(book: Book, transaction?: Transaction): Promise<boolean> {
  const record = await findCustomBook(book.id, transaction);
  return (
    record?.title === book.title &&
    record.author === book.author &&
    (book.series === null || book.series.name === record.series?.name)
  );
}

/**
 * An unpublished book's id derives from its name, so a hidden record under that id also redacts the
 * copies that other users took, and a later import. Any other name exists in this entry only, which
 * is then redacted alone. Returns the book in that case, for `restoreEntryBook`.
 */
export async function hideEntryBook(
  transaction: Transaction,
  entrySnapshot: DocumentSnapshot,
  book: Book,
): Promise<Book | null> {
  const recordReference = getBookReference(book.id);
  if (await isCopyOfRecord(book, transaction)) {
    transaction.update(recordReference, { hidden: true });
    return null;
  }
  const hasDerivedId = book.id === createBookId(book.title, book.author);
  if (hasDerivedId && (await resolveBook(book.id, transaction)) === null) {
    transaction.create(recordReference, { ...createBookRecord(book, null), hidden: true });
    return null;
  }
  writeListEntry(transaction, entrySnapshot, { book: redactBook(book) });
  return book;
}

export async function restoreEntryBook(
  transaction: Transaction,
  entrySnapshot: DocumentSnapshot,
  currentBook: Book,
  redactedBook: Book | null,
): Promise<void> {
  if (redactedBook !== null && isHiddenBook(currentBook)) {
    writeListEntry(transaction, entrySnapshot, { book: redactedBook });
  } else if (
    redactedBook === null &&
    (await findCustomBook(currentBook.id, transaction)) !== null
  ) {
    transaction.update(getBookReference(currentBook.id), { hidden: false });
  }
}
