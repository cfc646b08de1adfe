import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createTestUser } from '../support/createTestUser';
import { pressButton } from '../support/pressButton';
import { renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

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

async function nameDroppedPin(name: string) {
  fireEvent.changeText(await screen.findByLabelText('Name of the place'), name);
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

    expect(await screen.findByText('Karaköy, Istanbul')).toBeOnTheScreen();
  });

  test('a dropped pin needs a venue name and the confirmation that it is public', async () => {
    await openPlacePicker();
    await pressButton('Map centre');

    await nameDroppedPin('12 Elm Street');
    await pressButton('Use this place');

    expect(await screen.findByText(ADDRESS_WARNING)).toBeOnTheScreen();
    expect(
      await screen.findByText('Confirm that this place is open to everyone'),
    ).toBeOnTheScreen();
  });

  test('a screen reader announces the missing confirmation', async () => {
    const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    await openPlacePicker();
    await pressButton('Map centre');
    await nameDroppedPin('Corner Café');
    announceSpy.mockClear();

    await pressButton('Use this place');

    await waitUntil(() =>
      expect(announceSpy).toHaveBeenCalledWith('Confirm that this place is open to everyone'),
    );
  });

  test('a pin dropped in an unlisted town takes its area from the town list', async () => {
    await openPlacePicker();
    await selectSearchResult('tromso', 'Tromsø');
    await pressButton('Drop a pin here');

    await nameDroppedPin('Risø Kaffebar');
    fireEvent.press(screen.getByRole('checkbox', { name: 'This is a public place' }));
    await pressButton('Use this place');

    expect(await screen.findByRole('button', { name: /Risø Kaffebar/ })).toBeOnTheScreen();
    expect(screen.getByText('Tromsø')).toBeOnTheScreen();
  });

  test('towns with the same name show their countries', async () => {
    await openPlacePicker();

    fireEvent.changeText(await screen.findByLabelText('Search places'), 'tripoli');

    expect(await screen.findByText('Area · Libya')).toBeOnTheScreen();
    expect(screen.getByText('Area · Lebanon')).toBeOnTheScreen();
  });

  test('a tap on a town label drops a pin there', async () => {
    await openPlacePicker();
    await selectSearchResult('tromso', 'Tromsø');

    await pressButton('Finnsnes');

    expect(await screen.findByText(/^Finnsnes · The pin is only rough/)).toBeOnTheScreen();
  });

  test('leaving with a typed name asks first', async () => {
    await openPlacePicker();
    await pressButton('Map centre');
    await nameDroppedPin('Corner Café');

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
