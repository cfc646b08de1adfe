import {
  DAY_MS,
  formatLocalDate,
  MAX_CLUB_MEMBERS,
  MAX_CLUB_NAME_LENGTH,
  proposeMilestones,
} from '@inkgrove/domain';

import { getCatalogBook } from '../../dev/seed/catalogBooks';
import { setClubBook, setClubSchedule } from '../../functions/src/clubs/clubBooks';
import { startClubPoll, suggestClubBook } from '../../functions/src/clubs/clubPolls';
import { createMember, createMemberFields } from '../../functions/src/clubs/membership';
import { adminFirestore } from '../../tests/support/admin';
import { clickButton } from '../../tests/support/browser/clickButton';
import { expect, test } from '../../tests/support/browser/fixtures';
import { LONGEST_BOOK_TEXTS } from '../../tests/support/browser/longestBookTexts';
import { goOffline } from '../../tests/support/browser/network';
import { startTestClub } from '../../tests/support/clubs';
import { createTestUser } from '../../tests/support/createTestUser';
import { createTestListEntry } from '../../tests/support/listEntries';
import { runCallable } from '../../tests/support/runCallable';
import { createStoredUser } from '../../tests/support/users';
import { captureScreen } from './captureScreen';

const MEMBER_PERCENTS = [12, 33, 58, 100];

/** The club has finished Circe, is in its second week of Piranesi, and votes on the next book. */
async function createReadingClub() {
  const user = await createTestUser({ isLinked: true });
  const owner = { id: user.uid };
  const members = await Promise.all(
    MEMBER_PERCENTS.map(() => createStoredUser({ isLinked: true })),
  );
  const { clubId } = await startTestClub(owner, members);
  const [circe, book] = [getCatalogBook('Circe'), getCatalogBook('Piranesi')];
  await Promise.all([
    createTestListEntry(user, { book: circe, status: 'read', percent: 100, rating: 4.5 }),
    createTestListEntry(user, {
      book,
      status: 'reading',
      totalPages: 272,
      currentPage: 125,
      percent: 46,
    }),
    ...members.map((member, index) =>
      createTestListEntry(member, { book, status: 'reading', percent: MEMBER_PERCENTS[index] }),
    ),
  ]);
  for (const nextBook of [circe, book]) {
    await runCallable(setClubBook, owner, { clubId, book: nextBook, isCurrentBookFinished: true });
  }
  const getDate = (dayOffset: number) => formatLocalDate(Date.now() + dayOffset * DAY_MS);
  const milestones = proposeMilestones(getDate(-10), getDate(18));
  await runCallable(setClubSchedule, owner, { clubId, bookId: book.id, milestones });
  const poll = { clubId, pollId: 'next' };
  await runCallable(startClubPoll, owner, { ...poll, closesAt: Date.now() + 4 * DAY_MS });
  for (const title of ['Kindred', 'The Left Hand of Darkness']) {
    await runCallable(suggestClubBook, owner, { ...poll, book: getCatalogBook(title) });
  }
  return { user, clubId, path: `/club/${clubId}` };
}

test('club home: progress, poll, schedule and history', async ({ openApp }) => {
  const page = await openApp(await createReadingClub());
  await page.getByRole('checkbox', { name: /^Kindred/ }).click();
  await expect(page.getByText('1 of 5 voted')).toBeVisible();
  await captureScreen(page, 'club-home');

  await clickButton(page, 'Everyone’s progress');
  await captureScreen(page, 'club-progress');
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: 'Circe' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'club-home-end');
  await clickButton(page, 'Circe');
  await clickButton(page, 'Share my rating of 4.5');
  await expect(page.getByRole('button', { name: 'Stop sharing my rating' })).toBeEnabled();
  await captureScreen(page, 'club-past-book');
  await page.keyboard.press('Escape');

  await clickButton(page, 'Edit: Schedule');
  await clickButton(page, 'Part 2');
  await page.getByLabel('Read up to (%)').fill('75');
  await clickButton(page, 'Save milestone');
  await expect(page.getByText(/both end at 75%/)).toBeVisible();
  await captureScreen(page, 'club-milestone');

  await page.goto('/');
  await expect(page.getByText(/you’re on time/)).toBeVisible();
  await captureScreen(page, 'club-card');
});

test('club home: a new club', async ({ openApp }) => {
  const user = await createTestUser({ isLinked: true });
  const { clubId } = await startTestClub({ id: user.uid });
  const page = await openApp({ user, path: `/club/${clubId}` });
  await expect(page.getByText('Start a vote')).toBeVisible();
  await captureScreen(page, 'club-home-new');

  await clickButton(page, 'Start a vote');
  await captureScreen(page, 'club-start-poll');

  await clickButton(page, 'Start the vote');
  await expect(page.getByText('0 of 1 voted')).toBeVisible();
  await captureScreen(page, 'club-poll-empty');

  await clickButton(page, 'More options');
  await clickButton(page, 'Delete club');
  await captureScreen(page, 'club-delete');
});

test('club home: a tie, planning, and offline', async ({ openApp }) => {
  const page = await openApp(await createReadingClub());
  await clickButton(page, 'End vote');
  await clickButton(page, 'Count the votes now');
  await expect(page.getByText('Choose one of the tied books.')).toBeVisible();
  await captureScreen(page, 'club-poll-tie');

  await clickButton(page, 'Edit: Schedule');
  await clickButton(page, 'Plan again');
  await captureScreen(page, 'club-plan-schedule');
  await page.keyboard.press('Escape');

  await goOffline(page);
  await page.getByText('Private club').scrollIntoViewIfNeeded();
  await captureScreen(page, 'club-home-offline');
});

test('club home: 50 members and the longest texts', async ({ openApp }) => {
  const { user, clubId, path } = await createReadingClub();
  const book = { ...getCatalogBook('Piranesi'), ...LONGEST_BOOK_TEXTS };
  const members = Array.from({ length: MAX_CLUB_MEMBERS }, (_, index) => ({
    ...createMember(index === 0 ? user : { id: `member${index}`, handle: `member_${index}` }),
    progress: { bookId: book.id, percent: index * 2 },
  }));
  await adminFirestore.doc(`clubs/${clubId}`).update({
    ...createMemberFields(members),
    name: ''.padEnd(MAX_CLUB_NAME_LENGTH, 'Tuesday Lanterns '),
    currentBook: book,
  });
  const page = await openApp({ user, path });
  await expect(page.getByText('Private club · 50 members')).toBeVisible();
  await captureScreen(page, 'club-home-longest');
});

test('club home: a member of a club without a book, and an unknown club', async ({ openApp }) => {
  const user = await createTestUser({ isLinked: true });
  const { clubId } = await startTestClub(await createStoredUser({ isLinked: true }), [user]);
  const page = await openApp({ user, path: `/club/${clubId}` });
  await expect(page.getByText('No book yet').last()).toBeVisible();
  await captureScreen(page, 'club-home-member');

  await page.goto(`/club/${clubId}/invite`);
  await expect(page.getByText('Only the owner invites.')).toBeVisible();
  await captureScreen(page, 'club-invite-not-allowed');

  await page.goto('/club/unknown');
  await expect(page.getByText('This club was not found.')).toBeVisible();
  await captureScreen(page, 'club-not-found');

  await goOffline(page);
  await expect(page.getByText('Reconnect to open this club.')).toBeVisible();
  await captureScreen(page, 'club-not-found-offline');
});
