import {
  AppError,
  applyJournalChanges,
  createJournalDeletion,
  getJournalMonth,
  isJournalNote,
  isProgressRecord,
  type JournalChange,
  journalChangeSchema,
  type JournalContent,
  type JournalEntry,
  listNewJournalContents,
  MAX_JOURNAL_ENTRIES,
  planStaleRecordTrims,
  type ProgressRecord,
} from '@inkgrove/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { showRollbackToast } from '@/components/showRollbackToast';
import { createId } from '@/lib/createId';
import { runInBackground } from '@/lib/reportError';
import { memoizePerSession } from '@/lib/session/memoizePerSession';
import type { Session } from '@/lib/session/Session';
import { startChangeSync } from '@/lib/sync/startChangeSync';
import { INITIAL_CHECKPOINT } from '@/lib/sync/syncCheckpoint';

import { writeJournalChange, writeNewJournalEntries } from '../api';
import { type JournalCache, openJournalCache } from './openJournalCache';

const IMPORT_BATCH_SIZE = 50;

export interface JournalState {
  /** False until the device's index is read. */
  isOpen: boolean;
  /** True once the device has had every entry of the server. */
  isComplete: boolean;
  syncError: unknown;
  /** Every month with an entry, as YYYY-MM, newest first. */
  months: string[];
  /** The months that `loadMonths` has read, with queued changes applied. */
  entriesByMonth: ReadonlyMap<string, JournalEntry[]>;
  notedBookIdsByMonth: ReadonlyMap<string, string[]>;
  loadMonths: (months: readonly string[]) => Promise<void>;
  /** Returns the progress records of the month of `date`, and of every later month. */
  readRecordsSince: (date: string) => Promise<ProgressRecord[]>;
  /** Resolves once the changes are stored on the device. */
  saveChanges: (changes: readonly JournalChange[]) => Promise<void>;
  /** Rejects while the first sync is unfinished, because entries would be missing. */
  readAllEntries: () => Promise<JournalEntry[]>;
  /** Needs a connection. Skips content that the journal has, so it is safe to repeat. */
  importEntries: (contents: readonly JournalContent[]) => Promise<void>;
}

