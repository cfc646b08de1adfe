import type { Book } from './book';
import { compareBooks } from './compareBooks';
import { createCatalog } from './createCatalog';
import { parseIsbn } from './isbn';
import { removeFillerWords } from './searchBookIndex';

/** Searches a few `books` as the catalog is searched, typos included. It indexes them on each call. */
export function searchBooks(books: Book[], queryText: string): Book[] {
  const booksById = new Map(books.map((book) => [book.id, book]));
  const records = Array.from(booksById.values(), (book) => ({
    book,
    alternateTitles: [],
    alternateAuthors: [],
  }));
  return createCatalog(records)
    .search(queryText, records.length)
    .flatMap(({ id }) => booksById.get(id) ?? []);
}

interface BookResults {
  /** From the reader's own list. */
  listedBooks: Book[];
  catalogBooks: Book[];
  /** Added by any reader. */
  customBooks: Book[];
}

/**
 * Returns one list with exact titles first. A book that is on the reader's list under another
 * spelling appears only as the listed one, so that it is not added twice.
 */
export function mergeBookResults(queryText: string, results: BookResults): Book[] {
  const { listedBooks, catalogBooks, customBooks } = results;
  const isUnlisted = (book: Book): boolean =>
    !listedBooks.some((listed) => listed.id === book.id || compareBooks(listed, book) === 'same');
  const books = [...listedBooks, ...[...catalogBooks, ...customBooks].filter(isUnlisted)];

  const typedTitle = removeFillerWords(queryText);
  const isExact = ({ title }: Book): boolean => removeFillerWords(title) === typedTitle;
  return [...new Map([...books.filter(isExact), ...books].map((book) => [book.id, book])).values()];
}

/** Reads a search as a title and an author, to fill in the form for a missing book. */
export function splitBookQuery(queryText: string): Pick<Book, 'title' | 'author'> {
  const text = queryText.trim();
  if (parseIsbn(text) !== null) {
    return { title: '', author: '' };
  }
  // An author has at least two words here, so that "Stand by Me" stays a title.
  const [, title = text, author = ''] = /^(.+) by (\S+(?: \S+)+)$/i.exec(text) ?? [];
  return { title, author };
}
