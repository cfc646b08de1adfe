// The job mails every pending notice of its project.
import '../support/separateProject';

import { type EventInput, HOUR_MS, toEventInput } from '@inkgrove/domain';

import { deleteMail, readLatestMail } from '../../dev/mail/mailbox';
import { applyEventUpdate } from '../../functions/src/events/applyEventUpdate';
import { cancelEventWithNotices } from '../../functions/src/events/cancelEventWithNotices';
import { mailEventNotices } from '../../functions/src/events/mailEventNotices';
import { createTestEvent } from '../support/events';
import { createUniqueEmail, TEST_PLACE } from '../support/factories';
import { createStoredUser, listNotifications } from '../support/users';

const STARTS_AT = Date.parse('2098-04-28T16:30Z');

async function createAttendedEvent(attendeeOptions: Parameters<typeof createStoredUser>[0] = {}) {
  const email = attendeeOptions.email ?? createUniqueEmail();
  const host = await createStoredUser({ isLinked: true });
  const attendee = await createStoredUser({ isLinked: true, email, ...attendeeOptions });
  const event = await createTestEvent({ host, attendees: [attendee], startsAt: STARTS_AT });
  const input = toEventInput(event, { onlineUrl: null, directions: null });
  const updateEvent = (changes: Partial<EventInput>) =>
    applyEventUpdate({ eventId: event.id, input: { ...input, ...changes } }, host.id);
  return { email, attendee, event, updateEvent };
}

test('two edits are mailed as one move, with the latest time and place', async () => {
  const { email, updateEvent } = await createAttendedEvent();
  const startsAt = STARTS_AT + HOUR_MS;
  await updateEvent({ startsAt });
  await updateEvent({ startsAt, place: { ...TEST_PLACE, name: 'SALT Galata' } });

  await mailEventNotices(Date.now());

  const mail = readLatestMail(email);
  expect(mail?.subject).toBe('Moved: Monsters and makers');
  expect(mail?.text).toContain('When: Monday 28 April, 20:30 Istanbul time');
  expect(mail?.text).toContain('Where: SALT Galata, Fatih, Istanbul');
});

test('a cancellation is mailed with its date', async () => {
  const { email, event } = await createAttendedEvent();
  await cancelEventWithNotices(event.id);

  await mailEventNotices(Date.now());

  expect(readLatestMail(email)?.text).toContain('planned for Monday 28 April, 19:30 Istanbul time');
});

test('a second run mails nothing again', async () => {
  const { email, event } = await createAttendedEvent();
  await cancelEventWithNotices(event.id);
  await mailEventNotices(Date.now());
  deleteMail(email);

  await mailEventNotices(Date.now());

  expect(readLatestMail(email)).toBeNull();
});

test('a user with Notifications off gets no mail', async () => {
  const { email, event } = await createAttendedEvent({ notificationsEnabled: false });
  await cancelEventWithNotices(event.id);

  await mailEventNotices(Date.now());

  expect(readLatestMail(email)).toBeNull();
});

test('a mail that the server refuses stays pending', async () => {
  const { attendee, event } = await createAttendedEvent({ email: 'guest@undeliverable.example' });
  await cancelEventWithNotices(event.id);

  await mailEventNotices(Date.now());

  expect(await listNotifications(attendee.id)).toMatchObject([{ isMailPending: true }]);
});
