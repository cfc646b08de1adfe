import {
  type Book,
  bookCoverSchema,
  bookSchema,
  type CustomBook,
  customBookSchema,
  listQueryPrefixes,
} from '@inkgrove/domain';
import { FieldPath, limit, query, where } from 'firebase/firestore';

import { fetchDocument, fetchDocuments } from '@/lib/firebase/fetchDocuments';
import { getCollection, getDocumentReference } from '@/lib/firebase/references';
import { getErrorReason } from '@/lib/getErrorReason';
import type { Session } from '@/lib/session/Session';

const MAX_CUSTOM_BOOK_RESULTS = 10;

/** Returns null for a book that does not exist, or whose upload is still queued. */
export async function fetchCustomBook(
  session: Session,
  bookId: string,
): Promise<CustomBook | 'hidden' | null> {
  try {
    return await fetchDocument(
      getDocumentReference(session.firebase, 'books', bookId),
      customBookSchema,
    );
  } catch (error) {
    if (getErrorReason(error) === 'permission_denied') {
      return 'hidden';
    }
    throw error;
  }
}

export async function fetchCoverBase64(session: Session, bookId: string): Promise<string | null> {
  const reference = getDocumentReference(session.firebase, 'bookCovers', bookId);
  return (await fetchDocument(reference, bookCoverSchema))?.jpegBase64 ?? null;
}

/** Returns visible custom books that have a word starting with each term of `queryText`. */
export function searchCustomBooks(session: Session, queryText: string): Promise<Book[]> {
  const prefixFilters = listQueryPrefixes(queryText).map((prefix) =>
    where(new FieldPath('searchPrefixes', prefix), '==', true),
  );
  return fetchDocuments(
    query(
      getCollection(session.firebase, 'books'),
      where('hidden', '==', false),
      ...prefixFilters,
      limit(MAX_CUSTOM_BOOK_RESULTS),
    ),
    bookSchema,
  );
}
