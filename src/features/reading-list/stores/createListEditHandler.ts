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
import type { DisplacedReviews } from './createDisplacedReviews';
import type { ListCache } from './createListCache';

interface HandlerDependencies {
  cache: ListCache<ListEntry>;
  displacedReviews: DisplacedReviews;
  waitUntilLoaded: () => Promise<unknown>;
}

/** A refused edit leaves the screen. One that failed for another reason, such as a fault, stays. */
export function isRefusedEdit({ failureReason }: Operation<ListEdit>): boolean {
  return failureReason === 'permission_denied' || failureReason === 'account_suspended';
}

export function createListEditHandler(
  session: Session,
  { cache, displacedReviews, waitUntilLoaded }: HandlerDependencies,
): OperationHandler<ListEdit> {
  return {
    kind: 'list_edit',
    payloadSchema: listEditSchema,
    mergePayloads: coalesceListEdits,
    send: async (queuedEdit) => {
      await Promise.all([waitUntilLoaded(), session.clock.waitForMeasurement()]);
      const edit = correctEditTime(queuedEdit, session.clock.getReading());
      const entry = await writeListEdit(session, edit, (review) =>
        displacedReviews.addReview({ ...review, bookId: edit.bookId }),
      );
      // Cached before the edit leaves the outbox, so that a restart finds it in one of the two.
      await cache.mergeEntries([entry]);
      // An earlier edit of this device may have lost the text that this one knowingly replaces.
      if (typeof edit.base?.review === 'string') {
        await displacedReviews.removeReview({ bookId: edit.bookId, review: edit.base.review });
      }
    },
    onFailed: ({ bookId, newEntry }, reason) => {
      const subject = (cache.entriesByBookId.get(bookId) ?? newEntry)?.book.title ?? 'your list';
      showRollbackToast(`Your change to ${subject} wasn’t saved`, reason);
    },
  };
}
