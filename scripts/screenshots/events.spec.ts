import { DAY_MS, HOUR_MS } from '@inkgrove/domain';
import type { Page } from '@playwright/test';

import { getCatalogBook } from '../../dev/seed/catalogBooks';
import { getReaderId } from '../../dev/seed/readers';
import { clickButton } from '../../tests/support/browser/clickButton';
import { expect, test } from '../../tests/support/browser/fixtures';
import { goOffline, goOnline, holdRequests } from '../../tests/support/browser/network';
import { replaceQueryField } from '../../tests/support/browser/replaceQueryField';
import { createTestUser } from '../../tests/support/createTestUser';
import { createTestEvent } from '../../tests/support/events';
import { buildUser } from '../../tests/support/factories';
import { captureWithText } from './captureEventScreen';
import { captureScreen } from './captureScreen';

test.use({ timezoneId: 'Europe/Istanbul' });

function selectFilter(page: Page, name: string) {
  return page.getByRole('radio', { name }).click();
}

test.describe('with location on', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 41.01, longitude: 28.98 } });

  test('nearby list and map', async ({ openApp }) => {
    const user = await createTestUser({
      locationEnabled: true,
      approxLat: 41.01,
      approxLng: 28.98,
    });
    const page = await openApp({ user, path: '/meetups' });
    await selectFilter(page, 'Nearby');
    await captureWithText(page, / km$/, 'nearby');
    await clickButton(page, 'Show map');
    await captureWithText(page, /^1 of \d+\+?$/, 'map');
    await goOffline(page);
    await captureWithText(page, 'Offline.', 'map-offline');
    await selectFilter(page, 'Mine');
    await captureWithText(page, 'Try again', 'map-load-error');
    await selectFilter(page, 'Online');
    await captureWithText(page, 'no pin on the map', 'map-online');
  });
});

test.describe('far from every meetup', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 64.15, longitude: -21.94 } });

  test('empty nearby list and map', async ({ openApp }) => {
    const user = await createTestUser({
      locationEnabled: true,
      approxLat: 64.15,
      approxLng: -21.94,
    });
    const page = await openApp({ user, path: '/meetups' });
    await selectFilter(page, 'Nearby');
    await captureWithText(page, 'Create the first meetup.', 'nearby-empty');
    await clickButton(page, 'Show map');
    await expect(page.getByTestId('browser-map')).toBeVisible();
    await captureScreen(page, 'events-map-empty');
  });
});

test.describe('in another time zone than the venue', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('list with time zone labels', async ({ openApp }) => {
    const page = await openApp({ user: await createTestUser(), path: '/meetups' });
    await captureWithText(page, 'Istanbul time', 'list-time-zone');
  });
});

test('list with the location permission revoked', async ({ openApp }) => {
  const user = await createTestUser({ locationEnabled: true, approxLat: 41.01, approxLng: 28.98 });
  const page = await openApp({ user, path: '/meetups' });
  await expect(page.getByText('This week')).toBeVisible();
  await captureWithText(page, 'Nearby is hidden', 'list-location-denied');
});

test('list states', async ({ openApp }) => {
  const page = await openApp({ user: { uid: getReaderId('ana') }, path: '/meetups' });
  await captureWithText(page, 'This week', 'list');
  const releaseRequests = await holdRequests(page, 'firestore');
  await selectFilter(page, 'Online');
  await captureScreen(page, 'events-list-loading');
  releaseRequests();
  await selectFilter(page, 'Mine');
  await captureWithText(page, 'Fantasy book swap', 'list-going');
  await goOffline(page);
  await captureWithText(page, 'Offline.', 'list-offline');
  await page.getByRole('tab', { name: 'Hosting' }).click();
  await captureWithText(page, 'Try again', 'list-error');
  await goOnline(page);
  await captureWithText(page, 'Host a meetup', 'list-empty');
  await page.getByRole('tab', { name: 'Past' }).click();
  await captureWithText(page, 'An evening at Thornfield', 'list-past');
  await clickButton(page, /^An evening at Thornfield/);
  await captureWithText(page, 'You earned', 'detail-ended');
});

test('detail for a visitor', async ({ openApp }) => {
  const page = await openApp({ user: await createTestUser(), path: '/meetup/seed-frankenstein' });
  await captureWithText(page, /^Join$/, 'detail');
  await goOffline(page);
  await captureWithText(page, 'Offline.', 'detail-offline');
  await goOnline(page);
  await page.goto('/meetup/seed-dune');
  await captureWithText(page, 'Join waitlist', 'detail-full');
  await page.goto(`/meetup/${(await createTestEvent({ hidden: true })).id}`);
  await captureWithText(page, 'Meetup not found', 'detail-not-found');
  await page.goto('/meetup/seed-dune/edit');
  await captureWithText(page, 'For the host only', 'form-not-host');
  await page.goto('/meetup/new');
  await captureWithText(page, 'Link an account to host', 'form-anonymous');
});

test('detail, loading and error', async ({ openApp }) => {
  const page = await openApp({ user: await createTestUser(), path: '/list' });
  await expect(page.getByText('Add your first book.')).toBeVisible();
  await holdRequests(page, 'firestore');
  await page.goto('/meetup/seed-dune');
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
  await captureScreen(page, 'events-detail-loading');
  await goOffline(page);
  await captureWithText(page, 'Try again', 'detail-error');
});

