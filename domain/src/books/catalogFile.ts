import { z } from 'zod';

import type { Book } from './book';
import { type Genre, GENRE_LABELS } from './genres';

const FORMAT_VERSION = 1;

export interface CatalogRecord {
  book: Book;
  /** The series with the book's position in it, such as "Discworld #4". */
  series: string | null;
  /** Original-language and regional titles. */
  alternateTitles: string[];
  /** Other spellings of the author's name. */
  alternateAuthors: string[];
}

type CatalogRow = [
  id: string,
  title: string,
  author: string,
  year: number | null,
  genre: Genre | null,
  totalPages: number | null,
  series: string | null,
  alternateTitles: string[],
  alternateAuthors: string[],
];

// A zod tuple per row would block the screen for seconds on a large catalog.
function isCatalogRow(row: unknown): row is CatalogRow {
  if (!Array.isArray(row)) return false;
  const cells: unknown[] = row;
  return (
    typeof cells[0] === 'string' &&
    typeof cells[1] === 'string' &&
    typeof cells[2] === 'string' &&
    (cells[3] === null || typeof cells[3] === 'number') &&
    (cells[4] === null || (typeof cells[4] === 'string' && cells[4] in GENRE_LABELS)) &&
    (cells[5] === null || typeof cells[5] === 'number') &&
    (cells[6] === null || typeof cells[6] === 'string') &&
    Array.isArray(cells[7]) &&
    Array.isArray(cells[8])
  );
}

const catalogFileSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  rows: z.custom<CatalogRow[]>(
    (rows) => Array.isArray(rows) && rows.every(isCatalogRow),
    'rows must be an array of catalog rows',
  ),
});

/** Returns the text of catalog.inkdata. */
export function serializeCatalog(records: CatalogRecord[]): string {
  const rows = records.map(({ book, series, alternateTitles, alternateAuthors }): CatalogRow => [
    book.id,
    book.title,
    book.author,
    book.year,
    book.genre,
    book.totalPages,
    series,
    alternateTitles,
    alternateAuthors,
  ]);
  return JSON.stringify({ formatVersion: FORMAT_VERSION, rows });
}

/** Parses the text of catalog.inkdata into its records, best-known book first. */
export function parseCatalog(text: string): CatalogRecord[] {
  return catalogFileSchema.parse(JSON.parse(text)).rows.map((row) => ({
    book: {
      id: row[0],
      source: 'catalog',
      title: row[1],
      author: row[2],
      year: row[3],
      genre: row[4],
      totalPages: row[5],
      hasCover: false,
    },
    series: row[6],
    alternateTitles: row[7],
    alternateAuthors: row[8],
  }));
}
