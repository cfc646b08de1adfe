import { isAuthorBlocked, isMessageRemoved } from '@inkgrove/domain';

import { LATEST_HEADER_COUNT, type MessageHeader } from './api/messageHeaders';
import type { RoomSummary } from './stores/roomSummaryStore';

export interface Viewer {
  viewerId: string;
  blockedUserIds: ReadonlySet<string>;
}

/** Each record is keyed by room id. */
interface ReadTimes {
  joinTimes: Record<string, number> | null;
  /** From the memberships. */
  lastReadTimes: Record<string, number>;
  deviceReadTimes: Record<string, number>;
}

/** Returns the time after which messages are unread, or null when the user is no member. */
export function calculateReadPosition(
  { joinTimes, lastReadTimes, deviceReadTimes }: ReadTimes,
  roomId: string,
): number | null {
  const joinedAt = joinTimes?.[roomId];
  return joinedAt === undefined
    ? null
    : Math.max(joinedAt, lastReadTimes[roomId] ?? 0, deviceReadTimes[roomId] ?? 0);
}

/** True for another user's message that the viewer can read. Only these count as new. */
export function isIncomingMessage(message: MessageHeader, viewer: Viewer): boolean {
  return (
    message.authorId !== viewer.viewerId &&
    !isMessageRemoved(message) &&
    !isAuthorBlocked(message, viewer.blockedUserIds)
  );
}

export function listUnreadMessages<Header extends MessageHeader>(
  messages: Header[],
  readAt: number,
  viewer: Viewer,
): Header[] {
  return messages.filter(
    (message) => message.sentAt > readAt && isIncomingMessage(message, viewer),
  );
}

/** True when an unread message could precede all of `latestHeaders`. */
export function mayHaveOlderUnread(latestHeaders: MessageHeader[], readAt: number): boolean {
  return (latestHeaders[LATEST_HEADER_COUNT - 1]?.sentAt ?? 0) > readAt;
}

export function countUnreadMessages(
  { latestHeaders = [], totalUnreadCount = 0 }: RoomSummary,
  readAt: number,
  viewer: Viewer,
): number {
  const latestCount = listUnreadMessages(latestHeaders, readAt, viewer).length;
  return mayHaveOlderUnread(latestHeaders, readAt)
    ? Math.max(latestCount, totalUnreadCount)
    : latestCount;
}

/** True until the server has counted the unread messages that may precede `latestHeaders`. */
export function isUnreadCountPartial(
  { latestHeaders = [], totalUnreadCount = 0 }: RoomSummary,
  readAt: number,
): boolean {
  return mayHaveOlderUnread(latestHeaders, readAt) && totalUnreadCount === 0;
}
