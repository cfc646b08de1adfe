import type { ListEntry } from '../reading-list/listEntry';
import { searchListEntries } from '../reading-list/searchListEntries';
import type { Book } from './book';
import { compareBooks } from './compareBooks';
import { listAuthorQueries } from './relatedBooks';

/** Returns the entry that lists `book` under another spelling, and so under another id. */
export function findRespelledEntry(entries: readonly ListEntry[], book: Book): ListEntry | null {
  const otherEntries = entries.filter(
    (entry) =>
      entry.bookId !== book.id && (book.source !== 'catalog' || entry.book.source !== 'catalog'),
  );
  // Narrowed by the author's names first, because comparing every entry is slow in a large list.
  const candidates = listAuthorQueries(book.author)
    .flatMap((query) => query.split(' '))
    .flatMap((word) => searchListEntries(otherEntries, word));
  return candidates.find((entry) => compareBooks(entry.book, book) === 'same') ?? null;
}
