import { percentSchema } from '@inkgrove/domain';
import { z } from 'zod';

import { getBookMarksStore } from '@/features/reading-list/stores/bookMarksStore';
import type { Session } from '@/lib/session/Session';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';

import { memoizePerRoom } from './memoizePerRoom';

const VERSION_2_PROGRESS_KEY = 'chat/statedProgress';

export const getSpoilerSettingsStore = memoizePerRoom((session, roomId) =>
  createPersistedStore(
    session.storage.data,
    `chat/spoilerSettings/${roomId}`,
    z.object({ showsAllMessages: z.boolean() }),
    { showsAllMessages: false },
  ),
);

/** Stores where the user said they are in a book that is not on their list. */
export function setStatedProgress(
  session: Session,
  bookId: string,
  statedPercent: number,
): Promise<void> {
  return getBookMarksStore(session)
    .getState()
    .editMarks([{ bookId, fields: { statedPercent } }]);
}

/** Moves the answers that format version 2 kept on the device into the user's marks. */
export async function migrateStatedProgress(session: Session): Promise<void> {
  const { data } = session.storage;
  const percents = await data.read(VERSION_2_PROGRESS_KEY, z.record(percentSchema));
  if (percents !== null) {
    const edits = Object.entries(percents).map(([bookId, statedPercent]) => ({
      bookId,
      defaults: { statedPercent },
    }));
    await getBookMarksStore(session).getState().editMarks(edits);
    await data.remove(VERSION_2_PROGRESS_KEY);
  }
}
