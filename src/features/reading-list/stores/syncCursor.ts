import { MINUTE_MS, timestampSchema } from '@inkgrove/domain';
import { z } from 'zod';

const OVERLAP_MS = 5 * MINUTE_MS;
/** Must stay well below `SYNC_PAGE_SIZE`: each page of recent writes reads this many again. */
const MAX_OVERLAP_COUNT = 4;

/** A position in server write order. The id orders a batch, whose documents share `syncedAt`. */
export const syncCursorSchema = z.object({ syncedAt: timestampSchema, id: z.string() });
export type SyncCursor = z.infer<typeof syncCursorSchema>;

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
