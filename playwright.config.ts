import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { findChromium } from './tests/support/browser/findChromium';
import { PHONE_VIEWPORT } from './tests/support/browser/viewports';
import { WAIT_TIMEOUT_MS } from './tests/support/waitUntil';

const STATIC_SERVER_PORT = 8082;
// Set to a running Metro, such as http://localhost:8081, to skip the export.
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'screenshots', testDir: 'scripts/screenshots' },
  ],
  workers: Math.min(3, availableParallelism()),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: WAIT_TIMEOUT_MS },
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${STATIC_SERVER_PORT}`,
    actionTimeout: WAIT_TIMEOUT_MS,
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: 2,
    hasTouch: true,
    colorScheme: 'dark',
    locale: 'en-US',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Fails every request to another host: Firestore asks Google for an image after an error.
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1'],
    },
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run export --workspace dev && sirv dev/dist --single --quiet --host 127.0.0.1 --port ${STATIC_SERVER_PORT}`,
        port: STATIC_SERVER_PORT,
        timeout: 600_000,
      },
});
