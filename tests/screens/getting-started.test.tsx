import { DAY_MS } from '@inkgrove/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { ensureGenreRooms } from '../../functions/src/rooms/ensureGenreRooms';
import { createTestUser } from '../support/createTestUser';
import { createTestListEntry } from '../support/listEntries';
import { pressByLabel } from '../support/pressByLabel';
import { renderApp } from '../support/renderApp';

test('naming the current book lists it, and offers its room', async () => {
  await renderApp({ user: await createTestUser() });

  await pressByLabel('What are you reading?');
  fireEvent.changeText(await screen.findByLabelText('Search by title or author'), 'Middlemarch');
  await pressByLabel(/^Middlemarch by /);

  expect(await screen.findByLabelText(/^Talk about Middlemarch/)).toBeOnTheScreen();
  expect(screen.queryByText('Keep your page, and find its room')).toBeNull();
});

test('picking genres joins their rooms', async () => {
  await ensureGenreRooms();
  await renderApp({ user: await createTestUser() });

  await pressByLabel('Pick genres');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Poetry' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'History' }));
  await pressByLabel('Join 2 rooms');

  expect(await screen.findByLabelText(/^Poetry, Genre room, /)).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^History, Genre room, /)).toBeOnTheScreen();
});

test('the dismissed card stays away after a restart', async () => {
  const app = await renderApp({ user: await createTestUser() });
  await pressByLabel('Dismiss first steps');

  await app.restart();

  await screen.findByText('Join a room to start talking.');
  expect(screen.queryByText('Make Inkgrove yours')).toBeNull();
});

test('an established reader gets no card on a new device', async () => {
  const user = await createTestUser({ createdAt: Date.now() - 30 * DAY_MS });
  await createTestListEntry(user);

  await renderApp({ user });

  await screen.findByText('Talk about your books');
  expect(screen.queryByText('Make Inkgrove yours')).toBeNull();
});
