import { countSchema, type Schema, yieldToEventLoop } from '@inkgrove/domain';
import { z } from 'zod';

import type { StorageArea } from '@/lib/storage/createUserStorage';
import type { SyncedCache } from '@/lib/sync/startChangeSync';
import {
  INITIAL_CHECKPOINT,
  type SyncCheckpoint,
  syncCheckpointSchema,
} from '@/lib/sync/syncCheckpoint';

import { type CachedEntry, createEntryChunks } from './createEntryChunks';

const manifestSchema = z.object({ checkpoint: syncCheckpointSchema, chunkCount: countSchema });

/** The entries and tombstones that the server has confirmed, in memory and on the device. */
export interface ListCache<Entry> extends SyncedCache<Entry> {
  entriesByBookId: ReadonlyMap<string, Entry>;
  /** Reads one chunk per task. Must finish before the first `mergeEntries`. */
  loadEntries: () => Promise<void>;
  /** Keeps the newer version of each entry. Updates memory at once and resolves when stored. */
  mergeEntries: (entries: Entry[]) => Promise<void>;
}

export function createListCache<Entry extends CachedEntry>(
  storage: StorageArea,
  onEntriesChanged: () => void,
  { keyPrefix, entrySchema }: { keyPrefix: string; entrySchema: Schema<Entry> },
): ListCache<Entry> {
  const manifestKey = `${keyPrefix}/manifest`;
  const chunkKeyPrefix = `${keyPrefix}/chunks/`;
  const chunkSchema = z.array(entrySchema);
  const chunks = createEntryChunks<Entry>();
  const dirtyChunkIndexes = new Set<number>();
  let checkpoint = INITIAL_CHECKPOINT;
  let lastWrite = Promise.resolve();

  async function loadEntries(): Promise<void> {
    const manifest = await storage.read(manifestKey, manifestSchema);
    checkpoint = manifest?.checkpoint ?? INITIAL_CHECKPOINT;
    // An interrupted write can leave chunks beyond the manifest's count.
    for (let chunkIndex = 0; ; chunkIndex++) {
      const entries = await storage.read(chunkKeyPrefix + chunkIndex, chunkSchema);
      if (entries === null && chunkIndex >= (manifest?.chunkCount ?? 0)) {
        return;
      }
      if (entries === null) {
        // The cursor is past the lost entries, so only a full sync restores them.
        checkpoint = INITIAL_CHECKPOINT;
        dirtyChunkIndexes.add(chunkIndex);
        await storage.remove(manifestKey);
      }
      chunks.appendChunk(entries ?? []);
      await yieldToEventLoop();
    }
  }

  // Entries move only to later chunks, which are written first, and the manifest is written last.
  // So an interruption never leaves the stored cursor ahead of the stored entries.
  async function writeChanges(): Promise<void> {
    const manifest = { checkpoint, chunkCount: chunks.getChunkCount() };
    const chunkWrites = [...dirtyChunkIndexes]
      .sort((first, second) => second - first)
      .map((chunkIndex) => ({
        key: chunkKeyPrefix + chunkIndex,
        entries: chunks.getChunk(chunkIndex),
      }));
    dirtyChunkIndexes.clear();
    for (const { key, entries } of chunkWrites) {
      await storage.write(key, entries);
    }
    await storage.write(manifestKey, manifest);
  }

  function enqueueWrite(): Promise<void> {
    lastWrite = lastWrite.then(writeChanges);
    return lastWrite;
  }

  function mergeEntries(entries: Entry[]): Promise<void> {
    const changedChunkIndexes = entries.flatMap(chunks.putEntry);
    changedChunkIndexes.forEach((chunkIndex) => dirtyChunkIndexes.add(chunkIndex));
    if (changedChunkIndexes.length > 0) {
      onEntriesChanged();
    }
    return enqueueWrite();
  }

  function saveCheckpoint(nextCheckpoint: SyncCheckpoint): Promise<void> {
    checkpoint = nextCheckpoint;
    return enqueueWrite();
  }

  return {
    entriesByBookId: chunks.entriesByBookId,
    getCheckpoint: () => checkpoint,
    saveCheckpoint,
    loadEntries,
    mergeEntries,
  };
}
