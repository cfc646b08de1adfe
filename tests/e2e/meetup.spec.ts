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
  const getHostButton = (name: string | RegExp) =>
    hostPage.getByRole('button', { name, exact: true });

  async function pickStart(localDateTime: string) {
    await getHostButton(/^Starts/).click();
    await hostPage.getByLabel('Date and time').fill(localDateTime);
    await getHostButton('Done').click();
  }

  await test.step('the host creates an in-person meetup', async () => {
    await getHostButton('Create event').click();
    await hostPage.getByRole('textbox', { name: 'Title' }).fill('Gothic night');
    await pickStart('2098-04-28T19:30');
    await getHostButton('Place, Pick place').click();
    await hostPage.getByLabel('Search places').fill('salt galata');
    await getHostButton(/^SALT Galata/)
      .first()
      .click();
    await getHostButton('Use this place').click();
    await expect(getHostButton('Place, SALT Galata')).toBeVisible();
    await getHostButton('Create meetup').click();

    await expect(hostPage.getByRole('heading', { name: 'Gothic night' })).toBeVisible();
    await expect(hostPage.getByText(/^19:30–21:30/)).toBeVisible();
  });

  const readerPage = await openApp({
    user: await createTestUser(),
    path: new URL(hostPage.url()).pathname,
  });

  await test.step('a reader joins from the link', async () => {
    await readerPage.getByRole('button', { name: 'Join', exact: true }).click();

    await expect(readerPage.getByText('You’re going')).toBeVisible();
    await expect(hostPage.getByText('1 of 12 going · 11 seats left')).toBeVisible();
    await expectNoSeriousAxeViolations(readerPage);
  });

  await test.step('the host moves the start', async () => {
    await getHostButton('Edit').click();
    await pickStart('2098-04-28T20:00');
    await getHostButton('Save changes').click();

    await expect(readerPage.getByText(/^20:00–22:00/)).toBeVisible();
  });

  await test.step('the host cancels', async () => {
    await getHostButton('More options').click();
    await getHostButton('Cancel meetup').click();
    await getHostButton('Yes, cancel it').click();

    await expect(readerPage.getByText('This meetup was cancelled.')).toBeVisible();
  });

  await test.step('the reader has both notices', async () => {
    await readerPage.goto('/notifications');

    await expect(readerPage.getByText('Meetup has a new time').first()).toBeVisible();
    await expect(readerPage.getByText('Meetup cancelled').first()).toBeVisible();
  });
});
