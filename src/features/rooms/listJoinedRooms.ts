import { isAuthorBlocked, isMessageRemoved, isPublicRoomId, type Room } from '@inkgrove/domain';

import { includeViewerAsMember } from './describeRoom';
import type { RoomSummary } from './stores/roomSummaryStore';

interface JoinedRoomSources {
  blockedUserIds: ReadonlySet<string>;
  joinTimes: Record<string, number>;
  summaries: Record<string, RoomSummary>;
}

/**
 * Returns the joined public rooms that exist, the most recently active or joined first. Their
 * `lastMessageAt` is that of the newest message that the user can read.
 */
export function listJoinedRooms({
  blockedUserIds,
  joinTimes,
  summaries,
}: JoinedRoomSources): Room[] {
  const joinedRooms = Object.keys(joinTimes).flatMap((roomId) => {
    const summary = summaries[roomId];
    if (!summary?.room || !isPublicRoomId(roomId)) {
      return [];
    }
    const latestHeader = summary.latestHeaders?.find(
      (header) => !isMessageRemoved(header) && !isAuthorBlocked(header, blockedUserIds),
    );
    const lastMessageAt = latestHeader?.sentAt ?? summary.room.lastMessageAt;
    return { ...includeViewerAsMember(summary.room), lastMessageAt };
  });

  const getActivityTime = (room: Room): number =>
    Math.max(room.lastMessageAt ?? 0, joinTimes[room.id] ?? 0);
  return joinedRooms.sort((left, right) => getActivityTime(right) - getActivityTime(left));
}
