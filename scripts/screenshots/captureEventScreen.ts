import type { Page } from '@playwright/test';

import { expect } from '../../tests/support/browser/fixtures';
import { captureScreen } from './captureScreen';

/** Waits for `text`, then captures the screen as events-<name>. */
export async function captureWithText(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, `events-${name}`);
}
