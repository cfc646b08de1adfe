import { createBookId, createWebLink, PRIVACY_PAGE } from '@inkgrove/domain';

import { DEV_CONFIG } from '../../dev/devConfig';
import { expectNoSeriousAxeViolations } from '../support/browser/expectNoSeriousAxeViolations';
import { expect, test } from '../support/browser/fixtures';
import { createTestEvent } from '../support/events';

const { webUrl } = DEV_CONFIG;

test('a shared link opens the app or leads to the stores', async ({ page }) => {
  await page.goto(createWebLink(webUrl, 'room', 'genre-fantasy'));

  await expect(page.getByRole('heading', { name: 'Talk about Fantasy' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Open in Inkgrove' })).toHaveAttribute(
    'href',
    'inkgrove://room/genre-fantasy',
  );
  await expect(page.getByRole('link', { name: 'App Store' })).toHaveAttribute(
    'href',
    'https://apps.apple.com/app/id1234567890',
  );
  await expect(page.getByRole('link', { name: 'Google Play' })).toHaveAttribute(
    'href',
    'https://play.google.com/store/apps/details?id=app.inkgrove',
  );
  await expectNoSeriousAxeViolations(page);
});

test('a catalog book’s link names the book, also in a messenger’s preview', async ({ page }) => {
  await page.goto(createWebLink(webUrl, 'book', createBookId('Frankenstein', 'Mary Shelley')));

  await expect(page.getByRole('heading', { name: 'Frankenstein' })).toBeVisible();
  await expect(page.locator('meta[property="og:title"]')).toHaveAttribute(
    'content',
    'Frankenstein',
  );
});

test('a meetup’s page is the same as that of a meetup that does not exist', async ({ request }) => {
  const event = await createTestEvent();
  const readPage = async (id: string) =>
    (await request.get(createWebLink(webUrl, 'meetup', id))).text();

  const html = await readPage(event.id);

  expect(html.replaceAll(event.id, 'no-such-id')).toBe(await readPage('no-such-id'));
});

test('markup in a link gives the not-found page, and is not repeated', async ({ page }) => {
  const response = await page.goto(createWebLink(webUrl, 'reader', '"><img src=x>'));

  expect(response?.status()).toBe(404);
  await expect(page.getByRole('heading', { name: 'This link leads nowhere' })).toBeVisible();
  expect(await page.content()).not.toContain('src=x');
});

test('the privacy policy is the text that the app shows', async ({ page }) => {
  await page.goto(`${webUrl}/privacy`);

  const expectedParagraphs = PRIVACY_PAGE.sections.flatMap(({ paragraphs }) => paragraphs);
  await expect(page.locator('section p')).toHaveText([
    ...expectedParagraphs,
    DEV_CONFIG.supportEmail,
  ]);
  await expectNoSeriousAxeViolations(page);
});

test('the footer leads to each page that the stores require', async ({ page }) => {
  await page.goto(webUrl);

  for (const name of [
    'Community rules',
    'Child safety',
    'Privacy',
    'Delete your account',
    'Help',
  ]) {
    await page.getByRole('contentinfo').getByRole('link', { name }).click();
    await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
  }
});

test('the Apple association file lists the app and the shared links', async ({ request }) => {
  const response = await request.get(`${webUrl}/.well-known/apple-app-site-association`);

  expect(response.headers()['content-type']).toContain('application/json');
  expect((await response.json()).applinks.details).toEqual([
    {
      appIDs: ['ABCDE12345.app.inkgrove'],
      components: expect.arrayContaining([{ '/': '/meetup/*' }]),
    },
  ]);
});

test('the Android association file lists the app and its signing key', async ({ request }) => {
  const response = await request.get(`${webUrl}/.well-known/assetlinks.json`);

  expect(await response.json()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'app.inkgrove',
        sha256_cert_fingerprints: [expect.stringMatching(/^00:11:22/)],
      },
    },
  ]);
});
