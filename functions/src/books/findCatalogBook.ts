import { readFileSync } from 'node:fs';
import path from 'node:path';

import { type Book, parseCatalog } from '@inkgrove/domain';

let booksById: Map<string, Book> | undefined;

/** The build copies the catalog beside the bundle. */
function readCatalogBooks(): Map<string, Book> {
  const text = readFileSync(path.join(__dirname, 'catalog.inkdata'), 'utf8');
  return new Map(parseCatalog(text).map(({ book }) => [book.id, book]));
}

/** Reads the catalog on first use, so that other functions' cold starts do not pay for it. */
export function findCatalogBook(bookId: string): Book | null {
  booksById ??= readCatalogBooks();
  return booksById.get(bookId) ?? null;
}
