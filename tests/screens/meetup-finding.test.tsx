import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { FakeMap } from '../../dev/fakes/FakeMap';
import { findBundledTown } from '../support/bundledGeoData';
import { createTestUser } from '../support/createTestUser';
import { createTestEvent } from '../support/events';
import { buildVenueFields, createUniqueId } from '../support/factories';
import { pressButton } from '../support/pressButton';
import { renderApp } from '../support/renderApp';
import { waitUntil, waitUntilPasses } from '../support/waitUntil';

function createEventIn(townName: string, overrides = {}) {
  const { lat, lng } = findBundledTown(townName, 'GB');
  return createTestEvent({
    ...buildVenueFields({ lat, lng }),
    title: createUniqueId('Club'),
    venueArea: townName,
    ...overrides,
  });
}

async function openMeetupsIn(townName: string) {
  const app = await renderApp({ user: await createTestUser(), initialUrl: '/meetups' });
  await pressButton('Choose a town');
  fireEvent.changeText(await screen.findByLabelText('Search towns'), townName);
  await pressButton(townName);
  return app;
}

test('a chosen town lists only its meetups, without a location prompt', async () => {
  const [localEvent, distantEvent] = await Promise.all([
    createEventIn('Sedbergh'),
    createEventIn('Penzance'),
  ]);

  const app = await openMeetupsIn('Sedbergh');

  expect(await screen.findByText(localEvent.title)).toBeOnTheScreen();
  expect(screen.queryByText(distantEvent.title)).toBeNull();
  expect(app.location.permissionRequestCount).toBe(0);
});

test('an open list drops a meetup when it is cancelled', async () => {
  const host = await createTestUser({ isLinked: true });
  const event = await createEventIn('Ullapool', { host });
  await openMeetupsIn('Ullapool');
  await screen.findByText(event.title);

  await host.callFunction('cancelEvent', { eventId: event.id });

  await waitUntilPasses(() => expect(screen.queryByText(event.title)).toBeNull());
});

test('the list shows the new attendee count after a join', async () => {
  const event = await createEventIn('Pitlochry');
  await openMeetupsIn('Pitlochry');
  await pressButton(new RegExp(`^${event.title}`));
  await pressButton('Join');
  await screen.findByRole('button', { name: 'Leave', disabled: false });

  await pressButton('Back');

  expect(
    await screen.findByLabelText(new RegExp(`^${event.title}.*1 of 12 going`)),
  ).toBeOnTheScreen();
});

test('a search without a match in the town offers to search everywhere', async () => {
  const event = await createEventIn('Aldeburgh');
  await openMeetupsIn('Stromness');

  fireEvent.changeText(screen.getByLabelText('Search by title or book'), event.title);
  await pressButton('Search everywhere');

  expect(await screen.findByText(event.title)).toBeOnTheScreen();
});

test('the map opens on the chosen town, and loads the meetups that a move brings into view', async () => {
  const event = await createEventIn('Wigtown');
  await openMeetupsIn('Lerwick');
  await pressButton('Show map');
  await screen.findByText('Create the first meetup.');
  expect(screen.UNSAFE_getByType(FakeMap).props.camera.center.lat).toBeCloseTo(60.1, 0);

  const camera = { center: findBundledTown('Wigtown', 'GB'), zoom: 10 };
  fireEvent(screen.UNSAFE_getByType(FakeMap), 'cameraChange', camera);

  expect(await screen.findByLabelText(`Pin: ${event.title}`, { exact: false })).toBeOnTheScreen();
});

test('the map loads one page of 50 meetups, and marks that there are more', async () => {
  const { lat, lng } = findBundledTown('Stornoway', 'GB');
  // Later than other tests' events, so that these fill no first page of a worldwide list.
  const overrides = {
    ...buildVenueFields({ lat, lng }),
    startsAt: Date.parse('2099-01-01T18:00Z'),
  };
  await Promise.all(Array.from({ length: 51 }, () => createTestEvent(overrides)));
  await openMeetupsIn('Stornoway');

  await pressButton('Show map');

  expect(await screen.findByText('1 of 50+')).toBeOnTheScreen();
});

test('an approximate place is a card without a map, whose Directions searches for it', async () => {
  const openUrlSpy = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const event = await createEventIn('London', { venueName: 'Tea Room', isVenueApproximate: true });
  await renderApp({ user: await createTestUser(), initialUrl: `/meetup/${event.id}` });

  await pressButton('Directions');

  expect(screen.getByText('London · the pin is approximate')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(FakeMap)).toBeNull();
  expect(openUrlSpy).toHaveBeenCalledWith(expect.stringContaining('?q=Tea%20Room%2C%20London'));
});

test('Mine lists a joined meetup offline after a restart', async () => {
  const user = await createTestUser();
  const event = await createEventIn('Sedbergh', { attendees: [user] });
  const app = await renderApp({ user, initialUrl: '/meetups' });
  const plannedEventsKey = `inkgrove/${user.uid}/cache/events/planned`;
  await waitUntil(() => app.deviceStorage.valuesByKey.get(plannedEventsKey)?.includes(event.title));
  app.connectivity.setOnline(false);
  await app.restart('/meetups');

  fireEvent.press(await screen.findByRole('radio', { name: 'Mine' }));

  expect(await screen.findByText(event.title)).toBeOnTheScreen();
});
