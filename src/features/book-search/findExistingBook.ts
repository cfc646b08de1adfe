import {
  type Book,
  type BookMatch,
  type Catalog,
  createBookMatcher,
  searchBooks,
} from '@inkgrove/domain';

import { fetchMatchCandidates, searchCustomBooks } from '@/features/books/api';
import { getReadingListStore } from '@/features/reading-list/store';
import { reportError } from '@/lib/reportError';
import type { Session } from '@/lib/session/Session';

/** A failed look-up must not stop the reader from adding their book; the server matches again. */
async function fetchCandidates(session: Session, book: Book, queryText: string): Promise<Book[]> {
  if (!session.connectivity.getState().isOnline) {
    return [];
  }
  try {
    const results = await Promise.all([
      fetchMatchCandidates(session, book),
      searchCustomBooks(session, queryText),
    ]);
    return results.flat();
  } catch (error) {
    reportError('fetchCandidates', error);
    return [];
  }
}

function matchAmong(books: Book[], book: Book): BookMatch<Book> | null {
  const matcher = createBookMatcher<Book>();
  books.forEach((candidate) => matcher.addBook(candidate, candidate));
  return matcher.findMatch(book);
}

/** Looks in the reader's list, the catalog and other readers' books, then for a near spelling. */
export async function findExistingBook(
  session: Session,
  catalog: Catalog | null,
  book: Book,
): Promise<BookMatch<Book> | null> {
  const queryText = `${book.title} ${book.author}`;
  const listedBooks = getReadingListStore(session)
    .getState()
    .entries.map((entry) => entry.book);
  const customBooks = await fetchCandidates(session, book, queryText);
  const matches = [
    matchAmong(listedBooks, book),
    catalog?.matchBook(book) ?? null,
    matchAmong(customBooks, book),
  ].filter((match) => match !== null);
  const nearBook = catalog?.search(queryText, 1)[0] ?? searchBooks(customBooks, queryText)[0];

  return (
    matches.find(({ similarity }) => similarity === 'same') ??
    matches[0] ??
    (nearBook === undefined ? null : { item: nearBook, similarity: 'unsure' })
  );
}
