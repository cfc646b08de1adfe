import { randomUUID } from 'node:crypto';

import { DAY_MS, type EventInput } from '@inkgrove/domain';

import { getCatalogBook } from '../../dev/seed/catalogBooks';
import { adminFirestore, readFields } from '../support/admin';
import { createTestUser, type TestUser } from '../support/createTestUser';
import { createTestEvent } from '../support/events';
import { buildEventInput } from '../support/factories';

async function callCreateEvent(
  user: TestUser,
  overrides: Partial<EventInput> = {},
  eventId: string = randomUUID(),
) {
  await user.callFunction('createEvent', { eventId, input: buildEventInput(overrides) });
  return eventId;
}

test("createEvent stores the host, the catalog's book and the venue's time zone", async () => {
  const host = await createTestUser({ isLinked: true });

  const eventId = await callCreateEvent(host, { bookId: getCatalogBook('Frankenstein').id });

  expect(await readFields(`events/${eventId}`)).toMatchObject({
    hostId: host.uid,
    hostHandle: host.handle,
    book: { title: 'Frankenstein' },
    venueName: 'Beyazıt Devlet Kütüphanesi',
    geohash: 'sxk9',
    timeZone: 'Europe/Istanbul',
    attendeeCount: 0,
    status: 'scheduled',
  });
});

test('createEvent keeps the online link out of the event document', async () => {
  const host = await createTestUser({ isLinked: true });

  const eventId = await callCreateEvent(host, {
    mode: 'online',
    onlineUrl: 'https://meet.example.com/abc',
  });

  expect(JSON.stringify(await readFields(`events/${eventId}`))).not.toContain('meet.example.com');
  expect(await readFields(`eventOnlineUrls/${eventId}`)).toEqual({
    url: 'https://meet.example.com/abc',
  });
});

test('a retried createEvent leaves one event, with the latest input', async () => {
  const host = await createTestUser({ isLinked: true });
  const eventId = await callCreateEvent(host);

  await callCreateEvent(host, { title: 'Corrected title' }, eventId);

  const events = await adminFirestore.collection('events').where('hostId', '==', host.uid).get();
  expect(events.docs.map((event) => event.data())).toMatchObject([{ title: 'Corrected title' }]);
});

test("createEvent cannot overwrite another host's event", async () => {
  const [user, event] = await Promise.all([createTestUser({ isLinked: true }), createTestEvent()]);

  await expect(callCreateEvent(user, {}, event.id)).rejects.toMatchObject({
    details: { reason: 'not_event_host' },
  });
});

test.each([
  ['an anonymous user', { isLinked: false }, 'account_not_linked'],
  [
    'a suspended user',
    { isLinked: true, suspendedUntil: Date.now() + DAY_MS },
    'account_suspended',
  ],
])('createEvent rejects %s', async (_, userOptions, reason) => {
  const user = await createTestUser(userOptions);

  await expect(callCreateEvent(user)).rejects.toMatchObject({ details: { reason } });
});

test.each<[string, Partial<EventInput>, string]>([
  ['a start in the past', { startsAt: Date.now() - DAY_MS }, 'event_start_in_past'],
  ['an http link', { mode: 'online', onlineUrl: 'http://meet.example.com' }, 'invalid_request'],
  ['a slur in the title', { title: 'No retards allowed' }, 'contains_slur'],
  ['capacity 201', { capacity: 201 }, 'invalid_request'],
  ['an unknown time zone', { mode: 'online', timeZone: 'Mars/Olympus' }, 'invalid_request'],
  ['an unknown book', { bookId: randomUUID() }, 'book_not_found'],
])('createEvent rejects %s', async (_, overrides, reason) => {
  const host = await createTestUser({ isLinked: true });

  await expect(callCreateEvent(host, overrides)).rejects.toMatchObject({ details: { reason } });
});

test("createEvent rejects a host's 11th event of the day", async () => {
  const host = await createTestUser({ isLinked: true });
  for (let eventCount = 0; eventCount < 10; eventCount += 1) {
    await callCreateEvent(host);
  }

  await expect(callCreateEvent(host)).rejects.toMatchObject({ details: { reason: 'event_limit' } });
});
