import type { Page } from '@playwright/test';

export function getMessage(page: Page, body: string) {
  return getMessageList(page).getByText(body, { exact: true });
}

export function getMessageList(page: Page) {
  return page.getByRole('log', { name: 'Messages' });
}

/** The list is inverted, so its offset grows towards older messages. */
export function scrollUp(page: Page, distance: number) {
  return getMessageList(page).evaluate((list, top) => list.scrollBy({ top }), distance);
}
