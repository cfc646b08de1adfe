import { fireEvent, screen } from '@testing-library/react-native';

import { readFields } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { createUniqueEmail } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { submitEmailAndCode } from '../support/submitEmailAndCode';

test('Create event asks an anonymous user to link an account, and then opens the form', async () => {
  const user = await createTestUser();
  const app = await renderApp({ user, initialUrl: '/meetups' });

  fireEvent.press(await screen.findByLabelText('Create event'));

  expect(await screen.findByText('Link an account to host a meetup')).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/meetups');

  fireEvent.press(screen.getByRole('button', { name: 'Link account' }));
  await submitEmailAndCode(createUniqueEmail());

  expect(await screen.findByText('New meetup')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create meetup' })).toBeEnabled();
  expect(await readFields(`users/${user.uid}`)).toMatchObject({ isAnonymous: false });
});
