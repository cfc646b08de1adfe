import { createSearchIndex } from '../search/createSearchIndex';
import type { Book } from './book';
import type { CatalogRecord } from './catalogFile';
import { type BookMatcher, createBookMatcher, removeLeadingArticle } from './createBookMatcher';

export interface Catalog {
  /** Best-known first. */
  books: Book[];
  getBook(bookId: string): Book | null;
  /** Searches titles, authors and series as the reader types. */
  search(query: string, limit: number): Book[];
  /** Returns the book with this title and author; volume 2 never matches volume 1. */
  findMatch: BookMatcher;
}

function getSearchFields(record: CatalogRecord): string[] {
  const { book, series, alternateTitles, alternateAuthors } = record;
  const fields = [book.title, book.author].concat(alternateTitles, alternateAuthors, series ?? []);
  const shortTitle = removeLeadingArticle(book.title);
  return shortTitle === book.title ? fields : fields.concat(shortTitle);
}

export async function createCatalog(records: CatalogRecord[]): Promise<Catalog> {
  const searchIndex = await createSearchIndex(records, getSearchFields);
  const findMatch = await createBookMatcher(records);
  const books = records.map(({ book }) => book);
  const booksById = new Map(books.map((book) => [book.id, book]));
  return {
    books,
    getBook: (bookId) => booksById.get(bookId) ?? null,
    search: (query, limit) => searchIndex.search(query, { limit }).map(({ book }) => book),
    findMatch,
  };
}
