import { fireEvent, screen } from '@testing-library/react-native';

import { readFields } from '../support/admin';
import { createTestUser } from '../support/createTestUser';
import { createTestListEntry } from '../support/listEntries';
import { pressByLabel } from '../support/pressByLabel';
import { renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

async function enterPage(page: string) {
  fireEvent.changeText(await screen.findByLabelText('Current page'), page);
  await pressByLabel('Save progress');
}

test('page 150 of 300 shows 50%, and page 300 proposes Read, which adds 5 stars', async () => {
  const user = await createTestUser();
  const entry = await createTestListEntry(user, { status: 'reading', totalPages: 300 });
  await waitUntil(async () =>
    expect(await readFields(`users/${user.uid}`)).toMatchObject({ stars: 1 }),
  );
  await renderApp({ user, initialUrl: `/book/${entry.bookId}` });

  await enterPage('150');

  await waitUntil(async () =>
    expect(await readFields(`listEntries/${entry.id}`)).toMatchObject({ percent: 50 }),
  );
  expect(screen.getByRole('progressbar', { name: 'Reading progress' })).toHaveAccessibilityValue({
    now: 50,
  });
  expect(screen.getByText('50%')).toBeOnTheScreen();

  await enterPage('300');
  await pressByLabel('Mark as Read');

  await waitUntil(async () =>
    expect(await readFields(`users/${user.uid}`)).toMatchObject({ stars: 6 }),
  );
});
