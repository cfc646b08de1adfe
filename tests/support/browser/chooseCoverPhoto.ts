import type { Page } from '@playwright/test';

/** Answers the photo picker of Add Custom Book with a PNG file of this content. */
export async function chooseCoverPhoto(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add a cover' }).click();
  await (await fileChooser).setFiles({ name: 'cover.png', mimeType: 'image/png', buffer });
}
