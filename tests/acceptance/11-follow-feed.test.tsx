import { changeStatus } from '@inkgrove/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildBook } from '../support/factories';
import { getListState } from '../support/listDevices';
import { openTestDevice } from '../support/openTestDevice';
import { pressButton } from '../support/pressButton';
import { pressByLabel } from '../support/pressByLabel';
import { renderApp } from '../support/renderApp';
import { createStoredUser } from '../support/users';

test('A follows B, B marks a book read, and the feed of A shows "B finished [title]"', async () => {
  const [userA, userB] = await Promise.all([
    createStoredUser({ isLinked: true }),
    createStoredUser({ isLinked: true }),
  ]);
  const book = buildBook({ title: 'Jane Eyre' });
  const listOfB = getListState(await openTestDevice(userB));
  await listOfB.addBook(book);
  await renderApp({ user: userA, initialUrl: '/readers' });
  fireEvent.changeText(await screen.findByLabelText('Search by handle'), userB.handle);
  await pressButton(`Follow ${userB.handle}`);
  await screen.findByLabelText(`Unfollow ${userB.handle}`);
  await pressByLabel('Clear search');

  await listOfB.editEntry(book.id, (entry, today) => changeStatus(entry, 'read', today));

  expect(await screen.findByText(`${userB.handle} finished Jane Eyre`)).toBeOnTheScreen();
});
