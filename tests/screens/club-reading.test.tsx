import { fireEvent, screen } from '@testing-library/react-native';

import { getCatalogBook } from '../../dev/seed/catalogBooks';
import { FakeReminderService } from '../../dev/fakes/FakeReminderService';
import { setClubBook } from '../../functions/src/clubs/clubBooks';
import { startTestClub } from '../support/clubs';
import { createTestUser } from '../support/createTestUser';
import { createTestListEntry } from '../support/listEntries';
import { pressButton } from '../support/pressButton';
import { renderApp } from '../support/renderApp';
import { runCallable } from '../support/runCallable';
import { waitUntilPasses } from '../support/waitUntil';

async function openOwnClub(reminders = new FakeReminderService()) {
  const owner = await createTestUser({ isLinked: true });
  const book = getCatalogBook('Piranesi');
  const { clubId } = await startTestClub({ id: owner.uid });
  await runCallable(setClubBook, { id: owner.uid }, { clubId, book, isCurrentBookFinished: false });
  await createTestListEntry(owner, {
    book,
    status: 'reading',
    totalPages: 200,
    currentPage: 60,
    percent: 30,
    rating: 4.5,
  });
  await renderApp({ user: owner, initialUrl: `/club/${clubId}`, services: { reminders } });
}

test("a planned schedule shows the reader's pages and pace, and sets their reminders", async () => {
  const reminders = new FakeReminderService();
  await openOwnClub(reminders);

  await pressButton('Plan the schedule');
  await pressButton('Create schedule');
  await pressButton('Remind me the day before');

  expect(screen.getByText(/^to page 99 · /)).toBeOnTheScreen();
  expect(screen.getByText(/^Part 1 by .* · you’re ahead$/)).toBeOnTheScreen();
  await waitUntilPasses(() =>
    expect(reminders.scheduledReminders.map(({ title }) => title)).toEqual([
      'Tomorrow: Part 2',
      'Tomorrow: Part 3',
      'Tomorrow: Part 4',
    ]),
  );
});

test('a suggested book wins the vote, and one tap puts it on the list', async () => {
  await openOwnClub();
  await pressButton('Start a vote');
  await pressButton('Start the vote');
  await pressButton('Suggest a book');
  fireEvent.changeText(await screen.findByRole('searchbox'), 'kindred butler');
  await pressButton(/^Kindred/);

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Kindred, 0 votes' }));
  await screen.findByText('1 of 1 voted');
  await pressButton('End vote');
  await pressButton('Count the votes now');
  await pressButton('Add Kindred to my list');

  expect(await screen.findByText('On your list')).toBeOnTheScreen();
});

test('a member shares their rating of a finished book', async () => {
  await openOwnClub();
  await pressButton('Finish the current book');
  await pressButton('Move it to past books');
  fireEvent.press(await screen.findByText(/no ratings shared$/));

  await pressButton('Share my rating of 4.5');

  expect(await screen.findByRole('button', { name: 'Stop sharing my rating' })).toBeOnTheScreen();
});
