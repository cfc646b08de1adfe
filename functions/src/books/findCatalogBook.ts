import { readFileSync } from 'node:fs';

import { type Book, type Catalog, loadCatalog } from '@inkgrove/domain';

import { CATALOG_PATH } from '../catalogPath';

let catalog: Catalog | undefined;

/** Reads the catalog on first use, so that other functions' cold starts do not pay for it. */
export function getCatalog(): Catalog {
  catalog ??= loadCatalog(readFileSync(CATALOG_PATH));
  return catalog;
}

export function findCatalogBook(bookId: string): Book | null {
  return getCatalog().getBook(bookId);
}
