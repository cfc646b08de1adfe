import { v5 as createUuidV5 } from 'uuid';

import { type JournalNote, MAX_NOTE_LENGTH } from '../journal/journalEntry';
import { combineReviews, type ListEntry, type ListEntryChanges } from '../reading-list/listEntry';
import { formatLocalDate } from '../reading-list/localDates';

/** The optional last unit keeps a surrogate pair in one note. */
const NOTE_PATTERN = new RegExp(`[^]{1,${MAX_NOTE_LENGTH - 1}}[\\udc00-\\udfff]?`, 'g');

function findMissingReview(entry: ListEntry, { review }: ListEntry): string | null {
  return review === null || entry.review?.includes(review) ? null : review;
}

/** Appends the review of `other` to that of `entry`. Changes nothing when both exceed the limit together. */
export function mergeReviews(entry: ListEntry, other: ListEntry): ListEntryChanges {
  const review = findMissingReview(entry, other);
  if (review === null) {
    return {};
  }
  return combineReviews(entry, { review, hasSpoilers: other.hasSpoilers }) ?? {};
}

/**
 * Returns the review of `other` as journal notes, or none when `mergedEntry` holds it. The ids
 * derive from the text, so a repeated merge writes the same notes.
 */
export function createReviewNotes(mergedEntry: ListEntry, other: ListEntry): JournalNote[] {
  const { bookId } = mergedEntry;
  const texts = findMissingReview(mergedEntry, other)?.match(NOTE_PATTERN) ?? [];
  return texts.map((text, index) => ({
    id: createUuidV5(`${bookId}/${index}/${text}`, createUuidV5.URL),
    bookId,
    kind: 'note',
    text,
    page: null,
    date: formatLocalDate(other.updatedAt),
    createdAt: other.updatedAt + index,
  }));
}
