import {
  countSchema,
  IMPORT_UPDATED_AT,
  type ImportItem,
  importItemSchema,
  type JournalContent,
  journalContentSchema,
  listEntrySchema,
  MAX_IMPORT_BATCH_SIZE,
  yieldToEventLoop,
} from '@inkgrove/domain';
import { z } from 'zod';

import type { StorageArea } from '@/lib/storage/createUserStorage';

const KEY_PREFIX = 'import/';
const JOB_KEY = 'import/job';
const BATCH_KEY_PREFIX = 'import/batch/';
/** In characters of JSON. Keeps a stored batch below Android's limit of 2 MB for one value. */
const MAX_BATCH_LENGTH = 300_000;
const JOURNAL_KEY_PREFIX = 'import/journal/';
const JOURNAL_CHUNK_SIZE = 50;

/** Format version 1 stored bare entries, and gave a restored one the time of its tombstone. */
const version1ItemSchema = listEntrySchema.transform((entry): ImportItem => ({
  entry,
  action: entry.updatedAt === IMPORT_UPDATED_AT ? 'add' : 'restore',
  marksEdit: null,
}));
const batchSchema = z.array(importItemSchema.or(version1ItemSchema));
const jobSchema = z.object({ batchSizes: z.array(countSchema) });

export interface ImportJob {
  totalCount: number;
  /** The batches that the server does not have yet. A batch is removed once it is written. */
  pendingBatches: { batchIndex: number; size: number }[];
}

function getBatchKey(batchIndex: number): string {
  return `${BATCH_KEY_PREFIX}${batchIndex}`;
}

function* iterateBatches(items: ImportItem[]): Generator<ImportItem[]> {
  let batch: ImportItem[] = [];
  let batchLength = 0;
  for (const item of items) {
    batch.push(item);
    batchLength += JSON.stringify(item).length;
    if (batch.length === MAX_IMPORT_BATCH_SIZE || batchLength >= MAX_BATCH_LENGTH) {
      yield batch;
      batch = [];
      batchLength = 0;
    }
  }
  if (batch.length > 0) {
    yield batch;
  }
}

/** Writes the job's key last, so that a job is never resumed with batches missing. */
export async function saveImportJob(
  storage: StorageArea,
  items: ImportItem[],
  journalContents: JournalContent[] = [],
): Promise<void> {
  // An interrupted save can have left keys behind.
  await removeImportJob(storage);
  for (let startIndex = 0; startIndex < journalContents.length; startIndex += JOURNAL_CHUNK_SIZE) {
    const chunk = journalContents.slice(startIndex, startIndex + JOURNAL_CHUNK_SIZE);
    await storage.write(`${JOURNAL_KEY_PREFIX}${startIndex}`, chunk);
  }
  const batchSizes: number[] = [];
  for (const batch of iterateBatches(items)) {
    await storage.write(getBatchKey(batchSizes.length), batch);
    batchSizes.push(batch.length);
    await yieldToEventLoop();
  }
  await storage.write(JOB_KEY, { batchSizes });
}

/** Returns null when no import is stored, and 'corrupt' when its description cannot be read. */
export async function readImportJob(storage: StorageArea): Promise<ImportJob | 'corrupt' | null> {
  const keys = new Set(await storage.listKeys(KEY_PREFIX));
  if (!keys.has(JOB_KEY)) {
    return null;
  }
  const job = await storage.read(JOB_KEY, jobSchema);
  if (job === null) {
    return 'corrupt';
  }
  return {
    totalCount: job.batchSizes.reduce((sum, size) => sum + size, 0),
    pendingBatches: job.batchSizes
      .map((size, batchIndex) => ({ batchIndex, size }))
      .filter(({ batchIndex }) => keys.has(getBatchKey(batchIndex))),
  };
}

/** Returns null for a corrupt batch. */
export function readImportBatch(
  storage: StorageArea,
  batchIndex: number,
): Promise<ImportItem[] | null> {
  return storage.read(getBatchKey(batchIndex), batchSchema);
}

/** Returns the job's journal entries in chunks, with null for a corrupt one. */
export async function readJournalChunks(
  storage: StorageArea,
): Promise<(JournalContent[] | null)[]> {
  const keys = await storage.listKeys(JOURNAL_KEY_PREFIX);
  return Promise.all(keys.map((key) => storage.read(key, z.array(journalContentSchema))));
}

export function removeImportBatch(storage: StorageArea, batchIndex: number): Promise<void> {
  return storage.remove(getBatchKey(batchIndex));
}

export async function removeImportJob(storage: StorageArea): Promise<void> {
  await storage.remove(JOB_KEY);
  await Promise.all((await storage.listKeys(KEY_PREFIX)).map(storage.remove));
}
