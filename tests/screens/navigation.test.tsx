import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList, ScrollView } from 'react-native';

import { createTestUser } from '../support/createTestUser';
import { renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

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

  await waitUntil(() => expect(scrollSpy).toHaveBeenCalledWith({ offset: 0, animated: true }));
});

test('pressing the active Profile tab scrolls it to the top', async () => {
  await renderApp({ user: await createTestUser(), initialUrl: '/profile' });
  await screen.findByText('Account and help');
  const scrollSpy = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();

  pressActiveTab('Profile');

  await waitUntil(() => expect(scrollSpy).toHaveBeenCalledWith({ y: 0, animated: true }));
});

test('toasts are at the top of Welcome, clear of its buttons', async () => {
  await renderApp();
  await screen.findByRole('button', { name: 'Continue anonymously' });

  expect(screen.getByTestId('toast-stack')).toHaveProp(
    'className',
    expect.stringContaining('justify-start'),
  );
});
