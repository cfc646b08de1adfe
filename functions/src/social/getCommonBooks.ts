import { type Book, getCommonBooksContract } from '@inkgrove/domain';
import type { Query } from 'firebase-admin/firestore';

import { createCallable } from '../lib/createCallable';
import { countDocuments } from '../lib/documents';
import { parseListEntry } from '../lib/parseListEntry';
import { splitInFilterValues } from '../lib/splitInFilterValues';
import { findListOwner, querySharedEntries } from '../reviews/sharedEntries';

const MAX_SHOWN_BOOKS = 20;

async function listFirstBooks(queries: Query[]): Promise<Book[]> {
  const books: Book[] = [];
  for (const query of queries) {
    const { docs } = await query.limit(MAX_SHOWN_BOOKS - books.length).get();
    books.push(...docs.flatMap((document) => parseListEntry(document)?.book ?? []));
    if (books.length === MAX_SHOWN_BOOKS) {
      break;
    }
  }
  return books;
}

/** Counting costs one read for 30 of `bookIds`. A list that the caller may not read has no books. */
export const getCommonBooks = createCallable(
  getCommonBooksContract,
  async ({ ownerId, bookIds }, uid) => {
    if ((await findListOwner(ownerId, uid)) === null) {
      return { count: 0, books: [] };
    }
    const queries = splitInFilterValues(bookIds).map((ids) =>
      querySharedEntries(ownerId).where('bookId', 'in', ids),
    );
    const counts = await Promise.all(queries.map((query) => countDocuments(query)));
    return {
      count: counts.reduce((sum, count) => sum + count, 0),
      books: await listFirstBooks(queries.filter((_, index) => counts[index] !== 0)),
    };
  },
);
