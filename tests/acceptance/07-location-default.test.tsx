import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

test('a fresh account has no Nearby filter, and Settings shows location off', async () => {
  const app = await renderApp();
  fireEvent.press(await screen.findByRole('button', { name: 'Continue anonymously' }));

  fireEvent.press(await screen.findByRole('tab', { name: 'Meetups' }));

  expect(await screen.findByRole('radio', { name: 'Online' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Nearby' })).toBeNull();

  fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Settings' }));

  expect(await screen.findByRole('switch', { name: 'Location sharing' })).not.toBeChecked();
  expect(app.location.permissionRequestCount).toBe(0);
});
