import {
  type Book,
  type BookCover,
  bookDetailsSchema,
  bookSchema,
  compareBooks,
  containsSlur,
  createBookId,
  customBookSchema,
  DAY_MS,
  getListEntryId,
  isHiddenBook,
  listBookMatchKeys,
  MAX_CUSTOM_BOOKS_PER_DAY,
} from '@inkgrove/domain';

import { firestore } from '../lib/admin';
import { createError } from '../lib/createError';
import { getCollection, readDocuments } from '../lib/documents';
import { parseListEntry } from '../lib/parseListEntry';
import { type RateLimit, requireWithinRateLimit } from '../lib/rateLimits';
import { requireNotSuspended, requireUser } from '../lib/users';
import {
  createBookRecord,
  createMergedFields,
  getBookReference,
  getCoverReference,
  getCreatorReference,
} from './bookRecords';
import { getCatalog } from './findCatalogBook';
import { moveEntry } from './moveEntry';
import { requireBook, resolveBook } from './resolveBook';

const MAX_MATCH_CANDIDATES = 20;
/** Format version 1 gave a typed book a random id, which cannot equal a derived one. */
const RANDOM_BOOK_ID = /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[\da-f]{4}-[\da-f]{12}$/;

const CUSTOM_BOOK_RATE_LIMIT: RateLimit = {
  name: 'createCustomBook',
  maxCount: MAX_CUSTOM_BOOKS_PER_DAY,
  windowMs: DAY_MS,
  reason: 'custom_book_limit',
};

/** A client chooses `book.id`, so it is used only when it cannot belong to another book. */
function selectRecordId({ id, title, author }: Book): string {
  return RANDOM_BOOK_ID.test(id) ? id : createBookId(title, author);
}

/** Applies the text rules of a typed book to one that may come from an import. */
function requirePublishableBook(book: Book): Book {
  const result = bookDetailsSchema.omit({ year: true }).safeParse(book);
  if (!result.success) {
    const hasSlur = containsSlur(`${book.title}\n${book.author}\n${book.series?.name ?? ''}`);
    throw createError(
      'invalid-argument',
      hasSlur ? 'contains_slur' : 'invalid_request',
      `book ${book.id} cannot be published: ${result.error.message}`,
    );
  }
  return { ...book, ...result.data };
}

/** Includes hidden records, so that another spelling does not publish a hidden book again. */
async function findSameBookId(book: Book): Promise<string | null> {
  const catalogMatch = getCatalog().matchBook(book);
  if (catalogMatch?.similarity === 'same') {
    return catalogMatch.item.id;
  }
  const matchKeys = listBookMatchKeys(book);
  if (matchKeys.length === 0) {
    return null;
  }
  const query = getCollection('books')
    .where('matchKeys', 'array-contains-any', matchKeys)
    .limit(MAX_MATCH_CANDIDATES);
  const candidates = await readDocuments(query, customBookSchema);
  // A reader supplied the record's ISBNs, so they are no proof that two titles are one book.
  const isSameBook = (record: Book): boolean =>
    compareBooks({ ...record, isbns: [] }, book) === 'same';
  return candidates.find(isSameBook)?.id ?? null;
}

/**
 * Returns the shared book that `book` describes, and creates its record unless one exists. When
 * that book has another id, the id of `book` becomes a pointer to it.
 */
export async function insertBook(
  uid: string,
  book: Book,
  cover: BookCover | null,
  { isCreatorPublic = false } = {},
): Promise<Book> {
  const recordId = selectRecordId(book);
  const sameBookId = await findSameBookId(book);

  return firestore.runTransaction(async (transaction) => {
    const user = await requireUser(uid, transaction);
    if ((await resolveBook(recordId, transaction)) !== null) {
      return requireBook(recordId, transaction);
    }
    if (sameBookId !== null) {
      const sameBook = await requireBook(sameBookId, transaction);
      transaction.create(getBookReference(recordId), {
        ...createBookRecord(sameBook, null),
        ...createMergedFields(sameBook.id),
      });
      return sameBook;
    }
    requireNotSuspended(user);
    const newBook = bookSchema.parse({
      ...requirePublishableBook(book),
      id: recordId,
      source: 'custom',
      hasCover: cover !== null,
      coverVersion: 0,
    });
    const counter = await requireWithinRateLimit(transaction, CUSTOM_BOOK_RATE_LIMIT, uid);

    counter.increment();
    transaction.create(
      getBookReference(recordId),
      createBookRecord(newBook, isCreatorPublic ? uid : null),
    );
    if (!isCreatorPublic) {
      transaction.set(getCreatorReference(recordId), { userId: uid });
    }
    if (cover !== null) {
      transaction.set(getCoverReference(recordId), cover);
    }
    return newBook;
  });
}

/**
 * Returns the book to use in public for `bookId`, whose id can differ. A book that exists only in
 * the caller's list is published from their entry, or from `unsyncedBook` while that is in transit.
 */
export async function publishBook(uid: string, bookId: string, unsyncedBook?: Book): Promise<Book> {
  if ((await resolveBook(bookId)) !== null) {
    return requireBook(bookId);
  }
  const entryId = getListEntryId(uid, bookId);
  const entry = parseListEntry(await getCollection('listEntries').doc(entryId).get());
  const listedBook = entry?.book ?? unsyncedBook;
  if (listedBook === undefined || isHiddenBook(listedBook)) {
    throw createError('not-found', 'book_not_found', `book ${bookId} is unknown or hidden`);
  }
  const book = await insertBook(uid, listedBook, null);
  if (book.id !== bookId) {
    await moveEntry(entryId, book);
  }
  return book;
}
