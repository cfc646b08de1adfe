import { memoizePerSession } from '@/lib/session/memoizePerSession';
import type { Session } from '@/lib/session/Session';

import { getMembershipStore } from './membershipStore';

const getStartTimesByRoomId = memoizePerSession(() => new Map<string, number>());

/**
 * Returns the `startTime` for a room's latest messages: the read position, so that a room with no
 * unread message costs one read, or `visitorStartTime` for a user who is no member. It is fixed for
 * the session, because the SDK serves the room list and the open room from one listener only if
 * their queries are equal.
 */
export function getLatestStartTime(session: Session, roomId: string, visitorStartTime = 0): number {
  const startTimesByRoomId = getStartTimesByRoomId(session);
  const startTime =
    startTimesByRoomId.get(roomId) ??
    getMembershipStore(session).getState().lastReadTimes[roomId] ??
    visitorStartTime;
  startTimesByRoomId.set(roomId, startTime);
  return startTime;
}
