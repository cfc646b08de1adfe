import type { JournalContent } from '../journal/journalEntry';
import { formatLocalDate } from '../reading-list/localDates';
import type { Shelf } from '../reading-list/shelf';
import { forEachInSlices } from '../search/forEachInSlices';
import { truncateText } from '../text';
import type { ImportedEntry, RowNotice } from './importedEntry';
import { LibraryRowError } from './importErrors';
import { iterateLibraryRows, type LibraryRow } from './iterateLibraryRows';
import { parseLineCell } from './parseCells';
import { type DateOrder, parseDateText } from './parseDateText';
import { parseLibraryRow } from './parseLibraryRow';
import { listDateTexts } from './parseRowDates';
import { parseJournalCell } from './parseRowMarks';
import { findStandardShelf, proposeShelf } from './shelves';

const MAX_SHELF_NAME_LENGTH = 100;

export interface LibraryParseOptions {
  /** The reader's local date, as YYYY-MM-DD. Defaults to that of the device. */
  today?: string;
  /** The reader's answer to `ambiguousDate`. */
  dateOrder?: DateOrder;
  /** The reader's changes to `customShelves`. */
  shelvesByName?: ReadonlyMap<string, Shelf>;
}

export interface CustomShelf {
  name: string;
  shelf: Shelf;
  rowCount: number;
}

export interface AmbiguousDate extends Record<DateOrder, string> {
  lineNumber: number;
  text: string;
}

export interface LibraryExport {
  entries: ImportedEntry[];
  rejectedRows: RowNotice[];
  /** Rows that are imported without one of their values. */
  adjustedRows: RowNotice[];
  /** The headers of the columns that hold data and are left out. */
  ignoredColumns: string[];
  /** The journal of an Inkgrove export. */
  journalContents: JournalContent[];
  customShelves: CustomShelf[];
  /** Set when the file does not show its date order. Such dates are null until `dateOrder` is given. */
  ambiguousDate: AmbiguousDate | null;
}

interface LibraryParser {
  /** The first pass: one date such as 12/25/2023 settles the order of the whole file. */
  inspectDates: (row: LibraryRow) => void;
  parseRow: (row: LibraryRow) => void;
  getResult: () => LibraryExport;
}

function createLibraryParser(options: LibraryParseOptions): LibraryParser {
  const entries: ImportedEntry[] = [];
  const rejectedRows: RowNotice[] = [];
  const adjustedRows: RowNotice[] = [];
  const journalContents: JournalContent[] = [];
  const ignoredColumns = new Set<string>();
  const today = options.today ?? formatLocalDate(Date.now());
  const customShelvesByName = new Map<string, CustomShelf>();
  const observedOrders = new Set<DateOrder>();
  let ambiguousDate: AmbiguousDate | null = null;

  function getFileDateOrder(): DateOrder | undefined {
    return observedOrders.size === 1 ? [...observedOrders][0] : undefined;
  }

  function inspectDates(row: LibraryRow): void {
    for (const text of listDateTexts(row)) {
      const { day_first, month_first } = parseDateText(text);
      if (day_first === month_first) {
        continue;
      }
      if (day_first === null || month_first === null) {
        observedOrders.add(day_first === null ? 'month_first' : 'day_first');
      } else {
        ambiguousDate ??= { lineNumber: row.lineNumber, text: text.trim(), day_first, month_first };
      }
    }
  }

  function parseRow(row: LibraryRow): void {
    const name = truncateText(
      parseLineCell(row.getCell('shelf')),
      MAX_SHELF_NAME_LENGTH,
    ).toLowerCase();
    const standardShelf = findStandardShelf(name);
    const shelf = standardShelf ?? options.shelvesByName?.get(name) ?? proposeShelf(name);
    row.ignoredColumns.forEach((header) => ignoredColumns.add(header.trim() || 'Unnamed column'));
    try {
      if (row.getCell('journalEntry') !== '') {
        journalContents.push(parseJournalCell(row.getCell('journalEntry')));
        return;
      }
      const dateOrder = getFileDateOrder() ?? options.dateOrder ?? null;
      const { entry, adjustments } = parseLibraryRow(row, { shelf, dateOrder, today });
      entries.push(entry);
      if (adjustments.length > 0) {
        const { lineNumber, title } = entry;
        adjustedRows.push({ lineNumber, title, reason: adjustments.join('; ') });
      }
    } catch (error) {
      if (!(error instanceof LibraryRowError)) {
        throw error;
      }
      rejectedRows.push({
        lineNumber: row.lineNumber,
        title: row.getCell('title').trim(),
        reason: error.message,
      });
      return;
    }
    if (standardShelf === null) {
      customShelvesByName.set(name, {
        name,
        shelf,
        rowCount: (customShelvesByName.get(name)?.rowCount ?? 0) + 1,
      });
    }
  }

  return {
    inspectDates,
    parseRow,
    getResult: () => ({
      entries,
      rejectedRows,
      adjustedRows,
      ignoredColumns: [...ignoredColumns],
      journalContents,
      customShelves: [...customShelvesByName.values()],
      ambiguousDate: getFileDateOrder() === undefined ? ambiguousDate : null,
    }),
  };
}

/** Parses a reading tracker's export. Throws LibraryFileError for an unusable file. */
export function parseLibraryExport(text: string, options: LibraryParseOptions = {}): LibraryExport {
  const rows = [...iterateLibraryRows(text)];
  const parser = createLibraryParser(options);
  rows.forEach(parser.inspectDates);
  rows.forEach(parser.parseRow);
  return parser.getResult();
}

/** `parseLibraryExport` for a screen: it yields to the event loop between rows. */
export async function parseLibraryExportInSlices(
  text: string,
  options: LibraryParseOptions,
): Promise<LibraryExport> {
  const rows: LibraryRow[] = [];
  await forEachInSlices(iterateLibraryRows(text), (row) => rows.push(row));
  const parser = createLibraryParser(options);
  await forEachInSlices(rows, parser.inspectDates);
  await forEachInSlices(rows, parser.parseRow);
  return parser.getResult();
}
