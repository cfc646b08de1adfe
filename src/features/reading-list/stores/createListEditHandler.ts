import {
  coalesceListEdits,
  correctEditTime,
  type ListEdit,
  listEditSchema,
  type ListEntry,
} from '@inkgrove/domain';

import { showRollbackToast } from '@/components/showRollbackToast';
import type { Operation, OperationHandler } from '@/lib/outbox/Operation';
import type { Session } from '@/lib/session/Session';

import { writeListEdit } from '../api';
import type { ListCache } from './createListCache';

interface HandlerDependencies {
  cache: ListCache<ListEntry>;
  waitUntilLoaded: () => Promise<unknown>;
}

/** A refused edit leaves the screen. One that failed for another reason, such as a fault, stays. */
export function isRefusedEdit({ failureReason }: Operation<ListEdit>): boolean {
  return failureReason === 'permission_denied' || failureReason === 'account_suspended';
}

export function createListEditHandler(
  session: Session,
  { cache, waitUntilLoaded }: HandlerDependencies,
): OperationHandler<ListEdit> {
  return {
    kind: 'list_edit',
    payloadSchema: listEditSchema,
    mergePayloads: coalesceListEdits,
    send: async (queuedEdit) => {
      await waitUntilLoaded();
      const edit = correctEditTime(queuedEdit, await session.clock.waitForReading());
      const entry = await writeListEdit(session, edit);
      // Cached before the edit leaves the outbox, so that a restart finds it in one of the two.
      await cache.mergeEntries([entry]);
    },
    onFailed: ({ bookId, newEntry }, reason) => {
      const subject = (cache.entriesByBookId.get(bookId) ?? newEntry)?.book.title ?? 'your list';
      showRollbackToast(`Your change to ${subject} wasn’t saved`, reason);
    },
  };
}
