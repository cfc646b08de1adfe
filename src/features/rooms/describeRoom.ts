import type { Room } from '@inkgrove/domain';

import { formatTimeAgo } from '@/lib/formatDates';
import { formatCount } from '@/lib/formatNumbers';

export function formatMemberCount(room: Room): string {
  return room.memberCount === 0 ? 'No members' : formatCount(room.memberCount, 'member');
}

/** The server counts a new member a moment after the join, or after the next connection. */
export function includeViewerAsMember(room: Room): Room {
  return { ...room, memberCount: Math.max(room.memberCount, 1) };
}

/** Returns a room's member count and last message time as one phrase, for a screen reader. */
export function describeRoomActivity(room: Room, now: number): string {
  const activity =
    room.lastMessageAt === null
      ? 'no messages yet'
      : `last message: ${formatTimeAgo(room.lastMessageAt, now)}`;
  return `${formatMemberCount(room)}, ${activity}`;
}
