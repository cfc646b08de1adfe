import type { ListVisibility } from '../accounts/user';
import type { ListEntry } from '../reading-list/listEntry';
import { isMessageRemoved, type Message } from './message';

type Progress = Pick<ListEntry, 'status' | 'percent'>;

/** Returns the percent past which messages are covered, or null when the user sees all of them. */
export function getSpoilerThreshold(entry: Progress | null): number | null {
  return entry === null || entry.status === 'read' ? null : entry.percent;
}

export function isSpoiler(
  message: Pick<Message, 'authorId' | 'progressPercent' | 'hidden' | 'isDeleted'>,
  viewerId: string,
  thresholdPercent: number | null,
): boolean {
  if (thresholdPercent === null || message.progressPercent === null) {
    return false;
  }
  return (
    message.authorId !== viewerId &&
    !isMessageRemoved(message) &&
    message.progressPercent > thresholdPercent
  );
}

/** Progress is list data, so a private list keeps it out of messages until its owner opts in. */
export function isProgressSharedByDefault(
  entry: Progress | null,
  listVisibility: ListVisibility,
): boolean {
  return entry !== null && listVisibility !== 'private';
}
