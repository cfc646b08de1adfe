import { type Book, MAX_BOOK_ISBNS } from './book';

/** Returns `book` with its empty details, and further ISBNs, from another description of it. */
export function fillBookDetails(book: Book, other: Book): Book {
  return {
    ...book,
    year: book.year ?? other.year,
    genre: book.genre ?? other.genre,
    totalPages: book.totalPages ?? other.totalPages,
    series: book.series ?? other.series,
    isbns: [...new Set([...book.isbns, ...other.isbns])].slice(0, MAX_BOOK_ISBNS),
  };
}
