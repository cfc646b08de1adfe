import { DAY_MS, HOUR_MS } from '@inkgrove/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { FakeCalendarService } from '../../dev/fakes/FakeCalendarService';
import { FakeReminderService } from '../../dev/fakes/FakeReminderService';
import { adminFirestore, writeDocument } from '../support/admin';
import { startTestClub } from '../support/clubs';
import { createTestUser } from '../support/createTestUser';
import { createTestEvent } from '../support/events';
import { buildAttendance } from '../support/factories';
import { pressByLabel } from '../support/pressByLabel';
import { renderApp, type TestServices } from '../support/renderApp';
import { createStoredUser } from '../support/users';
import { waitUntil, waitUntilPasses } from '../support/waitUntil';

const DIRECTIONS = 'First floor, the long table by the window.';

async function renderEventDetail(isAttendee: boolean, services?: Partial<TestServices>) {
  const user = await createTestUser();
  const event = await createTestEvent({ attendees: isAttendee ? [user] : [] });
  await writeDocument(`eventDirections/${event.id}`, { text: DIRECTIONS });
  const app = await renderApp({ user, initialUrl: `/meetup/${event.id}`, services });
  return { user, event, app };
}

async function renderWithReminders() {
  const reminders = Object.assign(new FakeReminderService(), { promptCount: 1 });
  const result = await renderEventDetail(true, { reminders });
  await waitUntil(() => reminders.scheduledReminders.length > 0);
  return { ...result, reminders };
}

test('"How to find us" appears on joining', async () => {
  await renderEventDetail(false);
  await screen.findByLabelText('Join');
  expect(screen.queryByText(DIRECTIONS)).toBeNull();

  await pressByLabel('Join');

  expect(await screen.findByText(DIRECTIONS)).toBeOnTheScreen();
});

test('the first join asks for permission and schedules two reminders', async () => {
  const { app, event } = await renderEventDetail(false);

  await pressByLabel('Join');

  await waitUntilPasses(() =>
    expect(app.reminders.scheduledReminders.map(({ firesAt }) => firesAt)).toEqual([
      event.startsAt - DAY_MS,
      event.startsAt - HOUR_MS,
    ]),
  );
});

test('turning Notifications off removes the reminders', async () => {
  const { user, reminders } = await renderWithReminders();

  await adminFirestore.doc(`users/${user.id}`).update({ notificationsEnabled: false });

  await waitUntilPasses(() => expect(reminders.scheduledReminders).toEqual([]));
});

test('a cancellation removes the reminders', async () => {
  const { event, reminders } = await renderWithReminders();

  await adminFirestore.doc(`events/${event.id}`).update({ status: 'cancelled' });

  await waitUntilPasses(() => expect(reminders.scheduledReminders).toEqual([]));
});

test('a restart does not clear the reminders', async () => {
  const { app, event, reminders } = await renderWithReminders();
  const replaceSpy = jest.spyOn(reminders, 'replaceReminders');

  await app.restart(`/meetup/${event.id}`);
  await screen.findByText('You’re going');

  expect(replaceSpy).not.toHaveBeenCalledWith([]);
});

test('signing out removes the reminders', async () => {
  const reminders = Object.assign(new FakeReminderService(), { promptCount: 1 });
  const user = await createTestUser();
  await createTestEvent({ attendees: [user] });
  await renderApp({ user, initialUrl: '/settings', services: { reminders } });
  await waitUntil(() => reminders.scheduledReminders.length > 0);

  await pressByLabel('Sign out');
  await pressByLabel('Sign out anyway');

  await waitUntilPasses(() => expect(reminders.scheduledReminders).toEqual([]));
});

test('a joined meetup and its directions open offline after a restart', async () => {
  const { app, event } = await renderEventDetail(true);
  await waitUntil(() => [...app.deviceStorage.valuesByKey.values()].join().includes(DIRECTIONS));

  app.connectivity.setOnline(false);
  await app.restart(`/meetup/${event.id}`);

  expect(await screen.findByText(DIRECTIONS)).toBeOnTheScreen();
  expect(screen.getByText('You’re going')).toBeOnTheScreen();
});

test('a removed reader is told so, and is not offered Join', async () => {
  const [user, event] = await Promise.all([createTestUser(), createTestEvent()]);
  await writeDocument(`eventRemovals/${event.id}_${user.id}`, {
    eventId: event.id,
    userId: user.id,
  });

  await renderApp({ user, initialUrl: `/meetup/${event.id}` });

  expect(await screen.findByText(/The host removed you/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Join')).toBeNull();
});

test("Add opens the system's event editor with the directions", async () => {
  const { app, event } = await renderEventDetail(true);
  await screen.findByText(DIRECTIONS);

  await pressByLabel('Add to calendar');
  await pressByLabel('Open calendar');

  await waitUntilPasses(() =>
    expect(app.calendar.openedEntries).toMatchObject([
      { startsAt: event.startsAt, notes: expect.stringContaining(DIRECTIONS) },
    ]),
  );
});

test('refused calendar access offers the settings', async () => {
  const calendar = Object.assign(new FakeCalendarService(), { isAccessDenied: true });
  await renderEventDetail(false, { calendar });

  await pressByLabel('Add to calendar');
  fireEvent.press(await screen.findByLabelText('Open calendar'));

  expect(await screen.findByText('Inkgrove isn’t allowed to open your calendar')).toBeOnTheScreen();
});

test('a club member sees who is going, and cannot share the meetup', async () => {
  const [user, attendee] = await Promise.all([
    createTestUser({ isLinked: true }),
    createStoredUser({ isLinked: true }),
  ]);
  const { clubId } = await startTestClub(attendee, [user]);
  const event = await createTestEvent({ clubId });
  const attendance = buildAttendance(event, attendee.id, attendee.handle);
  await writeDocument(`attendances/${attendance.id}`, { ...attendance, clubId });
  await renderApp({ user, initialUrl: `/meetup/${event.id}` });
  await screen.findByText('Club only');
  expect(screen.queryByLabelText('Share meetup')).toBeNull();

  await pressByLabel('See who’s going');

  expect(await screen.findByText(attendee.handle)).toBeOnTheScreen();
});
