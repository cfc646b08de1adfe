import { randomUUID } from 'node:crypto';

import {
  type Book,
  type CreateCustomBookRequest,
  createBookId,
  createListEntry,
  formatLocalDate,
  type ListEntry,
} from '@inkgrove/domain';

import { createUniqueId } from './ids';

export function buildBook(overrides: Partial<Book> = {}): Book {
  return {
    id: randomUUID(),
    source: 'catalog',
    title: 'The Salt Orchard',
    author: 'Mara Ellison',
    year: 2019,
    genre: 'literary-fiction',
    totalPages: 300,
    hasCover: false,
    coverVersion: 0,
    series: null,
    isbns: [],
    ...overrides,
  };
}

/** Returns a book as an import stores it, with a unique title by default. */
export function buildImportedBook(overrides: Partial<Book> = {}): Book {
  const { title = createUniqueId('Harbour '), author = 'Ana Reyes' } = overrides;
  return buildBook({
    id: createBookId(title, author),
    source: 'imported',
    title,
    author,
    ...overrides,
  });
}

export function buildCustomBookRequest(
  overrides: Partial<CreateCustomBookRequest> = {},
): CreateCustomBookRequest {
  return {
    bookId: randomUUID(),
    title: createUniqueId('Zine'),
    author: 'Mara Ellison',
    year: 2019,
    totalPages: 120,
    cover: null,
    ...overrides,
  };
}

/** Returns a valid entry as the server would send it, for a unique book of 300 pages by default. */
export function buildListEntry(overrides: Partial<ListEntry> & { userId: string }): ListEntry {
  const now = Date.now();
  const entry = createListEntry(overrides.userId, overrides.book ?? buildBook(), now, overrides);
  return { ...entry, syncedAt: now, ...overrides };
}

export function buildStartedFields(): Partial<ListEntry> {
  return { status: 'reading', startedAt: formatLocalDate(Date.now()), finishedAt: null };
}

export function buildFinishedFields(): Partial<ListEntry> {
  return { status: 'read', percent: 100, finishedAt: formatLocalDate(Date.now()) };
}
