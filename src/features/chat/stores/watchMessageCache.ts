import { isPublicRoomId } from '@inkgrove/domain';

import { getBlockStore } from '@/features/blocking/store';
import { getMembershipStore } from '@/features/rooms/stores/membershipStore';
import { runInBackground } from '@/lib/reportError';
import type { Session } from '@/lib/session/Session';
import type { StorageArea } from '@/lib/storage/createUserStorage';

import { DRAFT_KEY_PREFIX, EMPTY_DRAFT, updateDraft } from './draftStore';
import {
  EMPTY_HISTORY,
  getMessageCache,
  MESSAGE_KEY_PREFIX,
  updateMessageCache,
} from './messageCache';
import { getMessageQueue } from './messageQueue';

async function listRoomIds(area: StorageArea, keyPrefix: string): Promise<string[]> {
  return (await area.listKeys(keyPrefix)).map((key) => key.slice(keyPrefix.length));
}

/** A public room can be joined again, so it keeps the user's own unsent text. */
async function removeLeftRooms(session: Session): Promise<void> {
  const { cache, data } = session.storage;
  const [cachedRoomIds, draftRoomIds] = await Promise.all([
    listRoomIds(cache, MESSAGE_KEY_PREFIX),
    listRoomIds(data, DRAFT_KEY_PREFIX),
  ]);
  const { joinTimes } = getMembershipStore(session).getState();
  const hasLeft = (roomId: string): boolean => joinTimes !== null && !(roomId in joinTimes);
  const hasLostAccess = (roomId: string): boolean => hasLeft(roomId) && !isPublicRoomId(roomId);

  for (const roomId of cachedRoomIds.filter(hasLeft)) {
    getMessageCache(session, roomId)
      .getState()
      .updateValue(() => EMPTY_HISTORY);
    await cache.remove(MESSAGE_KEY_PREFIX + roomId);
  }
  draftRoomIds.filter(hasLostAccess).forEach((roomId) => updateDraft(session, roomId, EMPTY_DRAFT));
  const queue = getMessageQueue(session);
  for (const { payload } of queue.store.getState().operations) {
    if (hasLostAccess(payload.roomId)) {
      await queue.cancelOperation(payload.id);
    }
  }
}

async function removeBlockedAuthors(session: Session): Promise<void> {
  for (const roomId of await listRoomIds(session.storage.cache, MESSAGE_KEY_PREFIX)) {
    updateMessageCache(session, roomId);
  }
}

/** Removes left rooms and newly blocked authors from the device. Call it once for a session. */
export function watchMessageCache(session: Session): void {
  session.onDispose(
    getMembershipStore(session).subscribe(({ joinTimes }, previousState) => {
      const previousRoomIds = Object.keys(previousState.joinTimes ?? {});
      if (
        previousState.joinTimes === null ||
        previousRoomIds.some((id) => joinTimes?.[id] === undefined)
      ) {
        runInBackground('removeLeftRooms', removeLeftRooms(session));
      }
    }),
  );
  session.onDispose(
    getBlockStore(session).subscribe(({ blockedUserIds }, previousState) => {
      if (previousState.blockedUsers !== null && blockedUserIds !== previousState.blockedUserIds) {
        runInBackground('removeBlockedAuthors', removeBlockedAuthors(session));
      }
    }),
  );
}
