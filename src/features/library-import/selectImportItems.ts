import {
  type AnnotationPlan,
  type Book,
  type BookAnnotations,
  describeAnnotations,
  describeEntryUpdate,
  type EntryUpdate,
  hasRatingOrReview,
  type ImportPlan,
  type JournalContent,
  type ListEntry,
} from '@inkgrove/domain';

import type { ImportItem } from './importJobStorage';

interface ImportChoices {
  shouldRestore: boolean;
  isSuspended: boolean;
}

/** A listed book, and what the import adds to it. */
export interface BookChange {
  book: Book;
  description: string;
}

export interface ImportSelection {
  items: ImportItem[];
  addedEntries: ListEntry[];
  changes: BookChange[];
  annotations: BookAnnotations[];
  journalContents: JournalContent[];
  /** The books that are added or gain anything. */
  bookCount: number;
  /** The books that a suspension excludes. */
  withheldCount: number;
}

function createItems(entries: ListEntry[], action: ImportItem['action']): ImportItem[] {
  return entries.map((entry) => ({ entry, action }));
}

function addsRatingOrReview({ storedEntry, mergedEntry }: EntryUpdate): boolean {
  return mergedEntry.rating !== storedEntry.rating || mergedEntry.review !== storedEntry.review;
}

function listBookChanges(updates: EntryUpdate[], annotations: BookAnnotations[]): BookChange[] {
  const changesByBookId = new Map<string, BookChange>();
  for (const { storedEntry, mergedEntry } of updates) {
    const { book } = storedEntry;
    changesByBookId.set(book.id, {
      book,
      description: describeEntryUpdate(storedEntry, mergedEntry),
    });
  }
  for (const bookAnnotations of annotations) {
    const { book } = bookAnnotations;
    const sentences = [
      changesByBookId.get(book.id)?.description ?? [],
      describeAnnotations(bookAnnotations),
    ];
    changesByBookId.set(book.id, { book, description: sentences.flat().join(' ') });
  }
  return [...changesByBookId.values()];
}

/** Returns what the Import button writes. A suspended reader cannot publish a rating or review. */
export function selectImportItems(
  plan: (ImportPlan & AnnotationPlan) | undefined,
  { shouldRestore, isSuspended }: ImportChoices,
): ImportSelection {
  if (plan === undefined) {
    return {
      items: [],
      addedEntries: [],
      changes: [],
      annotations: [],
      journalContents: [],
      bookCount: 0,
      withheldCount: 0,
    };
  }
  const isAllowed = (entry: ListEntry): boolean => !(isSuspended && hasRatingOrReview(entry));
  const requestedEntries = shouldRestore ? plan.restorableEntries : [];
  const newEntries = plan.newEntries.filter(isAllowed);
  const restoredEntries = requestedEntries.filter(isAllowed);
  const updates = plan.updates.filter((update) => !(isSuspended && addsRatingOrReview(update)));
  const items = [
    ...createItems(newEntries, 'add'),
    ...createItems(restoredEntries, 'restore'),
    ...createItems(
      updates.map(({ importedEntry }) => importedEntry),
      'merge',
    ),
  ];
  const writtenIds = new Set(items.map(({ entry }) => entry.bookId));
  const unlistedIds = new Set(
    [...plan.newEntries, ...plan.restorableEntries].map(({ bookId }) => bookId),
  );
  const annotations = plan.annotations.filter(
    ({ book }) => writtenIds.has(book.id) || !unlistedIds.has(book.id),
  );
  const plannedCount = plan.newEntries.length + requestedEntries.length + plan.updates.length;
  return {
    items,
    addedEntries: [...newEntries, ...restoredEntries],
    changes: listBookChanges(
      updates,
      annotations.filter(({ book }) => !unlistedIds.has(book.id)),
    ),
    annotations,
    journalContents: [
      ...annotations.flatMap(({ journalContents }) => journalContents),
      ...plan.otherJournalContents,
    ],
    bookCount: new Set([...writtenIds, ...annotations.map(({ book }) => book.id)]).size,
    withheldCount: plannedCount - items.length,
  };
}
