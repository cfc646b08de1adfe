import { createInitialFields } from './createListEntry';
import {
  FIELD_GROUPS,
  type FieldGroup,
  isFieldGroupEqual,
  listFieldGroups,
  pickFieldGroups,
  READ_GROUPS,
} from './fieldGroups';
import type { ListEdit } from './listEdit';
import type { ListEntry, ListEntryChanges, WrittenReview } from './listEntry';
import type { MarksEdit } from './marksEdit';
import { deriveProgress } from './progress';
import { archiveCurrentRead } from './reads';

/** An edit, the entry that it meets, and that entry as the editing device knew it. */
interface Merge {
  edit: ListEdit;
  storedEntry: ListEntry;
  baseEntry: ListEntry;
}

function createMerge(storedEntry: ListEntry, edit: ListEdit): Merge {
  // Without a base, an edit has seen the stored entry if it is newer, and an empty one if it is not.
  const hasSeenStoredEntry = edit.newEntry === null && edit.updatedAt >= storedEntry.updatedAt;
  const base =
    edit.base ??
    (hasSeenStoredEntry ? {} : createInitialFields(storedEntry.book, storedEntry.addedAt));
  return { edit, storedEntry, baseEntry: { ...storedEntry, ...base } };
}

function getEditedAt(entry: ListEntry, group: FieldGroup): number {
  return entry.editedAt[group] ?? Math.floor(entry.updatedAt);
}

/** Times are compared only when both devices changed the group, so a wrong clock loses no edit. */
function isLastWrite({ edit, storedEntry, baseEntry }: Merge, group: FieldGroup): boolean {
  return (
    isFieldGroupEqual(storedEntry, baseEntry, group) ||
    edit.updatedAt >= getEditedAt(storedEntry, group)
  );
}

function isProgressAccepted(merge: Merge): boolean {
  const { edit, storedEntry, baseEntry } = merge;
  const editedEntry = { ...baseEntry, ...edit.changes };
  if (isFieldGroupEqual(storedEntry, baseEntry, 'progress')) {
    return true;
  }
  // A finish wins over any progress that was made without knowing of it, whichever is later.
  if (baseEntry.status !== 'read' && isFinished(storedEntry) !== isFinished(editedEntry)) {
    return isFinished(editedEntry);
  }
  const areBothReading = storedEntry.status === 'reading' && editedEntry.status === 'reading';
  const isOnlyStart = baseEntry.status === 'want' && editedEntry.percent === baseEntry.percent;
  if (areBothReading && (edit.isTimeUnknown || isOnlyStart)) {
    return isFurther(editedEntry, storedEntry);
  }
  return isLastWrite(merge, 'progress');
}

function isFinished({ status }: ListEntry): boolean {
  return status === 'read';
}

function isFurther(entry: ListEntry, otherEntry: ListEntry): boolean {
  return entry.currentPage === null || otherEntry.currentPage === null
    ? entry.percent >= otherEntry.percent
    : entry.currentPage >= otherEntry.currentPage;
}

/** Moves a correction of dates to the read that another device's reread has since made earlier. */
function selectEarlierReadChanges({ edit, storedEntry, baseEntry }: Merge): ListEntryChanges {
  const isCorrection = !('status' in edit.changes) && isFinished(baseEntry);
  if (!isCorrection || storedEntry.rereadCount < baseEntry.rereadCount) {
    return {};
  }
  const [archivedRead, ...laterReads] = storedEntry.previousReads.slice(
    baseEntry.previousReads.length,
  );
  const rating = archivedRead?.rating ?? null;
  return {
    previousReads: [
      ...archiveCurrentRead({ ...baseEntry, ...edit.changes, rating }),
      ...laterReads,
    ],
  };
}

