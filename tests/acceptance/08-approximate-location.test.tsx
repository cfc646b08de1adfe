import { fireEvent, screen } from '@testing-library/react-native';

import { readFields, waitUntilFieldsMatch } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { renderApp } from '../support/renderApp';

test('location on at 41.01234, 28.97891 stores 41.01, 28.98', async () => {
  const user = await createTestUser();
  const app = await renderApp({ user, initialUrl: '/settings' });
  app.location.position = { lat: 41.01234, lng: 28.97891 };

  fireEvent.press(await screen.findByRole('switch', { name: 'Location sharing' }));

  await waitUntilFieldsMatch(`users/${user.uid}`, { locationEnabled: true });
  expect(await readFields(`users/${user.uid}`)).toMatchObject({
    approxLat: 41.01,
    approxLng: 28.98,
  });
});
