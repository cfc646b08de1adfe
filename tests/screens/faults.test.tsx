import '../support/separateProject';

import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { signOut } from 'firebase/auth';

import { writeDocument } from '../support/admin';
import { readDeviceText } from '../support/chatDevices';
import { renderRoom, submitMessage } from '../support/chatScreen';
import { createTestUser } from '../support/createTestUser';
import { createTestListEntry } from '../support/listEntries';
import { loadRules, RULES } from '../support/loadRules';
import { pressByLabel } from '../support/pressByLabel';
import { renderApp, type TestServices } from '../support/renderApp';
import {
  addRoomMember,
  createTestMessage,
  createTestRoom,
  readStoredMessages,
} from '../support/rooms';
import { waitUntil, waitUntilPasses } from '../support/waitUntil';

async function queueMessageOffline({ connectivity }: Pick<TestServices, 'connectivity'>) {
  await screen.findByLabelText('Message');
  act(() => connectivity.setOnline(false));
  await submitMessage('First');
  await waitUntilPasses(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''));
}

async function renderJoinedRoom(services?: Partial<TestServices>) {
  const [room, user] = await Promise.all([createTestRoom(), createTestUser()]);
  await addRoomMember(room.id, user.uid);
  const app = await renderApp({ user, initialUrl: `/room/${room.id}`, services });

  async function expectDeliveryWhenOnline(expectedBodies: string[]) {
    act(() => app.connectivity.setOnline(true));
    await waitUntilPasses(async () =>
      expect((await readStoredMessages(room.id)).map(({ body }) => body)).toEqual(expectedBodies),
    );
  }
  return { app, user, expectDeliveryWhenOnline };
}

beforeEach(() => {
  // Each fault is logged.
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(console, 'error').mockImplementation();
  return loadRules(RULES);
});

test('full storage refuses a message with the reason, and keeps its text and the outbox', async () => {
  const { app, expectDeliveryWhenOnline } = await renderJoinedRoom();
  await queueMessageOffline(app);
  app.deviceStorage.capacity = 0;

  await submitMessage('Second');

  expect(await screen.findByText(/^Your phone is out of storage/)).toBeOnTheScreen();
  await screen.findByDisplayValue('Second');
  app.deviceStorage.capacity = Infinity;
  await submitMessage('Second');
  await expectDeliveryWhenOnline(['First', 'Second']);
});

test('a corrupt cache reloads from the server, and keeps the outbox', async () => {
  const { app, expectDeliveryWhenOnline } = await renderJoinedRoom();
  await queueMessageOffline(app);
  const { valuesByKey } = app.deviceStorage;
  [...valuesByKey.keys()]
    .filter((key) => key.includes('/cache/'))
    .forEach((key) => valuesByKey.set(key, '{"version":1,"val'));

  await app.restart();

  expect(await screen.findByText('Your account didn’t open')).toBeOnTheScreen();
  act(() => app.connectivity.setOnline(true));
  await pressByLabel('Try again');
  await expectDeliveryWhenOnline(['First']);
  expect(await screen.findAllByText('The Salt Orchard')).not.toHaveLength(0);
});

test('a listener error is shown, and the listener restarts by itself', async () => {
  const [room, user] = await Promise.all([createTestRoom(), createTestUser()]);
  await createTestMessage(room.id, { body: 'Anyone here?' });
  await loadRules(RULES.replace('match /messages/', 'match /otherMessages/'));

  await renderRoom(user, room.id);

  expect(await screen.findByText('That isn’t available to you.')).toBeOnTheScreen();
  await loadRules(RULES);
  expect(await screen.findByText('Anyone here?')).toBeOnTheScreen();
});

test('a room that fails its schema shows an error, and a message that does is omitted', async () => {
  const [room, user] = await Promise.all([createTestRoom(), createTestUser()]);
  await createTestMessage(room.id, { body: 'Anyone here?' });
  await writeDocument(`rooms/${room.id}/messages/invalid`, { body: 'Invalid', sentAt: Date.now() });
  await writeDocument(`rooms/${room.id}`, { ...room, name: 7 });

  await renderRoom(user, room.id);

  expect(await screen.findByText(/^This can’t be shown/)).toBeOnTheScreen();
  await writeDocument(`rooms/${room.id}`, room);
  expect(await screen.findByText('Anyone here?')).toBeOnTheScreen();
  expect(screen.queryByText('Invalid')).toBeNull();
});

test('a render error offers the way to Rooms, and the outbox keeps sending', async () => {
  const { app, user, expectDeliveryWhenOnline } = await renderJoinedRoom({
    DateTimePicker: () => {
      throw new Error('the native picker module is missing');
    },
  });
  const { bookId } = await createTestListEntry(user, { status: 'read' });
  await waitUntil(() => readDeviceText(app).includes(bookId));
  await queueMessageOffline(app);

  act(() => router.push(`/book/${bookId}`));
  await pressByLabel('Edit dates');
  await pressByLabel(/^Finished/);

  expect(await screen.findByText('This screen stopped working')).toBeOnTheScreen();
  await expectDeliveryWhenOnline(['First']);
  await pressByLabel('Go to Rooms');
  expect(await screen.findAllByText('The Salt Orchard')).not.toHaveLength(0);
  expect(app.getPathname()).toBe('/');
});

test('after an expired sign-in, a new anonymous account asks before it drops unsent changes', async () => {
  const app = await renderApp({ user: await createTestUser({ isLinked: true }) });
  await screen.findByText('Join a room to start talking.');
  await signOut(app.firebase.auth);
  await screen.findByText(/^Your sign-in has expired/);

  await pressByLabel('Continue anonymously');

  expect(await screen.findByText('Start a new account?')).toBeOnTheScreen();
  expect(app.firebase.auth.currentUser).toBeNull();
});

test('an unsent operation that cannot be read is reported at each start until it is discarded', async () => {
  const { app } = await renderJoinedRoom();
  await queueMessageOffline(app);
  const { valuesByKey } = app.deviceStorage;
  const operationKey = String([...valuesByKey.keys()].findLast((key) => key.includes('/outbox/')));
  valuesByKey.set(operationKey, '{"version":1,"val');

  await app.restart();
  expect(await screen.findByText('1 change couldn’t be sent')).toBeOnTheScreen();
  await pressByLabel('Keep for now');
  await app.restart();
  await pressByLabel('Discard');

  await waitUntilPasses(() => expect(valuesByKey.has(operationKey)).toBe(false));
});
