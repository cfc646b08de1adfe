import { type ErrorReason, listEditSchema } from '@inkgrove/domain';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Operation, OperationKind } from '@/lib/outbox/Operation';
import { useSession } from '@/lib/session/useSession';

import { useReadingList } from './useReadingList';

/** The `targetId` of each but `marks_edit` is a book id. */
export const LIST_OPERATION_KINDS: readonly OperationKind[] = [
  'list_edit',
  'custom_book',
  'entry_cover',
  'marks_edit',
];

export interface FailedChange {
  operation: Operation;
  reason: ErrorReason;
  bookTitle: string;
  /** The text of a review that the change would have saved. */
  review: string | null;
}

/** Returns the list changes that the server did not accept, oldest first. */
export function useFailedChanges(): FailedChange[] {
  const entriesByBookId = useReadingList((state) => state.entriesByBookId);
  const operations = useStore(
    useSession().outbox.store,
    useShallow((state) =>
      state.operations.filter(
        ({ kind, failureReason }) => failureReason !== null && LIST_OPERATION_KINDS.includes(kind),
      ),
    ),
  );
  return operations.map((operation) => {
    const edit = operation.kind === 'list_edit' ? listEditSchema.parse(operation.payload) : null;
    const entry = entriesByBookId.get(operation.targetId) ?? edit?.newEntry;
    return {
      operation,
      reason: operation.failureReason ?? 'unknown',
      bookTitle: entry?.book.title ?? (edit === null ? 'Tags, formats and marks' : 'A book'),
      review: edit?.changes.review ?? null,
    };
  });
}
