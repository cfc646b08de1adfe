import { fireEvent, screen } from '@testing-library/react-native';

import { DEV_CONFIG } from '../../dev/devConfig';
import { readFields, waitUntilFieldsMatch } from '../support/admin';
import { startTestClub } from '../support/clubs';
import { pressByLabel } from '../support/pressByLabel';
import { renderApp } from '../support/renderApp';
import { submitEmailAndCode } from '../support/submitEmailAndCode';
import { createStoredUser } from '../support/users';

async function createClubOfTwo() {
  const createReader = () => createStoredUser({ isLinked: true });
  const [owner, member] = await Promise.all([createReader(), createReader()]);
  return { owner, member, ...(await startTestClub(owner, [member])) };
}

test('the owner shares the invitation as a link and a code', async () => {
  const { owner, clubId, code } = await createClubOfTwo();
  const app = await renderApp({ user: owner, initialUrl: `/club/${clubId}/invite` });
  await screen.findByText(code);

  await pressByLabel('Share invitation');

  expect(app.files.sharedTexts[0]).toContain(`${DEV_CONFIG.webUrl}/invitation/${code}`);
});

test('the owner removes a member', async () => {
  const { owner, member, clubId } = await createClubOfTwo();
  await renderApp({ user: owner, initialUrl: `/club/${clubId}/members` });

  await pressByLabel(`Options for ${member.handle}`);
  await pressByLabel('Remove from club');
  await pressByLabel('Remove');

  await waitUntilFieldsMatch(`clubs/${clubId}`, { memberIds: [owner.id] });
});

test('a member leaves', async () => {
  const { member, clubId } = await createClubOfTwo();
  await renderApp({ user: member, initialUrl: `/club/${clubId}` });
  await pressByLabel('More options');
  await pressByLabel('Leave club');
  await screen.findByText('Leave this club?');

  fireEvent.press(screen.getAllByLabelText('Leave club').at(-1));

  expect(await screen.findByText('You left the club')).toBeOnTheScreen();
  expect(await readFields(`clubMembers/${clubId}_${member.uid}`)).toBeNull();
});

test('an invitation survives signing in to an existing account from an anonymous one', async () => {
  const { code } = await createClubOfTwo();
  const invitee = await createStoredUser({ isLinked: true });
  await renderApp({ user: await createStoredUser(), initialUrl: `/invitation/${code}` });
  await pressByLabel('Link account');
  await submitEmailAndCode(invitee.email);

  await pressByLabel('Sign in and copy my list');

  expect(await screen.findByLabelText('Ask to join')).toBeOnTheScreen();
});

test('an invitee asks to join, and withdraws the request', async () => {
  const { clubId, code } = await createClubOfTwo();
  const invitee = await createStoredUser({ isLinked: true });
  await renderApp({ user: invitee, initialUrl: `/invitation/${code}` });
  fireEvent.press(await screen.findByRole('button', { name: 'Ask to join', disabled: false }));

  await pressByLabel('Withdraw request');

  await screen.findByLabelText('Ask to join');
  expect(await readFields(`clubJoinRequests/${clubId}_${invitee.id}`)).toBeNull();
});
