import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { FlatList, ScrollView } from 'react-native';

import { createTestUser } from '../support/createTestUser';
import { renderApp } from '../support/renderApp';
import { waitUntil, waitUntilPasses } from '../support/waitUntil';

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

test('a link that arrives while Welcome is open opens after "Continue anonymously"', async () => {
  const app = await renderApp();
  await screen.findByRole('button', { name: 'Continue anonymously' });
  act(() => router.navigate('/blocked'));
  await waitUntil(() => app.getPathname() === '/welcome');

  fireEvent.press(await screen.findByRole('button', { name: 'Continue anonymously' }));

  expect(await screen.findByRole('heading', { name: 'Blocked readers' })).toBeOnTheScreen();
  act(() => router.back());
  expect(app.getPathname()).toBe('/');
  expect(router.canGoBack()).toBe(false);
});
