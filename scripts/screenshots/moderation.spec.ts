import { DAY_MS, MINUTE_MS } from '@inkgrove/domain';

import { getReaderId } from '../../dev/seed/readers';
import { adminFirestore, writeDocument } from '../../tests/support/admin';
import { captureScreen } from './captureScreen';
import { expect, test } from '../../tests/support/browser/fixtures';
import {
  failRequests,
  goOffline,
  goOnline,
  holdRequests,
} from '../../tests/support/browser/network';
import { renderCoverPhoto } from '../../tests/support/browser/renderCoverPhoto';
import { replaceQueryField } from '../../tests/support/browser/replaceQueryField';
import { scrollToCard } from '../../tests/support/browser/scrollToCard';
import { createTestUser } from '../../tests/support/createTestUser';
import { createTestEvent } from '../../tests/support/events';
import { buildCustomBookRequest } from '../../tests/support/factories';
import { createTestReport, reportAndResolve, undoAction } from '../../tests/support/moderation';
import { createTestMessage, createTestRoom } from '../../tests/support/rooms';
import { createTestNotification } from '../../tests/support/social';
import { createStoredUser } from '../../tests/support/users';

// Old messages keep their rooms out of the other screenshots' active rooms.
const SENT_AT = Date.now() - 7 * DAY_MS;

async function createReportedConversation() {
  const room = await createTestRoom();
  const [author, reader] = await Promise.all([
    createStoredUser({ isLinked: true, handle: 'night.owl' }),
    createStoredUser({ isLinked: true, handle: 'juniper' }),
  ]);
  await createTestMessage(room.id, {
    author: reader,
    body: 'We’re reading this in class.',
    sentAt: SENT_AT - MINUTE_MS,
  });
  const { id } = await createTestMessage(room.id, {
    author,
    body: 'Which school? I could drop off my copy for you.',
    sentAt: SENT_AT,
  });
  await createTestMessage(room.id, {
    author: reader,
    body: 'No thanks.',
    sentAt: SENT_AT + MINUTE_MS,
  });
  const target = { type: 'message', id, roomId: room.id } as const;
  await createTestReport(target, { reason: 'unsafe', note: 'Asked me the same thing yesterday.' });
  await createTestReport(target, { reason: 'unsafe' });
  await createTestReport(target, { reason: 'unsafe' });
}

test('queue and history', async ({ openApp }) => {
  const moderator = await createTestUser({ isLinked: true, role: 'moderator', handle: 'hazel' });
  const host = await createStoredUser({ isLinked: true, handle: 'W'.repeat(20) });
  const creator = await createTestUser({ isLinked: true, handle: 'cheap.followers' });
  const book = buildCustomBookRequest({ title: 'Get 10,000 followers' });
  await creator.callFunction('createCustomBook', book);
  // Chromium draws this PNG although it is labelled a JPEG.
  await writeDocument(`bookCovers/${book.bookId}`, {
    jpegBase64: renderCoverPhoto(600, 900).toString('base64'),
  });
  const event = await createTestEvent({
    host,
    title: 'W'.repeat(80),
    description: 'Come alone and bring cash. '.repeat(74),
  });
  await createReportedConversation();
  await createTestReport({ type: 'user', id: moderator.uid }, { reason: 'unsafe' });
  await createTestReport({ type: 'book', id: book.bookId }, { reason: 'unsafe' });
  await createTestReport(
    { type: 'event', id: event.id },
    { reason: 'unsafe', note: 'W'.repeat(100) },
  );
  await undoAction(
    moderator,
    await reportAndResolve(moderator, { type: 'event', id: event.id }, 'dismiss'),
  );
  await reportAndResolve(moderator, { type: 'user', id: creator.uid }, 'hide');
  const page = await openApp({ user: moderator, path: '/moderation' });

  const bookCard = await scrollToCard(page, `Reports about ${creator.handle}`);
  // The browser preview ignores an Image's `alt`, so the cover has no name there.
  await expect(bookCard.locator('img[src^="data:image/jpeg"]')).toBeAttached();
  for (const [handle, name] of [
    ['hazel', 'own-case'],
    [creator.handle, 'book'],
    [host.handle, 'extreme'],
  ]) {
    await scrollToCard(page, `Reports about ${handle}`);
    await captureScreen(page, `moderation-${name}`);
  }
  const card = await scrollToCard(page, 'Reports about night.owl');
  await expect(card).toContainText('No thanks.');
  await captureScreen(page, 'moderation-queue');

  const releaseRequests = await holdRequests(page, 'resolveReport');
  await card.getByRole('button', { name: 'Suspend user for 7 days' }).click();
  await captureScreen(page, 'moderation-confirmation');
  await page.getByRole('button', { name: 'Suspend', exact: true }).click();
  await captureScreen(page, 'moderation-submitting');
  releaseRequests();
  await expect(page.getByText('You can undo it in History.')).toBeVisible();

  await page.getByRole('tab', { name: 'History' }).click();
  await scrollToCard(page, 'Decision about night.owl');
  await captureScreen(page, 'moderation-history');
  await goOffline(page);
  await captureScreen(page, 'moderation-offline');
});

