import type { Page } from '@playwright/test';

export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first().click();
}
