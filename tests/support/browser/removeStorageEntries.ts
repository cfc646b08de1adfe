import type { Page } from '@playwright/test';

/** Removes each localStorage entry whose key contains `keyText`. */
export function removeStorageEntries(page: Page, keyText: string) {
  return page.evaluate((text) => {
    Object.keys(localStorage)
      .filter((key) => key.includes(text))
      .forEach((key) => localStorage.removeItem(key));
  }, keyText);
}
