import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** A soft assertion: the test goes on to its other screens, and fails at its end. */
export async function expectNoSeriousAxeViolations(page: Page, screenName = page.url()) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
  expect.soft(seriousViolations, `axe violations on ${screenName}`).toEqual([]);
}
