import { type Book, MAX_TITLE_LENGTH } from '../books/book';
import { createBookId } from '../books/createBookId';
import type { Catalog } from '../books/createCatalog';
import { createListEntry } from '../reading-list/createListEntry';
import { LIST_STATUSES, type ListEntry } from '../reading-list/listEntry';
import { forEachInSlices } from '../search/forEachInSlices';
import type { ImportedEntry, RejectedRow } from './importedEntry';

/** Older than any edit, so the rules let an import create an entry but never overwrite an edited one. */
const IMPORT_UPDATED_AT = 0;

interface ImportContext {
  userId: string;
  now: number;
  catalog: Catalog;
  /** The reader's list, with its tombstones. */
  entriesByBookId: ReadonlyMap<string, ListEntry>;
}

export interface ImportPlan {
  newEntries: ListEntry[];
  /** Entries for books that the reader removed from the list. They return only on request. */
  restorableEntries: ListEntry[];
  /** Books that are on the list already; the import leaves them unchanged. */
  existingCount: number;
  duplicateRows: RejectedRow[];
}

function formatVolumeTitle({ title, volumeNumber }: ImportedEntry): string {
  const suffix = volumeNumber === null ? '' : `, Volume ${volumeNumber}`;
  return (title + suffix).slice(-MAX_TITLE_LENGTH);
}

function resolveBook(entry: ImportedEntry, catalog: Catalog): Book {
  const { author, year, totalPages } = entry;
  const title = formatVolumeTitle(entry);
  return (
    entry.exportedBook ??
    catalog.findMatch(title, author) ?? {
      id: createBookId(title, author),
      source: 'imported',
      title,
      author,
      year,
      genre: null,
      totalPages,
      hasCover: false,
    }
  );
}

function createImportedListEntry(
  entry: ImportedEntry,
  book: Book,
  { userId, now }: ImportContext,
): ListEntry {
  return createListEntry(userId, book, IMPORT_UPDATED_AT, {
    status: entry.status,
    isAbandoned: entry.isAbandoned,
    // In an Inkgrove export, an empty page count is the reader's own setting.
    totalPages: entry.exportedBook ? entry.totalPages : (entry.totalPages ?? book.totalPages),
    currentPage: entry.currentPage,
    percent: entry.percent,
    startedAt: entry.startedAt,
    finishedAt: entry.finishedAt,
    previousReads: entry.previousReads,
    rating: entry.rating,
    review: entry.review,
    hasSpoilers: entry.hasSpoilers,
    addedAt: entry.addedAt ?? now,
    isImported: true,
  });
}

/** The result is 1 ms newer than `tombstone`, so any later edit still wins. */
function replaceTombstone(tombstone: ListEntry, entry: ListEntry): ListEntry {
  return {
    ...entry,
    updatedAt: tombstone.updatedAt + 1,
    isImportedAsRead: entry.isImportedAsRead || tombstone.isImportedAsRead,
  };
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

/** Matches each row to a book, and sorts the rows by what the import does with them. */
export async function planLibraryImport(
  entries: ImportedEntry[],
  context: ImportContext,
): Promise<ImportPlan> {
  const plan: ImportPlan = {
    newEntries: [],
    restorableEntries: [],
    existingCount: 0,
    duplicateRows: [],
  };
  const rowsByBookId = new Map<string, { entry: ImportedEntry; book: Book }>();

  await forEachInSlices(entries, (entry) => {
    const book = resolveBook(entry, context.catalog);
    const earlierEntry = rowsByBookId.get(book.id)?.entry;
    if (earlierEntry === undefined) {
      rowsByBookId.set(book.id, { entry, book });
      return;
    }
    const [kept, { lineNumber, title }] =
      compareDuplicates(earlierEntry, entry) <= 0 ? [earlierEntry, entry] : [entry, earlierEntry];
    rowsByBookId.set(book.id, { entry: kept, book });
    plan.duplicateRows.push({ lineNumber, title, reason: `same book as line ${kept.lineNumber}` });
  });

  await forEachInSlices(rowsByBookId.values(), ({ entry, book }) => {
    const storedEntry = context.entriesByBookId.get(book.id);
    if (storedEntry === undefined) {
      plan.newEntries.push(createImportedListEntry(entry, book, context));
    } else if (storedEntry.deletedAt === null) {
      plan.existingCount += 1;
    } else {
      plan.restorableEntries.push(
        replaceTombstone(storedEntry, createImportedListEntry(entry, book, context)),
      );
    }
  });
  return plan;
}
