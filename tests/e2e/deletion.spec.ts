import { clickButton } from '../support/browser/clickButton';
import { expect, test } from '../support/browser/fixtures';
import { failRequests } from '../support/browser/network';
import { createStoredUser } from '../support/users';

test('a deletion that cannot reach the server says so, and succeeds on a retry', async ({
  openApp,
}) => {
  const page = await openApp({ user: await createStoredUser(), path: '/delete-data' });
  const restoreRequests = await failRequests(page, 'requestDeletion');
  await clickButton(page, 'Delete my data');
  await clickButton(page, 'Delete for good');
  await expect(page.getByText(/can’t be reached/)).toBeVisible();

  await restoreRequests();
  await clickButton(page, 'Try again');
  await clickButton(page, 'Delete for good');

  await expect(page.getByText('Your account is deleted.')).toBeVisible();
});
