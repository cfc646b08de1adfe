import { DAY_MS } from '@inkgrove/domain';
import { screen, waitFor } from '@testing-library/react-native';

import { FakeLocationService } from '../../dev/fakes/FakeLocationService';
import { createTestEvent } from '../support/events';
import { buildVenueFields, createIsolatedPosition, createUniqueId } from '../support/factories';
import { pressButton } from '../support/pressButton';
import { pressByLabel } from '../support/pressByLabel';
import { renderApp } from '../support/renderApp';
import { createTestBlock } from '../support/social';
import { createStoredUser } from '../support/users';

test.each([
  ['list', false],
  ['map', true],
])("a blocker's meetup leaves the blocked reader's %s", async (_view, isMap) => {
  const position = createIsolatedPosition(-63);
  const host = await createStoredUser({ isLinked: true });
  const title = createUniqueId('Picnic ');
  await createTestEvent({ host, title, ...buildVenueFields(position) });
  const user = await createStoredUser({
    locationEnabled: true,
    approxLat: position.lat,
    approxLng: position.lng,
  });
  const location = Object.assign(new FakeLocationService(), {
    position,
    isPermissionGranted: true,
  });
  await renderApp({ user, initialUrl: '/meetups', services: { location } });
  await pressByLabel('Nearby');
  await screen.findByRole('radio', { name: 'Nearby', checked: true });
  if (isMap) {
    await pressByLabel('Show map');
  }
  await screen.findAllByLabelText(title, { exact: false });

  await createTestBlock(host, user);

  await waitFor(() => expect(screen.queryAllByLabelText(title, { exact: false })).toEqual([]));
});

test("a blocker's meetup is not found by the blocked reader", async () => {
  const [host, user] = await Promise.all([
    createStoredUser({ isLinked: true }),
    createStoredUser(),
  ]);
  const event = await createTestEvent({ host });
  await createTestBlock(host, user);

  await renderApp({ user, initialUrl: `/meetup/${event.id}` });

  expect(await screen.findByText('Meetup not found')).toBeOnTheScreen();
});

test('the block dialog warns of the lost seat, and says what stays visible', async () => {
  const [host, user] = await Promise.all([
    createStoredUser({ isLinked: true }),
    createStoredUser(),
  ]);
  await renderApp({ user, initialUrl: `/reader/${host.id}` });

  await pressButton(`More options for ${host.handle}`);
  await pressButton(`Block ${host.handle}`);

  expect(await screen.findByText(/you lose your seat/)).toHaveTextContent(
    /They still see your profile and messages/,
  );
});

test('a suspended reader sees the end date in place of Join', async () => {
  const event = await createTestEvent();
  const user = await createStoredUser({ suspendedUntil: Date.now() + DAY_MS });

  await renderApp({ user, initialUrl: `/meetup/${event.id}` });

  expect(await screen.findByText(/^You can’t join meetups until .*\d/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Join' })).toBeNull();
});