test('detail on the waitlist, and its report sheet', async ({ openApp }) => {
  const event = await createTestEvent({ capacity: 8, attendeeCount: 8, genre: 'horror' });
  const page = await openApp({ user: await createTestUser(), path: `/meetup/${event.id}` });
  const releaseRequests = await holdRequests(page, 'joinEvent');
  await clickButton(page, 'Join waitlist');
  await captureScreen(page, 'events-detail-submitting');
  releaseRequests();
  await captureWithText(page, 'You’re on the waitlist', 'detail-waitlisted');
  await clickButton(page, 'More options');
  await clickButton(page, 'Report meetup');
  await captureWithText(page, 'Report this meetup', 'detail-report');
});

test('detail for an attendee', async ({ openApp }) => {
  const page = await openApp({ user: { uid: getReaderId('theo') }, path: '/meetup/seed-dune' });
  await captureWithText(page, 'Open link', 'detail-going');
  await clickButton(page, 'Leave');
  await captureWithText(page, 'Leave this meetup?', 'detail-leave-dialog');
});

test('host screens with the longest text', async ({ openApp }) => {
  const host = await createTestUser({ isLinked: true });
  const event = await createTestEvent({
    host: { ...host, handle: 'W'.repeat(20) },
    title: 'The exceedingly thorough midwinter reading of Frankenstein, with cocoa and cakes',
    description: 'We read every letter twice. '.repeat(71),
    venueName:
      'The Upper Reading Room of the Old Municipal Library and Archive of Rare Manuscripts',
    book: getCatalogBook('Frankenstein'),
    genre: 'historical-fiction',
    startsAt: Date.now() - HOUR_MS,
    endsAt: Date.now() + DAY_MS,
    timeZone: 'America/Argentina/Buenos_Aires',
    capacity: 3,
    attendees: ['Reader-4821', 'W'.repeat(20), 'deniz.okur'].map((handle) => buildUser({ handle })),
    waitlistedUsers: [buildUser({ handle: 'priya_pages' })],
  });
  const page = await openApp({ user: host, path: '/meetups' });
  await selectFilter(page, 'Mine');
  await page.getByRole('tab', { name: 'Hosting' }).click();
  await captureWithText(page, event.title, 'list-long');
  await clickButton(page, 'Show map');
  await expect(page.getByTestId('browser-map')).toBeVisible();
  await captureScreen(page, 'events-map-long');
  await clickButton(page, /^The exceedingly/);
  await captureWithText(page, 'Check in attendees', 'detail-host-long');
  await clickButton(page, 'Check in attendees');
  await clickButton(page, 'Check in Reader-4821');
  await captureWithText(page, '1 of 3 checked in', 'attendees');
  await clickButton(page, 'Remove deniz.okur');
  await captureWithText(page, 'Remove deniz.okur?', 'attendees-remove-dialog');
  await clickButton(page, 'Cancel');
  await goOffline(page);
  await captureWithText(page, 'Offline.', 'attendees-offline');
  await goOnline(page);
  await clickButton(page, 'Back');
  await clickButton(page, 'More options');
  await captureWithText(page, 'Schedule next', 'detail-host-menu');
  await clickButton(page, 'Cancel meetup');
  await captureWithText(page, 'Cancel this meetup?', 'detail-cancel-dialog');
  await clickButton(page, 'Yes, cancel it');
  await captureWithText(page, 'This meetup was cancelled.', 'detail-cancelled');
});

test('host screens before anyone joins', async ({ openApp }) => {
  const host = await createTestUser({ isLinked: true });
  const event = await createTestEvent({ host });
  const page = await openApp({ user: host, path: `/meetup/${event.id}` });
  await expect(page.getByRole('button', { name: 'Attendees' })).toBeVisible();
  const releaseRequests = await holdRequests(page, 'firestore');
  await clickButton(page, 'Attendees');
  await captureScreen(page, 'events-attendees-loading');
  releaseRequests();
  await captureWithText(page, 'Nobody has joined yet', 'attendees-empty');
  await clickButton(page, 'Back');
  await clickButton(page, 'Edit');
  await captureWithText(page, 'Save changes', 'form-edit');
  await page.goto(`/meetup/new?previousEventId=${event.id}`);
  await captureWithText(page, 'When is the next one?', 'form-next');
});

test('the attendee list fails to load', async ({ openApp }) => {
  const host = await createTestUser({ isLinked: true });
  const event = await createTestEvent({ host });
  const page = await openApp({ user: host, path: `/meetup/${event.id}` });
  await expect(page.getByRole('button', { name: 'Attendees' })).toBeVisible();
  // The rules deny a query of attendances that does not filter by host.
  await replaceQueryField(page, 'attendances', 'hostId');
  await clickButton(page, 'Attendees');
  await captureWithText(page, 'Try again', 'attendees-error');
});

test('detail for a removed reader', async ({ openApp }) => {
  const [host, user] = await Promise.all([createTestUser({ isLinked: true }), createTestUser()]);
  const event = await createTestEvent({ host, attendees: [user] });
  await host.callFunction('removeAttendee', { eventId: event.id, userId: user.id });
  const page = await openApp({ user, path: `/meetup/${event.id}` });
  await captureWithText(page, 'The host removed you from this', 'detail-removed');
});
