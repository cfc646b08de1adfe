import { mergeListEntries } from '../library-import/mergeListEntries';
import { getListEntryId, type ListEntry, type ListEntryChanges } from '../reading-list/listEntry';
import { mergeReviews } from './mergeReviews';

interface EntryMerge {
  /** The anonymous account's entry. */
  source: ListEntry;
  /** The existing account's entry or tombstone for the same book. */
  stored: ListEntry | null;
  targetId: string;
  shouldKeepPrivate: boolean;
}

function listChanges(entry: ListEntry, other: ListEntry): ListEntryChanges {
  return { ...mergeListEntries(entry, other), ...mergeReviews(entry, other) };
}

/** Returns the existing account's entry after an account merge, or null when it does not change. */
export function mergeAccountEntry({
  source,
  stored,
  targetId,
  shouldKeepPrivate,
}: EntryMerge): ListEntry | null {
  const isPrivate = shouldKeepPrivate || source.isPrivate || (stored?.isPrivate ?? false);
  const updatedAt = stored === null ? source.updatedAt : stored.updatedAt + 1;

  if (stored === null || stored.deletedAt !== null) {
    const entry = { ...source, ...(stored && listChanges(source, stored)) };
    return {
      ...entry,
      id: getListEntryId(targetId, source.bookId),
      userId: targetId,
      isPrivate,
      // Like an import, a copy earns no stars and creates no feed item.
      isImported: true,
      isImportedAsRead: entry.status === 'read',
      editedAt: stored?.editedAt ?? {},
      updatedAt,
    };
  }

  const changes = listChanges(stored, source);
  if (stored.ownCoverId === null && source.ownCoverId !== null) {
    changes.ownCoverId = source.ownCoverId;
  }
  if (Object.keys(changes).length === 0) {
    return null;
  }
  const isImportedAsRead = stored.isImportedAsRead || changes.status === 'read';
  return { ...stored, ...changes, isPrivate, isImportedAsRead, updatedAt };
}
