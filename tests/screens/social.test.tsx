import { act, fireEvent, screen } from '@testing-library/react-native';
import { disableNetwork } from 'firebase/firestore';

import { getDetailPath } from '@/lib/detailPaths';
import { createUserStorage } from '@/lib/storage/createUserStorage';

import { DEV_CONFIG } from '../../dev/devConfig';
import { FakeDeviceStorage } from '../../dev/fakes/FakeDeviceStorage';
import { getCatalogBook } from '../../dev/seed/catalogBooks';
import { adminFirestore, readFields } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { createTestEvent } from '../support/events';
import { buildBook, buildStartedFields } from '../support/factories';
import { createTestListEntry } from '../support/listEntries';
import { pressButton } from '../support/pressButton';
import { pressByLabel } from '../support/pressByLabel';
import { renderApp } from '../support/renderApp';
import { createTestRoom } from '../support/rooms';
import { createTestBlock, createTestFeedItem } from '../support/social';
import { createStoredUser } from '../support/users';
import { waitUntilPasses } from '../support/waitUntil';

async function createPublicList() {
  const owner = await createStoredUser({ isLinked: true, listVisibility: 'public' });
  const entry = await createTestListEntry(owner, {
    ...buildStartedFields(),
    review: 'Better the second time.',
  });
  return { owner, entry };
}

test('a started feed card shows the progress as a lower bound', async () => {
  const user = await createStoredUser({ isLinked: true });
  await createTestFeedItem({ userId: user.uid, action: 'started', percent: 50 });

  await renderApp({ user, initialUrl: '/readers' });

  expect(await screen.findByLabelText('Progress in The Salt Orchard')).toHaveAccessibilityValue({
    now: 50,
  });
  expect(screen.getByText('At least 50% read')).toBeOnTheScreen();
});

test('the feed leaves out a reader whose items are still being withdrawn', async () => {
  const [user, actor] = await Promise.all([
    createStoredUser({ isLinked: true }),
    createStoredUser({ isLinked: true }),
  ]);
  await createTestFeedItem({ userId: user.uid, actorId: actor.id });
  await renderApp({ user, initialUrl: '/readers' });
  await screen.findByText('elif.reads finished The Salt Orchard');

  await adminFirestore.doc(`publicProfiles/${actor.id}`).update({ isWithdrawing: true });

  expect(await screen.findByText('See what others are reading.')).toBeOnTheScreen();
});

test('a search without a match leads back to the feed', async () => {
  await renderApp({ user: await createStoredUser(), initialUrl: '/readers' });
  fireEvent.changeText(await screen.findByLabelText('Search by handle'), 'zzzzzz');

  await pressButton('Back to your feed');

  expect(await screen.findByText('See what others are reading.')).toBeOnTheScreen();
});

test('Blocked readers lists a blocked reader and unblocks them', async () => {
  const [user, blockedUser] = await Promise.all([createStoredUser(), createStoredUser()]);
  const block = await createTestBlock(user, blockedUser);
  await renderApp({ user, initialUrl: '/blocked' });

  await pressByLabel(`Unblock ${block.blockedHandle}`);
  await pressByLabel('Unblock');

  expect(await screen.findByText('You haven’t blocked anyone.')).toBeOnTheScreen();
  await waitUntilPasses(async () => expect(await readFields(`blocks/${block.id}`)).toBeNull());
});

test('Blocked readers shows an error after 20 s with no cached list and no server snapshot', async () => {
  const user = await createStoredUser();
  // A cached user lets the session open without Firestore.
  const deviceStorage = new FakeDeviceStorage();
  await createUserStorage(deviceStorage, user.uid).cache.write('user', user);
  const app = await renderApp({ user, initialUrl: '/settings', services: { deviceStorage } });
  await disableNetwork(app.firebase.firestore);
  const row = await screen.findByLabelText('Blocked readers');

  // Nothing is awaited under fake timers, so the Firebase SDK's asynchronous work never uses them.
  jest.useFakeTimers({
    doNotFake: ['setImmediate', 'clearImmediate', 'nextTick', 'queueMicrotask'],
  });
  try {
    fireEvent.press(row);
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    act(() => jest.advanceTimersByTime(20_000));
  } finally {
    jest.useRealTimers();
  }

  expect(screen.getByText('Inkgrove can’t be reached. Check your connection.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Try again')).toBeOnTheScreen();
});

