import { getCatalogBook } from '../../dev/seed/catalogBooks';
import { readFields } from '../support/admin';
import { clickButton } from '../support/browser/clickButton';
import { expectNoSeriousAxeViolations } from '../support/browser/expectNoSeriousAxeViolations';
import { expect, test } from '../support/browser/fixtures';
import { buildFinishedFields } from '../support/factories';
import { createTestListEntry } from '../support/listEntries';
import { createTestBlock, createTestFollow } from '../support/social';
import { createStoredUser } from '../support/users';

/** Returns a viewer, and an owner who has just finished Jane Eyre. */
async function createViewerAndOwner() {
  const [viewer, owner] = await Promise.all([
    createStoredUser({ isLinked: true }),
    createStoredUser({ isLinked: true }),
  ]);
  await createTestListEntry(owner, {
    ...buildFinishedFields(),
    book: getCatalogBook('Jane Eyre'),
    rating: 4.5,
  });
  return { viewer, owner, handle: owner.handle };
}

test('a reader finds another, follows them and sees their list', async ({ openApp }) => {
  const { viewer, handle } = await createViewerAndOwner();
  const page = await openApp({ user: viewer, path: '/readers' });

  await page.getByRole('searchbox', { name: 'Search by handle' }).fill(handle.toUpperCase());
  await page.getByRole('link', { name: handle }).click();
  await expect(page.getByText(`Follow ${handle} to see their books.`)).toBeVisible();
  await clickButton(page, `Follow ${handle}`);
  await page.getByRole('tab', { name: 'Read 1', exact: true }).click();

  await expect(page.getByRole('img', { name: 'Rated 4.5 of 5' })).toBeVisible();
  await expect(page.getByRole('group', { name: '1 Follower' })).toBeVisible();
  await expectNoSeriousAxeViolations(page);
});

test('a feed card adds its book and opens its room', async ({ openApp }) => {
  const { viewer, owner } = await createViewerAndOwner();
  await createTestFollow(viewer, owner);
  const page = await openApp({ user: viewer, path: '/readers' });

  await clickButton(page, 'Want to read Jane Eyre');
  await expect(page.getByRole('button', { name: 'On your list: Jane Eyre' })).toBeVisible();
  await expectNoSeriousAxeViolations(page);
  await clickButton(page, 'Jane Eyre room');

  await expect(page.getByRole('button', { name: 'Join room' })).toBeVisible();
});

test('a reader who approves followers accepts a request, which opens their list', async ({
  openApp,
}) => {
  const { viewer, owner, handle } = await createViewerAndOwner();
  const ownerPage = await openApp({ user: owner, path: '/profile' });
  await ownerPage.getByRole('switch', { name: 'Approve new followers' }).click();
  await expect
    .poll(() => readFields(`users/${owner.id}`))
    .toMatchObject({ requiresFollowApproval: true });

  const viewerPage = await openApp({ user: viewer, path: `/reader/${owner.id}` });
  await clickButton(viewerPage, `Follow ${handle}`);
  await expect(viewerPage.getByText('Request sent.')).toBeVisible();
  await expect.poll(() => readFields(`followRequests/${viewer.id}_${owner.id}`)).not.toBeNull();
  await clickButton(ownerPage, 'Follow requests');
  await expect(ownerPage.getByRole('link', { name: viewer.handle })).toBeVisible();
  await expectNoSeriousAxeViolations(ownerPage);
  await clickButton(ownerPage, `Accept ${viewer.handle}`);

  await expect(ownerPage.getByText('No requests waiting.')).toBeVisible();
  await expect(viewerPage.getByRole('tab', { name: 'Read 1', exact: true })).toBeVisible();
});

test('blocking a followed reader ends the follow and empties the feed', async ({ openApp }) => {
  const { viewer, owner, handle } = await createViewerAndOwner();
  await createTestFollow(viewer, owner);
  const page = await openApp({ user: viewer, path: '/readers' });

  await page.getByRole('link', { name: `${handle} finished Jane Eyre` }).click();
  await clickButton(page, `More options for ${handle}`);
  await clickButton(page, `Block ${handle}`);
  await clickButton(page, 'Block');

  await expect(page.getByText('You blocked this reader.')).toBeVisible();
  await expect(page.getByRole('group', { name: '0 Followers' })).toBeVisible();
  await clickButton(page, 'Back');
  await expect(page.getByText('See what others are reading.')).toBeVisible();
});

test('Settings leads to the blocked readers', async ({ openApp }) => {
  const [user, blockedUser] = await Promise.all([createStoredUser(), createStoredUser()]);
  const { blockedHandle } = await createTestBlock(user, blockedUser);
  const page = await openApp({ user, path: '/settings' });

  await clickButton(page, 'Blocked readers');

  await expect(page.getByRole('button', { name: `Unblock ${blockedHandle}` })).toBeVisible();
  await expectNoSeriousAxeViolations(page);
});
