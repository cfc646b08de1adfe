import { captureScreen } from '../support/browser/captureScreen';
import { clickButton } from '../support/browser/clickButton';
import { expect, test } from '../support/browser/fixtures';
import { createTestUser } from '../support/createTestUser';

test('unknown link', async ({ openApp }) => {
  const page = await openApp({ path: '/no-such-page' });
  await expect(page.getByText('Page not found')).toBeVisible();
  await captureScreen(page, 'page-not-found');
});

test('render error', async ({ openApp }) => {
  const page = await openApp({ user: await createTestUser(), path: '/meetups' });
  await clickButton(page, 'Show map');
  await page.evaluate(() => window.configurePreview({ hasMapRenderError: true }));
  await expect(page.getByText('This screen stopped working')).toBeVisible();
  await captureScreen(page, 'render-error');
});
