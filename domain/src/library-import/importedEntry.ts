import type { Book } from '../books/book';
import type { BookMarks } from '../reading-list/bookMarks';
import type { ListEntry } from '../reading-list/listEntry';
import type { ExportDetails } from './parseRowMarks';

export const MAX_IMPORT_FILE_MEGABYTES = 20;
export const MAX_IMPORT_FILE_BYTES = MAX_IMPORT_FILE_MEGABYTES * 1024 * 1024;
/** The entries that one import merges into one listed book. */
export const MAX_DUPLICATES_PER_BOOK = 10;
/** The limit of firestore.rules. */
export const MAX_REREAD_COUNT = 20_000;

export interface ImportedEntry
  extends
    Pick<Book, 'title' | 'author' | 'year' | 'series' | 'isbns'>,
    Pick<
      ListEntry,
      | 'status'
      | 'isAbandoned'
      | 'totalPages'
      | 'currentPage'
      | 'percent'
      | 'startedAt'
      | 'finishedAt'
      | 'previousReads'
      | 'rating'
      | 'review'
      | 'hasSpoilers'
      | 'isPrivate'
    > {
  lineNumber: number;
  tags: string[];
  format: BookMarks['format'];
  isOwned: boolean;
  /** Private notes, which go into the journal. */
  notes: string[];
  details: ExportDetails;
  addedAt: number | null;
  /** Set when the title is only the name of a series and the row is not its first volume. */
  volumeNumber: string | null;
  /** Set by an Inkgrove export, which identifies each book. */
  exportedBook: Book | null;
}

/** Why a row is left out, or how it is changed. */
export interface RowNotice {
  lineNumber: number;
  title: string;
  /** In the reader's words, such as "title missing". */
  reason: string;
}
