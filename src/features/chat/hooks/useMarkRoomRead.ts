import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { markRoomRead } from '@/features/rooms/stores/readTimeStore';
import { useSession } from '@/lib/session/useSession';

/** Marks the room as read up to `latestSentAt` while its screen is in front. */
export function useMarkRoomRead(roomId: string, latestSentAt: number): void {
  const session = useSession();
  useFocusEffect(
    useCallback(() => markRoomRead(session, roomId, latestSentAt), [session, roomId, latestSentAt]),
  );
}
