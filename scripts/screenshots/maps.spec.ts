import type { Page } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { clickButton } from '../../tests/support/browser/clickButton';
import { expectNoSeriousAxeViolations } from '../../tests/support/browser/expectNoSeriousAxeViolations';
import { expect, test } from '../../tests/support/browser/fixtures';
import { createTestUser } from '../../tests/support/createTestUser';

async function createHostOptions() {
  return { user: await createTestUser({ isLinked: true }), path: '/meetup/new' };
}

async function selectSearchResult(page: Page, name: string) {
  await page.getByRole('searchbox').fill(name);
  await clickButton(page, name);
}

test('place picker: start, search, address, venue and dropped pin', async ({ openApp }) => {
  const page = await openApp(await createHostOptions());
  await clickButton(page, /Pick place/);
  await expect(page.getByTestId('browser-map')).toBeVisible();
  await captureScreen(page, 'place-picker');

  await page.getByRole('searchbox').fill('library');
  await expect(page.getByText(/^Library · /).first()).toBeVisible();
  await captureScreen(page, 'place-picker-results');

  await page.getByRole('searchbox').fill('cambridge');
  await expect(page.getByText('Area · Canada')).toBeVisible();
  await captureScreen(page, 'place-picker-towns');

  await page.getByRole('searchbox').fill('qqxzzy');
  await expect(page.getByText('No places found')).toBeVisible();
  await captureScreen(page, 'place-picker-no-results');

  await selectSearchResult(page, 'İstiklal Caddesi');
  await captureScreen(page, 'place-picker-address');
  await expectNoSeriousAxeViolations(page);

  await clickButton(page, 'Museum: SALT Galata');
  await expect(page.getByText('Museum · Karaköy, Istanbul')).toBeVisible();
  await captureScreen(page, 'place-picker-venue');

  await page.mouse.click(250, 150);
  await expect(page.getByText(/Istanbul · Tap the map/)).toBeVisible();
  await captureScreen(page, 'place-picker-dropped-pin');

  await page.getByLabel('Name of the place').fill('12 Elm Street');
  await clickButton(page, 'Use this place');
  await expect(page.getByText(/This is an address/)).toBeVisible();
  await captureScreen(page, 'place-picker-invalid-name');
});

test('place picker: an inland city, its region and an unlisted town', async ({ openApp }) => {
  const page = await openApp(await createHostOptions());
  await clickButton(page, /Pick place/);
  await expect(page.getByTestId('browser-map')).toBeVisible();

  await selectSearchResult(page, 'Neues Museum');
  await captureScreen(page, 'map-inland-city');

  await page.getByRole('button', { name: 'Zoom out' }).click({ clickCount: 8 });
  await captureScreen(page, 'map-region');

  await selectSearchResult(page, 'Antalya');
  await expect(page.getByRole('button', { name: 'Zoom in' })).toBeDisabled();
  await captureScreen(page, 'map-unlisted-town');
});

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
