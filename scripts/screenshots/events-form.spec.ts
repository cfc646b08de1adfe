import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@inkgrove/domain';

import { getCatalogBook } from '../../dev/seed/catalogBooks';
import { clickButton } from '../../tests/support/browser/clickButton';
import { expect, test } from '../../tests/support/browser/fixtures';
import { failRequests, goOffline, holdRequests } from '../../tests/support/browser/network';
import { startTestClub } from '../../tests/support/clubs';
import { createTestUser } from '../../tests/support/createTestUser';
import { createTestEvent } from '../../tests/support/events';
import { buildEventInput, TEST_PLACE } from '../../tests/support/factories';
import { captureWithText } from './captureEventScreen';
import { captureScreen } from './captureScreen';

test.use({ timezoneId: 'Europe/Istanbul' });

test('form states', async ({ openApp }) => {
  const page = await openApp({
    user: await createTestUser({ isLinked: true }),
    path: '/meetup/new',
  });
  await captureWithText(page, 'Pick place', 'form');
  await clickButton(page, /^Starts/);
  await captureWithText(page, /^Done$/, 'form-start');
  await clickButton(page, 'Done');
  await clickButton(page, 'Create meetup');
  await captureWithText(page, 'Pick a public place', 'form-invalid');
  await page.getByRole('textbox', { name: 'Title' }).fill('Dune, first half only');
  await page.getByRole('tab', { name: 'Online' }).click();
  await page.getByRole('textbox', { name: 'Online link' }).fill('https://meet.example.com/dune');
  await clickButton(page, /^Genre/);
  await captureWithText(page, 'Sci-Fi', 'form-genre');
  await page.getByRole('radio', { name: 'Sci-Fi' }).click();
  await clickButton(page, /^Book/);
  await page.getByLabel('Search by title or author').fill('dune');
  await captureWithText(page, 'Frank Herbert', 'form-book');
  await clickButton(page, 'Dune by Frank Herbert');
  await failRequests(page, 'createEvent');
  const releaseRequests = await holdRequests(page, 'createEvent');
  await clickButton(page, 'Create meetup');
  await captureScreen(page, 'events-form-submitting');
  releaseRequests();
  await captureWithText(page, 'can’t be reached', 'form-error');
  await goOffline(page);
  await captureWithText(page, 'Offline.', 'form-offline');
  await clickButton(page, 'Back');
  await captureWithText(page, 'Discard your changes?', 'form-discard-dialog');
});

test('form for a suspended host', async ({ openApp }) => {
  const user = await createTestUser({ isLinked: true, suspendedUntil: Date.now() + 7 * DAY_MS });
  const page = await openApp({ user, path: '/meetup/new' });
  await captureWithText(page, 'Your account is suspended', 'form-suspended');
});

test('a repeating meetup', async ({ openApp }) => {
  const [host, attendee] = await Promise.all([
    createTestUser({ isLinked: true }),
    createTestUser(),
  ]);
  const eventId = randomUUID();
  const input = buildEventInput({
    title: 'Piranesi, the whole house',
    bookId: getCatalogBook('Piranesi').id,
    place: {
      ...TEST_PLACE,
      name: 'Ludlow Library',
      area: 'Ludlow',
      lat: 52.37,
      lng: -2.72,
      timeZone: 'Europe/London',
      isApproximate: true,
    },
    directions: 'First floor, the long table by the window.',
    recurrence: 'monthly',
  });
  await host.callFunction('createEvent', { eventId, input });
  const page = await openApp({ user: attendee, path: `/meetup/${eventId}` });
  await clickButton(page, 'Join');
  await captureWithText(page, 'Reminder an hour before', 'detail-repeating');
  await clickButton(page, 'Add to calendar');
  await captureWithText(page, 'Open calendar', 'detail-calendar-dialog');

  const hostPage = await openApp({ user: host, path: `/meetup/${eventId}/edit` });
  await hostPage.getByRole('textbox', { name: /^How to find us/ }).fill('The side door');
  await hostPage.getByRole('radio', { name: 'Monthly' }).scrollIntoViewIfNeeded();
  await captureWithText(hostPage, 'Each date opens', 'form-repeat');
  await clickButton(hostPage, 'Save changes');
  await captureWithText(hostPage, 'Which dates change?', 'form-scope-dialog');
  await clickButton(hostPage, 'Only this date');
  await expect(hostPage.getByText('Changes saved')).toBeVisible();
  await host.callFunction('cancelEvent', { eventId, isThisDateOnly: true });
  await page.reload();
  await captureWithText(page, 'See the next date', 'detail-skipped');
  await page.goto('/notifications');
  await captureWithText(page, 'The next date is open', 'notifications');
});

test("a club's meetup", async ({ openApp }) => {
  const [host, member] = await Promise.all([
    createTestUser({ isLinked: true }),
    createTestUser({ isLinked: true }),
  ]);
  const { clubId } = await startTestClub(host, [member]);
  const eventId = randomUUID();
  await host.callFunction('createEvent', { eventId, input: buildEventInput(), clubId });
  await member.callFunction('joinEvent', { eventId });
  const page = await openApp({ user: host, path: `/meetup/new?clubId=${clubId}` });
  await captureWithText(page, 'Only your club’s members', 'form-club');
  await page.goto(`/meetup/${eventId}`);
  await captureWithText(page, 'See who’s going', 'detail-club');
  await clickButton(page, 'See who’s going');
  await captureWithText(page, member.handle, 'detail-club-attendees');
});

test('a venue in a time zone that the device lacks', async ({ openApp }) => {
  const host = await createTestUser({ isLinked: true });
  const event = await createTestEvent({ host, timeZone: 'Europe/Unknown' });
  const page = await openApp({ user: host, path: `/meetup/${event.id}` });
  await captureWithText(page, /your\stime/, 'detail-unknown-time-zone');
  await clickButton(page, 'Edit');
  await page.getByRole('button', { name: /^Ends/ }).scrollIntoViewIfNeeded();
  await captureWithText(page, 'Times are yours', 'form-unknown-time-zone');
});
