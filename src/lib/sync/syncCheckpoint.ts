import { MINUTE_MS, type SyncCursor, syncCursorSchema } from '@inkgrove/domain';
import { z } from 'zod';

const OVERLAP_MS = 5 * MINUTE_MS;
/** Must stay well below `LISTENER_PAGE_SIZE`: each page of recent writes reads this many again. */
const MAX_OVERLAP_COUNT = 4;

export const syncCheckpointSchema = z.object({
  cursor: syncCursorSchema.nullable(),
  /** True once a sync has reached the last page. */
  isComplete: z.boolean(),
});
export type SyncCheckpoint = z.infer<typeof syncCheckpointSchema>;

export const INITIAL_CHECKPOINT: SyncCheckpoint = { cursor: null, isComplete: false };

/**
 * Returns the position from which to resume after reading `cursors`, or null to keep the current
 * one. Concurrent writes can commit out of timestamp order, so the latest few are read again.
 */
export function selectResumeCursor(cursors: SyncCursor[], now: number): SyncCursor | null {
  const overlapStartIndex = cursors.length - MAX_OVERLAP_COUNT;
  return (
    cursors.findLast(
      ({ syncedAt }, index) => index < overlapStartIndex || syncedAt < now - OVERLAP_MS,
    ) ?? null
  );
}
