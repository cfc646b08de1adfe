import {
  AppError,
  applyListEdit,
  type Book,
  changeAddedStatus,
  createAddEdit,
  createChangeEdit,
  createMarksEraseEdit,
  eraseHistory,
  findProgressUpdate,
  findRespelledEntry,
  formatLocalDate,
  LIST_SORT_ORDERS,
  listDisplacedReviews,
  type ListEntry,
  type ListEntryChanges,
  listEntrySchema,
  type ListSortOrder,
  type ListStatus,
  MAX_LIST_ENTRIES,
  type WrittenReview,
} from '@inkgrove/domain';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { runInBackground } from '@/lib/reportError';
import { memoizePerSession } from '@/lib/session/memoizePerSession';
import type { Session } from '@/lib/session/Session';
import { type ChangeSync, startChangeSync, type SyncStatus } from '@/lib/sync/startChangeSync';

import { getBookMarks, getBookMarksStore } from './stores/bookMarksStore';
import { createListCache } from './stores/createListCache';
import { createListEditHandler, isRefusedEdit } from './stores/createListEditHandler';
import { createPreviewWriter, type ListPreview, readListPreview } from './stores/listPreview';
import { publishProgress } from './stores/progressListeners';

const SORT_ORDER_KEY = 'list/sortOrder';

/** `today` is the reader's local date, as YYYY-MM-DD. */
export type EntryEditor = (entry: ListEntry, today: string) => ListEntryChanges;

export interface DisplacedReview extends WrittenReview {
  bookId: string;
}

/** Each action resolves once its edit is stored on the device, and rejects when it cannot be. */
export interface ReadingListState extends SyncStatus {
  /** The entries on the list, unordered, with queued edits applied. Empty until `isLoaded`. */
  entries: ListEntry[];
  /** Like `entries`, and also holds the tombstones. */
  entriesByBookId: ReadonlyMap<string, ListEntry>;
  /** True once the whole device cache is in memory. */
  isLoaded: boolean;
  /** What My List draws until `isLoaded`. */
  preview: ListPreview | null;
  /** The segment of My List that the reader chose or last added a book to; null for the default. */
  selectedStatus: ListStatus | null;
  selectStatus: (status: ListStatus) => void;
  /** Stored on the device. */
  sortOrder: ListSortOrder;
  selectSortOrder: (sortOrder: ListSortOrder) => void;
  /** Review texts that lost to another device's, until the reader has decided on each. */
  displacedReviews: DisplacedReview[];
  dismissDisplacedReview: (displacedReview: DisplacedReview) => Promise<void>;
  /**
   * Does nothing for a book that is on the list, and restores all that a removed one held.
   * `getChanges` receives the entry with its new status.
   */
  addBook: (book: Book, status?: ListStatus, getChanges?: EntryEditor) => Promise<void>;
  /**
   * A form passes the entry that it opened with as `shownEntry`, so that saving it does not revert
   * what another device changed meanwhile.
   */
  editEntry: (bookId: string, getChanges: EntryEditor, shownEntry?: ListEntry) => Promise<void>;
  /** Like `editEntry`, but a change of position reaches no progress listener. */
  editEntrySilently: (bookId: string, getChanges: EntryEditor) => Promise<void>;
  /** The tombstone keeps the rating, review and dates. */
  removeEntry: (bookId: string) => Promise<void>;
  restoreEntry: (bookId: string) => Promise<void>;
  /** Removes the book, if it is listed, and empties its tombstone. */
  eraseEntry: (bookId: string) => Promise<void>;
  restartSync: () => Promise<void>;
}

