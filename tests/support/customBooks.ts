import {
  type Book,
  type CreateCustomBookRequest,
  customBookSchema,
  moderationActionSchema,
} from '@inkgrove/domain';

import { readDocuments } from '../../functions/src/lib/documents';
import { adminFirestore, readFields } from './admin';
import { createTestUser, type TestUser } from './createTestUser';
import { buildCustomBookRequest, buildImportedBook } from './factories';
import { createTestListEntry } from './listEntries';

/** Creates a custom book as a new user, and returns its request. */
export async function createTestCustomBook(overrides: Partial<CreateCustomBookRequest> = {}) {
  const request = buildCustomBookRequest(overrides);
  await (await createTestUser()).callFunction('createCustomBook', request);
  return request;
}

/** Adds a book by hand as `user`: publishes it under its derived id, and lists it. */
export async function addTypedBook(
  user: TestUser,
  { cover = null, ...overrides }: Partial<Book & Pick<CreateCustomBookRequest, 'cover'>> = {},
) {
  const book = buildImportedBook({
    source: 'custom',
    genre: null,
    hasCover: !!cover,
    ...overrides,
  });
  await user.callFunction('createCustomBook', { ...book, bookId: book.id, cover });
  await createTestListEntry(user, { book });
  return book;
}

export async function readBookRecord(bookId: string) {
  const fields = await readFields(`books/${bookId}`);
  return fields && customBookSchema.parse({ ...fields, id: bookId });
}

/** Returns what the moderation history holds about the book. */
export function readBookActions(bookId: string) {
  const actions = adminFirestore.collection('moderationActions');
  return readDocuments(
    actions.where('moderationCase.id', '==', `book_${bookId}`),
    moderationActionSchema,
  );
}
