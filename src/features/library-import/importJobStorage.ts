import { countSchema, type ListEntry, listEntrySchema } from '@inkgrove/domain';
import { z } from 'zod';

import type { StorageArea } from '@/lib/storage/createUserStorage';

const JOB_KEY = 'import/job';
const BATCH_KEY_PREFIX = 'import/batch/';
/**
 * The SDK applies a batch in one task, whose duration grows with the square of the count. With the
 * longest reviews, a stored batch stays below Android's limit of 2 MB for one value.
 */
const BATCH_SIZE = 10;

const importJobSchema = z.object({ batchSizes: z.array(countSchema) });
export type ImportJob = z.infer<typeof importJobSchema>;

function splitIntoBatches(entries: ListEntry[]): ListEntry[][] {
  return Array.from({ length: Math.ceil(entries.length / BATCH_SIZE) }, (_, batchIndex) =>
    entries.slice(batchIndex * BATCH_SIZE, (batchIndex + 1) * BATCH_SIZE),
  );
}

/** Writes the job's key last, so that a job is never resumed with batches missing. */
export async function saveImportJob(storage: StorageArea, entries: ListEntry[]): Promise<void> {
  const batches = splitIntoBatches(entries);
  for (const [batchIndex, batch] of batches.entries()) {
    await storage.write(`${BATCH_KEY_PREFIX}${batchIndex}`, batch);
  }
  await storage.write(JOB_KEY, { batchSizes: batches.map((batch) => batch.length) });
}

export function readImportJob(storage: StorageArea): Promise<ImportJob | null> {
  return storage.read(JOB_KEY, importJobSchema);
}

/** Returns null for a batch that was written to the server and removed. */
export function readImportBatch(
  storage: StorageArea,
  batchIndex: number,
): Promise<ListEntry[] | null> {
  return storage.read(`${BATCH_KEY_PREFIX}${batchIndex}`, z.array(listEntrySchema));
}

export function removeImportBatch(storage: StorageArea, batchIndex: number): Promise<void> {
  return storage.remove(`${BATCH_KEY_PREFIX}${batchIndex}`);
}

export async function removeImportJob(storage: StorageArea): Promise<void> {
  await storage.remove(JOB_KEY);
  await Promise.all((await storage.listKeys(BATCH_KEY_PREFIX)).map(storage.remove));
}
