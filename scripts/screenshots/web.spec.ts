import path from 'node:path';

import { createBookId } from '@inkgrove/domain';

import { DEV_CONFIG } from '../../dev/devConfig';
import { expectNoSeriousAxeViolations } from '../../tests/support/browser/expectNoSeriousAxeViolations';
import { test } from '../../tests/support/browser/fixtures';
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from '../../tests/support/browser/viewports';

const PATHS_BY_NAME = {
  home: '/',
  meetup: '/meetup/1',
  book: `/book/${createBookId('Frankenstein', 'Mary Shelley')}`,
  deletion: '/delete-account',
  'not-found': '/nowhere',
};

test('the web pages', async ({ page }) => {
  for (const [name, pagePath] of Object.entries(PATHS_BY_NAME)) {
    await page.goto(DEV_CONFIG.webUrl + pagePath);
    await expectNoSeriousAxeViolations(page, `web-${name}`);
    for (const viewport of [PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT]) {
      await page.setViewportSize(viewport);
      const fileName = `web-${name}-${viewport.width}.png`;
      await page.screenshot({ path: path.join(__dirname, '../../screenshots', fileName) });
    }
  }
});
