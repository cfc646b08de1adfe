import { expect, type Page } from '@playwright/test';

/** Pages through the moderator queue or history, which all tests share, until the card is loaded. */
export async function scrollToCard(page: Page, name: string) {
  const card = page.getByRole('group', { name, exact: true }).first();
  await expect
    .poll(async () => {
      if (await card.isVisible()) {
        return true;
      }
      await page.getByRole('group').evaluateAll((cards) => cards.at(-1)?.scrollIntoView());
      return false;
    })
    .toBe(true);
  await card.evaluate((element) => element.scrollIntoView());
  return card;
}
