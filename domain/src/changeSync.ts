import { z } from 'zod';

import { documentIdSchema, storableTimeSchema, timestampSchema } from './schemas';

/** The documents in one response of `getChanges`. The device parses them in one task. */
export const CHANGE_PAGE_SIZE = 250;

/** Each document of these has `userId` and `syncedAt`, and only a tombstone replaces it. */
const syncedCollectionIdSchema = z.enum(['listEntries', 'bookMarks', 'journalEntries']);
export type SyncedCollectionId = z.infer<typeof syncedCollectionIdSchema>;

/** A position in server write order. The id orders a batch, whose documents share `syncedAt`. */
export const syncCursorSchema = z.object({ syncedAt: timestampSchema, id: z.string() });
export type SyncCursor = z.infer<typeof syncCursorSchema>;

/** Returns the caller's next documents after `cursor`, with each time as epoch milliseconds. */
export const getChangesContract = {
  name: 'getChanges',
  requestSchema: z.object({
    collectionId: syncedCollectionIdSchema,
    cursor: z.object({ syncedAt: storableTimeSchema, id: documentIdSchema }).nullable(),
  }),
  responseSchema: z.object({ documents: z.array(z.unknown()) }),
};

/**
 * Returns the arguments of either SDK's `Timestamp` constructor. `Timestamp.fromMillis` truncates
 * fractional milliseconds, which would move a cursor.
 */
export function splitEpochTime(epochMs: number): [seconds: number, nanoseconds: number] {
  const microseconds = Math.round(epochMs * 1000);
  return [Math.floor(microseconds / 1e6), (microseconds % 1e6) * 1000];
}
