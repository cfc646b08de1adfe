import { toEventInput } from '@inkgrove/domain';

import { NO_ATTENDEE_DETAILS } from '@/features/events/api/eventDocuments';
import {
  getPlannedEventStore,
  startPlannedEventSync,
} from '@/features/events/stores/plannedEventStore';

import { createTestUser } from '../support/createTestUser';
import { createTestEvent } from '../support/events';
import { TEST_ONLINE_URL } from '../support/factories';
import { openTestDevice } from '../support/openTestDevice';
import { waitUntil, waitUntilPasses } from '../support/waitUntil';

/** Returns a getter for the device's copy of the event, once that copy exists. */
async function syncPlannedEvent(user: { uid: string }, eventId: string) {
  const { session } = await openTestDevice(user);
  const getPlannedEvent = () => getPlannedEventStore(session).getState().value[eventId];
  startPlannedEventSync(session);
  await waitUntil(getPlannedEvent);
  return getPlannedEvent;
}

test("the device's copy gains the link when the event moves online", async () => {
  const [host, attendee] = await Promise.all([
    createTestUser({ isLinked: true }),
    createTestUser(),
  ]);
  const event = await createTestEvent({ host, attendees: [attendee] });
  const getPlannedEvent = await syncPlannedEvent(attendee, event.id);
  const input = {
    ...toEventInput(event, NO_ATTENDEE_DETAILS),
    mode: 'online',
    onlineUrl: TEST_ONLINE_URL,
  };

  await host.callFunction('updateEvent', { eventId: event.id, input });

  await waitUntilPasses(() => expect(getPlannedEvent()?.details.onlineUrl).toBe(TEST_ONLINE_URL));
});

test("the device's copy gains the role and the link on a promotion from the waitlist", async () => {
  const [attendee, waitlistedUser] = await Promise.all([createTestUser(), createTestUser()]);
  const event = await createTestEvent({
    mode: 'online',
    attendees: [attendee],
    waitlistedUsers: [waitlistedUser],
  });
  const getPlannedEvent = await syncPlannedEvent(waitlistedUser, event.id);

  await attendee.callFunction('leaveEvent', { eventId: event.id });

  await waitUntilPasses(() =>
    expect(getPlannedEvent()).toMatchObject({
      role: 'attendee',
      details: { onlineUrl: TEST_ONLINE_URL },
    }),
  );
});

test("the device's copy is removed on leaving", async () => {
  const attendee = await createTestUser();
  const event = await createTestEvent({ attendees: [attendee] });
  const getPlannedEvent = await syncPlannedEvent(attendee, event.id);

  await attendee.callFunction('leaveEvent', { eventId: event.id });

  await waitUntilPasses(() => expect(getPlannedEvent()).toBeUndefined());
});
