import type { Page, Route } from '@playwright/test';

import { EMULATOR_PORTS } from '../../../dev/emulators/settings';

export const CATALOG_URL_PATTERN = /catalog.*inkdata/;

/** `target` is "all", "firestore", "functions" or the name of one callable. */
function createUrlPattern(target: string) {
  const { firestore, functions } = EMULATOR_PORTS;
  const patterns: Record<string, string> = {
    all: `:(${firestore}|${functions})/`,
    firestore: `:${firestore}/`,
    functions: `:${functions}/`,
  };
  return new RegExp(patterns[target] ?? `:${functions}/.*/${target}$`);
}

/** Leaves requests to `target` unanswered, for a loading state. Returns their release function. */
export async function holdRequests(page: Page, target = 'all') {
  let releaseRequests: () => void;
  const releasePromise = new Promise<void>((resolve) => {
    releaseRequests = resolve;
  });
  await page.route(createUrlPattern(target), async (route) => {
    await releasePromise;
    await route.fallback();
  });
  return () => releaseRequests();
}

/** Fails requests to `target`, for an error state. Returns the function that restores them. */
export async function failRequests(page: Page, target = 'all') {
  const urlPattern = createUrlPattern(target);
  const abortRoute = (route: Route) => route.abort();
  await page.route(urlPattern, abortRoute);
  return () => page.unroute(urlPattern, abortRoute);
}

// Only requests to the back end fail. A phone reads bundled assets from its disk, whereas the preview
// fetches them, so `context.setOffline` would break features that work offline.
const EMULATOR_URL_PATTERN = new RegExp(`:(${Object.values(EMULATOR_PORTS).join('|')})/`);

export async function goOffline(page: Page) {
  await page.route(EMULATOR_URL_PATTERN, (route) => route.abort('internetdisconnected'));
  await page.evaluate(() => window.dispatchEvent(new Event('offline')));
}

export async function goOnline(page: Page) {
  await page.unroute(EMULATOR_URL_PATTERN);
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
}
