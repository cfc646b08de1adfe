import { fireEvent, screen } from '@testing-library/react-native';

import { waitUntilFieldsMatch } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { createTestListEntry } from '../support/listEntries';
import { pressByLabel } from '../support/pressByLabel';
import { renderApp } from '../support/renderApp';
import { readStars, waitUntilStarsEqual } from '../support/users';

async function enterPage(page: string) {
  fireEvent.changeText(await screen.findByLabelText('Current page'), page);
  await pressByLabel('Save progress');
}

test('page 150 of 300 shows 50%, and page 300 proposes Read, which adds 5 stars', async () => {
  const user = await createTestUser();
  const entry = await createTestListEntry(user, { status: 'reading', totalPages: 300 });
  const entryPath = `listEntries/${entry.id}`;
  await waitUntilStarsEqual(user, 1);
  await renderApp({ user, initialUrl: `/book/${entry.bookId}` });

  await enterPage('150');

  await waitUntilFieldsMatch(entryPath, { percent: 50 });
  expect(screen.getByRole('progressbar', { name: 'Reading progress' })).toHaveAccessibilityValue({
    now: 50,
  });
  expect(screen.getByText('50%')).toBeOnTheScreen();

  await enterPage('300');

  expect(await screen.findByText('Finished this book?')).toBeOnTheScreen();
  await waitUntilFieldsMatch(entryPath, { status: 'reading', percent: 100 });
  expect(await readStars(user)).toBe(1);

  await pressByLabel('Mark as Read');

  await waitUntilFieldsMatch(entryPath, { status: 'read', percent: 100 });
  await waitUntilStarsEqual(user, 6);
});