describe('Public Profile', () => {
  test('an anonymous user browses a public list, and Follow offers to link', async () => {
    const [{ owner, entry }, user] = await Promise.all([createPublicList(), createTestUser()]);
    await createTestListEntry(user, { book: entry.book });
    await renderApp({ user, initialUrl: `/reader/${owner.uid}` });

    expect(await screen.findByText('Better the second time.')).toBeOnTheScreen();
    expect(await screen.findByText('1 book in common')).toBeOnTheScreen();
    await pressButton(`Follow ${owner.handle}`);

    expect(await screen.findByText('Link an account to follow readers')).toBeOnTheScreen();
  });

  test('a private list says so', async () => {
    const owner = await createStoredUser({ isLinked: true, listVisibility: 'private' });

    await renderApp({ user: await createStoredUser(), initialUrl: `/reader/${owner.uid}` });

    expect(await screen.findByText('This list is private.')).toBeOnTheScreen();
  });

  test('a blocked user sees a private list, and a generic error on Follow', async () => {
    const [{ owner }, user] = await Promise.all([
      createPublicList(),
      createStoredUser({ isLinked: true }),
    ]);
    await createTestBlock(owner, user);
    await renderApp({ user, initialUrl: `/reader/${owner.uid}` });

    expect(await screen.findByText('This list is private.')).toBeOnTheScreen();
    await pressButton(`Follow ${owner.handle}`);

    expect(await screen.findByText('Something went wrong on our side.')).toBeOnTheScreen();
    expect(screen.queryByText(/block/i)).toBeNull();
  });

  test('the owner is told that a private book is not counted', async () => {
    const { owner } = await createPublicList();
    await createTestListEntry(owner, { isPrivate: true });

    await renderApp({ user: owner, initialUrl: `/reader/${owner.uid}` });

    expect(await screen.findByText(/Private books .* aren’t shown or counted/)).toBeOnTheScreen();
  });

  test('the owner shares the list with a link, and without a private book', async () => {
    const { owner } = await createPublicList();
    await createTestListEntry(owner, { isPrivate: true, book: buildBook({ title: 'Diary' }) });
    const app = await renderApp({ user: owner, initialUrl: '/list' });
    await screen.findAllByText('The Salt Orchard');
    await pressByLabel('Profile');
    await pressByLabel('Public profile');
    await screen.findByText('Better the second time.');

    await pressByLabel('Share my list');

    expect(app.files.sharedTexts).toEqual([
      `${owner.handle}’s reading list on Inkgrove\n\nReading\n• The Salt Orchard by Mara Ellison\n\n${DEV_CONFIG.webUrl}/reader/${owner.uid}`,
    ]);
  });
});

test.each([
  ['reader', () => createStoredUser({ isLinked: true }), 'For followers only.'],
  ['room', () => createTestRoom(), 'Join room'],
  ['book', () => getCatalogBook('Dune'), /Frank Herbert/],
  ['meetup', () => createTestEvent({ description: 'Bring a poem.' }), 'Bring a poem.'],
] as const)(
  'a %s deep link opens from a cold start, through Welcome and when signed in',
  async (target, createTarget, expectedText) => {
    const { id } = await createTarget();
    const path = getDetailPath(target, id);

    const app = await renderApp({ initialUrl: path });
    await pressByLabel('Continue anonymously');
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    await pressByLabel('Back');
    expect(await screen.findByText('Join a room to start talking.')).toBeOnTheScreen();

    await app.restart(path);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(app.getPathname()).toBe(`/${target}/${id}`);
  },
);
