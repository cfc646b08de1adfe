import '../support/separateProject';

import { screen } from '@testing-library/react-native';

import { FakeConnectivityService } from '../../dev/fakes/FakeConnectivityService';
import {
  createVersion1DeviceStorage,
  FRANKENSTEIN_ID,
  runAllMigrations,
  VERSION_1_USER,
  writeVersion1Database,
} from '../support/formatVersion1';
import { renderApp } from '../support/renderApp';

beforeAll(async () => {
  await writeVersion1Database();
  await runAllMigrations();
});

test.each([
  ['/', 'Salt Notes'],
  ['/list', 'Kürk Mantolu Madonna'],
  [`/room/book-${FRANKENSTEIN_ID}`, 'Walton’s letters grew on me.'],
  ['/readers', 'Dracula'],
  ['/meetup/22222222-2222-4222-8222-222222222221', 'Beyazıt Devlet Kütüphanesi'],
  ['/notifications', 'Austen in the park'],
])('%s shows "%s" from a database of format version 1', async (initialUrl, expectedText) => {
  await renderApp({ user: VERSION_1_USER, initialUrl });

  expect(await screen.findAllByText(expectedText, { exact: false })).not.toHaveLength(0);
});

test('a device of format version 1 shows its unsent message and draft offline', async () => {
  const connectivity = new FakeConnectivityService();
  connectivity.setOnline(false);

  await renderApp({
    user: VERSION_1_USER,
    initialUrl: `/room/book-${FRANKENSTEIN_ID}`,
    services: { connectivity, deviceStorage: createVersion1DeviceStorage() },
  });

  expect(await screen.findByText('He just spoke. You were right.')).toBeOnTheScreen();
  expect(await screen.findByDisplayValue('One more thought about')).toBeOnTheScreen();
});
