import { randomUUID } from 'node:crypto';

import type { EventInput } from '@inkgrove/domain';
import type { Page } from '@playwright/test';

import { clickButton } from '../support/browser/clickButton';
import { expectNoSeriousAxeViolations } from '../support/browser/expectNoSeriousAxeViolations';
import { expect, test } from '../support/browser/fixtures';
import { sendChatMessage } from '../support/browser/sendChatMessage';
import { startTestClub } from '../support/clubs';
import { createTestUser } from '../support/createTestUser';
import { createTestEvent } from '../support/events';
import { buildEventInput } from '../support/factories';

async function pickStart(page: Page, localDateTime: string) {
  await clickButton(page, /^Starts/);
  await page.getByLabel('Date and time').fill(localDateTime);
  await clickButton(page, 'Done');
}

/** The event starts on Monday 28 April 2098 at 19:30 in Istanbul. */
async function createAttendedEvent(overrides: Partial<EventInput> = {}) {
  const [host, attendee] = await Promise.all([
    createTestUser({ isLinked: true }),
    createTestUser(),
  ]);
  const eventId = randomUUID();
  const input = buildEventInput({ startsAt: Date.parse('2098-04-28T16:30Z'), ...overrides });
  await host.callFunction('createEvent', { eventId, input });
  await attendee.callFunction('joinEvent', { eventId });
  return { host, attendee, path: `/meetup/${eventId}` };
}

test('a host creates a meetup at a listed venue', async ({ openApp }) => {
  const page = await openApp({ user: await createTestUser({ isLinked: true }), path: '/meetups' });

  await clickButton(page, 'Create event');
  await page.getByRole('textbox', { name: 'Title' }).fill('Gothic night');
  await pickStart(page, '2098-04-28T19:30');
  await clickButton(page, 'Place, Pick place');
  await page.getByLabel('Search places').fill('salt galata');
  await clickButton(page, /^SALT Galata/);
  await expect(page.getByRole('button', { name: 'Use this place' })).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await clickButton(page, 'Use this place');
  await expect(page.getByRole('button', { name: 'Place, SALT Galata' })).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await clickButton(page, 'Create meetup');

  await expect(page.getByRole('heading', { name: 'Gothic night' })).toBeVisible();
  await expect(page.getByText(/^19:30–21:30/)).toBeVisible();
});

test('an attendee is told the new time of a moved meetup', async ({ openApp }) => {
  const { host, attendee, path } = await createAttendedEvent();
  const hostPage = await openApp({ user: host, path });

  await clickButton(hostPage, 'Edit');
  await pickStart(hostPage, '2098-04-28T20:00');
  await clickButton(hostPage, 'Save changes');
  await expect(hostPage.getByText('Changes saved')).toBeVisible();

  const attendeePage = await openApp({ user: attendee, path: '/notifications' });
  await expect(
    attendeePage.getByRole('button', { name: /Meetup has a new time.*20:00–22:00/ }),
  ).toBeVisible();
  await expectNoSeriousAxeViolations(attendeePage);
});

test('a skipped date leads its attendee to the next one', async ({ openApp }) => {
  const { host, attendee, path } = await createAttendedEvent({ recurrence: 'weekly' });
  const hostPage = await openApp({ user: host, path });
  const attendeePage = await openApp({ user: attendee, path });
  await expect(attendeePage.getByText('You’re going')).toBeVisible();
  await expectNoSeriousAxeViolations(attendeePage);

  await clickButton(hostPage, 'More options');
  await clickButton(hostPage, 'Skip this date');
  await clickButton(hostPage, 'Skip it');
  await clickButton(attendeePage, 'See the next date');

  await expect(attendeePage.getByText(/^Monday 5\sMay 2098$/)).toBeVisible();
});

test("the host reads an attendee's message in the meetup's conversation", async ({ openApp }) => {
  const { host, attendee, path } = await createAttendedEvent();
  const attendeePage = await openApp({ user: attendee, path });
  await clickButton(attendeePage, 'Message the group');

  await sendChatMessage(attendeePage, 'Is the side door open?');

  const hostPage = await openApp({ user: host, path });
  await clickButton(hostPage, 'Conversation');
  await expect(hostPage.getByText('Is the side door open?')).toBeVisible();
});

test("a club's member joins the meetup that another planned", async ({ openApp }) => {
  const [owner, member] = await Promise.all([
    createTestUser({ isLinked: true }),
    createTestUser({ isLinked: true }),
  ]);
  const { clubId } = await startTestClub(owner, [member]);
  const ownerPage = await openApp({ user: owner, path: `/club/${clubId}` });
  await clickButton(ownerPage, 'Plan a meetup');
  await ownerPage.getByRole('textbox', { name: 'Title' }).fill('The whole house');
  await ownerPage.getByRole('tab', { name: 'Online' }).click();
  await ownerPage.getByRole('textbox', { name: 'Online link' }).fill('meet.example.com/house');
  await clickButton(ownerPage, 'Create meetup');
  await expect(ownerPage.getByText('Club only')).toBeVisible();

  const memberPage = await openApp({ user: member, path: `/club/${clubId}` });
  await clickButton(memberPage, /^The whole house/);
  await clickButton(memberPage, 'Join');

  await clickButton(ownerPage, 'See who’s going');
  await expect(ownerPage.getByRole('dialog').getByText(member.handle)).toBeVisible();
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test("a venue time that the reader's own clock skips is shown as it is", async ({ openApp }) => {
    const startsAt = Date.parse('2027-03-14T02:30+09:00');
    const event = await createTestEvent({ startsAt, timeZone: 'Asia/Tokyo' });

    const page = await openApp({ user: await createTestUser(), path: `/meetup/${event.id}` });

    await expect(page.getByText(/^02:30–04:30 Tokyo\stime\sSat 12:30 your time/)).toBeVisible();
  });
});
