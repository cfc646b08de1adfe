import { act, fireEvent, screen } from '@testing-library/react-native';
import type { URLListener } from 'expo-linking';
import { router } from 'expo-router';
import { FlatList, ScrollView } from 'react-native';

import { createTestUser } from '../support/createTestUser';
import { renderApp } from '../support/renderApp';
import { waitUntilPasses } from '../support/waitUntil';

function pressActiveTab(name: string) {
  fireEvent.press(screen.getByRole('tab', { name, selected: true }));
}

test.each([
  ['Rooms', '/', 'Join a room to start talking.'],
  ['My List', '/list', 'Add your first book.'],
])('pressing the active %s tab scrolls its list to the top', async (name, initialUrl, listText) => {
  await renderApp({ user: await createTestUser(), initialUrl });
  await screen.findByText(listText);
  const scrollSpy = jest.spyOn(FlatList.prototype, 'scrollToOffset').mockClear();

  pressActiveTab(name);

  await waitUntilPasses(() =>
    expect(scrollSpy).toHaveBeenCalledWith({ offset: 0, animated: true }),
  );
});

test('pressing the active Profile tab scrolls it to the top', async () => {
  await renderApp({ user: await createTestUser(), initialUrl: '/profile' });
  await screen.findByText('Account and help');
  const scrollSpy = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();

  pressActiveTab('Profile');

  await waitUntilPasses(() => expect(scrollSpy).toHaveBeenCalledWith({ y: 0, animated: true }));
});

test('toasts are at the top of Welcome, clear of its buttons', async () => {
  await renderApp();
  await screen.findByRole('button', { name: 'Continue anonymously' });

  expect(screen.getByTestId('toast-stack')).toHaveProp(
    'className',
    expect.stringContaining('justify-start'),
  );
});

/** Returns a function that delivers a link to the running app, as the system does. */
function captureLinkListeners() {
  const addListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener').mockClear();
  return (url: string) =>
    Promise.all(addListener.mock.calls.map(([, listener]) => (listener as URLListener)({ url })));
}

test.each([
  ['inkgrove://blocked', 'Blocked readers'],
  ['https://inkgrove.example/reader/nobody', 'Reader not found'],
])('%s, arriving on Welcome, opens after "Continue anonymously"', async (url, expectedText) => {
  const deliverLink = captureLinkListeners();
  const app = await renderApp();
  await screen.findByRole('button', { name: 'Continue anonymously' });
  await act(() => deliverLink(url));

  fireEvent.press(await screen.findByRole('button', { name: 'Continue anonymously' }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  act(() => router.back());
  expect(app.getPathname()).toBe('/');
  expect(router.canGoBack()).toBe(false);
});

test('an unknown link shows "Page not found"', async () => {
  await renderApp({ initialUrl: '/no-such-page' });

  expect(await screen.findByText('Page not found')).toBeOnTheScreen();
});
