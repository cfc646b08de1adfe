import { getBlockStore } from '@/features/blocking/store';
import { getMembershipStore, isRoomJoined } from '@/features/rooms/stores/membershipStore';
import { runInBackground } from '@/lib/reportError';
import type { Session } from '@/lib/session/Session';

import { getHistoryStore } from './historyStore';
import { listCachedRoomIds, removeCachedHistory } from './messageCache';

async function removeLeftRooms(session: Session): Promise<void> {
  const cachedRoomIds = await listCachedRoomIds(session);
  const memberships = getMembershipStore(session).getState();
  if (memberships.joinTimes !== null) {
    const leftRoomIds = cachedRoomIds.filter((roomId) => !isRoomJoined(memberships, roomId));
    await Promise.all(leftRoomIds.map((roomId) => removeCachedHistory(session, roomId)));
  }
}

async function removeBlockedAuthors(session: Session): Promise<void> {
  for (const roomId of await listCachedRoomIds(session)) {
    await getHistoryStore(session, roomId).getState().rewriteCache();
  }
}

/** Removes left rooms and newly blocked authors from the cache. Call it once for a session. */
export function watchMessageCache(session: Session): void {
  session.onDispose(
    getMembershipStore(session).subscribe(() =>
      runInBackground('removeLeftRooms', removeLeftRooms(session)),
    ),
  );
  session.onDispose(
    getBlockStore(session).subscribe(({ blockedUserIds }, previousState) => {
      if (previousState.blockedUsers !== null && blockedUserIds !== previousState.blockedUserIds) {
        runInBackground('removeBlockedAuthors', removeBlockedAuthors(session));
      }
    }),
  );
}
