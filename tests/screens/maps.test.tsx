import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createTestUser } from '../support/createTestUser';
import { createTestEvent } from '../support/events';
import { pressButton } from '../support/pressButton';
import { renderApp } from '../support/renderApp';
import { waitUntilPasses } from '../support/waitUntil';

const ADDRESS_WARNING = 'This is an address, not a public venue. Meet somewhere open to everyone.';

async function openPlacePicker(services = {}) {
  await renderApp({
    user: await createTestUser({ isLinked: true }),
    initialUrl: '/meetup/new',
    services,
  });
  await pressButton(/Pick place/);
}

async function selectSearchResult(query: string, name: string) {
  fireEvent.changeText(await screen.findByLabelText('Search places'), query);
  await pressButton(name);
}

async function typeInto(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function confirmUnlistedVenue() {
  fireEvent.press(await screen.findByRole('checkbox', { name: 'This is a public place' }));
  await pressButton('Use this place');
}

async function openUnlistedVenueForm() {
  await openPlacePicker();
  await selectSearchResult('Lyme Regis Library', 'Lyme Regis');
  await screen.findByLabelText('Name of the place');
}

describe('place picker', () => {
  test('an address shows the warning and cannot be confirmed', async () => {
    await openPlacePicker();

    await selectSearchResult('istiklal', 'İstiklal Caddesi');

    expect(await screen.findByText(ADDRESS_WARNING)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use this place' })).toBeDisabled();
  });

  test('a venue can be picked on a device without a map', async () => {
    await openPlacePicker({ Map: null });
    expect(await screen.findByText(/The map isn’t available/)).toBeOnTheScreen();

    await selectSearchResult('salt gal', 'SALT Galata');
    await pressButton('Use this place');

    expect(await screen.findByText('Museum · Karaköy, Istanbul')).toBeOnTheScreen();
  });

  test('an unlisted venue keeps the typed name, and has an approximate pin in its town', async () => {
    await openUnlistedVenueForm();

    await confirmUnlistedVenue();

    expect(
      await screen.findByRole('button', { name: 'Place, Lyme Regis Library' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('Lyme Regis · the pin is approximate')).toBeOnTheScreen();
  });

  test('a name without a town asks for the town, and is kept', async () => {
    await openPlacePicker();
    await selectSearchResult('Qqxzzy Reading Room', 'Not listed? Add this place');

    await typeInto('Search towns', 'sedbergh');
    await pressButton('Sedbergh');

    expect(await screen.findByLabelText('Name of the place')).toHaveDisplayValue(
      'Qqxzzy Reading Room',
    );
  });

  test('a tap on the map asks for the town before it drops a pin', async () => {
    await openPlacePicker();

    await pressButton('Map centre');

    expect(await screen.findByLabelText('Search towns')).toBeOnTheScreen();
  });

  test('a pasted plus code makes the pin exact', async () => {
    await openUnlistedVenueForm();

    await typeInto('Exact position (optional)', 'P3G6+RX Lyme Regis');
    await confirmUnlistedVenue();

    expect(await screen.findByText('Public place · Lyme Regis')).toBeOnTheScreen();
  });

  test('a position in another town cannot be confirmed until the town is changed', async () => {
    await openUnlistedVenueForm();

    await typeInto('Exact position (optional)', '53.8003, -1.5487');
    expect(screen.getByRole('button', { name: 'Use this place' })).toBeDisabled();
    await pressButton('Change the town to Leeds');
    await confirmUnlistedVenue();

    expect(await screen.findByText('Public place · Leeds')).toBeOnTheScreen();
  });

  test('a plus code in the search field offers the town that it names', async () => {
    await openPlacePicker();

    await selectSearchResult('RF22+4G near Leeds', 'Use this position');
    await pressButton('Leeds');

    expect(await screen.findByText(/^The pin is exact/)).toBeOnTheScreen();
  });

  test('an unlisted venue needs a venue name and the confirmation that it is public', async () => {
    const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    await openUnlistedVenueForm();
    await typeInto('Name of the place', 'Sarah’s house');

    await pressButton('Use this place');

    expect(await screen.findByText(ADDRESS_WARNING)).toBeOnTheScreen();
    await waitUntilPasses(() =>
      expect(announceSpy).toHaveBeenCalledWith('Confirm that this place is open to everyone'),
    );
  });

  test("the host's earlier venue is offered", async () => {
    const host = await createTestUser({ isLinked: true });
    await createTestEvent({ host, venueName: 'Ludlow Library' });
    await renderApp({ user: host, initialUrl: '/meetup/new' });
    await pressButton(/Pick place/);

    await pressButton('Choose Ludlow Library');
    await pressButton('Use this place');

    expect(await screen.findByRole('button', { name: 'Place, Ludlow Library' })).toBeOnTheScreen();
  });

  test('leaving with a typed name asks first', async () => {
    await openUnlistedVenueForm();

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test('a denied location permission leaves sharing off and offers the system settings', async () => {
  const app = await renderApp({ user: await createTestUser(), initialUrl: '/settings' });
  app.location.grantsPermission = false;

  fireEvent.press(await screen.findByRole('switch', { name: 'Location sharing' }));
  await pressButton('Open settings');

  expect(screen.getByRole('switch', { name: 'Location sharing' })).not.toBeChecked();
  expect(app.location.settingsOpenCount).toBe(1);
});
