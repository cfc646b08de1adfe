import {
  type Coordinates,
  DAY_MS,
  type Event,
  HOUR_MS,
  listNearbyCells,
  listViewportCells,
  selectEventSearchKey,
} from '@inkgrove/domain';

import {
  fetchEventsInViewport,
  fetchLatestHostedEvents,
  fetchScheduledEvents,
  subscribeToCancelledEvents,
} from '@/features/events/api/eventLists';
import {
  fetchHostedEvents,
  fetchOwnEventCount,
  fetchPastEvents,
  fetchPlannedEvents,
} from '@/features/events/api/ownEvents';

import { adminFirestore } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { createTestEvent } from '../support/events';
import { buildBook, buildVenueFields, createIsolatedPosition } from '../support/factories';
import { openTestDevice } from '../support/openTestDevice';

async function openUserSession() {
  const user = await createTestUser({ isLinked: true });
  return { user, session: (await openTestDevice(user)).session };
}

function createEventAt(coordinates: Coordinates, overrides: Partial<Event>) {
  return createTestEvent({ ...buildVenueFields(coordinates), ...overrides });
}

function listTitles({ items }: { items: Event[] }) {
  return items.map(({ title }) => title);
}

test('the Nearby query reads no distant, ended, cancelled or hidden event', async () => {
  const { session } = await openUserSession();
  const origin = createIsolatedPosition(-60);
  await Promise.all([
    createEventAt(origin, { title: 'Later', startsAt: Date.now() + 2 * DAY_MS }),
    createEventAt({ ...origin, lat: -60.2 }, { title: 'Sooner', startsAt: Date.now() + DAY_MS }),
    createEventAt({ ...origin, lat: -61 }, { title: 'Distant' }),
    createEventAt(origin, { title: 'Ended', status: 'ended', startsAt: Date.now() - DAY_MS }),
    createEventAt(origin, { title: 'Cancelled', status: 'cancelled' }),
    createEventAt(origin, { title: 'Hidden', hidden: true }),
  ]);

  const page = await fetchScheduledEvents(session, { nearbyCells: listNearbyCells(origin) }, null);

  expect(listTitles(page)).toEqual(['Sooner', 'Later']);
});

test('a search in an area finds an event by its title or by its book', async () => {
  const { session } = await openUserSession();
  const origin = createIsolatedPosition(-62);
  await Promise.all([
    createEventAt(origin, { title: 'Piranesi night', startsAt: Date.now() + DAY_MS }),
    createEventAt(origin, {
      title: 'The halls',
      book: buildBook({ title: 'Piranesi' }),
      startsAt: Date.now() + 2 * DAY_MS,
    }),
    createEventAt(origin, { title: 'Silent hour' }),
  ]);
  const scope = { nearbyCells: listNearbyCells(origin), searchKey: selectEventSearchKey('piran') };

  expect(listTitles(await fetchScheduledEvents(session, scope, null))).toEqual([
    'Piranesi night',
    'The halls',
  ]);
});

test('the map query reads only the events around its bounds', async () => {
  const { session } = await openUserSession();
  const { lat, lng } = createIsolatedPosition(-64);
  await Promise.all([
    createEventAt({ lat, lng }, { title: 'In view' }),
    createEventAt({ lat: lat - 0.5, lng }, { title: 'Out of view' }),
  ]);
  const bounds = { west: lng - 0.02, south: lat - 0.02, east: lng + 0.02, north: lat + 0.02 };

  const page = await fetchEventsInViewport(session, listViewportCells(bounds), null);

  expect(listTitles(page)).toEqual(['In view']);
});

test('the cancellation listener reads no event that was cancelled before sinceTime', async () => {
  const { session } = await openUserSession();
  const sinceTime = Date.now();
  const startsAt = sinceTime + DAY_MS;
  const cancellationTimesByTitle = { Earlier: sinceTime - HOUR_MS, Later: sinceTime + HOUR_MS };
  for (const [title, time] of Object.entries(cancellationTimesByTitle)) {
    const { id } = await createTestEvent({ title, startsAt, status: 'cancelled' });
    await adminFirestore.doc(`events/${id}`).update({ cancelledAt: new Date(time) });
  }

  const items = await new Promise<Event[]>((onData, onError) =>
    session.onDispose(
      subscribeToCancelledEvents(
        session,
        { startTimes: [startsAt], sinceTime },
        { onData, onError },
      ),
    ),
  );

  expect(listTitles({ items })).toEqual(['Later']);
});

test("a host's latest events include the past ones", async () => {
  const { user, session } = await openUserSession();
  await Promise.all([
    createTestEvent({ title: 'Past', host: user, status: 'ended', startsAt: Date.now() - DAY_MS }),
    createTestEvent({ title: 'Planned', host: user }),
  ]);

  expect(listTitles({ items: await fetchLatestHostedEvents(session) })).toEqual([
    'Planned',
    'Past',
  ]);
});

test("a user's events are split into going, hosting and past", async () => {
  const { user, session } = await openUserSession();
  await Promise.all([
    createTestEvent({ title: 'Joined', attendees: [user] }),
    createTestEvent({ title: 'Waitlisted', waitlistedUsers: [user] }),
    createTestEvent({ title: 'Hidden', attendees: [user], hidden: true }),
    createTestEvent({ title: 'Hosted', host: user }),
    createTestEvent({ title: 'Joined earlier', attendees: [user], startsAt: Date.now() - DAY_MS }),
    createTestEvent({ title: 'Hosted earlier', host: user, startsAt: Date.now() - 2 * DAY_MS }),
  ]);

  expect(listTitles(await fetchPlannedEvents(session, null))).toEqual([
    'Joined',
    'Waitlisted',
    'Hosted',
  ]);
  expect(listTitles(await fetchHostedEvents(session, null))).toEqual(['Hosted']);
  expect(listTitles(await fetchPastEvents(session, null))).toEqual([
    'Joined earlier',
    'Hosted earlier',
  ]);
});

test('past events with equal ends are paged 20 at a time without a gap or a repeat', async () => {
  const { user, session } = await openUserSession();
  const pastFields = {
    status: 'ended',
    startsAt: Date.now() - 5 * HOUR_MS,
  } as const;
  await Promise.all(
    Array.from({ length: 25 }, (_, index) =>
      createTestEvent(
        index % 2 === 0 ? { ...pastFields, host: user } : { ...pastFields, attendees: [user] },
      ),
    ),
  );

  const firstPage = await fetchPastEvents(session, null);
  const secondPage = await fetchPastEvents(session, firstPage.nextCursor);

  expect([firstPage.items.length, secondPage.items.length]).toEqual([20, 5]);
  expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(25);
});

test('the meetup count adds joined and hosted events', async () => {
  const { user, session } = await openUserSession();
  await Promise.all([createTestEvent({ attendees: [user] }), createTestEvent({ host: user })]);

  expect(await fetchOwnEventCount(session)).toBe(2);
});
