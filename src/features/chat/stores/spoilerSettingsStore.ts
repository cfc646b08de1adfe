import { percentSchema } from '@inkgrove/domain';
import { z } from 'zod';

import { memoizePerSession } from '@/lib/session/memoizePerSession';
import type { Session } from '@/lib/session/Session';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';

import { memoizePerRoom } from './memoizePerRoom';

export const getSpoilerSettingsStore = memoizePerRoom((session, roomId) =>
  createPersistedStore(
    session.storage.data,
    `chat/spoilerSettings/${roomId}`,
    z.object({ showsAllMessages: z.boolean() }),
    { showsAllMessages: false },
  ),
);

/** Where the user said they are in books that are not on their list, by book id. */
export const getStatedProgressStore = memoizePerSession((session) =>
  createPersistedStore(session.storage.data, 'chat/statedProgress', z.record(percentSchema), {}),
);

export function setStatedProgress(session: Session, bookId: string, percent: number): void {
  getStatedProgressStore(session)
    .getState()
    .updateValue((percents) => ({ ...percents, [bookId]: percent }));
}
