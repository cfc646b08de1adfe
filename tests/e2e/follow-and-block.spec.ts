import { getCatalogBook } from '../../dev/seed/catalogBooks';
import { readFields } from '../support/admin';
import { expectNoSeriousAxeViolations } from '../support/browser/expectNoSeriousAxeViolations';
import { expect, test } from '../support/browser/fixtures';
import { buildFinishedFields } from '../support/factories';
import { createTestListEntry } from '../support/listEntries';
import { createStoredUser } from '../support/users';

test('a reader finds and follows another, sees a finished book, blocks and unblocks', async ({
  openApp,
}) => {
  const [user, other] = await Promise.all([
    createStoredUser({ isLinked: true }),
    createStoredUser({ isLinked: true }),
  ]);
  const { handle } = other;
  await createTestListEntry(other, {
    ...buildFinishedFields(),
    book: getCatalogBook('Jane Eyre'),
    rating: 4.5,
  });
  const page = await openApp({ user, path: '/readers' });
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });

  await page
    .getByRole('searchbox', { name: 'Search by handle' })
    .fill(handle.slice(0, -1).toUpperCase());
  await page.getByRole('link', { name: handle }).click();
  await expect(page.getByText(`Follow ${handle} to see their books.`)).toBeVisible();
  await getButton(`Follow ${handle}`).click();
  await page.getByRole('tab', { name: 'Read 1', exact: true }).click();
  await expect(page.getByRole('img', { name: 'Rated 4.5 of 5' })).toBeVisible();
  await expect(page.getByRole('group', { name: '1 Follower' })).toBeVisible();
  await expectNoSeriousAxeViolations(page);

  await getButton('Back').click();
  await getButton('Clear search').click();
  const feedHeadline = page.getByRole('link', { name: `${handle} finished Jane Eyre` });
  await expect(feedHeadline).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await getButton('Want to read Jane Eyre').click();
  await expect(getButton('On your list: Jane Eyre')).toBeVisible();
  await getButton('Jane Eyre room').click();
  await expect(getButton('Join room')).toBeVisible();
  await getButton('Back').click();

  await feedHeadline.click();
  await getButton(`More options for ${handle}`).click();
  await getButton(`Block ${handle}`).click();
  await getButton('Block').click();
  await expect(page.getByText('You blocked this reader.')).toBeVisible();
  await expect(page.getByRole('group', { name: '0 Followers' })).toBeVisible();
  await getButton('Back').click();
  await expect(page.getByText('See what others are reading.')).toBeVisible();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton('Settings').click();
  await getButton('Blocked readers').click();
  await getButton(`Unblock ${handle}`).click();
  await getButton('Unblock').click();
  await expect(page.getByText('You haven’t blocked anyone.')).toBeVisible();
  await expect.poll(() => readFields(`blocks/${user.uid}_${other.uid}`)).toBeNull();
});
