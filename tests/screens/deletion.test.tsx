import { act, screen } from '@testing-library/react-native';

import { readFields } from '../support/admin';
import { pressByLabel } from '../support/pressByLabel';
import { renderApp } from '../support/renderApp';
import { createStoredUser } from '../support/users';

test('deleting is disabled offline, with the reason', async () => {
  const app = await renderApp({ user: await createStoredUser(), initialUrl: '/delete-data' });
  await screen.findByText('What stays');

  act(() => app.connectivity.setOnline(false));

  expect(screen.getByText('Offline. Deleting needs a connection.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Delete my data')).toBeDisabled();
});

test('a linked reader is told that their meetups are cancelled', async () => {
  const user = await createStoredUser({ isLinked: true });

  await renderApp({ user, initialUrl: '/delete-data' });

  expect(await screen.findByText(/Meetups you host are cancelled/)).toBeOnTheScreen();
});

test('a linked reader is told who takes over their club', async () => {
  const user = await createStoredUser({ isLinked: true });

  await renderApp({ user, initialUrl: '/delete-data' });

  expect(await screen.findByText(/passes to its longest-standing member/)).toBeOnTheScreen();
});

test('"Also erase my messages" reaches the deletion request', async () => {
  const user = await createStoredUser();
  await renderApp({ user, initialUrl: '/delete-data' });

  await pressByLabel('Also erase my messages');
  await pressByLabel('Delete my data');
  await pressByLabel('Delete for good');

  await screen.findByText('Your account is deleted.');
  expect(await readFields(`deletionRequests/${user.uid}`)).toMatchObject({
    shouldEraseMessages: true,
  });
});
