import { changeStatus } from '@inkgrove/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildBook } from '../support/factories';
import { getListState } from '../support/listDevices';
import { openTestDevice } from '../support/openTestDevice';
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
  const followLabel = `Follow ${userB.handle}`;
  await waitFor(() => expect(screen.getByLabelText(followLabel)).toBeEnabled());
  await pressByLabel(followLabel);
  await screen.findByLabelText(`Unfollow ${userB.handle}`);
  await pressByLabel('Clear search');

  await listOfB.editEntry(book.id, (entry, today) => changeStatus(entry, 'read', today));

  expect(await screen.findByText(`${userB.handle} finished Jane Eyre`)).toBeOnTheScreen();
});
