import { getMembershipStore, isRoomJoined } from '@/features/rooms/stores/membershipStore';
import { runInBackground } from '@/lib/reportError';
import type { Session } from '@/lib/session/Session';

import { listCachedRoomIds, removeCachedHistory } from './messageCache';

/** Removes the cached messages of a room that the user has left. Call it once for a session. */
export function watchMessageCache(session: Session): void {
  const membershipStore = getMembershipStore(session);

  async function removeLeftRooms(): Promise<void> {
    const cachedRoomIds = await listCachedRoomIds(session);
    const memberships = membershipStore.getState();
    if (memberships.joinTimes !== null) {
      const leftRoomIds = cachedRoomIds.filter((roomId) => !isRoomJoined(memberships, roomId));
      await Promise.all(leftRoomIds.map((roomId) => removeCachedHistory(session, roomId)));
    }
  }

  session.onDispose(
    membershipStore.subscribe(() => runInBackground('removeLeftRooms', removeLeftRooms())),
  );
}
