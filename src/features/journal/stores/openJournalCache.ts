import {
  applyJournalChanges,
  countSchema,
  getJournalMonth,
  isJournalNote,
  type JournalChange,
  type JournalEntry,
  journalEntrySchema,
} from '@inkgrove/domain';
import { z } from 'zod';

import type { StorageArea } from '@/lib/storage/createUserStorage';
import type { SyncedCache } from '@/lib/sync/startChangeSync';
import { INITIAL_CHECKPOINT, syncCheckpointSchema } from '@/lib/sync/syncCheckpoint';

const INDEX_KEY = 'journal/index';
/** With the longest notes, a stored chunk stays below Android's limit of 2 MB for one value. */
const CHUNK_SIZE = 100;

const monthSummarySchema = z.object({ entryCount: countSchema, notedBookIds: z.array(z.string()) });
/** Format version 2 stored the cursor's time as the fields of a Timestamp. */
const version2CursorSchema = z.object({
  id: z.string(),
  syncedAt: z
    .object({ seconds: z.number(), nanoseconds: z.number() })
    .transform(({ seconds, nanoseconds }) => seconds * 1000 + nanoseconds / 1e6),
});
const indexSchema = syncCheckpointSchema.extend({
  cursor: syncCheckpointSchema.shape.cursor.or(version2CursorSchema),
  summariesByMonth: z.record(monthSummarySchema),
});
export type JournalIndex = z.infer<typeof indexSchema>;

const EMPTY_JOURNAL_INDEX: JournalIndex = { ...INITIAL_CHECKPOINT, summariesByMonth: {} };

/** The server's entries on the device. A month is read only when it is needed. */
export interface JournalCache extends SyncedCache<JournalChange> {
  getIndex: () => JournalIndex;
  /** Holds the months that have been read. */
  entriesByMonth: ReadonlyMap<string, JournalEntry[]>;
  loadMonths: (months: readonly string[]) => Promise<void>;
}

interface CacheObserver {
  onChange: () => void;
  /** A month was corrupt or evicted, so the sync must start again from the first change. */
  onDataLost: () => void;
}

function listChunkKeys(month: string, entryCount: number): string[] {
  return Array.from(
    { length: Math.ceil(entryCount / CHUNK_SIZE) },
    (_, chunkIndex) => `journal/months/${month}/${chunkIndex}`,
  );
}

export async function openJournalCache(
  storage: StorageArea,
  { onChange, onDataLost }: CacheObserver,
): Promise<JournalCache> {
  let index = (await storage.read(INDEX_KEY, indexSchema)) ?? EMPTY_JOURNAL_INDEX;
  const entriesByMonth = new Map<string, JournalEntry[]>();
  const readsByMonth = new Map<string, Promise<void>>();

  function getEntryCount(month: string): number {
    return index.summariesByMonth[month]?.entryCount ?? 0;
  }

  function saveIndex(changes: Partial<JournalIndex>): Promise<void> {
    index = { ...index, ...changes };
    onChange();
    return storage.write(INDEX_KEY, index);
  }

  async function readMonth(month: string): Promise<void> {
    const chunks = await Promise.all(
      listChunkKeys(month, getEntryCount(month)).map((key) =>
        storage.read(key, z.array(journalEntrySchema)),
      ),
    );
    const entries = chunks.flatMap((chunk) => chunk ?? []);
    entriesByMonth.set(month, entries);
    // The counts also differ when the app was closed between the writes of a month and the index.
    if (new Set(entries.map(({ id }) => id)).size !== getEntryCount(month)) {
      onDataLost();
    }
  }

  async function loadMonths(months: readonly string[]): Promise<void> {
    const unreadMonths = months.filter((month) => !entriesByMonth.has(month));
    for (const month of unreadMonths) {
      readsByMonth.set(month, readsByMonth.get(month) ?? readMonth(month));
    }
    if (unreadMonths.length > 0) {
      await Promise.all(unreadMonths.flatMap((month) => readsByMonth.get(month) ?? []));
      onChange();
    }
  }

  /** Updates the memory before its first `await`, so that concurrent merges build on each other. */
  async function mergeMonth(month: string, changes: JournalChange[]): Promise<void> {
    const entries = applyJournalChanges(entriesByMonth.get(month) ?? [], changes);
    const keys = listChunkKeys(month, entries.length);
    const unusedKeys = listChunkKeys(month, getEntryCount(month)).slice(keys.length);
    const notedBookIds = [...new Set(entries.filter(isJournalNote).map(({ bookId }) => bookId))];
    const summary = { entryCount: entries.length, notedBookIds };
    entriesByMonth.set(month, entries);
    index = { ...index, summariesByMonth: { ...index.summariesByMonth, [month]: summary } };
    await Promise.all([
      ...keys.map((key, chunkIndex) =>
        storage.write(key, entries.slice(chunkIndex * CHUNK_SIZE, (chunkIndex + 1) * CHUNK_SIZE)),
      ),
      ...unusedKeys.map(storage.remove),
    ]);
  }

  async function mergeEntries(changes: readonly JournalChange[]): Promise<void> {
    const months = [...new Set(changes.map(({ entry }) => getJournalMonth(entry.date)))];
    await loadMonths(months);
    await Promise.all(
      months.map((month) =>
        mergeMonth(
          month,
          changes.filter(({ entry }) => getJournalMonth(entry.date) === month),
        ),
      ),
    );
    await saveIndex({});
  }

  return {
    getIndex: () => index,
    entriesByMonth,
    loadMonths,
    mergeEntries,
    getCheckpoint: () => index,
    saveCheckpoint: saveIndex,
  };
}
