import { z } from 'zod';

import { buildSearchIndex } from '../search/buildSearchIndex';
import type { IndexFormat } from '../search/IndexFormat';
import { openSearchIndex } from '../search/openSearchIndex';
import { type Book, bookSchema } from './book';
import { type BookDescription, listIdentityKeys, parseBookIdentity } from './compareBooks';
import { GENRES } from './genres';
import { listBookSearchFields, listBookSearchKeys } from './searchBookIndex';

export interface CatalogRecord {
  book: Book;
  /** Original-language and regional titles. */
  alternateTitles: string[];
  /** Other spellings of the author's name. */
  alternateAuthors: string[];
}

export interface RankedRecord extends CatalogRecord {
  /** 0 for the best-known book. */
  rank: number;
}

const { shape } = bookSchema;
const rowSchema = z.tuple([
  z.number(),
  shape.id,
  shape.title,
  shape.author,
  shape.year,
  shape.genre,
  shape.totalPages,
  shape.series,
  shape.isbns,
  z.array(z.string()),
  z.array(z.string()),
]);

function toRow(record: RankedRecord): z.infer<typeof rowSchema> {
  const { id, title, author, year, genre, totalPages, series, isbns } = record.book;
  const { rank, alternateTitles, alternateAuthors } = record;
  return [
    rank,
    id,
    title,
    author,
    year,
    genre,
    totalPages,
    series,
    isbns,
    alternateTitles,
    alternateAuthors,
  ];
}

function parseRow(row: unknown): RankedRecord {
  const [
    rank,
    id,
    title,
    author,
    year,
    genre,
    totalPages,
    series,
    isbns,
    alternateTitles,
    alternateAuthors,
  ] = rowSchema.parse(row);
  return {
    rank,
    book: {
      id,
      source: 'catalog',
      title,
      author,
      year,
      genre,
      totalPages,
      hasCover: false,
      coverVersion: 0,
      series,
      isbns,
    },
    alternateTitles,
    alternateAuthors,
  };
}

/** Lists the book under each of its titles and each spelling of its author. */
export function listRecordDescriptions(record: CatalogRecord): BookDescription[] {
  const { book, alternateTitles, alternateAuthors } = record;
  return [book.title, ...alternateTitles].flatMap((title) =>
    [book.author, ...alternateAuthors].map((author) => ({ ...book, title, author })),
  );
}

function listRecordKeys(record: CatalogRecord): string[] {
  const matchKeys = listRecordDescriptions(record).map(parseBookIdentity).flatMap(listIdentityKeys);
  return [...new Set([record.book.id, ...matchKeys, ...listBookSearchKeys(record)])];
}

export const CATALOG_FORMAT: IndexFormat<RankedRecord, 'genre'> = {
  name: 'catalog 2',
  toRow,
  parseRow,
  getSearchFields: listBookSearchFields,
  getKeys: listRecordKeys,
  columns: { genre: ({ book }) => GENRES.findIndex((genre) => genre === book.genre) },
};

/** Returns the bytes of catalog.inkdata. The order of `records` is their search rank. */
export function serializeCatalog(records: CatalogRecord[]): Uint8Array {
  return buildSearchIndex(
    records.map((record, rank) => ({ ...record, rank })),
    CATALOG_FORMAT,
  );
}

/** Reads every record of catalog.inkdata, for scripts. The app and the functions use `loadCatalog`. */
export function parseCatalog(bytes: Uint8Array): RankedRecord[] {
  const index = openSearchIndex(bytes, CATALOG_FORMAT);
  return Array.from({ length: index.itemCount }, (_, itemIndex) => index.getItem(itemIndex));
}
