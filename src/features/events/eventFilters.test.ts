import { DAY_MS, type Event } from '@inkgrove/domain';

import { buildEvent, buildVenueFields } from '../../../tests/support/factories';
import { type EventSelection, resolveEventFilter, selectVisibleEvents } from './eventFilters';

function listVisibleIds(events: Event[], overrides: Partial<EventSelection>) {
  const selection: EventSelection = {
    filter: 'all',
    areaCenter: null,
    blockedUserIds: new Set(),
    now: Date.now(),
    ...overrides,
  };
  return selectVisibleEvents(events, selection).map(({ id }) => id);
}

test('Nearby keeps a venue at 24.5 km, and drops one at 25.6 km and an online event', () => {
  const events = [
    buildEvent({ id: 'inside', ...buildVenueFields({ lat: 41.23, lng: 28.98 }) }),
    buildEvent({ id: 'outside', ...buildVenueFields({ lat: 41.24, lng: 28.98 }) }),
    buildEvent({ id: 'online', mode: 'online' }),
  ];

  expect(
    listVisibleIds(events, { filter: 'nearby', areaCenter: { lat: 41.01, lng: 28.98 } }),
  ).toEqual(['inside']);
});

test('an event past endsAt is dropped while its status is still scheduled', () => {
  expect(listVisibleIds([buildEvent({ startsAt: Date.now() - DAY_MS })], {})).toEqual([]);
});

test.each(['all', 'past'] as const)("the %s list drops a blocked host's event", (filter) => {
  const events = [buildEvent({ id: 'blocked', hostId: 'a' }), buildEvent({ id: 'allowed' })];

  expect(listVisibleIds(events, { filter, blockedUserIds: new Set(['a']) })).toEqual(['allowed']);
});

const LUDLOW = { lat: 52.374, lng: -2.713 };

test.each([
  ['no selection and a town', null, LUDLOW, 'town'],
  ['no selection and no town', null, null, 'all'],
  ['All and a town', 'all', LUDLOW, 'all'],
  ['Nearby with location off', 'nearby', LUDLOW, 'all'],
] as const)('resolveEventFilter for %s', (_, selectedFilter, town, expectedFilter) => {
  expect(resolveEventFilter(selectedFilter, { position: null, town }).filter).toBe(expectedFilter);
});
