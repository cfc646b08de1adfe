import { z } from 'zod';

import { memoizePerSession } from '@/lib/session/memoizePerSession';
import type { Session } from '@/lib/session/Session';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';

/** The `sentAt` of the newest message that this device has shown, by room id. */
export const getReadTimeStore = memoizePerSession((session) =>
  createPersistedStore(session.storage.data, 'rooms/readTimes', z.record(z.number()), {}),
);

export function markRoomRead(session: Session, roomId: string, sentAt: number): void {
  getReadTimeStore(session)
    .getState()
    .updateValue((readTimes) =>
      sentAt > (readTimes[roomId] ?? 0) ? { ...readTimes, [roomId]: sentAt } : readTimes,
    );
}
