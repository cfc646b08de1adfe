import { DAY_MS } from '@inkgrove/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { waitUntilFieldsMatch } from '../support/admin';
import { createUniqueHandle } from '../support/factories';
import { createTestListEntry } from '../support/listEntries';
import { pressByLabel } from '../support/pressByLabel';
import { renderApp } from '../support/renderApp';
import { createTestBlock, createTestNotification } from '../support/social';
import { createStoredUser } from '../support/users';
import { waitUntilPasses } from '../support/waitUntil';
import { waitUntilUserIsLive } from '../support/waitUntilUserIsLive';

test('a taken handle is reported at the field, and another can then be saved', async () => {
  const otherUser = await createStoredUser({ isLinked: true, handle: createUniqueHandle() });
  const handle = createUniqueHandle();
  await renderApp({ user: await createStoredUser({ isLinked: true }), initialUrl: '/handle' });

  fireEvent.changeText(await screen.findByLabelText('Your handle'), otherUser.handle);
  await pressByLabel('Save handle');
  expect(await screen.findByText('That handle is taken.')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Your handle'), handle);
  fireEvent.press(await screen.findByRole('button', { name: 'Save handle', disabled: false }));

  expect(await screen.findByText(`You’re now ${handle}`)).toBeOnTheScreen();
});

test.each([
  ['an anonymous reader', {}, 'Choose your own handle.'],
  ['a recent change', { isLinked: true, handleChangedAt: Date.now() }, /changes once a week/],
  ['a suspension', { isLinked: true, suspendedUntil: Date.now() + DAY_MS }, /is suspended/],
])('the handle screen explains why it has no form for %s', async (_, fields, expectedText) => {
  await renderApp({ user: await createStoredUser(fields), initialUrl: '/handle' });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your handle')).toBeNull();
});

test('the privacy page opens while signed out, and says what a suspension leaves', async () => {
  await renderApp({ initialUrl: '/info/privacy' });

  expect(await screen.findByText(/If you are suspended, .*a keyed hash/)).toBeOnTheScreen();
});

test('choosing a list visibility saves it', async () => {
  const user = await createStoredUser({ isLinked: true });
  await renderApp({ user, initialUrl: '/settings' });

  await pressByLabel('List visibility');
  fireEvent.press(await screen.findByRole('radio', { name: 'Private' }));

  await waitUntilFieldsMatch(`users/${user.uid}`, { listVisibility: 'private' });
});

test('a setting that is changed offline says that it was not saved', async () => {
  const app = await renderApp({ user: await createStoredUser(), initialUrl: '/settings' });
  const toggle = await screen.findByRole('switch', { name: 'Notifications' });
  act(() => app.connectivity.setOnline(false));

  fireEvent.press(toggle);

  expect(await screen.findByText('That setting wasn’t saved')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Notifications' })).toBeChecked();
});

test('Settings shows the linked address', async () => {
  const user = await createStoredUser({ isLinked: true });

  await renderApp({ user, initialUrl: '/settings' });

  expect(await screen.findByText(user.email)).toBeOnTheScreen();
});

describe('Profile', () => {
  test('the Read tile opens the Read segment of My List', async () => {
    const user = await createStoredUser();
    await Promise.all([createTestListEntry(user), createTestListEntry(user, { status: 'read' })]);
    await renderApp({ user, initialUrl: '/profile' });

    await pressByLabel('1 Read');

    expect(await screen.findByRole('tab', { name: 'Read 1' })).toBeSelected();
  });

  test('a double tap on a row opens its screen once', async () => {
    const app = await renderApp({ user: await createStoredUser(), initialUrl: '/profile' });
    const row = await screen.findByLabelText('Account and help');

    fireEvent.press(row);
    fireEvent.press(row);

    await pressByLabel('Back');
    await waitUntilPasses(() => expect(app.getPathname()).toBe('/profile'));
  });
});

test('an award shows a toast and the level-up, and enters the star history', async () => {
  const user = await createStoredUser({ stars: 49 });
  await renderApp({ user, initialUrl: '/stars' });
  await screen.findByText('Earn your first star.');

  await Promise.all([screen.findByText('+1 star · Added a book'), createTestListEntry(user)]);

  expect(await screen.findByText('You reached level 2')).toBeOnTheScreen();
  await pressByLabel('Keep going');
  expect(await screen.findByText('100 stars to level 3')).toBeOnTheScreen();
  expect(await screen.findByText('The Salt Orchard')).toBeOnTheScreen();
});

describe('notifications', () => {
  async function createNotifiedUser() {
    const user = await createStoredUser();
    const notification = await createTestNotification({ userId: user.uid });
    return { user, notification };
  }

  test('the badge omits a notification from a blocked reader', async () => {
    const [{ user }, blockedUser] = await Promise.all([createNotifiedUser(), createStoredUser()]);
    await createTestBlock(user, blockedUser);
    await createTestNotification({
      userId: user.uid,
      type: 'message_reply',
      actorId: blockedUser.uid,
    });

    await renderApp({ user });

    expect(await screen.findByLabelText('Notifications, 1 unread')).toBeOnTheScreen();
  });

  test('a tap on a notification opens its subject', async () => {
    const { user, notification } = await createNotifiedUser();
    const app = await renderApp({ user, initialUrl: '/notifications' });

    await pressByLabel(/Meetup cancelled, Gothic night/);

    await waitUntilPasses(() =>
      expect(app.getPathname()).toBe(`/meetup/${notification.subjectId}`),
    );
  });

  test('a push message shows a banner until the toggle is turned off', async () => {
    const app = await renderApp({ user: await createStoredUser(), initialUrl: '/settings' });
    await waitUntilPasses(() => expect(app.push.calls).toContain('register'));
    await waitUntilUserIsLive(app.firebase);
    act(() => app.push.emitTestNotification({ type: 'event_cancelled' }));
    expect(screen.getByText('Meetup cancelled')).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('switch', { name: 'Notifications' }));
    await screen.findByText('Off. Meetup changes still arrive, silently.');
    act(() => app.push.emitTestNotification({ type: 'event_updated' }));

    expect(screen.queryByText('Meetup changed')).toBeNull();
  });
});
