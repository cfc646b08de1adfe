import { type Book, bookSchema } from './book';
import type { CustomBook } from './customBook';
import { fillBookDetails } from './fillBookDetails';

const HIDDEN_BOOK_FIELDS = {
  title: 'Hidden book',
  author: 'Removed by a moderator',
  series: null,
  hasCover: false,
};

/** Returns `book` without the text and photo that a reader supplied. */
export function redactBook(book: Book): Book {
  return { ...book, ...HIDDEN_BOOK_FIELDS };
}

export function isHiddenBook({ title, author }: Pick<Book, 'title' | 'author'>): boolean {
  return title === HIDDEN_BOOK_FIELDS.title && author === HIDDEN_BOOK_FIELDS.author;
}

/** Returns the copy of `customBook` that other documents may embed. */
export function createEmbeddedBook(customBook: CustomBook): Book {
  // Parsing drops the creator's uid.
  const book = bookSchema.parse(customBook);
  return customBook.hidden ? redactBook(book) : book;
}

/**
 * Returns an entry's copy of a book, updated from `sharedBook`. An imported copy keeps what the
 * import said about the reader's edition, and takes the shared name and cover.
 */
export function updateEntryBook(entryBook: Book, sharedBook: Book): Book {
  if (entryBook.source !== 'imported' || sharedBook.source === 'catalog') {
    return { ...sharedBook, isbns: fillBookDetails(sharedBook, entryBook).isbns };
  }
  const { id, title, author, hasCover, coverVersion } = sharedBook;
  const series = isHiddenBook(sharedBook) ? null : (entryBook.series ?? sharedBook.series);
  return { ...entryBook, id, title, author, hasCover, coverVersion, series };
}