function selectReadChanges(merge: Merge): ListEntryChanges {
  const { edit, storedEntry, baseEntry } = merge;
  const groups = listFieldGroups(edit.changes).filter((group) => READ_GROUPS.includes(group));
  if (storedEntry.rereadCount !== baseEntry.rereadCount) {
    return selectEarlierReadChanges(merge);
  }
  if (!groups.includes('progress')) {
    const acceptedGroups = groups.filter((group) => isLastWrite(merge, group));
    return pickFieldGroups(edit.changes, acceptedGroups);
  }
  if (!isProgressAccepted(merge)) {
    return {};
  }
  // The dates that a change of status sets are accepted or rejected together with it.
  const changes = pickFieldGroups(edit.changes, groups);
  const startsReread = (changes.rereadCount ?? 0) > baseEntry.rereadCount;
  return startsReread && isFinished(storedEntry)
    ? { ...changes, previousReads: archiveCurrentRead(storedEntry) }
    : changes;
}

function selectAcceptedChanges(merge: Merge): ListEntryChanges {
  const { changes } = merge.edit;
  const otherGroups = listFieldGroups(changes).filter(
    (group) => !READ_GROUPS.includes(group) && isLastWrite(merge, group),
  );
  return { ...pickFieldGroups(changes, otherGroups), ...selectReadChanges(merge) };
}

function applyChanges(entry: ListEntry, changes: ListEntryChanges, time: number): ListEntry {
  const changedGroups = listFieldGroups(changes);
  const editedAt = { ...entry.editedAt };
  for (const group of FIELD_GROUPS) {
    const groupTime = changedGroups.includes(group) ? Math.floor(time) : 0;
    editedAt[group] = Math.max(groupTime, getEditedAt(entry, group));
  }
  const changedEntry = { ...entry, ...changes };
  const isProgressAffected = 'status' in changes || 'totalPages' in changes;
  return {
    ...changedEntry,
    ...(isProgressAffected && deriveProgress(changedEntry)),
    finishedAt: isFinished(changedEntry) ? changedEntry.finishedAt : null,
    editedAt,
  };
}

/**
 * Merges `edit` into the entry, last-write-wins for each field group. Returns `storedEntry` itself
 * when the edit changes nothing, so applying an edit twice is safe.
 */
export function applyListEdit(storedEntry: ListEntry | null, edit: ListEdit): ListEntry | null {
  const { newEntry, changes, updatedAt } = edit;
  if (storedEntry === null) {
    return newEntry && applyChanges({ ...newEntry, updatedAt }, changes, updatedAt);
  }
  const acceptedChanges = selectAcceptedChanges(createMerge(storedEntry, edit));
  const entry = applyChanges(storedEntry, acceptedChanges, updatedAt);
  const isUnchanged = listFieldGroups(acceptedChanges).every(
    (group) =>
      isFieldGroupEqual(entry, storedEntry, group) &&
      getEditedAt(entry, group) === getEditedAt(storedEntry, group),
  );
  return isUnchanged
    ? storedEntry
    : { ...entry, updatedAt: Math.max(updatedAt, storedEntry.updatedAt + 1) };
}

/** Returns the review text that applying `edit` discards although its writer never replaced it. */
export function findDisplacedReview(
  storedEntry: ListEntry | null,
  edit: ListEdit,
): WrittenReview | null {
  if (storedEntry === null || !listFieldGroups(edit.changes).includes('review')) {
    return null;
  }
  const merge = createMerge(storedEntry, edit);
  const editedEntry = { ...storedEntry, ...edit.changes };
  const { review, hasSpoilers } = isLastWrite(merge, 'review') ? storedEntry : editedEntry;
  const isDisplaced =
    review !== null &&
    review !== merge.baseEntry.review &&
    editedEntry.review !== storedEntry.review;
  return isDisplaced ? { review, hasSpoilers } : null;
}

/** Returns the edit that keeps the text that `edit` displaces, or null when it leaves the review. */
export function createDisplacedReviewEdit(
  storedEntry: ListEntry | null,
  edit: ListEdit,
): MarksEdit | null {
  if (storedEntry === null || edit.changes.review === undefined) {
    return null;
  }
  const displacedReview = findDisplacedReview(storedEntry, edit);
  // The text that this edit knowingly replaces may have lost an earlier conflict.
  const seenText = edit.base?.review ?? null;
  return {
    bookId: edit.bookId,
    addedReviews: displacedReview === null ? [] : [displacedReview],
    removedReviews: seenText === null || seenText === edit.changes.review ? [] : [seenText],
  };
}
