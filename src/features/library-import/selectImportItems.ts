import {
  addsRatingOrReview,
  type AnnotationPlan,
  type Book,
  type BookAnnotations,
  describeAnnotations,
  describeEntryUpdate,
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
  /** The books that a suspension excludes. */
  withheldCount: number;
}

type EntryItem = ImportItem & { entry: ListEntry };

function createItems(entries: ListEntry[], action: ImportItem['action']): EntryItem[] {
  return entries.map((entry) => ({ entry, action, marksEdit: null }));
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
      journalContents: [],
      bookCount: 0,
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
    ...createItems(
      updates.map(({ importedEntry }) => importedEntry),
      'merge',
    ),
  ];
  const writtenIds = new Set(entryItems.map(({ entry }) => entry.bookId));
  const unlistedIds = new Set(
    [...plan.newEntries, ...plan.restorableEntries].map(({ bookId }) => bookId),
  );
  const annotations = plan.annotations.filter(
    ({ book }) => writtenIds.has(book.id) || !unlistedIds.has(book.id),
  );
  const plannedCount = plan.newEntries.length + requestedEntries.length + plan.updates.length;
  return {
    items: addMarksEdits(entryItems, annotations),
    addedEntries: [...newEntries, ...restoredEntries],
    changes: listBookChanges(
      updates,
      annotations.filter(({ book }) => !unlistedIds.has(book.id)),
    ),
    journalContents: [
      ...annotations.flatMap(({ journalContents }) => journalContents),
      ...plan.otherJournalContents,
    ],
    bookCount: new Set([...writtenIds, ...annotations.map(({ book }) => book.id)]).size,
    withheldCount: plannedCount - entryItems.length,
  };
}
