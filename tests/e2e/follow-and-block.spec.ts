import { getCatalogBook } from '../../dev/seed/catalogBooks';
import { readFields } from '../support/admin';
import { clickButton } from '../support/browser/clickButton';
import { expectNoSeriousAxeViolations } from '../support/browser/expectNoSeriousAxeViolations';
import { expect, test } from '../support/browser/fixtures';
import { buildFinishedFields } from '../support/factories';
import { createTestListEntry } from '../support/listEntries';
import { createStoredUser } from '../support/users';

test('a reader finds and follows another, sees a finished book, blocks and unblocks', async ({
  openApp,
}) => {
  const [user, otherUser] = await Promise.all([
    createStoredUser({ isLinked: true }),
    createStoredUser({ isLinked: true }),
  ]);
  const { handle } = otherUser;
  await createTestListEntry(otherUser, {
    ...buildFinishedFields(),
    book: getCatalogBook('Jane Eyre'),
    rating: 4.5,
  });
  const page = await openApp({ user, path: '/readers' });

  await page
    .getByRole('searchbox', { name: 'Search by handle' })
    .fill(handle.slice(0, -1).toUpperCase());
  await page.getByRole('link', { name: handle }).click();
  await expect(page.getByText(`Follow ${handle} to see their books.`)).toBeVisible();
  await clickButton(page, `Follow ${handle}`);
  await page.getByRole('tab', { name: 'Read 1', exact: true }).click();
  await expect(page.getByRole('img', { name: 'Rated 4.5 of 5' })).toBeVisible();
  await expect(page.getByRole('group', { name: '1 Follower' })).toBeVisible();
  await expectNoSeriousAxeViolations(page);

  await clickButton(page, 'Back');
  await clickButton(page, 'Clear search');
  const feedHeadline = page.getByRole('link', { name: `${handle} finished Jane Eyre` });
  await expect(feedHeadline).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await clickButton(page, 'Want to read Jane Eyre');
  await expect(page.getByRole('button', { name: 'On your list: Jane Eyre' })).toBeVisible();
  await clickButton(page, 'Jane Eyre room');
  await expect(page.getByRole('button', { name: 'Join room' })).toBeVisible();
  await clickButton(page, 'Back');

  await feedHeadline.click();
  await clickButton(page, `More options for ${handle}`);
  await clickButton(page, `Block ${handle}`);
  await clickButton(page, 'Block');
  await expect(page.getByText('You blocked this reader.')).toBeVisible();
  await expect(page.getByRole('group', { name: '0 Followers' })).toBeVisible();
  await clickButton(page, 'Back');
  await expect(page.getByText('See what others are reading.')).toBeVisible();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await clickButton(page, 'Settings');
  await clickButton(page, 'Blocked readers');
  await expect(page.getByRole('button', { name: `Unblock ${handle}` })).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await clickButton(page, `Unblock ${handle}`);
  await clickButton(page, 'Unblock');
  await expect(page.getByText('You haven’t blocked anyone.')).toBeVisible();
  await expect.poll(() => readFields(`blocks/${user.uid}_${otherUser.uid}`)).toBeNull();
});
