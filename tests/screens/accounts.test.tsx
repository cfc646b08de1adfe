import { act, fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { getDeviceTimeZone } from '@/lib/getDeviceTimeZone';
import { INSTALLATION_ID_KEY } from '@/lib/storage/installationId';

import { readFields } from '../support/admin';
import { createUniqueEmail, createUniqueId } from '../support/factories';
import { createTestListEntry } from '../support/listEntries';
import { pressByLabel } from '../support/pressByLabel';
import { readSignInCode } from '../support/readSignInCode';
import { renderApp } from '../support/renderApp';
import {
  callSignedOut,
  createCodeSubmission,
  createIncorrectCode,
  extendResendInterval,
} from '../support/signInCodes';
import { enterCode, submitEmail, submitEmailAndCode } from '../support/submitEmailAndCode';
import { createStoredUser } from '../support/users';
import { waitUntilPasses } from '../support/waitUntil';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

describe('signing in', () => {
  test('an incorrect code keeps the form open, and the correct one signs in', async () => {
    const email = createUniqueEmail();
    await renderApp({ initialUrl: '/sign-in' });
    await submitEmail(email);
    const code = await readSignInCode(email);

    await enterCode(createIncorrectCode(code));
    expect(
      await screen.findByText('That code isn’t right. Check the latest e-mail.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
    await screen.findByRole('button', { name: 'Continue', disabled: false });
    await enterCode(code);

    expect(await screen.findByText('Join a room to start talking.')).toBeOnTheScreen();
  });

  test('a new account is offered to choose a handle', async () => {
    await renderApp({ initialUrl: '/sign-in' });
    await submitEmailAndCode(createUniqueEmail());

    await pressByLabel('Choose a handle');

    expect(await screen.findByLabelText('Your handle')).toBeOnTheScreen();
  });

  test('"Paste code" submits the code in a copied line of the mail', async () => {
    const email = createUniqueEmail();
    await renderApp({ initialUrl: '/sign-in' });
    await submitEmail(email);
    const copiedText = `Your Inkgrove sign-in code is ${await readSignInCode(email)}`;
    jest.mocked(getStringAsync).mockResolvedValueOnce(copiedText);

    await pressByLabel('Paste code');

    expect(await screen.findByText('Join a room to start talking.')).toBeOnTheScreen();
  });

  test('resending is disabled behind a countdown after a code is sent', async () => {
    await renderApp({ initialUrl: '/sign-in' });

    await submitEmail(createUniqueEmail());

    expect(await screen.findByRole('button', { name: /^Resend in \d+ s$/ })).toBeDisabled();
  });

  test('a request within the resend interval does not claim that a code was sent', async () => {
    const email = createUniqueEmail();
    await renderApp({ initialUrl: '/sign-in' });
    await callSignedOut('verifyCode', await createCodeSubmission(email));
    await extendResendInterval(email);

    await submitEmail(email);

    expect(await screen.findByText('No new code yet')).toBeOnTheScreen();
    expect(screen.queryByText(/We sent a code/)).toBeNull();
  });

  test('a failed send offers "Try again" and keeps the address', async () => {
    const email = `${createUniqueId('reader')}@undeliverable.example`;
    await renderApp({ initialUrl: '/sign-in' });

    await submitEmail(email);

    expect(await screen.findByLabelText('Try again')).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(email);
  });
});

test('linking an address that has an account can sign in to it, with the list and without the stars', async () => {
  const [owner, user] = await Promise.all([
    createStoredUser({ isLinked: true }),
    createStoredUser(),
  ]);
  await createTestListEntry(user, { status: 'read' });
  await renderApp({ user, initialUrl: '/settings' });
  await pressByLabel('Link account');
  await submitEmailAndCode(owner.email);

  await pressByLabel('Sign in and copy my list');

  await pressByLabel('Profile');
  expect(await screen.findByText(owner.handle)).toBeOnTheScreen();
  expect(await screen.findByLabelText('1 Read')).toBeOnTheScreen();
  expect(screen.getByLabelText('Level 1, 0 stars')).toBeOnTheScreen();
});

test('the account conflict keeps the books of a private list private by default', async () => {
  const owner = await createStoredUser({ isLinked: true });
  const user = await createStoredUser({ listVisibility: 'private' });
  const { bookId } = await createTestListEntry(user);
  await renderApp({ user, initialUrl: '/link-account' });
  await submitEmailAndCode(owner.email);
  expect(await screen.findByRole('switch', { name: 'Keep these books private' })).toBeChecked();

  await pressByLabel('Sign in and copy my list');

  await screen.findByText(`Signed in as ${owner.handle}`);
  expect(await readFields(`listEntries/${owner.uid}_${bookId}`)).toMatchObject({ isPrivate: true });
});

test('a new anonymous account after an expired sign-in warns of unsent changes', async () => {
  const app = await renderApp({ user: await createStoredUser({ isLinked: true }) });
  await screen.findByText('Join a room to start talking.');
  // The SDK signs out by itself when its refresh token is revoked.
  await app.firebase.auth.signOut();
  await screen.findByText(/^Your sign-in has expired/);

  await pressByLabel('Continue anonymously');

  expect(await screen.findByText(/^Any unsent changes/)).toBeOnTheScreen();
});

test('"Use another address" at the account conflict links that address', async () => {
  const owner = await createStoredUser({ isLinked: true });
  await renderApp({ user: await createStoredUser(), initialUrl: '/link-account' });
  await submitEmailAndCode(owner.email);

  await pressByLabel('Use another address');
  await submitEmailAndCode(createUniqueEmail());

  expect(await screen.findByText('Account linked')).toBeOnTheScreen();
});

test('the app registers its installation and time zone', async () => {
  const user = await createStoredUser({ timeZone: 'Pacific/Kiritimati' });

  await renderApp({ user });

  await waitUntilPasses(async () =>
    expect(await readFields(`users/${user.uid}`)).toMatchObject({
      installationHashes: [expect.any(String)],
      timeZone: getDeviceTimeZone(),
    }),
  );
});

describe('signing out', () => {
  test('warns an anonymous reader, then deletes the account and wipes the device', async () => {
    const user = await createStoredUser();
    const app = await renderApp({ user, initialUrl: '/settings' });

    await pressByLabel('Sign out');
    expect(await screen.findByText('Your data will be lost')).toBeOnTheScreen();
    await pressByLabel('Sign out anyway');

    await screen.findByLabelText('Continue anonymously');
    const keys = await app.deviceStorage.getAllKeys();
    expect(keys.filter((key) => key !== INSTALLATION_ID_KEY)).toEqual([]);
    expect(await readFields(`users/${user.uid}`)).toBeNull();
  });

  test('signs an anonymous reader out offline, and says that the account stays', async () => {
    const user = await createStoredUser();
    const app = await renderApp({ user, initialUrl: '/settings' });
    await screen.findByLabelText('Sign out');
    act(() => app.connectivity.setOnline(false));

    await pressByLabel('Sign out');
    expect(await screen.findByText(/can’t be deleted while you’re offline/)).toBeOnTheScreen();
    await pressByLabel('Sign out anyway');

    await screen.findByLabelText('Continue anonymously');
    expect(await readFields(`users/${user.uid}`)).toMatchObject({ isAnonymous: true });
  });

  test('warns a linked reader of unsent changes', async () => {
    const user = await createStoredUser({ isLinked: true });
    const { bookId } = await createTestListEntry(user);
    const app = await renderApp({ user, initialUrl: `/book/${bookId}` });
    const removeButton = await screen.findByLabelText('Remove from my list');
    act(() => app.connectivity.setOnline(false));
    fireEvent.press(removeButton);
    await screen.findByLabelText('Undo');
    await app.restart('/settings');

    await pressByLabel('Sign out');

    expect(await screen.findByText(/1 unsent change will be lost/)).toBeOnTheScreen();
  });
});
