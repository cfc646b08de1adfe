import { z } from 'zod';

import { runInBackground } from '@/lib/reportError';
import { memoizePerSession } from '@/lib/session/memoizePerSession';
import type { Session } from '@/lib/session/Session';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';

import { writeReadTime } from '../api/memberships';
import { calculateReadPosition } from '../unreadMessages';
import { getMembershipStore } from './membershipStore';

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

export function getReadPosition(session: Session, roomId: string): number | null {
  const deviceReadTimes = getReadTimeStore(session).getState().value;
  return calculateReadPosition(
    { ...getMembershipStore(session).getState(), deviceReadTimes },
    roomId,
  );
}

const getUploadedTimes = memoizePerSession(() => new Map<string, number>());

/**
 * Copies each read time that is ahead of its membership to the server. Call it when the user stops
 * reading: every message moves the position, and an upload costs a write and two reads.
 */
export function uploadReadTimes(session: Session): void {
  if (!session.connectivity.getState().isOnline) {
    return;
  }
  const uploadedTimesByRoomId = getUploadedTimes(session);
  const { lastReadTimes } = getMembershipStore(session).getState();
  for (const [roomId, lastReadAt] of Object.entries(lastReadTimes)) {
    const readAt = getReadTimeStore(session).getState().value[roomId] ?? 0;
    if (readAt > Math.max(lastReadAt, uploadedTimesByRoomId.get(roomId) ?? 0)) {
      uploadedTimesByRoomId.set(roomId, readAt);
      runInBackground('writeReadTime', writeReadTime(session, roomId, readAt));
    }
  }
}

/** Uploads the read times that an earlier session, or one without a connection, has left. */
export function syncReadTimes(session: Session): void {
  session.onDispose(
    getReadTimeStore(session).subscribe((_, { isLoaded: wasLoaded }) => {
      if (!wasLoaded) uploadReadTimes(session);
    }),
  );
  session.onDispose(getMembershipStore(session).subscribe(() => uploadReadTimes(session)));
  session.onDispose(session.connectivity.subscribe(() => uploadReadTimes(session)));
}
