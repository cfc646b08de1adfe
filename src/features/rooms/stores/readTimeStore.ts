import { SECOND_MS } from '@inkgrove/domain';
import { z } from 'zod';

import { runInBackground } from '@/lib/reportError';
import { memoizePerSession } from '@/lib/session/memoizePerSession';
import type { Session } from '@/lib/session/Session';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';

import { writeReadTime } from '../api/memberships';
import { calculateReadPosition } from '../unreadMessages';
import { getMembershipStore } from './membershipStore';

/** Scrolling moves the read position many times a second. */
const UPLOAD_DELAY_MS = 2 * SECOND_MS;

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

/** Copies each read time that is ahead of its membership to the server. Call it once for a session. */
export function syncReadTimes(session: Session): void {
  const readTimeStore = getReadTimeStore(session);
  const membershipStore = getMembershipStore(session);
  const uploadedTimesByRoomId = new Map<string, number>();
  let uploadTimer: ReturnType<typeof setTimeout> | undefined;

  function uploadReadTimes(): void {
    uploadTimer = undefined;
    for (const [roomId, lastReadAt] of Object.entries(membershipStore.getState().lastReadTimes)) {
      const readAt = readTimeStore.getState().value[roomId] ?? 0;
      if (readAt > Math.max(lastReadAt, uploadedTimesByRoomId.get(roomId) ?? 0)) {
        uploadedTimesByRoomId.set(roomId, readAt);
        runInBackground('writeReadTime', writeReadTime(session, roomId, readAt));
      }
    }
  }

  function scheduleUpload(): void {
    if (session.connectivity.getState().isOnline) {
      uploadTimer ??= setTimeout(uploadReadTimes, UPLOAD_DELAY_MS);
    }
  }

  session.onDispose(readTimeStore.subscribe(scheduleUpload));
  session.onDispose(membershipStore.subscribe(scheduleUpload));
  session.onDispose(session.connectivity.subscribe(scheduleUpload));
  session.onDispose(() => clearTimeout(uploadTimer));
}
