import { type BrowserContext, expect, type Page, test as baseTest } from '@playwright/test';

import { EMULATOR_FIREBASE_OPTIONS } from '../../../dev/emulators/settings';
import { testCleanup } from '../cleanup';
import { closeFirebaseClient, createTestFirebaseClient, signInAs } from '../testFirebaseClient';

export { expect };

const AUTH_STORAGE_KEY = `firebase:authUser:${EMULATOR_FIREBASE_OPTIONS.apiKey}:[DEFAULT]`;
const METRO_SOCKET_PATTERN = /\/(hot|message)\b/;

interface OpenAppOptions {
  /** Without a user, the app opens as a fresh install. */
  user?: { uid: string };
  path?: string;
}

/** Returns the localStorage entry in which Firebase Auth persists a sign-in of `uid`. */
async function createAuthStorageEntry(uid: string) {
  const firebase = createTestFirebaseClient();
  await signInAs(firebase, uid);
  const value = JSON.stringify(firebase.auth.currentUser);
  await closeFirebaseClient(firebase);
  return { name: AUTH_STORAGE_KEY, value };
}

export const test = baseTest.extend<{ openApp: (options?: OpenAppOptions) => Promise<Page> }>({
  /** Each call opens a separate device. An uncaught error in any of them fails the test. */
  openApp: async ({ browser, baseURL }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await provideFixture(async ({ user, path = '/' } = {}) => {
      const localStorage = user ? [await createAuthStorageEntry(user.uid)] : [];
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: baseURL ?? '', localStorage }] },
      });
      contexts.push(context);
      // With PREVIEW_URL, an edit to a source file would otherwise reload the page in mid-test.
      await context.routeWebSocket(METRO_SOCKET_PATTERN, () => undefined);

      const page = await context.newPage();
      page.on('pageerror', (error) => {
        console.error('Uncaught error in the page:', error);
        pageErrors.push(error);
      });
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    await testCleanup.runTasks();
    expect(pageErrors).toEqual([]);
  },
});
