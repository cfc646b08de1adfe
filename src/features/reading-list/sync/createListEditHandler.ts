import {
  applyListEdit,
  calculateUpdatedAt,
  type ListEdit,
  listEditSchema,
  type ListEntry,
  mergeListEdits,
} from '@inkgrove/domain';

import { showRollbackToast } from '@/components/showRollbackToast';
import type { OperationHandler } from '@/lib/outbox/Operation';
import type { Session } from '@/lib/session/Session';

import { fetchListEntry, writeListEdit } from '../api';
import type { ListCache } from './createListCache';

interface HandlerDependencies {
  cache: ListCache;
  waitUntilLoaded: () => Promise<unknown>;
}

export function createListEditHandler(
  session: Session,
  { cache, waitUntilLoaded }: HandlerDependencies,
): OperationHandler<ListEdit> {
  function findCachedEntry({ bookId }: ListEdit): ListEntry | null {
    return cache.entriesByBookId.get(bookId) ?? null;
  }

  /** An edit made while the clock ran ahead would be rejected, so it takes the corrected time. */
  function clampUpdatedAt(edit: ListEdit): ListEdit {
    const maxUpdatedAt = calculateUpdatedAt(
      findCachedEntry(edit)?.updatedAt ?? 0,
      session.clock.getTime(),
    );
    return { ...edit, updatedAt: Math.min(edit.updatedAt, maxUpdatedAt) };
  }

  return {
    kind: 'list_edit',
    payloadSchema: listEditSchema,
    mergePayloads: mergeListEdits,
    send: async (queuedEdit) => {
      await waitUntilLoaded();
      const edit = clampUpdatedAt(queuedEdit);
      await writeListEdit(session, edit);
      // Cached before the edit leaves the outbox, so that a restart finds it in one of the two.
      const entry = applyListEdit(findCachedEntry(edit), edit);
      await cache.mergeEntries(entry === null ? [] : [entry]);
    },
    inspectTarget: async (edit) => {
      const serverEntry = await fetchListEntry(session, edit.bookId);
      if (serverEntry === null) {
        return null;
      }
      await cache.mergeEntries([serverEntry]);
      return serverEntry.updatedAt > edit.updatedAt ? 'stale' : null;
    },
    onRolledBack: (edit, reason) => {
      const subject = (findCachedEntry(edit) ?? edit.newEntry)?.book.title ?? 'your list';
      showRollbackToast(`Your change to ${subject} wasn’t saved`, reason);
    },
  };
}
