import { isAuthorBlocked, type Room } from '@inkgrove/domain';

import { includeViewerAsMember } from './describeRoom';
import type { RoomSummary } from './stores/roomSummaryStore';

export interface JoinedRoom {
  /** `lastMessageAt` is that of the newest message that the user can read. */
  room: Room;
  isUnread: boolean;
}

interface JoinedRoomSources {
  userId: string;
  blockedUserIds: ReadonlySet<string>;
  joinTimes: Record<string, number>;
  readTimes: Record<string, number>;
  summaries: Record<string, RoomSummary>;
}

/** Returns the joined rooms that exist, the most recently active or joined first. */
export function listJoinedRooms({
  userId,
  blockedUserIds,
  joinTimes,
  readTimes,
  summaries,
}: JoinedRoomSources): JoinedRoom[] {
  const joinedRooms = Object.entries(joinTimes).flatMap(([roomId, joinedAt]) => {
    const { room: storedRoom, latestMessage } = summaries[roomId] ?? {};
    if (!storedRoom) {
      return [];
    }
    const room = includeViewerAsMember(storedRoom);
    if (!latestMessage || isAuthorBlocked(latestMessage, blockedUserIds)) {
      return [{ room, isUnread: false }];
    }
    const { authorId, sentAt } = latestMessage;
    const isUnread = authorId !== userId && sentAt > Math.max(joinedAt, readTimes[roomId] ?? 0);
    return [{ room: { ...room, lastMessageAt: sentAt }, isUnread }];
  });

  const getActivityTime = ({ room }: JoinedRoom): number =>
    Math.max(room.lastMessageAt ?? 0, joinTimes[room.id] ?? 0);
  return joinedRooms.sort((left, right) => getActivityTime(right) - getActivityTime(left));
}
