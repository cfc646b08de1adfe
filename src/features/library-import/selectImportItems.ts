import {
  addsRatingOrReview,
  type AnnotationPlan,
  type Book,
  type BookAnnotations,
  describeBookChange,
  type EntryUpdate,
  type ImportItem,
  type ImportPlan,
  type JournalContent,
  type ListEntry,
} from '@inkgrove/domain';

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
  journalContents: JournalContent[];
  /** The books that are added or gain anything. */
  bookCount: number;
  /** The listed books that gain nothing. */
  unchangedCount: number;
  /** The books that a suspension excludes. */
  withheldCount: number;
}

type EntryItem = ImportItem & { entry: ListEntry };

function createItems(entries: ListEntry[], action: ImportItem['action']): EntryItem[] {
  return entries.map((entry) => ({ entry, action, marksEdit: null }));
}

function createMergeItem({ importedEntry, duplicates }: EntryUpdate): EntryItem {
  const duplicateIds = duplicates.map(({ id }) => id);
  return { entry: importedEntry, action: 'merge', marksEdit: null, duplicateIds };
}

/** A listed book that gains only marks becomes an item without an entry. */
function addMarksEdits(entryItems: EntryItem[], annotations: BookAnnotations[]): ImportItem[] {
  const itemsByBookId = new Map<string, ImportItem>(
    entryItems.map((item) => [item.entry.bookId, item]),
  );
  for (const { book, addedTags, defaults } of annotations) {
    if (addedTags.length + Object.keys(defaults).length > 0) {
      const item = itemsByBookId.get(book.id) ?? { entry: null, action: 'merge' };
      itemsByBookId.set(book.id, { ...item, marksEdit: { bookId: book.id, addedTags, defaults } });
    }
  }
  return [...itemsByBookId.values()];
}

function listBookChanges(updates: EntryUpdate[], annotations: BookAnnotations[]): BookChange[] {
  const annotationsByBookId = new Map(annotations.map((item) => [item.book.id, item]));
  const updatedIds = new Set(updates.map(({ storedEntry }) => storedEntry.bookId));
  return [
    ...updates.map((update) => {
      const { book } = update.storedEntry;
      return { book, description: describeBookChange(update, annotationsByBookId.get(book.id)) };
    }),
    ...annotations
      .filter(({ book }) => !updatedIds.has(book.id))
      .map((item) => ({ book: item.book, description: describeBookChange(undefined, item) })),
  ];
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
      journalContents: [],
      bookCount: 0,
      unchangedCount: 0,
      withheldCount: 0,
    };
  }
  const isAllowed = (entry: ListEntry): boolean =>
    !(isSuspended && addsRatingOrReview(null, entry));
  const requestedEntries = shouldRestore ? plan.restorableEntries : [];
  const newEntries = plan.newEntries.filter(isAllowed);
  const restoredEntries = requestedEntries.filter(isAllowed);
  const updates = plan.updates.filter(
    ({ storedEntry, mergedEntry }) =>
      !(isSuspended && addsRatingOrReview(storedEntry, mergedEntry)),
  );
  const entryItems = [
    ...createItems(newEntries, 'add'),
    ...createItems(restoredEntries, 'restore'),
    ...updates.map(createMergeItem),
  ];
  const writtenIds = new Set(entryItems.map(({ entry }) => entry.bookId));
  const unlistedIds = new Set(
    [...plan.newEntries, ...plan.restorableEntries].map(({ bookId }) => bookId),
  );
  const updatedIds = new Set(plan.updates.map(({ storedEntry }) => storedEntry.bookId));
  // A book whose entry is withheld or not restored gains nothing else either.
  const annotations = plan.annotations.filter(
    ({ book: { id } }) => writtenIds.has(id) || !(unlistedIds.has(id) || updatedIds.has(id)),
  );
  const changes = listBookChanges(
    updates,
    annotations.filter(({ book }) => !unlistedIds.has(book.id)),
  );
  const plannedCount = plan.newEntries.length + requestedEntries.length + plan.updates.length;
  return {
    items: addMarksEdits(entryItems, annotations),
    addedEntries: [...newEntries, ...restoredEntries],
    changes,
    journalContents: [
      ...annotations.flatMap(({ journalContents }) => journalContents),
      ...plan.otherJournalContents,
    ],
    bookCount: new Set([...writtenIds, ...annotations.map(({ book }) => book.id)]).size,
    unchangedCount: plan.existingCount + updates.length - changes.length,
    withheldCount: plannedCount - entryItems.length,
  };
}
