import { screen } from '@testing-library/react-native';

import { INSTALLATION_ID_KEY } from '@/lib/storage/installationId';

import { renderRoom } from '../support/chatScreen';
import { testCleanup } from '../support/cleanup';
import { pressByLabel } from '../support/pressByLabel';
import { renderApp } from '../support/renderApp';
import { createTestMessage, createTestRoom } from '../support/rooms';
import { createStoredUser } from '../support/users';

test('after a deletion, the profile is not found and old messages show "Deleted reader"', async () => {
  const [user, otherUser, room] = await Promise.all([
    createStoredUser({ isLinked: true }),
    createStoredUser(),
    createTestRoom(),
  ]);
  await createTestMessage(room.id, { author: user, body: 'I loved the ending.' });
  const app = await renderApp({ user, initialUrl: '/settings' });

  await pressByLabel('Delete my data');
  await screen.findByText('What stays');
  await pressByLabel('Delete my data');
  await pressByLabel('Delete for good');

  await screen.findByText('Your account is deleted.');
  expect(await screen.findByLabelText('Continue anonymously')).toBeOnTheScreen();
  const keys = await app.deviceStorage.getAllKeys();
  expect(keys.filter((key) => key !== INSTALLATION_ID_KEY)).toEqual([]);

  // Closes the first app, since only one can be rendered at a time.
  await testCleanup.runTasks();
  const otherApp = await renderRoom(otherUser, room.id);
  expect(await screen.findByLabelText(/^Deleted reader: I loved the ending\./)).toBeOnTheScreen();
  await otherApp.restart(`/reader/${user.uid}`);
  expect(await screen.findByText('Reader not found')).toBeOnTheScreen();
});
