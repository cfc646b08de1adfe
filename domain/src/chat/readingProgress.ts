import type { ListVisibility } from '../accounts/user';
import type { ListEntry } from '../reading-list/listEntry';
import { hasFinishedBook } from '../reading-list/reads';
import { END_PERCENT, roundUpToQuarter } from './position';

/** What is known about one user and one book. An entry takes precedence over `statedPercent`. */
export interface ReadingProgress {
  entry: ListEntry | null;
  /** The user's answer in a room, for a book that is not on their list. */
  statedPercent: number | null;
}

/** Returns null when the user has neither listed the book nor said where they are. */
export function getReadPercent({ entry, statedPercent }: ReadingProgress): number | null {
  if (entry === null) {
    return statedPercent;
  }
  return entry.status === 'read' ? END_PERCENT : entry.percent;
}

/**
 * Returns the default position of the user's messages. Someone who rereads knows the ending, and
 * an exact percent would disclose a private list.
 */
export function getAuthorPercent(
  progress: ReadingProgress,
  listVisibility: ListVisibility,
): number | null {
  const { entry } = progress;
  const percent = entry && hasFinishedBook(entry) ? END_PERCENT : getReadPercent(progress);
  const isPrivate = listVisibility === 'private' || entry?.isPrivate === true;
  return percent !== null && isPrivate ? roundUpToQuarter(percent) : percent;
}
