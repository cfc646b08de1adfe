import type { Book } from '../books/book';
import {
  type JournalContent,
  type JournalEntry,
  listNewJournalContents,
  MAX_NOTE_LENGTH,
} from '../journal/journalEntry';
import {
  type BookMarks,
  countTags,
  getTagKey,
  MAX_TAGS,
  MAX_TAGS_PER_BOOK,
  NO_BOOK_MARKS,
} from '../reading-list/bookMarks';
import { formatLocalDate } from '../reading-list/localDates';
import { forEachInSlices } from '../search/forEachInSlices';
import type { ImportedEntry } from './importedEntry';
import { splitText } from './parseCells';
import type { BookRows } from './planLibraryImport';

/** The private facts that a file adds to one book. */
export interface BookAnnotations {
  book: Book;
  addedTags: string[];
  /** Values for the marks that are still empty. */
  defaults: Partial<Omit<BookMarks, 'tags'>>;
  journalContents: JournalContent[];
}

export interface AnnotationPlan {
  annotations: BookAnnotations[];
  /** An Inkgrove export's journal entries for books that were no longer on its list. */
  otherJournalContents: JournalContent[];
  /** Tags beyond the limit of a list or of a book. */
  omittedTags: string[];
}

interface AnnotationContext {
  now: number;
  marksByBookId: ReadonlyMap<string, BookMarks>;
  journalEntries: readonly JournalEntry[];
}

/**
 * Returns the reader's tags and the file's most used, up to the limit, by their keys. Tags that
 * differ only in case take the reader's spelling, or else the file's first.
 */
function selectAllowedTags(
  bookRows: BookRows[],
  { marksByBookId }: AnnotationContext,
): Map<string, string> {
  const fileTags = bookRows.flatMap(({ rows }) => rows.flatMap(({ tags }) => tags));
  const countsByKey = new Map<string, number>();
  for (const key of fileTags.map(getTagKey)) {
    countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
  }
  const getUseCount = (tag: string): number => countsByKey.get(getTagKey(tag)) ?? 0;
  const tagsByKey = new Map<string, string>();
  for (const tag of [
    ...countTags(marksByBookId.values()).keys(),
    ...[...new Set(fileTags)].sort((first, second) => getUseCount(second) - getUseCount(first)),
  ]) {
    if (tagsByKey.size < MAX_TAGS && !tagsByKey.has(getTagKey(tag))) {
      tagsByKey.set(getTagKey(tag), tag);
    }
  }
  return tagsByKey;
}

function listMissingTags(rows: ImportedEntry[], marks: BookMarks): string[] {
  const tagsByKey = new Map(rows.flatMap(({ tags }) => tags).map((tag) => [getTagKey(tag), tag]));
  marks.tags.forEach((tag) => tagsByKey.delete(getTagKey(tag)));
  return [...tagsByKey.values()];
}

function listMissingMarks(rows: ImportedEntry[], marks: BookMarks): BookAnnotations['defaults'] {
  const currentValues: Record<string, unknown> = marks;
  const isEmpty = (value: unknown): boolean => value === null || value === false;
  // The first row is last, so that its values win.
  const fileValues = [...rows]
    .reverse()
    .flatMap(({ format, isOwned, details }) =>
      Object.entries({ format, isOwned, ...details.marks }),
    );
  return Object.fromEntries(
    fileValues.filter(([field, value]) => !isEmpty(value) && isEmpty(currentValues[field])),
  );
}

/** A file does not date a note, so it takes the day on which the book was finished or added. */
function createNotes(row: ImportedEntry, bookId: string, now: number): JournalContent[] {
  const date = row.finishedAt ?? formatLocalDate(Math.min(row.addedAt ?? now, now));
  return row.notes
    .flatMap((note) => splitText(note, MAX_NOTE_LENGTH))
    .map((text) => ({ kind: 'note', bookId, date, text, page: null }));
}

/** Returns the tags, marks and journal entries of a file that the reader does not have yet. */
export async function planAnnotations(
  bookRows: BookRows[],
  fileJournal: JournalContent[],
  context: AnnotationContext,
): Promise<AnnotationPlan> {
  const bookIdsByExportedId = new Map(
    bookRows.flatMap(({ book, rows }) =>
      rows.map(({ exportedBook }) => [exportedBook?.id, book.id] as const),
    ),
  );
  const contentsByBookId = new Map<string, JournalContent[]>();
  const newContents = listNewJournalContents(context.journalEntries, [
    ...fileJournal.map((content) => ({
      ...content,
      bookId: bookIdsByExportedId.get(content.bookId) ?? content.bookId,
    })),
    ...bookRows.flatMap(({ book, rows }) =>
      rows.flatMap((row) => createNotes(row, book.id, context.now)),
    ),
  ]);
  for (const content of newContents) {
    const contents = contentsByBookId.get(content.bookId) ?? [];
    contents.push(content);
    contentsByBookId.set(content.bookId, contents);
  }

  const allowedTagsByKey = selectAllowedTags(bookRows, context);
  const omittedTags = new Set<string>();
  const annotations: BookAnnotations[] = [];
  await forEachInSlices(bookRows, ({ book, rows }) => {
    const marks = context.marksByBookId.get(book.id) ?? NO_BOOK_MARKS;
    const missingTags = listMissingTags(rows, marks);
    const addedTags = missingTags
      .flatMap((tag) => allowedTagsByKey.get(getTagKey(tag)) ?? [])
      .slice(0, Math.max(0, MAX_TAGS_PER_BOOK - marks.tags.length));
    const addedKeys = addedTags.map(getTagKey);
    missingTags
      .filter((tag) => !addedKeys.includes(getTagKey(tag)))
      .forEach((tag) => omittedTags.add(tag));
    const defaults = listMissingMarks(rows, marks);
    const journalContents = contentsByBookId.get(book.id) ?? [];
    contentsByBookId.delete(book.id);
    if (addedTags.length + Object.keys(defaults).length + journalContents.length > 0) {
      annotations.push({ book, addedTags, defaults, journalContents });
    }
  });
  return {
    annotations,
    otherJournalContents: [...contentsByBookId.values()].flat(),
    omittedTags: [...omittedTags],
  };
}
