import { mergeReviews } from '../accounts/mergeReviews';
import type { Book } from '../books/book';
import type { Catalog } from '../books/createCatalog';
import { fillBookDetails } from '../books/fillBookDetails';
import { createListEntry } from '../reading-list/createListEntry';
import { LIST_STATUSES, type ListEntry } from '../reading-list/listEntry';
import { deriveProgress } from '../reading-list/progress';
import { forEachInSlices } from '../search/forEachInSlices';
import { createRowResolver, type RowResolver } from './createRowResolver';
import { IMPORT_UPDATED_AT } from './importBooks';
import { type ImportedEntry, MAX_DUPLICATES_PER_BOOK, type RowNotice } from './importedEntry';
import { mergeImportedEntry } from './mergeImportedEntry';
import { mergeListEntries } from './mergeListEntries';

interface ImportContext {
  userId: string;
  now: number;
  catalog: Catalog;
  /** The reader's list, with its tombstones. */
  entriesByBookId: ReadonlyMap<string, ListEntry>;
  /** The reader's answers to `uncertainMatches`: the rows that are their `similarBook`. */
  confirmedLineNumbers?: ReadonlySet<number>;
}

/** A listed book to which the file adds something, or which is listed more than once. */
export interface EntryUpdate {
  importedEntry: ListEntry;
  storedEntry: ListEntry;
  mergedEntry: ListEntry;
  /** Other listed books that are this one. The import merges their entries into it. */
  duplicates: Book[];
}

/** A row that becomes a book of its own, unless the reader confirms that it is `similarBook`. */
export interface UncertainMatch {
  lineNumber: number;
  rowBook: Book;
  similarBook: Book;
}

export interface ImportPlan {
  newEntries: ListEntry[];
  /** Entries for books that the reader removed from the list. They return only on request. */
  restorableEntries: ListEntry[];
  updates: EntryUpdate[];
  /** Listed books to which the file adds nothing. */
  existingCount: number;
  /** Rows that are combined with another row for the same book. */
  duplicateRows: RowNotice[];
  uncertainMatches: UncertainMatch[];
  /** The rows of each book, for `planAnnotations`. */
  bookRows: BookRows[];
}

export interface BookRows {
  book: Book;
  rows: [ImportedEntry, ...ImportedEntry[]];
}

function createRowEntry(row: ImportedEntry, book: Book, { userId, now }: ImportContext): ListEntry {
  const { series, isbns } = fillBookDetails(book, {
    ...book,
    series: row.series,
    isbns: row.isbns,
  });
  const entry = createListEntry(userId, { ...book, series, isbns }, IMPORT_UPDATED_AT, {
    status: row.status,
    isAbandoned: row.isAbandoned,
    // In an Inkgrove export, an empty page count is the reader's own setting.
    totalPages: row.exportedBook ? row.totalPages : (row.totalPages ?? book.totalPages),
    currentPage: row.currentPage,
    percent: row.percent,
    startedAt: row.startedAt,
    finishedAt: row.finishedAt,
    previousReads: row.previousReads.map((read, index) => {
      const rating = row.details.readRatings[index];
      return rating ? { ...read, rating } : read;
    }),
    rereadCount: row.details.rereadCount,
    rating: row.rating,
    review: row.review,
    hasSpoilers: row.hasSpoilers,
    isPrivate: row.isPrivate,
    addedAt: row.addedAt ?? now,
    isImported: true,
  });
  // A row can have a page but no page count, which the catalog then supplies.
  return entry.totalPages === row.totalPages ? entry : { ...entry, ...deriveProgress(entry) };
}

/** Orders two rows for one book, such as two editions: the one that holds more history first. */
function compareDuplicates(first: ImportedEntry, second: ImportedEntry): number {
  const countDetails = ({ review, rating, finishedAt }: ImportedEntry): number =>
    [review, rating, finishedAt].filter((value) => value !== null).length;
  return (
    LIST_STATUSES.indexOf(second.status) - LIST_STATUSES.indexOf(first.status) ||
    countDetails(second) - countDetails(first)
  );
}

