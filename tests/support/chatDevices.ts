import { createTimelineStore } from '@/features/chat/stores/createTimelineStore';
import { memoizePerRoom } from '@/features/chat/stores/memoizePerRoom';
import { getMessageCache } from '@/features/chat/stores/messageCache';
import { getMessageQueue, sendMessage } from '@/features/chat/stores/messageQueue';
import { getMembershipStore } from '@/features/rooms/stores/membershipStore';
import { getReadTimeStore } from '@/features/rooms/stores/readTimeStore';

import type { TestDevice } from './openTestDevice';
import { waitUntil } from './waitUntil';

const getTimelineStore = memoizePerRoom((session, roomId) => {
  const store = createTimelineStore(session, roomId);
  session.onDispose(store.getState().stop);
  return store;
});

export const START_POSITION = { bookId: null, progressPercent: 0, isSpoiler: false };

export function sendText(device: TestDevice, roomId: string, body: string) {
  return sendMessage(device.session, { roomId, body, replyToId: null, ...START_POSITION });
}

/** Also registers the queue's handler, as the app does at the start of a session. */
export function getQueuedMessages(device: TestDevice) {
  return getMessageQueue(device.session).store.getState().operations;
}

export function waitUntilMessagesSent(device: TestDevice) {
  return waitUntil(() => getQueuedMessages(device).length === 0);
}

export function getTimeline(device: TestDevice, roomId: string) {
  return getTimelineStore(device.session, roomId).getState();
}

/** Returns the texts of the room's loaded messages, or else of its cached ones, oldest first. */
export function getHistoryBodies(device: TestDevice, roomId: string) {
  const messages =
    getTimeline(device, roomId).pages?.items ??
    getMessageCache(device.session, roomId).getState().value.messages;
  return messages.map(({ body }) => body).reverse();
}

/** Opens the room as its screen does, waits for the first server snapshot, and returns the store. */
export async function connectToRoom(device: TestDevice, roomId: string) {
  const { session } = device;
  await waitUntil(() => getMembershipStore(session).getState().joinTimes);
  await waitUntil(() => getReadTimeStore(session).getState().isLoaded);
  getTimeline(device, roomId).showFirstUnread();
  await waitUntil(() => getTimeline(device, roomId).isLive);
  return getTimelineStore(session, roomId);
}

export function readDeviceText({ deviceStorage }: Pick<TestDevice, 'deviceStorage'>) {
  return [...deviceStorage.valuesByKey.values()].join('\n');
}