test('evidence with an earlier version, and evidence that fails to load', async ({ openApp }) => {
  const moderator = await createTestUser({ isLinked: true, role: 'moderator' });
  const host = await createStoredUser({ isLinked: true, handle: 'late.edits' });
  const event = await createTestEvent({ host, description: 'Send me a photo before you join.' });
  const target = { type: 'event', id: event.id } as const;
  await createTestReport(target, { reason: 'unsafe' });
  await adminFirestore.doc(`events/${event.id}`).update({ description: 'Everyone is welcome.' });
  await createTestReport(target, { reason: 'unsafe' });
  const page = await openApp({ user: moderator, path: '/moderation' });
  const cardName = `Reports about ${host.handle}`;
  await expect(await scrollToCard(page, cardName)).toContainText('Earlier version');
  await captureScreen(page, 'moderation-earlier-version');

  // The rules deny a query of reports that does not filter by author.
  await replaceQueryField(page, 'reports', 'content.authorId');
  await page.reload();
  await expect(await scrollToCard(page, cardName)).toContainText('didn’t load');
  await captureScreen(page, 'moderation-evidence-error');
});

test('queue loading, empty and failed', async ({ openApp }) => {
  const page = await openApp({ user: { uid: getReaderId('noor') }, path: '/profile' });
  // The seeded count would contradict the empty queue.
  await page.route(/runAggregationQuery/, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('button', { name: 'Moderator queue' })).toBeVisible();
  await replaceQueryField(page, 'moderation', 'createdAt');
  const releaseRequests = await holdRequests(page, 'firestore');
  await page.getByRole('button', { name: 'Moderator queue' }).click();
  await captureScreen(page, 'moderation-loading');

  releaseRequests();
  await expect(page.getByText('All clear.')).toBeVisible();
  await captureScreen(page, 'moderation-empty');

  await goOffline(page);
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'moderation-error');

  await goOnline(page);
  await expect(page.getByText('No decisions yet')).toBeVisible();
  await captureScreen(page, 'moderation-history-empty');
});

test('report sheet, and the queue for a reader', async ({ openApp }) => {
  const room = await createTestRoom();
  const { body } = await createTestMessage(room.id, { sentAt: SENT_AT });
  const page = await openApp({ user: await createTestUser(), path: `/room/${room.id}` });
  const sendButton = page.getByRole('button', { name: 'Send report' });
  await page.getByText(body).click();
  await page.getByRole('button', { name: 'Report', exact: true }).click();
  await captureScreen(page, 'moderation-report');

  await sendButton.click();
  await expect(page.getByText('Choose a reason')).toBeVisible();
  await captureScreen(page, 'moderation-report-invalid');

  await page.getByRole('radio', { name: 'Unsafe' }).click();
  await page
    .getByRole('textbox', { name: 'Note (optional)' })
    .fill('They keep asking where I live.');
  await failRequests(page, 'createReport');
  await sendButton.click();
  await expect(page.getByText(/can’t be reached/)).toBeVisible();
  await captureScreen(page, 'moderation-report-error');

  await goOffline(page);
  await captureScreen(page, 'moderation-report-offline');

  await goOnline(page);
  await holdRequests(page, 'createReport');
  await sendButton.click();
  await captureScreen(page, 'moderation-report-submitting');

  await page.goto('/moderation');
  await expect(page.getByText('For moderators only')).toBeVisible();
  await captureScreen(page, 'moderation-not-allowed');
});

test('a case about a deleted reader, with their message', async ({ openApp }) => {
  const room = await createTestRoom();
  const author = await createTestUser({ isLinked: true, handle: 'gone.reader' });
  const body = 'I know where your book club meets.';
  const { id } = await createTestMessage(room.id, { author, body, sentAt: SENT_AT });
  await createTestReport(
    { type: 'user', id: author.id },
    { reason: 'unsafe', sourceMessage: { id, roomId: room.id } },
  );
  await author.callFunction('requestDeletion', { shouldEraseMessages: false });
  const page = await openApp({ user: { uid: getReaderId('noor') }, path: '/moderation' });

  const card = await scrollToCard(page, 'Reports about gone.reader');
  await expect(card).toContainText('Account deleted');
  await captureScreen(page, 'moderation-deleted-reader');
});

test('notices to an author', async ({ openApp }) => {
  const user = await createStoredUser({ isLinked: true });
  for (const [type, targetType, violation, subjectTitle] of [
    ['content_restored', 'event', null, 'Gothic night'],
    ['content_hidden', 'user', 'other', null],
    ['content_hidden', 'review', 'spam', 'The Hitchhiker’s Guide to the Galaxy: A Trilogy'],
    ['content_hidden', 'message', 'abuse', 'Fantasy'],
    ['content_under_review', 'message', 'abuse', 'Fantasy'],
  ] as const) {
    const moderationNotice = { targetType, violation };
    await createTestNotification({ userId: user.id, type, subjectTitle, moderationNotice });
  }
  const page = await openApp({ user, path: '/notifications' });

  await expect(page.getByText(/^Reports hid/)).toBeVisible();
  await captureScreen(page, 'moderation-notices');
});
