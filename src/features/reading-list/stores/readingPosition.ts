import {
  AppError,
  calculateProgressPercent,
  changeProgress,
  getReadingPosition,
  type ProgressUpdate,
  type ReadingPosition,
} from '@inkgrove/domain';

import type { Unsubscribe } from '@/lib/firebase/subscriptions';
import type { Session } from '@/lib/session/Session';

import { getReadingListStore } from '../store';
import { getBookMarks, getBookMarksStore } from './bookMarksStore';
import { getProgressListeners, publishProgress } from './progressListeners';

/** Calls `listener` for each change of position that the reader makes on this device. */
export function subscribeToProgress(
  session: Session,
  listener: (update: ProgressUpdate) => void,
): Unsubscribe {
  const listeners = getProgressListeners(session);
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Returns null for a book that is not on the list. */
export function getPosition(session: Session, bookId: string): ReadingPosition | null {
  const entry = getReadingListStore(session).getState().entriesByBookId.get(bookId);
  return entry?.deletedAt === null
    ? getReadingPosition(entry, getBookMarks(session, bookId))
    : null;
}

function requirePosition(session: Session, bookId: string): ReadingPosition {
  const position = getPosition(session, bookId);
  if (position === null) {
    throw new AppError('book_not_found', `the list has no entry for bookId ${bookId}`);
  }
  return position;
}

/** Moves the position to `value`, in the unit of `getPosition`, and calls no progress listener. */
export async function advanceProgress(
  session: Session,
  bookId: string,
  value: number,
): Promise<void> {
  const { unit, total } = requirePosition(session, bookId);
  const progress =
    unit === 'minutes'
      ? ({ unit: 'percent', value: calculateProgressPercent(value, total) } as const)
      : { unit, value };
  await getReadingListStore(session)
    .getState()
    .editEntrySilently(bookId, (entry, today) => changeProgress(entry, progress, today));
  if (unit === 'minutes') {
    await getBookMarksStore(session)
      .getState()
      .editMarks([{ bookId, fields: { listenedMinutes: Math.min(value, total) } }]);
  }
}

/** Saves an audiobook's length and position. A few minutes count although the percent stays. */
export async function saveListeningPosition(
  session: Session,
  bookId: string,
  { listenedMinutes, totalMinutes }: { listenedMinutes: number; totalMinutes: number },
): Promise<void> {
  await getBookMarksStore(session)
    .getState()
    .editMarks([{ bookId, fields: { totalMinutes } }]);
  const { unit, value: start } = requirePosition(session, bookId);
  await advanceProgress(session, bookId, listenedMinutes);
  const entry = getReadingListStore(session).getState().entriesByBookId.get(bookId);
  if (entry?.status === 'reading' && start !== listenedMinutes) {
    const readNumber = entry.rereadCount;
    await publishProgress(session, { bookId, readNumber, unit, start, end: listenedMinutes });
  }
}
