import { useStore } from 'zustand';

import { useBlockedUserIds } from '@/features/blocking/hooks/useBlockedUserIds';
import { useSession } from '@/lib/session/useSession';

import { getMembershipStore } from '../stores/membershipStore';
import { getReadTimeStore } from '../stores/readTimeStore';
import { getRoomSummaryStore } from '../stores/roomSummaryStore';
import { calculateReadPosition, countUnreadMessages } from '../unreadMessages';

/** Returns 0 for a room that the user is no member of. */
export function useUnreadCount(roomId: string): number {
  const session = useSession();
  const blockedUserIds = useBlockedUserIds();
  const memberships = useStore(getMembershipStore(session));
  const deviceReadTimes = useStore(getReadTimeStore(session), (state) => state.value);
  const summary = useStore(getRoomSummaryStore(session), (state) => state.value[roomId]);
  const readAt = calculateReadPosition({ ...memberships, deviceReadTimes }, roomId);
  return summary === undefined || readAt === null
    ? 0
    : countUnreadMessages(summary, readAt, { viewerId: session.uid, blockedUserIds });
}
