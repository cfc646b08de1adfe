import {
  coalesceListEdits,
  correctEditTime,
  type ListEdit,
  listEditSchema,
  type ListEntry,
  SECOND_MS,
} from '@inkgrove/domain';

import { showRollbackToast } from '@/components/showRollbackToast';
import type { Operation, OperationHandler } from '@/lib/outbox/Operation';
import type { Session } from '@/lib/session/Session';
import { withTimeout } from '@/lib/withTimeout';

import { writeListEdit } from '../api';
import type { DisplacedReviews } from './createDisplacedReviews';
import type { ListCache } from './createListCache';

const CLOCK_TIMEOUT_MS = 5 * SECOND_MS;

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
  /** After the timeout the earlier offset applies, so slow functions cannot hold back the list. */
  function waitForClock(): Promise<unknown> {
    return Promise.allSettled([withTimeout(session.clock.waitForMeasurement(), CLOCK_TIMEOUT_MS)]);
  }

  return {
    kind: 'list_edit',
    payloadSchema: listEditSchema,
    mergePayloads: coalesceListEdits,
    send: async (queuedEdit) => {
      await Promise.all([waitUntilLoaded(), waitForClock()]);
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
