import type { Page } from '@playwright/test';

/** Chooses the position "Start" when the author has no default one. */
export async function sendChatMessage(page: Page, body: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(body);
  const positions = page.getByRole('radiogroup', { name: 'Safe from' });
  if (
    (await positions.isVisible()) &&
    (await positions.getByRole('radio', { checked: true }).count()) === 0
  ) {
    await positions.getByRole('radio').first().click();
  }
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}
