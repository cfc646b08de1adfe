import {
  type Book,
  bookCoverSchema,
  bookCreatorSchema,
  bookSchema,
  type CustomBook,
  customBookSchema,
  entryCoverSchema,
  getBookStatisticsContract,
  getListEntryId,
  listBookMatchKeys,
  listQueryPrefixes,
  MIN_DIRECT_MATCH_COUNT,
  parseIsbn,
  removeFillerWords,
  searchBooks,
} from '@inkgrove/domain';
import { FieldPath, limit, query, type QueryConstraint, where } from 'firebase/firestore';

import { callFunction } from '@/lib/firebase/callFunction';
import { fetchDocument, fetchDocuments } from '@/lib/firebase/fetchDocuments';
import { getCollection, getDocumentReference } from '@/lib/firebase/references';
import { getErrorReason } from '@/lib/getErrorReason';
import type { Session } from '@/lib/session/Session';
import { removeDeviceCopies } from '@/lib/storage/deviceCopies';

/** The first element of the key of every query for reader-added books. */
export const CUSTOM_BOOK_QUERY_KEY = 'customBook';

const MAX_BOOKS_PER_QUERY = 20;
/** Exceeds the volume count of the longest series. */
const MAX_BOOKS_PER_AUTHOR = 250;
const MAX_SINGLE_TERM_QUERIES = 3;
/** The letters of each word that the tolerant query takes to be typed correctly. */
const TRUSTED_PREFIX_LENGTH = 3;

/** The rules deny reading who published a book from their list, except to that reader. */
async function fetchOwnCreatorId(session: Session, bookId: string): Promise<string | null> {
  const reference = getDocumentReference(session.firebase, 'bookCreators', bookId);
  try {
    return (await fetchDocument(reference, bookCreatorSchema))?.userId ?? null;
  } catch (error) {
    if (getErrorReason(error) === 'permission_denied') {
      return null;
    }
    throw error;
  }
}

/** Returns null for a book that is unpublished, or whose upload is still queued. */
export async function fetchCustomBook(
  session: Session,
  bookId: string,
): Promise<CustomBook | 'hidden' | null> {
  try {
    const record = await fetchDocument(
      getDocumentReference(session.firebase, 'books', bookId),
      customBookSchema,
    );
    return (
      record && {
        ...record,
        createdBy: record.createdBy ?? (await fetchOwnCreatorId(session, bookId)),
      }
    );
  } catch (error) {
    if (getErrorReason(error) === 'permission_denied') {
      removeDeviceCopies(session, bookId);
      return 'hidden';
    }
    throw error;
  }
}

export async function fetchCoverBase64(session: Session, bookId: string): Promise<string | null> {
  const reference = getDocumentReference(session.firebase, 'bookCovers', bookId);
  return (await fetchDocument(reference, bookCoverSchema))?.jpegBase64 ?? null;
}

/** Returns null while the photo with `coverId` is still queued on another device. */
export async function fetchEntryCoverBase64(
  session: Session,
  bookId: string,
  coverId: string,
): Promise<string | null> {
  const entryId = getListEntryId(session.uid, bookId);
  const reference = getDocumentReference(session.firebase, 'entryCovers', entryId);
  const cover = await fetchDocument(reference, entryCoverSchema);
  return cover?.coverId === coverId ? cover.jpegBase64 : null;
}

export async function fetchUsualPageCount(
  session: Session,
  bookId: string,
): Promise<number | null> {
  const statistics = await callFunction(session.firebase, getBookStatisticsContract, { bookId });
  return statistics.usualPageCount;
}

function fetchVisibleBooks(
  session: Session,
  filters: QueryConstraint[],
  maxCount = MAX_BOOKS_PER_QUERY,
): Promise<Book[]> {
  const books = getCollection(session.firebase, 'books');
  return fetchDocuments(
    query(books, where('hidden', '==', false), ...filters, limit(maxCount)),
    bookSchema,
  );
}

function fetchBooksByPrefixes(
  session: Session,
  prefixes: string[],
  maxCount?: number,
): Promise<Book[]> {
  return fetchVisibleBooks(
    session,
    prefixes.map((prefix) => where(new FieldPath('searchPrefixes', prefix), '==', true)),
    maxCount,
  );
}

async function fetchBooksByMatchKeys(session: Session, matchKeys: string[]): Promise<Book[]> {
  return matchKeys.length === 0
    ? []
    : fetchVisibleBooks(session, [where('matchKeys', 'array-contains-any', matchKeys)]);
}

/** Returns the reader-added books that may be `book`, for `compareBooks` to confirm. */
export function fetchMatchCandidates(session: Session, book: Book): Promise<Book[]> {
  return fetchBooksByMatchKeys(session, listBookMatchKeys(book));
}

/** Returns the reader-added books that have every word of `authorQuery`. Tolerates no typo. */
export async function fetchAuthorCandidates(
  session: Session,
  authorQuery: string,
): Promise<Book[]> {
  const prefixes = listQueryPrefixes(authorQuery);
  return prefixes.length === 0 ? [] : fetchBooksByPrefixes(session, prefixes, MAX_BOOKS_PER_AUTHOR);
}

/** A typo is either late in its word, or leaves one of the other words whole. */
function listTolerantQueries(prefixes: string[]): string[][] {
  const shortPrefixes = prefixes.map((prefix) =>
    Array.from(prefix).slice(0, TRUSTED_PREFIX_LENGTH).join(''),
  );
  const longestPrefixes = [...prefixes]
    .sort((first, second) => second.length - first.length)
    .slice(0, prefixes.length > 1 ? MAX_SINGLE_TERM_QUERIES : 0);
  return [[...new Set(shortPrefixes)], ...longestPrefixes.map((prefix) => [prefix])];
}

/**
 * Searches reader-added books. Firestore matches only exact prefixes, so when those find little,
 * looser queries fetch candidates and the device applies the catalog's tolerance for typos.
 */
export async function searchCustomBooks(session: Session, queryText: string): Promise<Book[]> {
  const isbn = parseIsbn(queryText);
  if (isbn !== null) {
    return fetchBooksByMatchKeys(session, [isbn]);
  }
  const prefixes = listQueryPrefixes(removeFillerWords(queryText));
  if (prefixes.length === 0) {
    return [];
  }
  const exactMatches = await fetchBooksByPrefixes(session, prefixes);
  if (exactMatches.length >= MIN_DIRECT_MATCH_COUNT) {
    return exactMatches;
  }
  const candidates = await Promise.all(
    listTolerantQueries(prefixes).map((filters) => fetchBooksByPrefixes(session, filters)),
  );
  const books = [...exactMatches, ...searchBooks(candidates.flat(), queryText)];
  return [...new Map(books.map((book) => [book.id, book])).values()];
}
