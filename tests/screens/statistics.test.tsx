import { fireEvent, screen } from '@testing-library/react-native';

import { createTestUser } from '../support/createTestUser';
import { buildBook } from '../support/factories';
import { createTestListEntry } from '../support/listEntries';
import { pressButton } from '../support/pressButton';
import { pressByLabel } from '../support/pressByLabel';
import { renderApp } from '../support/renderApp';

test('a yearly goal set in Statistics counts the books finished this year', async () => {
  const user = await createTestUser();
  await createTestListEntry(user, {
    status: 'read',
    percent: 100,
    finishedAt: `${new Date().getFullYear()}-01-01`,
  });
  await renderApp({ user, initialUrl: '/statistics' });

  await pressButton('Set a goal');
  fireEvent.changeText(await screen.findByLabelText('Number of books'), '4');
  await pressButton('Save goal');

  expect(
    await screen.findByRole('progressbar', { name: 'Goal progress' }),
  ).toHaveAccessibilityValue({ now: 25 });
});

test('an empty year offers the latest year with a finished book', async () => {
  const user = await createTestUser();
  await createTestListEntry(user, { status: 'read', finishedAt: '2024-03-12' });
  await renderApp({ user, initialUrl: '/statistics' });

  await pressButton('See 2024');

  expect(await screen.findByLabelText('March: 1 book')).toBeOnTheScreen();
});

test('books without a page count are named, and each can be given one', async () => {
  const user = await createTestUser();
  await createTestListEntry(user, {
    book: buildBook({ title: 'Kindred', totalPages: null }),
    status: 'read',
    finishedAt: `${new Date().getFullYear()}-01-01`,
  });
  await renderApp({ user, initialUrl: '/statistics' });

  await pressByLabel(/^1 book without a page count/);
  await pressByLabel('Add pages for Kindred');
  fireEvent.changeText(await screen.findByLabelText('Number of pages'), '264');
  await pressByLabel('Save page count');
  await pressButton('Go back');

  expect(await screen.findByText('264')).toBeOnTheScreen();
});
