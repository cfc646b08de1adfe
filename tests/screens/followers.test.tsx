import { DAY_MS } from '@inkgrove/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { readFields } from '../support/admin';
import { buildStartedFields } from '../support/factories';
import { createTestListEntry } from '../support/listEntries';
import { pressButton } from '../support/pressButton';
import { pressByLabel } from '../support/pressByLabel';
import { renderApp } from '../support/renderApp';
import { createFollowedActor, createTestFollowRequest } from '../support/social';
import { createStoredUser, waitUntilProfileMatches } from '../support/users';
import { waitUntilPasses } from '../support/waitUntil';

function createUserPair(followeeOptions = {}, followerOptions = {}) {
  return Promise.all([
    createStoredUser({ isLinked: true, ...followeeOptions }),
    createStoredUser({ isLinked: true, ...followerOptions }),
  ]);
}

test('Follow sends a request to a reader who approves followers, and a second tap cancels it', async () => {
  const [followee, user] = await createUserPair({ requiresFollowApproval: true });
  await renderApp({ user, initialUrl: `/reader/${followee.id}` });

  await pressButton(`Follow ${followee.handle}`);
  expect(await screen.findByText('Request sent.')).toBeOnTheScreen();

  await pressButton(`Requested. Cancel your request to ${followee.handle}`);
  expect(await screen.findByText('For followers only.')).toBeOnTheScreen();
});

test('a double tap on Follow follows once, without an error', async () => {
  const [followee, user] = await createUserPair();
  await renderApp({ user, initialUrl: `/reader/${followee.id}` });
  const button = await screen.findByRole('button', {
    name: `Follow ${followee.handle}`,
    disabled: false,
  });

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByRole('button', { name: `Unfollow ${followee.handle}`, busy: false });
  expect(screen.queryByText('Something went wrong on our side.')).toBeNull();
});

test('a suspended reader is told until when they cannot follow', async () => {
  const [followee, user] = await createUserPair({}, { suspendedUntil: Date.now() + DAY_MS });
  await renderApp({ user, initialUrl: `/reader/${followee.id}` });

  await pressButton(`Follow ${followee.handle}`);

  expect(await screen.findByText(/^You can’t follow readers until .*\d/)).toBeOnTheScreen();
});

test('a request that waits after approval was switched off can be declined', async () => {
  const [user, requester] = await createUserPair();
  const { id } = await createTestFollowRequest(requester, user);
  await renderApp({ user, initialUrl: '/followers' });

  await pressByLabel('Follow requests');
  await pressButton(`Decline ${requester.handle}`);

  expect(await screen.findByText('No requests waiting.')).toBeOnTheScreen();
  expect(await readFields(`follows/${id}`)).toBeNull();
});

test('Followers removes a follower after a confirmation', async () => {
  const { actor, follower, follow } = await createFollowedActor();
  await renderApp({ user: actor, initialUrl: '/followers' });

  await pressButton(`More options for ${follower.handle}`);
  await pressButton('Remove follower');
  await pressButton('Remove');

  expect(await screen.findByText('No followers yet.')).toBeOnTheScreen();
  expect(await readFields(`follows/${follow.id}`)).toBeNull();
});

test('the switch on Book Detail makes a book private', async () => {
  const user = await createStoredUser({ isLinked: true });
  const entry = await createTestListEntry(user, buildStartedFields());
  await waitUntilProfileMatches(user, { readingCount: 1 });
  await renderApp({ user, initialUrl: `/book/${entry.bookId}` });

  fireEvent(await screen.findByRole('switch', { name: 'Private book' }), 'press');

  await waitUntilPasses(async () =>
    expect(await readFields(`listEntries/${entry.id}`)).toMatchObject({ isPrivate: true }),
  );
  await waitUntilProfileMatches(user, { readingCount: 0 });
});

test('an anonymous reader is offered linking in place of a list of followees', async () => {
  await renderApp({ user: await createStoredUser(), initialUrl: '/following' });

  expect(await screen.findByText('You’re reading anonymously.')).toBeOnTheScreen();
});