function createJournalStore(session: Session): StoreApi<JournalState> {
  const store = createStore<JournalState>(() => ({
    isOpen: false,
    isComplete: false,
    syncError: null,
    months: [],
    entriesByMonth: new Map(),
    notedBookIdsByMonth: new Map(),
    loadMonths: async (months) => (await opening).loadMonths(months),
    readRecordsSince,
    saveChanges,
    readAllEntries,
    importEntries,
  }));
  const queue = session.outbox.registerHandler<JournalChange>({
    kind: 'journal_change',
    payloadSchema: journalChangeSchema,
    mergePayloads: (queuedChange, nextChange) => (queuedChange.isDeleted ? null : nextChange),
    send: async (change) => {
      const isWritten = await writeJournalChange(session, change);
      // Cached before the change leaves the outbox, so that a restart finds it in one of the two.
      await (
        await opening
      ).mergeEntries([isWritten ? change : createJournalDeletion(change.entry)]);
    },
    onFailed: (_change, reason) => showRollbackToast('Your journal wasn’t synced', reason),
  });
  const opening = openJournal();
  runInBackground('openJournal', opening);

  function publishJournal(cache: JournalCache): void {
    const { isComplete, summariesByMonth } = cache.getIndex();
    const entriesByMonth = new Map(cache.entriesByMonth);
    const notedBookIdsByMonth = new Map(
      Object.entries(summariesByMonth)
        .filter(([, { entryCount }]) => entryCount > 0)
        .map(([month, { notedBookIds }]) => [month, notedBookIds]),
    );
    for (const { payload: change } of queue.store.getState().operations) {
      const month = getJournalMonth(change.entry.date);
      const entries = entriesByMonth.get(month);
      if (entries !== undefined) {
        entriesByMonth.set(month, applyJournalChanges(entries, [change]));
      }
      const bookIds = isJournalNote(change.entry) ? [change.entry.bookId] : [];
      notedBookIdsByMonth.set(month, [...(notedBookIdsByMonth.get(month) ?? []), ...bookIds]);
    }
    const months = [...notedBookIdsByMonth.keys()].sort().reverse();
    store.setState({ isOpen: true, isComplete, months, entriesByMonth, notedBookIdsByMonth });
  }

  async function openJournal(): Promise<JournalCache> {
    const cache: JournalCache = await openJournalCache(session.storage.cache, {
      onChange: () => publishJournal(cache),
      onDataLost: () => {
        runInBackground('resetJournalCursor', cache.saveCheckpoint(INITIAL_CHECKPOINT));
        restartSync();
      },
    });
    const { restartSync } = startChangeSync(session, {
      collectionId: 'journalEntries',
      entrySchema: journalChangeSchema,
      cache: { ...cache, mergeEntries: (changes) => mergeSyncedChanges(cache, changes) },
      setStatus: ({ syncError }) => store.setState({ syncError }),
    });
    queue.store.subscribe(() => publishJournal(cache));
    publishJournal(cache);
    return cache;
  }

  async function readRecordsSince(date: string): Promise<ProgressRecord[]> {
    const cache = await opening;
    const months = store.getState().months.filter((month) => month >= getJournalMonth(date));
    await cache.loadMonths(months);
    const { entriesByMonth } = store.getState();
    return months.flatMap((month) => entriesByMonth.get(month) ?? []).filter(isProgressRecord);
  }

  async function mergeSyncedChanges(cache: JournalCache, changes: JournalChange[]): Promise<void> {
    const records = changes.map(({ entry }) => entry).filter(isProgressRecord);
    const [firstDate] = records.map(({ date }) => date).sort();
    // A first sync receives every record, so none of them is late.
    if (firstDate === undefined || !cache.getCheckpoint().isComplete) {
      return cache.mergeEntries(changes);
    }
    const recordsBefore = await readRecordsSince(firstDate);
    await cache.mergeEntries(changes);
    await enqueueChanges(planStaleRecordTrims(recordsBefore, await readRecordsSince(firstDate)));
  }

  async function requireCapacity(addedCount: number): Promise<void> {
    const entryCount = Object.values((await opening).getIndex().summariesByMonth).reduce(
      (sum, summary) => sum + summary.entryCount,
      queue.store.getState().operations.filter(({ payload }) => !payload.isDeleted).length,
    );
    if (addedCount > 0 && entryCount + addedCount > MAX_JOURNAL_ENTRIES) {
      throw new AppError(
        'journal_full',
        `the journal holds at most ${MAX_JOURNAL_ENTRIES} entries`,
      );
    }
  }

  async function saveChanges(changes: readonly JournalChange[]): Promise<void> {
    await requireCapacity(changes.reduce((sum, { isDeleted }) => sum + (isDeleted ? -1 : 1), 0));
    await enqueueChanges(changes);
  }

  /** Keeps their order, so that an entry is not deleted when its replacement cannot be stored. */
  async function enqueueChanges(changes: readonly JournalChange[]): Promise<void> {
    for (const change of changes) {
      await queue.enqueueOperation(change.entry.id, change);
      // A change holds the whole entry, so it supersedes a failed one.
      await queue.discardOperation(change.entry.id);
    }
  }

  async function readAllEntries(): Promise<JournalEntry[]> {
    await (await opening).loadMonths(store.getState().months);
    const { isComplete, entriesByMonth } = store.getState();
    if (!isComplete) {
      throw new AppError('journal_incomplete', 'the first sync of the journal has not finished');
    }
    return [...entriesByMonth.values()].flat();
  }

  async function importEntries(contents: readonly JournalContent[]): Promise<void> {
    const newContents = listNewJournalContents(await readAllEntries(), contents);
    await requireCapacity(newContents.length);
    for (let offset = 0; offset < newContents.length; offset += IMPORT_BATCH_SIZE) {
      const changes = newContents.slice(offset, offset + IMPORT_BATCH_SIZE).map((content) =>
        journalChangeSchema.parse({
          entry: { ...content, id: createId(), createdAt: Math.round(session.clock.getTime()) },
          isDeleted: false,
        }),
      );
      await writeNewJournalEntries(session, changes);
      await (await opening).mergeEntries(changes);
    }
  }

  return store;
}

export const getJournalStore = memoizePerSession(createJournalStore);
