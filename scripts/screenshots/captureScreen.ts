import path from 'node:path';

import type { Page } from '@playwright/test';

import { expectNoSeriousAxeViolations } from '../../tests/support/browser/expectNoSeriousAxeViolations';
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from '../../tests/support/browser/viewports';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
// A spinner never settles, so the last attempt is kept as it is.
const MAX_ATTEMPT_COUNT = 5;
const LARGE_FONT_SCALE = 1.5;

/** Captures until two frames match, since a resize takes several layout passes. */
async function captureStableFrame(page: Page, fileName: string) {
  const options = { path: path.join(OUTPUT_DIRECTORY, fileName), animations: 'disabled' } as const;
  let previousFrame = await page.screenshot(options);
  for (let attemptCount = 1; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    const frame = await page.screenshot(options);
    if (frame.equals(previousFrame)) {
      return;
    }
    previousFrame = frame;
  }
}

function setFontScale(page: Page, fontScale: number) {
  return page.evaluate((settings) => window.configurePreview(settings), { fontScale });
}

/**
 * Runs the accessibility check, and writes three files to screenshots/: <name>.png at 390 points
 * wide, <name>-large-text.png at the same width and 150% font scale, and <name>-320.png at 320
 * points wide.
 */
export async function captureScreen(page: Page, name: string) {
  await captureStableFrame(page, `${name}.png`);
  await setFontScale(page, LARGE_FONT_SCALE);
  await captureStableFrame(page, `${name}-large-text.png`);
  await setFontScale(page, 1);
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await captureStableFrame(page, `${name}-${SMALL_PHONE_VIEWPORT.width}.png`);
  await page.setViewportSize(PHONE_VIEWPORT);
  await expectNoSeriousAxeViolations(page, name);
}
