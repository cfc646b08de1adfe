import { useStore } from 'zustand';

import { useBlockedUserIds } from '@/features/blocking/hooks/useBlockedUserIds';
import { useSession } from '@/lib/session/useSession';

import { getMembershipStore } from '../stores/membershipStore';
import { getReadTimeStore } from '../stores/readTimeStore';
import { getRoomSummaryStore } from '../stores/roomSummaryStore';
import {
  calculateReadPosition,
  countUnreadMessages,
  isUnreadCountPartial,
} from '../unreadMessages';

/** `count` is 0 for a room that the user is no member of, and a lower bound while `isPartial`. */
export function useUnreadStatus(roomId: string): { count: number; isPartial: boolean } {
  const session = useSession();
  const blockedUserIds = useBlockedUserIds();
  const memberships = useStore(getMembershipStore(session));
  const deviceReadTimes = useStore(getReadTimeStore(session), (state) => state.value);
  const summary = useStore(getRoomSummaryStore(session), (state) => state.value[roomId]);
  const readAt = calculateReadPosition({ ...memberships, deviceReadTimes }, roomId);
  if (summary === undefined || readAt === null) {
    return { count: 0, isPartial: false };
  }
  return {
    count: countUnreadMessages(summary, readAt, { viewerId: session.uid, blockedUserIds }),
    isPartial: isUnreadCountPartial(summary, readAt),
  };
}

export function useUnreadCount(roomId: string): number {
  return useUnreadStatus(roomId).count;
}
