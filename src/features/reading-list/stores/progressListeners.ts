import type { ProgressUpdate } from '@inkgrove/domain';

import { memoizePerSession } from '@/lib/session/memoizePerSession';
import type { Session } from '@/lib/session/Session';

import { getBookMarks, getBookMarksStore } from './bookMarksStore';

export const getProgressListeners = memoizePerSession(
  () => new Set<(update: ProgressUpdate) => void>(),
);

/** Reports reading that was recorded on this device. It also ends the book's pause. */
export async function publishProgress(session: Session, update: ProgressUpdate): Promise<void> {
  getProgressListeners(session).forEach((listener) => listener(update));
  const { bookId } = update;
  if (getBookMarks(session, bookId).isPaused) {
    await getBookMarksStore(session)
      .getState()
      .editMarks([{ bookId, fields: { isPaused: false } }]);
  }
}
