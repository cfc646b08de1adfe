import { useEffect, useMemo, useRef } from 'react';
import { type StoreApi, useStore } from 'zustand';

import { showErrorToast } from '@/components/showErrorToast';
import { getFollowedRoomStore } from '@/features/notifications/store';
import { getMembershipStore } from '@/features/rooms/stores/membershipStore';
import { getReadTimeStore, uploadReadTimes } from '@/features/rooms/stores/readTimeStore';
import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';

import { createTimelineStore, type TimelineState } from '../stores/createTimelineStore';
import { getMessageCache } from '../stores/messageCache';
import { useIsScreenActive } from './useIsScreenActive';

/** True once the device has read everything that decides where the room opens. */
function useIsPositionLoaded(roomId: string): boolean {
  const session = useSession();
  const isOnline = useIsOnline();
  const areMembershipsLoaded = useStore(
    getMembershipStore(session),
    ({ joinTimes, error }) => joinTimes !== null || error !== null,
  );
  const areReadTimesLoaded = useStore(getReadTimeStore(session), (state) => state.isLoaded);
  const isCacheLoaded = useStore(getMessageCache(session, roomId), (state) => state.isLoaded);
  return (areMembershipsLoaded || !isOnline) && areReadTimesLoaded && isCacheLoaded;
}

/** Listens to the room while mounted, from `messageId` or else from the first unread message. */
export function useTimelineStore(roomId: string, messageId?: string): StoreApi<TimelineState> {
  const session = useSession();
  const store = useMemo(() => createTimelineStore(session, roomId), [session, roomId]);
  const isPositionLoaded = useIsPositionLoaded(roomId);
  const isOnline = useIsOnline();
  const isReceiving = useIsScreenActive() && isOnline;
  const isFollowing = useStore(store, ({ isAtEnd, pages }) => isAtEnd && !pages?.hasNewer);

  // A reader who was away at the end of the list continues from the first message they missed.
  const wasReceivingRef = useRef(isReceiving);
  useEffect(() => {
    const hasResumed = isReceiving && !wasReceivingRef.current;
    wasReceivingRef.current = isReceiving;
    if (hasResumed && isFollowing && store.getState().readAt !== null) {
      store.getState().showFirstUnread();
    }
  }, [store, isReceiving, isFollowing]);

  useEffect(() => {
    if (!isPositionLoaded) {
      return undefined;
    }
    const { showFirstUnread, showMessage, stop } = store.getState();
    let isCurrent = true;
    if (messageId === undefined) {
      showFirstUnread();
    } else {
      showMessage(messageId).catch((error: unknown) => {
        if (isCurrent) {
          showErrorToast(error);
          showFirstUnread();
        }
      });
    }
    return () => {
      isCurrent = false;
      stop();
    };
  }, [store, isPositionLoaded, messageId]);

  useEffect(() => {
    if (!isReceiving || !isFollowing) {
      return undefined;
    }
    getFollowedRoomStore(session).setState({ roomId });
    return () => getFollowedRoomStore(session).setState({ roomId: null });
  }, [session, roomId, isReceiving, isFollowing]);

  // The clean-up runs when the reader leaves the room, or the app leaves the foreground.
  useEffect(
    () => (isReceiving ? () => uploadReadTimes(session) : undefined),
    [session, isReceiving],
  );

  return store;
}
