import { DAY_MS, MINUTE_MS } from '@inkgrove/domain';

import { getDraftStore, submitDraft, updateDraft } from '@/features/chat/stores/draftStore';
import {
  getMessageQueue,
  getRateLimitStore,
  sendMessage,
} from '@/features/chat/stores/messageQueue';
import { joinRoom } from '@/features/rooms/stores/roomSummaryStore';

import { processNewMessage } from '../../functions/src/chat/processNewMessage';
import { adminFirestore, readFields } from '../support/admin';
import {
  connectToRoom,
  getHistoryBodies,
  getQueuedMessages,
  readDeviceText,
  sendText,
  START_POSITION,
  waitUntilMessagesSent,
} from '../support/chatDevices';
import { delayTestsNearUtcMidnight } from '../support/chatStarCap';
import { createTestUser } from '../support/createTestUser';
import { openTestDevice } from '../support/openTestDevice';
import {
  createTestMember,
  createTestMessage,
  createTestRoom,
  fillMessageRateLimit,
  readStoredMessages,
} from '../support/rooms';
import { signInAs } from '../support/testFirebaseClient';
import { waitUntilStarsEqual } from '../support/users';
import { waitUntil, waitUntilPasses } from '../support/waitUntil';

const JOIN_STARS = 2;

delayTestsNearUtcMidnight();

async function openMemberDevice(options?: Parameters<typeof createTestMember>[1]) {
  const room = await createTestRoom();
  const user = await createTestMember(room.id, options);
  return { roomId: room.id, user, device: await openTestDevice(user) };
}

type Sender = Awaited<ReturnType<typeof openMemberDevice>>;

/** Runs every message's trigger again, so that a late award cannot go unnoticed. */
async function expectDelivery(
  { roomId, user, device }: Sender,
  expectedBodies: string[],
  expectedMessageStars: number,
) {
  await waitUntilMessagesSent(device);
  const messages = await readStoredMessages(roomId);
  expect(messages.map(({ body }) => body)).toEqual(expectedBodies);

  await waitUntilStarsEqual(user, JOIN_STARS + expectedMessageStars);
  await Promise.all(messages.map(({ id }) => processNewMessage(roomId, id)));
  expect(await readFields(`users/${user.uid}`)).toMatchObject({
    stars: JOIN_STARS + expectedMessageStars,
  });
}

async function queueOffline({ roomId, device }: Sender, bodies: string[]) {
  device.connectivity.setOnline(false);
  for (const body of bodies) {
    await sendText(device, roomId, body);
  }
}

function waitUntilMessageFails({ device }: Sender) {
  return waitUntil(
    () => getQueuedMessages(device).find(({ failureReason }) => failureReason !== null) ?? null,
  );
}

function listBodies(count: number) {
  return Array.from({ length: count }, (_, index) => `Message ${index + 1}`);
}

test('a message is in the queue before any storage or network call has returned', async () => {
  const { roomId, device } = await openMemberDevice();

  const sending = sendText(device, roomId, 'First');

  expect(getQueuedMessages(device)).toMatchObject([{ payload: { body: 'First' } }]);
  await sending;
});

test('a restart during a send delivers each message once and in order', async () => {
  const sender = await openMemberDevice();
  await sendText(sender.device, sender.roomId, 'First');
  await sendText(sender.device, sender.roomId, 'Second');
  expect(getQueuedMessages(sender.device)).toHaveLength(2);

  await sender.device.restart();

  await expectDelivery(sender, ['First', 'Second'], 2);
});

test('a resend after a lost acknowledgement changes nothing', async () => {
  const sender = await openMemberDevice();
  const { roomId, device } = sender;
  await queueOffline(sender, ['First']);
  const valuesBeforeAcknowledgement = new Map(device.deviceStorage.valuesByKey);
  device.connectivity.setOnline(true);
  await waitUntilMessagesSent(device);
  const [storedMessage] = await readStoredMessages(roomId);

  valuesBeforeAcknowledgement.forEach((value, key) =>
    device.deviceStorage.valuesByKey.set(key, value),
  );
  await device.restart();
  expect(getQueuedMessages(device)).toHaveLength(1);
  await sendText(device, roomId, 'Second');

  await expectDelivery(sender, ['First', 'Second'], 2);
  expect(await readStoredMessages(roomId)).toContainEqual(storedMessage);
});

test('Retry during an automatic resend delivers the message once', async () => {
  const sender = await openMemberDevice();
  await queueOffline(sender, ['First', 'Second']);
  const queue = getMessageQueue(sender.device.session);

  sender.device.connectivity.setOnline(true);
  await waitUntil(
    async () => {
      const operations = getQueuedMessages(sender.device);
      await Promise.all(operations.map(({ targetId }) => queue.retryOperation(targetId)));
      return operations.length === 0;
    },
    { intervalMs: 1 },
  );

  await expectDelivery(sender, ['First', 'Second'], 2);
});

test('50 messages queued offline reach a second device once and in order, for 10 stars', async () => {
  const sender = await openMemberDevice();
  const receivingDevice = await openTestDevice(await createTestUser());
  await connectToRoom(receivingDevice, sender.roomId);
  await queueOffline(sender, listBodies(50));

  sender.device.connectivity.setOnline(true);

  await expectDelivery(sender, listBodies(50), 10);
  await waitUntilPasses(() =>
    expect(getHistoryBodies(receivingDevice, sender.roomId)).toEqual(listBodies(50)),
  );
});

