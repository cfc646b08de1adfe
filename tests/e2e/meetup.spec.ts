import { clickButton } from '../support/browser/clickButton';
import { expectNoSeriousAxeViolations } from '../support/browser/expectNoSeriousAxeViolations';
import { expect, test } from '../support/browser/fixtures';
import { createTestUser } from '../support/createTestUser';

test('a host creates, edits and cancels a meetup, and the attendee is notified', async ({
  openApp,
}) => {
  const hostPage = await openApp({
    user: await createTestUser({ isLinked: true }),
    path: '/meetups',
  });

  async function pickStart(localDateTime: string) {
    await clickButton(hostPage, /^Starts/);
    await hostPage.getByLabel('Date and time').fill(localDateTime);
    await clickButton(hostPage, 'Done');
  }

  await test.step('the host creates an in-person meetup', async () => {
    await clickButton(hostPage, 'Create event');
    await hostPage.getByRole('textbox', { name: 'Title' }).fill('Gothic night');
    await pickStart('2098-04-28T19:30');
    await clickButton(hostPage, 'Place, Pick place');
    await hostPage.getByLabel('Search places').fill('salt galata');
    await clickButton(hostPage, /^SALT Galata/);
    await expect(hostPage.getByRole('button', { name: 'Use this place' })).toBeVisible();
    await expectNoSeriousAxeViolations(hostPage);
    await clickButton(hostPage, 'Use this place');
    await expect(hostPage.getByRole('button', { name: 'Place, SALT Galata' })).toBeVisible();
    await expectNoSeriousAxeViolations(hostPage);
    await clickButton(hostPage, 'Create meetup');

    await expect(hostPage.getByRole('heading', { name: 'Gothic night' })).toBeVisible();
    await expect(hostPage.getByText(/^19:30–21:30/)).toBeVisible();
  });

  const attendeePage = await openApp({
    user: await createTestUser(),
    path: new URL(hostPage.url()).pathname,
  });

  await test.step('a reader joins from the link', async () => {
    await clickButton(attendeePage, 'Join');

    await expect(attendeePage.getByText('You’re going')).toBeVisible();
    await expect(hostPage.getByText('1 of 12 going · 11 seats left')).toBeVisible();
    await expectNoSeriousAxeViolations(attendeePage);
  });

  await test.step('the host moves the start', async () => {
    await clickButton(hostPage, 'Edit');
    await pickStart('2098-04-28T20:00');
    await clickButton(hostPage, 'Save changes');

    await expect(attendeePage.getByText(/^20:00–22:00/)).toBeVisible();
  });

  await test.step('the host cancels', async () => {
    await clickButton(hostPage, 'More options');
    await clickButton(hostPage, 'Cancel meetup');
    // The callable responds after it writes the notices that the next step reads.
    const responsePromise = hostPage.waitForResponse(
      (response) =>
        response.url().endsWith('/cancelEvent') && response.request().method() === 'POST',
    );
    await clickButton(hostPage, 'Yes, cancel it');
    await responsePromise;

    await expect(attendeePage.getByText('This meetup was cancelled.')).toBeVisible();
  });

  await test.step('the reader has both notices', async () => {
    await attendeePage.goto('/notifications');

    await expect(attendeePage.getByText('Meetup has a new time').first()).toBeVisible();
    await expect(attendeePage.getByText('Meetup cancelled').first()).toBeVisible();
    await expectNoSeriousAxeViolations(attendeePage);
  });
});
