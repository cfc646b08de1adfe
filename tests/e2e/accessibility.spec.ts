// Covers the screens that no journey opens. The journeys run axe on the screens that they visit.
import type { Page } from '@playwright/test';

import { clickButton } from '../support/browser/clickButton';
import { expectNoSeriousAxeViolations } from '../support/browser/expectNoSeriousAxeViolations';
import { expect, test } from '../support/browser/fixtures';
import { createTestEvent } from '../support/events';
import { buildFinishedFields, buildUser, createUniqueId } from '../support/factories';
import { createTestListEntry } from '../support/listEntries';
import { createTestRoom } from '../support/rooms';
import { createFollowedActor } from '../support/social';
import { createStoredUser, waitUntilStarsEqual } from '../support/users';

const HEADING_BY_PATH = {
  '/rooms/genres': 'Genre rooms',
  '/rooms/new': 'New book room',
  '/suggested-readers': 'Readers like you',
  '/settings': 'Settings',
  '/delete-data': 'What stays',
  '/info/about': 'About',
  '/info/community-rules': 'Community rules',
  '/info/help': 'Help',
  '/info/privacy': 'Privacy',
  '/no-such-page': 'Page not found',
};

test.describe.configure({ mode: 'parallel' });

async function expectAccessibleScreen(page: Page, heading: string) {
  await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible();
  await expect(page.getByRole('status', { name: /^Loading/ })).toHaveCount(0);
  await expectNoSeriousAxeViolations(page);
}

for (const [path, heading] of Object.entries(HEADING_BY_PATH)) {
  test(`${path} has no serious axe violation`, async ({ openApp }) => {
    const page = await openApp({ user: await createStoredUser({ isLinked: true }), path });

    await expectAccessibleScreen(page, heading);
  });
}

test('the active book rooms have no serious axe violation', async ({ openApp }) => {
  await createTestRoom();
  const page = await openApp({ user: await createStoredUser(), path: '/rooms/active' });

  // The first page can consist of other tests' rooms, so any row will do.
  await expect(page.getByRole('button', { name: / members?, / }).first()).toBeVisible();
  await expectAccessibleScreen(page, 'Active book rooms');
});

test('the link form has no serious axe violation', async ({ openApp }) => {
  const page = await openApp({ user: await createStoredUser(), path: '/link-account' });

  await expectAccessibleScreen(page, 'Link your account');
});

test('the meetup edit form has no serious axe violation', async ({ openApp }) => {
  const host = await createStoredUser({ isLinked: true });
  const event = await createTestEvent({ host });
  const page = await openApp({ user: host, path: `/meetup/${event.id}/edit` });

  await expect(page.getByRole('button', { name: 'Save changes' })).toBeVisible();
  await expectNoSeriousAxeViolations(page);
});

test('the meetup list and map have no serious axe violation', async ({ openApp }) => {
  const host = await createStoredUser({ isLinked: true });
  const event = await createTestEvent({ title: createUniqueId('Meetup'), host });
  const page = await openApp({ user: host, path: '/meetups' });
  const eventCard = page.getByRole('button', { name: event.title });

  await page.getByRole('radio', { name: 'Mine' }).click();
  await page.getByRole('tab', { name: 'Hosting' }).click();
  await expect(eventCard).toBeVisible();
  await expectNoSeriousAxeViolations(page);

  await clickButton(page, 'Show map');
  await expect(page.getByRole('button', { name: `Pin: ${event.title}` })).toBeVisible();
  await expectNoSeriousAxeViolations(page);
});

test('the attendee list has no serious axe violation', async ({ openApp }) => {
  const host = await createStoredUser({ isLinked: true });
  const attendee = buildUser();
  const event = await createTestEvent({ host, attendees: [attendee] });
  const page = await openApp({ user: host, path: `/meetup/${event.id}/attendees` });

  await expect(page.getByText(attendee.handle)).toBeVisible();
  await expectNoSeriousAxeViolations(page);
});

test('star history has no serious axe violation', async ({ openApp }) => {
  const user = await createStoredUser();
  await createTestListEntry(user, buildFinishedFields());
  await waitUntilStarsEqual(user, 6);
  const page = await openApp({ user, path: '/stars' });

  await expect(page.getByText(/^Added a book/)).toBeVisible();
  await expectNoSeriousAxeViolations(page);
});

test('statistics have no serious axe violation', async ({ openApp }) => {
  const user = await createStoredUser();
  await createTestListEntry(user, buildFinishedFields());
  const page = await openApp({ user, path: '/statistics' });

  await expectAccessibleScreen(page, 'By month');
});

test('the follower list has no serious axe violation', async ({ openApp }) => {
  const { actor, follower } = await createFollowedActor();
  const page = await openApp({ user: actor, path: '/followers' });

  await expect(page.getByRole('link', { name: follower.handle })).toBeVisible();
  await expectNoSeriousAxeViolations(page);
});

test('the Following list has no serious axe violation', async ({ openApp }) => {
  const { actor, follower } = await createFollowedActor();
  const page = await openApp({ user: follower, path: '/following' });

  await expect(page.getByRole('button', { name: `Unfollow ${actor.handle}` })).toBeEnabled();
  await expectNoSeriousAxeViolations(page);
});

test('the library import and its preview have no serious axe violation', async ({ openApp }) => {
  const page = await openApp({ user: await createStoredUser(), path: '/import' });
  await expectAccessibleScreen(page, 'Import a library');

  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose a CSV file');
  await (await fileChooser).setFiles('tests/fixtures/goodreads.csv');

  await expect(page.getByRole('button', { name: /^Import \d+ books$/ })).toBeVisible();
  await expectNoSeriousAxeViolations(page);
});
