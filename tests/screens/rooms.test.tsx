import { fireEvent, screen } from '@testing-library/react-native';

import { createTestUser } from '../support/createTestUser';
import { buildBook, createUniqueId } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { addRoomMember, createTestMessage, createTestRoom } from '../support/rooms';
import { waitUntil } from '../support/waitUntil';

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
  await screen.findByText('New messages');

  fireEvent.changeText(screen.getByLabelText('Search books and genres'), word);

  await screen.findByLabelText(new RegExp(`^${word} other, `));
  expect(screen.getAllByLabelText(new RegExp(`^${word} `))[0]).toHaveAccessibleName(
    /joined, New messages, /,
  );
});

test('the sections below a long list of joined rooms load when the list reaches its end', async () => {
  const [user, room] = await Promise.all([createTestUser(), createTestRoom()]);
  await addRoomMember(room.id, user.uid);
  // These have no room, so no stars contend for the user's document.
  for (let index = 0; index < 14; index++) {
    await addRoomMember(createUniqueId('absent'), user.uid);
  }
  await renderApp({ user });
  await screen.findByLabelText(new RegExp(`^${room.name}, `));
  await waitUntil(() => screen.queryByText('Genres') === null);

  fireEvent(screen.getByText('Your rooms'), 'endReached');

  expect(await screen.findByLabelText('See all: Active book rooms')).toBeOnTheScreen();
});
