import { randomUUID } from 'node:crypto';

import { DAY_MS, type EventInput, HOUR_MS } from '@inkgrove/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { requireEvent } from '../../functions/src/events/eventDocuments';
import { finalizeEvent } from '../../functions/src/events/finalizeEvent';
import { adminFirestore, readFields } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { buildEventInput, TEST_PLACE } from '../support/factories';
import { listNotifications } from '../support/users';

// A Tuesday at 19:00 in London, five days before the change to summer time.
const STARTS_AT = Date.parse('2098-03-25T19:00Z');
const NEXT_STARTS_AT = Date.parse('2098-04-01T18:00Z');
const LONDON_PLACE = { ...TEST_PLACE, name: 'Ludlow Library', timeZone: 'Europe/London' };

async function createWeeklySeries() {
  const host = await createTestUser({ isLinked: true });
  const eventId = randomUUID();
  const input = buildEventInput({
    startsAt: STARTS_AT,
    place: LONDON_PLACE,
    directions: 'First floor',
    recurrence: 'weekly',
  });
  await host.callFunction('createEvent', { eventId, input });

  return {
    host,
    eventId,
    input,
    updateEvent: (changes: Partial<EventInput>, isThisDateOnly: boolean) =>
      host.callFunction('updateEvent', {
        eventId,
        input: { ...input, ...changes },
        isThisDateOnly,
      }),
  };
}

/** Ends the event as the scheduled job does, and returns the series' next date or null. */
async function endAndFindNextEvent(eventId: string) {
  const { endsAt } = await requireEvent(eventId);
  await adminFirestore.doc(`events/${eventId}`).update({ status: 'ended' });
  await finalizeEvent(eventId, endsAt);
  return findNextEvent(eventId);
}

async function findNextEvent(eventId: string) {
  const { nextEventId } = await requireEvent(eventId);
  return nextEventId === null ? null : requireEvent(nextEventId);
}

test('the next date keeps the local time across a clock change, and the directions', async () => {
  const { eventId } = await createWeeklySeries();

  const nextEvent = await endAndFindNextEvent(eventId);

  expect(nextEvent).toMatchObject({ startsAt: NEXT_STARTS_AT, attendeeCount: 0 });
  expect(await readFields(`eventDirections/${nextEvent?.id}`)).toEqual({ text: 'First floor' });
});

test("the last date's attendees are told of the next once, however often the job runs", async () => {
  const [{ eventId }, attendee] = await Promise.all([createWeeklySeries(), createTestUser()]);
  await attendee.callFunction('joinEvent', { eventId });

  const nextEvent = await endAndFindNextEvent(eventId);
  await finalizeEvent(eventId, STARTS_AT + DAY_MS);

  expect(await listNotifications(attendee.id)).toMatchObject([
    {
      type: 'event_next_scheduled',
      subjectId: nextEvent?.id,
      eventSummary: { startsAt: NEXT_STARTS_AT },
    },
  ]);
});

test('a change to one date leaves the later dates as they were', async () => {
  const { eventId, updateEvent } = await createWeeklySeries();
  const startsAt = STARTS_AT - DAY_MS;
  const place = { ...LONDON_PLACE, name: 'Castle Bookshop' };

  await updateEvent({ startsAt, endsAt: startsAt + HOUR_MS, place }, true);

  expect(await endAndFindNextEvent(eventId)).toMatchObject({
    startsAt: NEXT_STARTS_AT,
    venueName: 'Ludlow Library',
  });
});

test("a change to the later dates does not spread one date's own change", async () => {
  const { eventId, updateEvent } = await createWeeklySeries();
  const place = { ...LONDON_PLACE, name: 'Castle Bookshop' };
  await updateEvent({ place }, true);

  await updateEvent({ place, title: 'Tuesday Lanterns' }, false);

  expect(await endAndFindNextEvent(eventId)).toMatchObject({
    title: 'Tuesday Lanterns',
    venueName: 'Ludlow Library',
  });
});

test('a new time for the later dates moves the pattern', async () => {
  const { eventId, updateEvent } = await createWeeklySeries();

  await updateEvent({ startsAt: STARTS_AT + HOUR_MS }, false);

  expect(await endAndFindNextEvent(eventId)).toMatchObject({ startsAt: NEXT_STARTS_AT + HOUR_MS });
});

test('skipping a date cancels it and opens the next', async () => {
  const { host, eventId } = await createWeeklySeries();

  await host.callFunction('cancelEvent', { eventId, isThisDateOnly: true });

  expect(await requireEvent(eventId)).toMatchObject({ status: 'cancelled' });
  expect(await findNextEvent(eventId)).toMatchObject({ startsAt: NEXT_STARTS_AT });
});

test('cancelling ends the series', async () => {
  const { host, eventId } = await createWeeklySeries();

  await host.callFunction('cancelEvent', { eventId });

  expect(await findNextEvent(eventId)).toBeNull();
});

test('an edit that removes the recurrence ends the series', async () => {
  const { eventId, updateEvent } = await createWeeklySeries();

  await updateEvent({ recurrence: null }, false);

  expect(await endAndFindNextEvent(eventId)).toBeNull();
});

test("a suspended host's series creates no further date", async () => {
  const { host, eventId } = await createWeeklySeries();
  const suspendedUntil = Timestamp.fromMillis(STARTS_AT + 7 * DAY_MS);
  await adminFirestore.doc(`users/${host.id}`).update({ suspendedUntil });

  expect(await endAndFindNextEvent(eventId)).toBeNull();
});