function createReadingListStore(session: Session): StoreApi<ReadingListState> {
  const marksStore = getBookMarksStore(session);
  const store = createStore<ReadingListState>((setState) => ({
    entries: [],
    entriesByBookId: new Map(),
    isLoaded: false,
    isComplete: false,
    isSynced: false,
    syncError: null,
    preview: null,
    selectedStatus: null,
    selectStatus: (selectedStatus) => setState({ selectedStatus }),
    sortOrder: 'recent',
    selectSortOrder,
    displacedReviews: [],
    dismissDisplacedReview: ({ bookId, review }) =>
      marksStore.getState().editMarks([{ bookId, removedReviews: [review] }]),
    addBook,
    editEntry,
    editEntrySilently,
    removeEntry: (bookId) => editEntry(bookId, () => ({ deletedAt: session.clock.getTime() })),
    restoreEntry: (bookId) => editEntry(bookId, () => ({ deletedAt: null })),
    eraseEntry: async (bookId) => {
      await editEntry(bookId, (entry) => eraseHistory(entry, session.clock.getTime()));
      const marksEdit = createMarksEraseEdit(getBookMarks(session, bookId), bookId);
      await marksStore.getState().editMarks([marksEdit]);
    },
    restartSync: async () => (await loading).restartSync(),
  }));
  const cache = createListCache(session.storage.cache, publishEntries, {
    keyPrefix: 'list',
    entrySchema: listEntrySchema,
  });
  const schedulePreviewWrite = createPreviewWriter(session, store.getState);
  const queue = session.outbox.registerHandler(
    createListEditHandler(session, { cache, waitUntilLoaded: () => loading }),
  );
  const loading = loadList();
  runInBackground('loadList', loading);

  // The cache holds only confirmed entries, so leaving a queued edit out rolls it back.
  function publishEntries(): void {
    const entriesByBookId = new Map(cache.entriesByBookId);
    const { operations } = queue.store.getState();
    const edits = operations
      .filter((operation) => !isRefusedEdit(operation))
      .map(({ payload }) => payload);
    for (const edit of edits) {
      const entry = applyListEdit(entriesByBookId.get(edit.bookId) ?? null, edit);
      if (entry !== null) {
        entriesByBookId.set(edit.bookId, entry);
      }
    }
    const entries = [...entriesByBookId.values()].filter(({ deletedAt }) => deletedAt === null);
    const { isComplete } = cache.getCheckpoint();
    store.setState({
      entries,
      entriesByBookId,
      isLoaded: true,
      isComplete,
      preview: null,
    });
    publishDisplacedReviews();
    schedulePreviewWrite();
  }

  /** While a review is queued, it is not known yet which of the texts the server keeps. */
  function publishDisplacedReviews(): void {
    const { entriesByBookId, displacedReviews: previousReviews } = store.getState();
    const { operations } = queue.store.getState();
    const displacedReviews = [...marksStore.getState().marksByBookId]
      .flatMap(([bookId, marks]) =>
        listDisplacedReviews(marks).map((text) => ({ bookId, ...text })),
      )
      .filter(
        ({ bookId, review }) =>
          review !== entriesByBookId.get(bookId)?.review &&
          !operations.some(
            (operation) =>
              operation.payload.bookId === bookId &&
              'review' in operation.payload.changes &&
              !isRefusedEdit(operation),
          ),
      );
    // An open conflict sheet holds its review by identity.
    if (JSON.stringify(displacedReviews) !== JSON.stringify(previousReviews)) {
      store.setState({ displacedReviews });
    }
  }

  async function loadList(): Promise<ChangeSync> {
    const [preview, sortOrder] = await Promise.all([
      readListPreview(session),
      session.storage.data.read(SORT_ORDER_KEY, z.enum(LIST_SORT_ORDERS)),
    ]);
    store.setState({ preview, sortOrder: sortOrder ?? 'recent' });
    await cache.loadEntries();
    queue.store.subscribe(publishEntries);
    marksStore.subscribe(publishDisplacedReviews);
    publishEntries();
    return startChangeSync(session, {
      collectionId: 'listEntries',
      entrySchema: listEntrySchema,
      cache,
      setStatus: store.setState,
    });
  }

  function selectSortOrder(sortOrder: ListSortOrder): void {
    store.setState({ sortOrder });
    runInBackground('writeSortOrder', session.storage.data.write(SORT_ORDER_KEY, sortOrder));
    if (store.getState().isLoaded) {
      schedulePreviewWrite();
    }
  }

  async function addBook(
    book: Book,
    status: ListStatus = 'want',
    getChanges?: EntryEditor,
  ): Promise<void> {
    await loading;
    const { entries, entriesByBookId } = store.getState();
    const clockReading = session.clock.getReading();
    const today = formatLocalDate(clockReading.time);
    const edit = createAddEdit({
      userId: session.uid,
      book,
      knownEntry: entriesByBookId.get(book.id) ?? null,
      getChanges: (entry) => {
        const statusChanges = changeAddedStatus(entry, status, today);
        return { ...statusChanges, ...getChanges?.({ ...entry, ...statusChanges }, today) };
      },
      clockReading,
    });
    if (edit === null) {
      return;
    }
    const respelledEntry = findRespelledEntry(entries, book);
    if (respelledEntry !== null) {
      throw new AppError(
        'book_already_listed',
        `book ${book.id} is listed as ${respelledEntry.bookId}`,
      );
    }
    if (entries.length >= MAX_LIST_ENTRIES) {
      throw new AppError('list_full', `the list holds its maximum of ${MAX_LIST_ENTRIES} entries`);
    }
    await queue.enqueueOperation(book.id, edit);
    store.setState({
      selectedStatus: store.getState().entriesByBookId.get(book.id)?.status ?? null,
    });
  }

  /** My List then opens on a segment that has books. */
  function deselectEmptiedStatus(previousStatus: ListStatus): void {
    const { entries, selectedStatus } = store.getState();
    if (
      selectedStatus === previousStatus &&
      !entries.some(({ status }) => status === previousStatus)
    ) {
      store.setState({ selectedStatus: null });
    }
  }

  async function editEntrySilently(
    bookId: string,
    getChanges: EntryEditor,
    shownEntry?: ListEntry,
  ): Promise<void> {
    await loading;
    const entry = shownEntry ?? store.getState().entriesByBookId.get(bookId);
    if (entry === undefined) {
      throw new AppError('book_not_found', `the list has no entry for bookId ${bookId}`);
    }
    const clockReading = session.clock.getReading();
    const changes = getChanges(entry, formatLocalDate(clockReading.time));
    const edit = createChangeEdit(entry, changes, clockReading);
    if (edit !== null) {
      await queue.enqueueOperation(bookId, edit);
      deselectEmptiedStatus(entry.status);
    }
  }

  async function editEntry(
    bookId: string,
    getChanges: EntryEditor,
    shownEntry?: ListEntry,
  ): Promise<void> {
    await loading;
    const before = store.getState().entriesByBookId.get(bookId);
    await editEntrySilently(bookId, getChanges, shownEntry);
    const after = store.getState().entriesByBookId.get(bookId);
    const today = formatLocalDate(session.clock.getTime());
    const update =
      before && after && findProgressUpdate(before, after, getBookMarks(session, bookId), today);
    if (update) {
      await publishProgress(session, update);
    }
  }

  return store;
}

export const getReadingListStore = memoizePerSession(createReadingListStore);
