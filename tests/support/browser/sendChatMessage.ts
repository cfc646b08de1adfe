import type { Page } from '@playwright/test';

export async function sendChatMessage(page: Page, body: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(body);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}
