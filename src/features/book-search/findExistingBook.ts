import { type Book, type Catalog, createBookKey, type CustomBookFields } from '@inkgrove/domain';

import { searchCustomBooks } from '@/features/books/api';
import { getReadingListStore } from '@/features/reading-list/store';
import { reportError } from '@/lib/reportError';
import type { Session } from '@/lib/session/Session';

/** A failed look-up must not stop the reader from adding their book. */
async function fetchCustomBookCandidates(session: Session, queryText: string): Promise<Book[]> {
  if (!session.connectivity.getState().isOnline) {
    return [];
  }
  return searchCustomBooks(session, queryText).catch((error: unknown) => {
    reportError('searchCustomBooks', error);
    return [];
  });
}

/** Looks in the reader's list, the catalog and other readers' books, then for a near spelling. */
export async function findExistingBook(
  session: Session,
  catalog: Catalog | null,
  { title, author }: Pick<CustomBookFields, 'title' | 'author'>,
): Promise<Book | null> {
  const key = createBookKey(title, author);
  const hasSameKey = (book: Book): boolean => createBookKey(book.title, book.author) === key;
  const queryText = `${title} ${author}`;
  const { entries } = getReadingListStore(session).getState();
  return (
    entries.find(({ book }) => hasSameKey(book))?.book ??
    catalog?.findMatch(title, author) ??
    (await fetchCustomBookCandidates(session, queryText)).find(hasSameKey) ??
    catalog?.search(queryText, 1)[0] ??
    null
  );
}
