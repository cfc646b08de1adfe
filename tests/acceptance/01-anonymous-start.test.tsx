import { screen } from '@testing-library/react-native';

import { pressByLabel } from '../support/pressByLabel';
import { renderApp } from '../support/renderApp';

test('continuing anonymously opens Rooms, with a Reader-#### handle at level 1 and 0 stars', async () => {
  await renderApp();

  await pressByLabel('Continue anonymously');

  await screen.findByText('Join a room to start talking.');
  expect(screen.getByRole('heading', { name: 'Rooms' })).toBeOnTheScreen();
  await pressByLabel('Profile');
  expect(await screen.findByText(/^Reader-\d{4}$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Level 1, 0 stars')).toBeOnTheScreen();
});

test('the anonymous account survives a restart', async () => {
  const app = await renderApp();
  await pressByLabel('Continue anonymously');
  await pressByLabel('Profile');
  const expectedHandle = (await screen.findByText(/^Reader-\d{4}$/)).props.children;
  const expectedUid = app.firebase.auth.currentUser?.uid;

  await app.restart('/profile');

  expect(await screen.findByText(expectedHandle)).toBeOnTheScreen();
  await app.firebase.auth.authStateReady();
  expect(app.firebase.auth.currentUser).toMatchObject({ uid: expectedUid });
});
