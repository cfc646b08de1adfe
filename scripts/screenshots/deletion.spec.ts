import { captureScreen } from './captureScreen';
import { expect, test } from '../../tests/support/browser/fixtures';
import {
  failRequests,
  goOffline,
  goOnline,
  holdRequests,
} from '../../tests/support/browser/network';
import { createTestUser } from '../../tests/support/createTestUser';

test('delete my data', async ({ openApp }) => {
  const page = await openApp({ user: await createTestUser(), path: '/delete-data' });
  const deleteButton = page.getByRole('button', { name: 'Delete my data' });
  const confirmButton = page.getByRole('button', { name: 'Delete for good' });
  await expect(deleteButton).toBeVisible();
  await captureScreen(page, 'deletion');

  await goOffline(page);
  await captureScreen(page, 'deletion-offline');
  await goOnline(page);

  await page.getByRole('checkbox', { name: 'Also erase my messages' }).click();
  await deleteButton.click();
  await captureScreen(page, 'deletion-confirmation');

  const restoreRequests = await failRequests(page, 'requestDeletion');
  await confirmButton.click();
  await expect(page.getByText(/can’t be reached/)).toBeVisible();
  await captureScreen(page, 'deletion-error');

  await restoreRequests();
  const releaseRequests = await holdRequests(page, 'requestDeletion');
  await page.getByRole('button', { name: 'Try again' }).click();
  await confirmButton.click();
  await expect(page.getByRole('checkbox')).toBeDisabled();
  await captureScreen(page, 'deletion-submitting');

  releaseRequests();
  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  await captureScreen(page, 'deletion-done');
});

test('delete my data, linked', async ({ openApp }) => {
  const user = await createTestUser({ isLinked: true });
  const page = await openApp({ user, path: '/delete-data' });
  await expect(page.getByText(/Meetups you host are cancelled/)).toBeVisible();
  await captureScreen(page, 'deletion-linked');
});