/** Neither row is an edit of the other, so two reviews are joined if they fit the limit. */
function combineEntries(entry: ListEntry, other: ListEntry): ListEntry {
  return {
    ...entry,
    ...mergeListEntries(entry, other),
    ...mergeReviews(entry, other),
    book: fillBookDetails(entry.book, other.book),
  };
}

/** Returns one entry for the rows of a book. A review that it cannot hold becomes a row's note. */
function combineRows(
  { book, rows }: BookRows,
  context: ImportContext,
): { importedEntry: ListEntry; bookRows: BookRows; notices: RowNotice[] } {
  const [mainRow, ...otherRows] = rows.sort(compareDuplicates);
  const bookRows: BookRows = { book, rows: [mainRow] };
  const notices: RowNotice[] = [];
  let importedEntry = createRowEntry(mainRow, book, context);
  for (const row of otherRows) {
    importedEntry = combineEntries(importedEntry, createRowEntry(row, book, context));
    const { lineNumber, title, review, notes } = row;
    const isReviewOmitted = review !== null && !importedEntry.review?.includes(review);
    const remark = isReviewOmitted ? '; its review doesn’t fit, so it goes into your journal' : '';
    bookRows.rows.push(isReviewOmitted ? { ...row, notes: [...notes, review] } : row);
    notices.push({ lineNumber, title, reason: `same book as line ${mainRow.lineNumber}${remark}` });
  }
  return { importedEntry, bookRows, notices };
}

async function groupRowsByBook(
  rows: ImportedEntry[],
  { resolveRow, addFileBook }: RowResolver,
  { confirmedLineNumbers }: ImportContext,
): Promise<{ groups: BookRows[]; uncertainMatches: UncertainMatch[] }> {
  const groupsByBookId = new Map<string, BookRows>();
  const uncertainMatches: UncertainMatch[] = [];

  await forEachInSlices(rows, (row) => {
    const { lineNumber } = row;
    const { book: rowBook, similarBook } = resolveRow(row);
    if (similarBook !== null) {
      uncertainMatches.push({ lineNumber, rowBook, similarBook });
    }
    const book = similarBook && confirmedLineNumbers?.has(lineNumber) ? similarBook : rowBook;
    const group = groupsByBookId.get(book.id);
    if (group === undefined) {
      groupsByBookId.set(book.id, { book, rows: [row] });
      addFileBook(book);
    } else {
      group.rows.push(row);
    }
  });
  return { groups: [...groupsByBookId.values()], uncertainMatches };
}

/** Matches each row to a book, and sorts the books by what the import does with them. */
export async function planLibraryImport(
  entries: ImportedEntry[],
  context: ImportContext,
): Promise<ImportPlan> {
  const resolver = await createRowResolver(context.catalog, context.entriesByBookId);
  const { groups, uncertainMatches } = await groupRowsByBook(entries, resolver, context);
  const plan: ImportPlan = {
    newEntries: [],
    restorableEntries: [],
    updates: [],
    existingCount: 0,
    duplicateRows: [],
    uncertainMatches,
    bookRows: [],
  };

  await forEachInSlices(groups, (group) => {
    const { importedEntry, bookRows, notices } = combineRows(group, context);
    plan.bookRows.push(bookRows);
    plan.duplicateRows.push(...notices);

    const storedEntry = context.entriesByBookId.get(group.book.id);
    if (storedEntry === undefined) {
      plan.newEntries.push(importedEntry);
      return;
    }
    const mergedEntry = mergeImportedEntry(storedEntry, importedEntry);
    const duplicates = resolver.duplicatesByBookId.get(storedEntry.bookId) ?? [];
    if (mergedEntry === null && duplicates.length === 0) {
      plan.existingCount += 1;
    } else if (storedEntry.deletedAt === null) {
      plan.updates.push({
        importedEntry,
        storedEntry,
        mergedEntry: mergedEntry ?? storedEntry,
        duplicates: duplicates.slice(0, MAX_DUPLICATES_PER_BOOK),
      });
    } else {
      plan.restorableEntries.push(importedEntry);
    }
  });
  return plan;
}
