import { DAY_MS } from '@inkgrove/domain';

import { getDraftStore, updateDraft } from '@/features/chat/stores/draftStore';
import { getMessageQueue } from '@/features/chat/stores/messageQueue';
import { submitDraft } from '@/features/chat/submitDraft';
import { joinRoom } from '@/features/rooms/stores/roomSummaryStore';

import { processNewMessage } from '../../functions/src/chat/processNewMessage';
import { adminFirestore, readFields } from '../support/admin';
import {
  connectToRoom,
  getHistoryBodies,
  getQueuedMessages,
  readDeviceText,
  sendText,
  waitUntilMessagesSent,
} from '../support/chatDevices';
import { delayTestsNearUtcMidnight } from '../support/chatStarCap';
import { createTestUser } from '../support/createTestUser';
import { openTestDevice } from '../support/openTestDevice';
import { createTestMember, createTestRoom, readStoredMessages } from '../support/rooms';
import { signInAs } from '../support/testFirebaseClient';
import { waitUntilStarsEqual } from '../support/users';
import { waitUntil } from '../support/waitUntil';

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
  await waitUntil(() =>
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
  await adminFirestore
    .doc(`users/${user.uid}`)
    .update({ rateLimitedUntil: new Date(Date.now() + DAY_MS) });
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
  const rateLimitedUntil = Date.now() + 2000;
  await adminFirestore
    .doc(`users/${sender.user.uid}`)
    .update({ rateLimitedUntil: new Date(rateLimitedUntil) });

  await sendText(sender.device, sender.roomId, 'First');

  await expectDelivery(sender, ['First'], 1);
  expect((await readStoredMessages(sender.roomId))[0]?.sentAt).toBeGreaterThanOrEqual(
    rateLimitedUntil,
  );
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

  await expect(submitDraft(device.session, roomId, null)).rejects.toMatchObject({
    reason: 'storage_full',
  });

  expect(draftStore.getState().value.body).toBe('First');
});
