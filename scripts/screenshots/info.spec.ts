import { expect, test } from '../../tests/support/browser/fixtures';
import { captureScreen } from './captureScreen';

test('the pages linked from Welcome', async ({ openApp }) => {
  const page = await openApp();
  const contactButton = page.getByRole('button', { name: 'Write to us' });

  for (const name of ['rules', 'privacy', 'help', 'about']) {
    await page.getByRole('link', { name }).click();
    await expect(contactButton).toBeVisible();
    await captureScreen(page, `info-${name}`);
    await contactButton.scrollIntoViewIfNeeded();
    await captureScreen(page, `info-${name}-end`);
    await page.getByRole('button', { name: 'Back' }).click();
  }
});
