import { DAY_MS } from '@inkgrove/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { adminFirestore } from '../support/admin';
import { testCleanup } from '../support/cleanup';
import { createTestUser } from '../support/createTestUser';
import { buildBook, createUniqueId } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { addRoomMember, createTestMessage, createTestRoom } from '../support/rooms';
import { waitUntil } from '../support/waitUntil';

afterEach(() => jest.restoreAllMocks());

test('search lists a joined room first, with its unread mark', async () => {
  const word = createUniqueId('w').slice(0, 11);
  // Without the membership, the results would follow the order of these ids.
  const [user, , joinedRoom] = await Promise.all([
    createTestUser(),
    createTestRoom(buildBook({ id: createUniqueId('a'), title: `${word} other` })),
    createTestRoom(buildBook({ id: createUniqueId('b'), title: `${word} joined` })),
  ]);
  await addRoomMember(joinedRoom.id, user.uid, 0);
  await createTestMessage(joinedRoom.id);
  await renderApp({ user });
  await screen.findByText('1 new message');

  fireEvent.changeText(screen.getByLabelText('Search books and genres'), word);

  await screen.findByLabelText(new RegExp(`^${word} other, `));
  expect(screen.getAllByLabelText(new RegExp(`^${word} `))[0]).toHaveAccessibleName(
    /joined, 1 new message, /,
  );
});

test("a joined room's row and its card show the same member count", async () => {
  const user = await createTestUser();
  // The latest activity puts the room first among the active ones, until it is deleted.
  const room = await createTestRoom(buildBook({ title: createUniqueId('Title ') }), {
    lastMessageAt: Date.now() + DAY_MS,
  });
  testCleanup.addTask(() => adminFirestore.doc(`rooms/${room.id}`).delete());
  await addRoomMember(room.id, user.uid);
  await renderApp({ user });
  await waitUntil(
    () => screen.queryAllByLabelText(new RegExp(`^${room.name}, .*1 member, `)).length === 2,
  );

  await addRoomMember(room.id, createUniqueId('user'));

  await waitUntil(
    () => screen.queryAllByLabelText(new RegExp(`^${room.name}, .*2 members, `)).length === 2,
  );
});

test("Android's back button clears the search", async () => {
  await renderApp({ user: await createTestUser() });
  await screen.findByText('Join a room to start talking.');
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  fireEvent.changeText(screen.getByLabelText('Search books and genres'), 'dune');
  const newestListener = addListenerSpy.mock.lastCall?.[1];

  act(() => {
    newestListener?.({ type: 'hardwareBackPress', timeStamp: 0 });
  });

  expect(screen.getByLabelText('Search books and genres')).toHaveDisplayValue('');
});

test('New book room tells a suspended user when they can start a room again', async () => {
  const user = await createTestUser({ suspendedUntil: Date.now() + DAY_MS });

  await renderApp({ user, initialUrl: '/rooms/new' });

  expect(await screen.findByText(/^You can’t start new rooms until \d/)).toBeOnTheScreen();
});
