import { readFileSync } from 'node:fs';

import { clickButton } from '../support/browser/clickButton';
import { expectNoSeriousAxeViolations } from '../support/browser/expectNoSeriousAxeViolations';
import { expect, test } from '../support/browser/fixtures';
import { goOffline, goOnline } from '../support/browser/network';
import { buildFinishedFields, buildStartedFields } from '../support/factories';
import { createTestListEntry } from '../support/listEntries';
import { createStoredUser } from '../support/users';

test("yesterday's pages and a note, written offline, reach a second device", async ({
  openApp,
}) => {
  const user = await createStoredUser();
  await createTestListEntry(user, buildStartedFields());
  const page = await openApp({ user, path: '/journal' });
  await expect(page.getByText('Your journal starts with a page')).toBeVisible();
  await goOffline(page);

  await clickButton(page, 'Add to your journal');
  await clickButton(page, /^Log reading/);
  await page.getByRole('radio', { name: 'Yesterday' }).click();
  await page.getByLabel('To page').fill('37');
  await clickButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await clickButton(page, 'Add to your journal');
  await clickButton(page, /^Note or quote/);
  await page.getByRole('textbox', { name: 'Text' }).fill('Ask the club.');
  await clickButton(page, 'Save');
  await goOnline(page);

  const secondPage = await openApp({ user, path: '/journal' });
  await expect(secondPage.getByText('Pages 0–37')).toBeVisible();
  await expect(secondPage.getByText('Note · page 37')).toBeVisible();
  await expectNoSeriousAxeViolations(secondPage);
});

test('the year in review is shared as a PNG', async ({ openApp }) => {
  const user = await createStoredUser();
  await createTestListEntry(user, buildFinishedFields());
  const page = await openApp({ user, path: '/statistics' });
  await clickButton(page, /in review$/);
  const download = page.waitForEvent('download');

  await clickButton(page, 'Share picture');

  const bytes = readFileSync(await (await download).path());
  expect(bytes.subarray(1, 4).toString()).toBe('PNG');
});
