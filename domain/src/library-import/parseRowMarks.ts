import Papa from 'papaparse';
import { z } from 'zod';

import { type JournalContent, journalContentSchema } from '../journal/journalEntry';
import { cleanText } from '../moderation/cleanText';
import {
  type BookMarks,
  bookMarksDocumentSchema,
  MAX_TAG_LENGTH,
  MAX_TAGS_PER_BOOK,
} from '../reading-list/bookMarks';
import { reviewSchema } from '../reading-list/listEntry';
import type { Shelf } from '../reading-list/shelf';
import { countSchema, type Schema } from '../schemas';
import { type ImportedEntry, MAX_REREAD_COUNT } from './importedEntry';
import { LibraryRowError } from './importErrors';
import type { LibraryRow } from './iterateLibraryRows';
import { convertReviewHtml, parseFlagCell, parseLineCell, splitText } from './parseCells';
import { findStandardShelf } from './shelves';
import { unescapeSpreadsheetText } from './spreadsheetText';

/** The first match decides, so that "Audio CD" and "Kindle Edition" are not print. */
const FORMAT_PATTERNS: [BookMarks['format'], RegExp][] = [
  ['audio', /audi(o|ble)|\bcd\b|mp3|cassette|hörbuch/i],
  ['ebook', /e-?book|kindle|digital|nook|kobo|epub|pdf/i],
  [
    'print',
    /print|paper|hard|binding|board|leather|bound|softcover|broch|poche|tapa|capa|taschen|gebunden/i,
  ],
];

/** What an Inkgrove export holds beside its readable columns, as JSON. */
export const exportDetailsSchema = z.object({
  marks: bookMarksDocumentSchema
    .pick({ totalMinutes: true, listenedMinutes: true, isPaused: true, upNextRank: true })
    .partial()
    .default({}),
  rereadCount: countSchema.max(MAX_REREAD_COUNT).default(0),
  /** One for each earlier read. */
  readRatings: z.array(reviewSchema.shape.rating).default([]),
});
export type ExportDetails = z.infer<typeof exportDetailsSchema>;

type RowMarks = Pick<ImportedEntry, 'tags' | 'format' | 'isOwned' | 'notes' | 'details'>;

function parseJsonCell<Value>(cell: string, schema: Schema<Value>): Value {
  try {
    return schema.parse(JSON.parse(cell));
  } catch (cause) {
    throw new LibraryRowError('the Inkgrove columns were changed; empty them for this row', {
      cause,
    });
  }
}

export function parseJournalCell(cell: string): JournalContent {
  return parseJsonCell(cell, journalContentSchema);
}

/** Goodreads repeats the status among the shelves. A shelf that the reader named is a tag too. */
function parseExternalTags({ getCell }: LibraryRow, shelf: Shelf): string[] {
  const shelfName = parseLineCell(getCell('shelf'));
  const isStatus = (name: string): boolean =>
    findStandardShelf(name) !== null ||
    (name === shelfName && (shelf === 'abandoned' || name === 'paused'));
  return getCell('tags')
    .split(',', 2 * MAX_TAGS_PER_BOOK)
    .map(parseLineCell)
    .filter((name) => !isStatus(name));
}

/** A tag can hold a comma, so the cell is itself a line of CSV. */
function parseOwnTags({ getCell }: LibraryRow): string[] {
  const { data } = Papa.parse<string[]>(unescapeSpreadsheetText(getCell('tags').trim()), {
    delimiter: ',',
  });
  return data.flat().map((name) => name.trim());
}

export function parseRowMarks(
  row: LibraryRow,
  shelf: Shelf,
  isOwnExport: boolean,
): { marks: RowMarks; adjustments: string[] } {
  const { getCell } = row;
  const names = (isOwnExport ? parseOwnTags(row) : parseExternalTags(row, shelf)).filter(Boolean);
  const tags = names.map((name) => (splitText(name, MAX_TAG_LENGTH)[0] ?? '').trim());
  const details = parseJsonCell(getCell('details').trim() || '{}', exportDetailsSchema);
  const isPaused = /paused|on.hold/i.test(getCell('shelf')) && shelf === 'reading';
  const formatName = getCell('format').normalize('NFKC');
  const marks = {
    tags: [...new Set(tags)],
    format: FORMAT_PATTERNS.find(([, pattern]) => pattern.test(formatName))?.[0] ?? null,
    isOwned: parseFlagCell(getCell('isOwned')),
    notes: [convertReviewHtml(getCell('notes')), cleanText(getCell('comment'))].filter(Boolean),
    details: isPaused ? { ...details, marks: { ...details.marks, isPaused } } : details,
  };
  const isShortened = names.some(({ length }) => length > MAX_TAG_LENGTH);
  return {
    marks,
    adjustments: isShortened ? [`a tag is shortened to ${MAX_TAG_LENGTH} characters`] : [],
  };
}
