import type { ListEntry } from '../reading-list/listEntry';
import { type Activity, getActionDate, getActivityId, isActivityCurrent } from './activity';

/** An entry before and after one write; null where the document does not exist. */
export interface ListEntryWrite {
  before: ListEntry | null;
  after: ListEntry | null;
}

/** An import creates an entry, replaces a tombstone, or repeats a batch with the same `updatedAt`. */
export function isImportWrite({ before, after }: ListEntryWrite): boolean {
  return (
    after?.isImported === true &&
    (before?.deletedAt !== null || before.updatedAt === after.updatedAt)
  );
}

/** Returns null unless the write starts or finishes the book on the day of the edit. */
export function findNewActivity(write: ListEntryWrite): Activity | null {
  const { before, after } = write;
  const isFinishedByImport = after?.isImportedAsRead === true && before?.isImportedAsRead === false;
  if (after === null || isImportWrite(write) || isFinishedByImport) {
    return null;
  }
  const action = after.status === 'read' ? 'finished' : 'started';
  const activity: Activity = {
    id: getActivityId(after.id, action),
    actorId: after.userId,
    bookId: after.bookId,
    action,
    createdAt: after.updatedAt,
  };
  const hasNewDate = getActionDate(after, action) !== getActionDate(before, action);
  return hasNewDate && isActivityCurrent(activity, after) ? activity : null;
}
