import { type Book, bookSchema } from '../books/book';
import type { CustomBook } from '../books/customBook';

/** Returns the copy of `customBook` that other documents may embed. */
export function redactHiddenBook(customBook: CustomBook): Book {
  // Parsing drops the creator's uid.
  const book = bookSchema.parse(customBook);
  return customBook.hidden
    ? { ...book, title: 'Hidden book', author: 'Removed by a moderator', hasCover: false }
    : book;
}
