import type { Page } from '@playwright/test';

import { clickButton } from '../../tests/support/browser/clickButton';
import { expect, test } from '../../tests/support/browser/fixtures';
import { createTestUser } from '../../tests/support/createTestUser';
import { createTestEvent } from '../../tests/support/events';
import { buildVenueFields } from '../../tests/support/factories';
import { captureScreen } from './captureScreen';

const LUDLOW_LIBRARY = {
  ...buildVenueFields({ lat: 52.374, lng: -2.713 }),
  venueName: 'Ludlow Library',
  venueType: 'other',
  venueArea: 'Ludlow',
  isVenueApproximate: true,
  timeZone: 'Europe/London',
} as const;

async function createHostOptions() {
  return { user: await createTestUser({ isLinked: true }), path: '/meetup/new' };
}

async function selectSearchResult(page: Page, name: string) {
  await page.getByRole('searchbox').fill(name);
  await clickButton(page, name);
}

async function openPlacePicker(page: Page) {
  await clickButton(page, /Pick place/);
  await expect(page.getByTestId('browser-map')).toBeVisible();
}

test.use({ timezoneId: 'Europe/London' });

test('place picker: start, search, address and venue', async ({ openApp }) => {
  const options = await createHostOptions();
  await createTestEvent({ host: options.user, ...LUDLOW_LIBRARY });
  const page = await openApp(options);
  await openPlacePicker(page);
  await expect(page.getByText('Your earlier places')).toBeVisible();
  await captureScreen(page, 'place-picker');

  await page.getByRole('searchbox').fill('york library');
  await expect(page.getByText(/^Library · /).first()).toBeVisible();
  await captureScreen(page, 'place-picker-results');

  await page.getByRole('searchbox').fill('qqxzzy');
  await expect(page.getByText('No places found')).toBeVisible();
  await captureScreen(page, 'place-picker-no-results');

  await selectSearchResult(page, 'İstiklal Caddesi');
  await captureScreen(page, 'place-picker-address');

  await clickButton(page, 'Museum: SALT Galata');
  await expect(page.getByText('Museum · Karaköy, Istanbul')).toBeVisible();
  await captureScreen(page, 'place-picker-venue');

  await page.mouse.click(250, 150);
  await expect(page.getByText('Which town is it in?')).toBeVisible();
  await captureScreen(page, 'place-picker-town-question');
});

test('place picker: an unlisted venue', async ({ openApp }) => {
  const page = await openApp(await createHostOptions());
  await openPlacePicker(page);
  await page.getByRole('searchbox').fill('Lyme Regis Library');
  await clickButton(page, 'Lyme Regis');
  await captureScreen(page, 'place-picker-unlisted');

  await page.getByLabel('Exact position (optional)').fill('https://maps.app.goo.gl/Xy12');
  await captureScreen(page, 'place-picker-short-link');

  await page.getByLabel('Exact position (optional)').fill('53.8003, -1.5487');
  await captureScreen(page, 'place-picker-other-town');
});

test('map: an inland city and its region', async ({ openApp }) => {
  const page = await openApp(await createHostOptions());
  await openPlacePicker(page);

  await selectSearchResult(page, 'Neues Museum');
  await captureScreen(page, 'map-inland-city');

  await page.getByRole('button', { name: 'Zoom out' }).click({ clickCount: 8 });
  await captureScreen(page, 'map-region');
});

test('meetups: choosing a town, searching, and the place card', async ({ openApp }) => {
  await createTestEvent({ title: 'Piranesi, the whole house', ...LUDLOW_LIBRARY });
  const page = await openApp({ user: await createTestUser(), path: '/meetups' });
  await expect(page.getByText(/all over the world/)).toBeVisible();
  await captureScreen(page, 'meetups-worldwide');

  await clickButton(page, 'Choose your town');
  await captureScreen(page, 'town-picker');
  await page.getByLabel('Search towns').fill('qqxzzy');
  await captureScreen(page, 'town-picker-no-results');
  await page.getByLabel('Search towns').fill('ludlow');
  await captureScreen(page, 'town-picker-results');

  await page.getByRole('button', { name: 'Ludlow' }).first().click();
  await expect(page.getByText('Piranesi, the whole house').first()).toBeVisible();
  await captureScreen(page, 'meetups-town');

  await page.getByLabel('Search by title or book').fill('qqxzzy');
  await expect(page.getByText('No meetups found')).toBeVisible();
  await captureScreen(page, 'meetups-no-results');

  await clickButton(page, 'Show map');
  await expect(page.getByText(/approximate pin/)).toBeVisible();
  await captureScreen(page, 'meetups-town-map');

  await page.getByText(/approximate pin/).click();
  await expect(page.getByText('Ludlow · the pin is approximate')).toBeVisible();
  await captureScreen(page, 'meetup-place-card');
});

for (const town of ['Leeds', 'Madison WI', 'Pune', 'Hay-on-Wye']) {
  test(`map: ${town}`, async ({ openApp }) => {
    const page = await openApp({ user: await createTestUser(), path: '/meetups' });
    await clickButton(page, 'Choose a town');
    await page.getByLabel('Search towns').fill(town);
    await page
      .getByText(/^Town · /)
      .first()
      .click();

    await clickButton(page, 'Show map');

    await expect(page.getByTestId('browser-map')).toBeVisible();
    await expect(page.getByText('Create the first meetup.')).toBeVisible();
    await captureScreen(page, `map-${town.toLowerCase().replace(' ', '-')}`);
  });
}

test('place picker: the venue list is loading', async ({ openApp }) => {
  const page = await openApp(await createHostOptions());
  await page.route(/venues.*inkdata/, () => undefined);

  await clickButton(page, /Pick place/);

  await expect(page.getByRole('dialog').getByLabel('Loading')).toBeVisible();
  await captureScreen(page, 'place-picker-loading');
});

test('place picker: the venue list and the tiles fail to load', async ({ openApp }) => {
  const page = await openApp(await createHostOptions());
  await page.route(/venues.*inkdata/, (route) => route.abort(), { times: 1 });
  await page.route(/inktiles/, (route) => route.abort());

  await clickButton(page, /Pick place/);
  await expect(page.getByText('We couldn’t open the list of places.')).toBeVisible();
  await captureScreen(page, 'place-picker-error');

  await clickButton(page, 'Try again');
  await expect(page.getByRole('button', { name: 'Reload map' })).toBeVisible();
  await captureScreen(page, 'map-error');
});

test('location permission revoked', async ({ openApp }) => {
  const user = await createTestUser({ locationEnabled: true, approxLat: 41.01, approxLng: 28.98 });
  const page = await openApp({ user, path: '/settings' });

  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await captureScreen(page, 'location-denied');
});

test('map: the first page has no pin', async ({ openApp }) => {
  const host = await createTestUser({ isLinked: true });
  // A club's events stay out of the other screenshots' public lists.
  const overrides = { host, mode: 'online', clubId: 'privateClub' } as const;
  await Promise.all(Array.from({ length: 21 }, () => createTestEvent(overrides)));
  const page = await openApp({ user: host, path: '/meetups' });
  await page.getByRole('radio', { name: 'Mine' }).click();
  await page.getByRole('tab', { name: 'Hosting' }).click();

  await clickButton(page, 'Show map');

  await expect(page.getByRole('button', { name: 'Look further ahead' })).toBeVisible();
  await captureScreen(page, 'events-map-next-page');
});
