import '../support/separateProject';

import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import {
  createStoredDevice,
  FRANKENSTEIN_ID,
  runAllMigrations,
  VERSION_1,
  VERSION_2,
  writeStoredDatabase,
} from '../support/storedFormats';

describe('format version 1', () => {
  beforeAll(async () => {
    await writeStoredDatabase(VERSION_1);
    await runAllMigrations();
  });

  test.each([
    ['/', 'Salt Notes'],
    ['/list', 'Kürk Mantolu Madonna'],
    [`/room/book-${FRANKENSTEIN_ID}`, 'Walton’s letters grew on me.'],
    ['/readers', 'Dracula'],
    ['/meetup/22222222-2222-4222-8222-222222222221', 'Beyazıt Devlet Kütüphanesi'],
    ['/notifications', 'Austen in the park'],
  ])('%s shows "%s" from the database', async (initialUrl, expectedText) => {
    await renderApp({ user: VERSION_1.user, initialUrl });

    expect(await screen.findAllByText(expectedText, { exact: false })).not.toHaveLength(0);
  });

  test('a device shows its unsent message and draft offline', async () => {
    await renderApp({
      user: VERSION_1.user,
      initialUrl: `/room/book-${FRANKENSTEIN_ID}`,
      services: createStoredDevice(VERSION_1),
    });

    expect(await screen.findByText('He just spoke. You were right.')).toBeOnTheScreen();
    expect(await screen.findByDisplayValue('One more thought about')).toBeOnTheScreen();
  });
});

describe('format version 2', () => {
  beforeAll(async () => {
    await writeStoredDatabase(VERSION_2);
    await runAllMigrations();
  });

  test("a club's home shows its past book from the database", async () => {
    await renderApp({ user: VERSION_2.user, initialUrl: '/club/v2lanterns' });

    expect(await screen.findAllByText('Dune')).not.toHaveLength(0);
  });

  test.each([
    ['/club/v2lanterns', 'Tuesday Lanterns'],
    ['/room/club-v2lanterns', 'Nearly through part two.'],
    ['/journal', 'The glacier chapter, for the club.'],
    ['/list', 'Two versions of your review of Jane Eyre'],
  ])('%s shows "%s" from a device offline', async (initialUrl, expectedText) => {
    await renderApp({ user: VERSION_2.user, initialUrl, services: createStoredDevice(VERSION_2) });

    expect(await screen.findAllByText(expectedText, { exact: false })).not.toHaveLength(0);
  });
});
