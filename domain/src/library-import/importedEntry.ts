import type { Book } from '../books/book';
import { LIST_STATUS_LABELS, LIST_STATUSES, type ListEntry } from '../reading-list/listEntry';

export const MAX_IMPORT_FILE_MEGABYTES = 20;
export const MAX_IMPORT_FILE_BYTES = MAX_IMPORT_FILE_MEGABYTES * 1024 * 1024;

export const SHELVES = [...LIST_STATUSES, 'abandoned'] as const;
/** A status, or Reading with `isAbandoned`. */
export type Shelf = (typeof SHELVES)[number];

export const SHELF_LABELS: Record<Shelf, string> = {
  ...LIST_STATUS_LABELS,
  abandoned: 'Did not finish',
};

export type ShelfFields = Pick<ListEntry, 'status' | 'isAbandoned'>;

export interface ImportedEntry
  extends
    ShelfFields,
    Pick<Book, 'title' | 'author' | 'year'>,
    Pick<
      ListEntry,
      | 'totalPages'
      | 'currentPage'
      | 'percent'
      | 'startedAt'
      | 'finishedAt'
      | 'previousReads'
      | 'rating'
      | 'review'
      | 'hasSpoilers'
    > {
  lineNumber: number;
  addedAt: number | null;
  /** Set when the title is only the name of a series and the row is not its first volume. */
  volumeNumber: string | null;
  /** Set by an Inkgrove export, which identifies each book. */
  exportedBook: Book | null;
}

export interface RejectedRow {
  lineNumber: number;
  title: string;
  /** In the reader's words, such as "title missing". */
  reason: string;
}

export function getShelf({ status, isAbandoned }: ShelfFields): Shelf {
  return isAbandoned ? 'abandoned' : status;
}

export function getShelfFields(shelf: Shelf): ShelfFields {
  return shelf === 'abandoned'
    ? { status: 'reading', isAbandoned: true }
    : { status: shelf, isAbandoned: false };
}
