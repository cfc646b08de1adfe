import { getHistoryStore } from '@/features/chat/stores/historyStore';
import { getMessageQueue, sendMessage } from '@/features/chat/stores/messageQueue';

import type { TestDevice } from './openTestDevice';
import { waitUntil } from './waitUntil';

export function sendText(device: TestDevice, roomId: string, body: string) {
  return sendMessage(device.session, { roomId, body, replyToId: null, progressPercent: null });
}

/** Also registers the queue's handler, as the app does at the start of a session. */
export function getQueuedMessages(device: TestDevice) {
  return getMessageQueue(device.session).store.getState().operations;
}

export function waitUntilMessagesSent(device: TestDevice) {
  return waitUntil(() => getQueuedMessages(device).length === 0);
}

export function getHistory(device: TestDevice, roomId: string) {
  return getHistoryStore(device.session, roomId).getState();
}

/** Returns the texts of the room's loaded messages, oldest first. */
export function getHistoryBodies(device: TestDevice, roomId: string) {
  return getHistory(device, roomId)
    .messages.map(({ body }) => body)
    .reverse();
}

/** Waits for the first server snapshot, and returns the function that closes the room. */
export async function connectToRoom(device: TestDevice, roomId: string) {
  const disconnect = getHistory(device, roomId).connect();
  await waitUntil(() => getHistory(device, roomId).source === 'server');
  return disconnect;
}

export function readDeviceText({ deviceStorage }: Pick<TestDevice, 'deviceStorage'>) {
  return [...deviceStorage.valuesByKey.values()].join('\n');
}
