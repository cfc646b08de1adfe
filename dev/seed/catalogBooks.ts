import { readFileSync } from 'node:fs';
import path from 'node:path';

import { type Book, parseCatalog } from '@inkgrove/domain';

const CATALOG_PATH = path.join(__dirname, '../../assets/generated/catalog.inkdata');

let catalogBooks: Book[] | undefined;

/** Returns the books of the built catalog, best known first. */
export function listCatalogBooks(): Book[] {
  catalogBooks ??= parseCatalog(readFileSync(CATALOG_PATH)).map(({ book }) => book);
  return catalogBooks;
}

export function getCatalogBook(title: string): Book {
  const book = listCatalogBooks().find((candidate) => candidate.title === title);
  if (book === undefined) {
    throw new Error(`the catalog has no book with title "${title}"`);
  }
  return book;
}
