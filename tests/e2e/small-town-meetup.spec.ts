import type { Page } from '@playwright/test';

import { clickButton } from '../support/browser/clickButton';
import { expectNoSeriousAxeViolations } from '../support/browser/expectNoSeriousAxeViolations';
import { expect, test } from '../support/browser/fixtures';
import { createTestUser } from '../support/createTestUser';
import { createUniqueId } from '../support/factories';

test.use({ timezoneId: 'Europe/London' });

async function confirmPlace(page: Page) {
  await page.getByRole('checkbox', { name: 'This is a public place' }).click();
  await clickButton(page, 'Use this place');
}

/** Returns the link that Directions would open, without opening it. */
async function readDirectionsUrl(page: Page) {
  await page.evaluate(() => {
    window.open = (url) => {
      document.body.dataset.openedUrl = String(url);
      return null;
    };
  });
  await clickButton(page, 'Directions');
  return page.locator('body').getAttribute('data-opened-url');
}

test('a guest with location off finds a small town’s meetup, joins, is told of a move and gets directions', async ({
  openApp,
}) => {
  const title = createUniqueId('Fossils');
  const hostPage = await openApp({
    user: await createTestUser({ isLinked: true }),
    path: '/meetups',
  });
  await clickButton(hostPage, 'Create event');
  await hostPage.getByRole('textbox', { name: 'Title' }).fill(title);
  await clickButton(hostPage, /^Starts/);
  await hostPage.getByLabel('Date and time').fill('2098-04-28T19:30');
  await clickButton(hostPage, 'Done');
  await clickButton(hostPage, 'Place, Pick place');
  await hostPage.getByLabel('Search places').fill('Lyme Regis Library');
  await clickButton(hostPage, 'Lyme Regis');
  await confirmPlace(hostPage);
  await clickButton(hostPage, 'Create meetup');
  await expect(hostPage.getByRole('heading', { name: title })).toBeVisible();

  const guest = await createTestUser();
  const guestPage = await openApp({ user: guest, path: '/meetups' });
  await clickButton(guestPage, 'Choose a town');
  await guestPage.getByLabel('Search towns').fill('lyme');
  await clickButton(guestPage, 'Lyme Regis');
  await guestPage.reload();
  await expect(guestPage.getByText('Within 25 km of Lyme Regis')).toBeVisible();
  await expect(guestPage.getByText(title)).toBeVisible();
  await expectNoSeriousAxeViolations(guestPage);
  await guestPage.getByText(title).click();
  await expect(guestPage.getByText('Lyme Regis · the pin is approximate')).toBeVisible();
  expect(await readDirectionsUrl(guestPage)).toContain(
    'q=Lyme%20Regis%20Library%2C%20Lyme%20Regis',
  );
  await clickButton(guestPage, 'Join');
  await expect(guestPage.getByText('You’re going')).toBeVisible();

  await clickButton(hostPage, 'Edit');
  await clickButton(hostPage, 'Place, Lyme Regis Library');
  await clickButton(hostPage, 'Edit this place');
  await hostPage.getByLabel('Name of the place').fill('Marine Theatre');
  await hostPage.getByLabel('Exact position (optional)').fill('50.7250, -2.9312');
  await confirmPlace(hostPage);
  await clickButton(hostPage, 'Save changes');
  await expect(hostPage.getByText('Changes saved')).toBeVisible();

  const noticePage = await openApp({ user: guest, path: '/notifications' });
  await clickButton(noticePage, /Meetup has a new venue.*Marine Theatre/);
  await expect(noticePage.getByText('Public place · Lyme Regis')).toBeVisible();
  expect(await readDirectionsUrl(noticePage)).toContain('daddr=50.725,-2.9312');
});
