import { screen } from '@testing-library/react-native';

import { createTestUser } from '../support/createTestUser';
import { buildBook } from '../support/factories';
import { createTestListEntry } from '../support/listEntries';
import { pressByLabel } from '../support/pressByLabel';
import { renderApp } from '../support/renderApp';

test('My List keeps unfinished books in a collapsed group', async () => {
  const user = await createTestUser();
  await createTestListEntry(user, {
    book: buildBook({ title: 'Ulysses' }),
    status: 'reading',
    isAbandoned: true,
  });
  await renderApp({ user, initialUrl: '/list' });
  await screen.findByLabelText('Did not finish');
  expect(screen.queryByLabelText(/^Ulysses by/)).toBeNull();

  await pressByLabel('Did not finish');

  expect(await screen.findByLabelText(/^Ulysses by/)).toBeOnTheScreen();
});