test('a change of account during a flush sends nothing as the wrong user', async () => {
  const sender = await openMemberDevice();
  const { roomId, user, device } = sender;
  const nextUser = await createTestMember(roomId);
  // The rate limit holds the rest of the queue, so that the change always happens in mid-flush.
  await sendText(device, roomId, 'Sent before the change');
  await waitUntilStarsEqual(user, JOIN_STARS + 1);
  await fillMessageRateLimit(user.uid, Date.now() + DAY_MS);
  await queueOffline(sender, listBodies(5));

  device.connectivity.setOnline(true);
  await signInAs(device.session.firebase, nextUser.uid);
  const { session } = await waitUntil(() => {
    const state = device.sessionManager.store.getState();
    return state.status === 'ready' && state.session.uid === nextUser.uid && state;
  });
  await sendText({ ...device, session }, roomId, 'Sent after the change');
  await waitUntilMessagesSent({ ...device, session });

  expect(await readStoredMessages(roomId)).toMatchObject([
    { authorId: user.uid, body: 'Sent before the change' },
    { authorId: nextUser.uid, body: 'Sent after the change' },
  ]);
  expect(readDeviceText(device)).not.toContain('Message 1');
});

test('a join and a message queued offline are sent in that order', async () => {
  const room = await createTestRoom();
  const user = await createTestUser();
  const sender = { roomId: room.id, user, device: await openTestDevice(user) };
  sender.device.connectivity.setOnline(false);
  await joinRoom(sender.device.session, room);
  await sendText(sender.device, room.id, 'First');

  sender.device.connectivity.setOnline(true);

  await expectDelivery(sender, ['First'], 1);
});

test('a rate-limited message waits and is then sent', async () => {
  const sender = await openMemberDevice();
  const freeAt = Date.now() + 2000;
  await fillMessageRateLimit(sender.user.uid, freeAt - MINUTE_MS);

  await sendText(sender.device, sender.roomId, 'First');

  await expectDelivery(sender, ['First'], 1);
  expect((await readStoredMessages(sender.roomId))[0]?.sentAt).toBeGreaterThanOrEqual(freeAt);
});

test('a message takes a free slot when another device has just used its own', async () => {
  const sender = await openMemberDevice();
  const otherDevice = await openTestDevice(sender.user);
  await sendText(otherDevice, sender.roomId, 'First');
  await waitUntilMessagesSent(otherDevice);

  await sendText(sender.device, sender.roomId, 'Second');

  await expectDelivery(sender, ['First', 'Second'], 2);
  expect(getRateLimitStore(sender.device.session).getState().nextSlotIndex).toBe(2);
});

test('a cancelled message is not sent, and the next one is', async () => {
  const sender = await openMemberDevice();
  await queueOffline(sender, ['First', 'Second']);
  const [first] = getQueuedMessages(sender.device);

  await getMessageQueue(sender.device.session).cancelOperation(first?.targetId ?? '');
  sender.device.connectivity.setOnline(true);

  await expectDelivery(sender, ['Second'], 1);
});

test('a reply that was queued below the position of its quote is raised to it', async () => {
  const { roomId, device } = await openMemberDevice();
  const { id: replyToId } = await createTestMessage(roomId, { progressPercent: 60 });

  await sendMessage(device.session, { roomId, body: 'Reply', replyToId, ...START_POSITION });

  await waitUntilMessagesSent(device);
  expect((await readStoredMessages(roomId)).at(-1)).toMatchObject({
    replyToId,
    progressPercent: 60,
  });
});

test('a message queued before a suspension fails with that reason and keeps its text', async () => {
  const sender = await openMemberDevice();
  await queueOffline(sender, ['First']);
  await adminFirestore
    .doc(`users/${sender.user.uid}`)
    .update({ suspendedUntil: new Date(Date.now() + DAY_MS) });

  sender.device.connectivity.setOnline(true);

  expect(await waitUntilMessageFails(sender)).toMatchObject({
    failureReason: 'account_suspended',
    payload: { body: 'First' },
  });
});

test('a failed message is delivered once after two taps on Retry', async () => {
  const sender = await openMemberDevice({ suspendedUntil: Date.now() + DAY_MS });
  await sendText(sender.device, sender.roomId, 'First');
  const { targetId } = await waitUntilMessageFails(sender);
  await adminFirestore.doc(`users/${sender.user.uid}`).update({ suspendedUntil: null });

  await getMessageQueue(sender.device.session).retryOperation(targetId);
  await getMessageQueue(sender.device.session).retryOperation(targetId);

  await expectDelivery(sender, ['First'], 1);
});

test('the draft is kept when the device storage is full', async () => {
  const { roomId, device } = await openMemberDevice();
  const draftStore = getDraftStore(device.session, roomId);
  updateDraft(device.session, roomId, { body: 'First' });
  await waitUntil(() => draftStore.getState().value.body === 'First');
  device.deviceStorage.capacity = 0;
  jest.spyOn(console, 'warn').mockImplementation();

  await expect(submitDraft(device.session, roomId, START_POSITION)).rejects.toMatchObject({
    reason: 'storage_full',
  });

  expect(draftStore.getState().value.body).toBe('First');
});
