import { DAY_MS, type ReportTarget } from '@inkgrove/domain';
import { doc, getDoc, updateDoc } from 'firebase/firestore';

import { adminFirestore, writeDocument } from '../support/admin';
import { createTestUser, type TestUser } from '../support/createTestUser';
import { createTestEvent } from '../support/events';
import { createTestListEntry } from '../support/listEntries';
import {
  createMessageTarget,
  createTestReport,
  createTestReports,
  listReports,
  readCase,
  readTarget,
} from '../support/moderation';
import { createTestFollow } from '../support/social';
import { createStoredUser } from '../support/users';

let reporter: TestUser;

beforeAll(async () => {
  reporter = await createTestUser({ isLinked: true });
});

function sendReport(target: ReportTarget, fields = {}, user = reporter) {
  return user.callFunction('createReport', { target, reason: 'spam', note: '', ...fields });
}

test('a report keeps its copy of a message that the author deletes', async () => {
  const author = await createTestUser();
  const target = await createMessageTarget(author);
  await sendReport(target, { reason: 'abuse', note: ' Third time today ' });

  await updateDoc(doc(author.firestore, 'rooms', target.roomId, 'messages', target.id), {
    body: '',
    isDeleted: true,
  });

  expect(await listReports(target)).toMatchObject([
    {
      reporterId: reporter.uid,
      targetType: 'message',
      targetId: target.id,
      reason: 'abuse',
      note: 'Third time today',
      status: 'open',
      content: { authorId: author.uid, authorHandle: author.handle, text: 'Free e-books' },
    },
  ]);
});

test('a report keeps its copy of an event, with the link, after an edit', async () => {
  const { id } = await createTestEvent({ mode: 'online', description: 'Send me a photo' });
  await sendReport({ type: 'event', id });

  await adminFirestore.doc(`events/${id}`).update({ description: 'All welcome' });

  expect(await listReports({ type: 'event', id })).toMatchObject([
    {
      content: {
        title: 'Monsters and makers',
        text: 'https://meet.example.com/readers\nSend me a photo',
      },
    },
  ]);
});

test('a case about a user holds no e-mail address or location', async () => {
  const { id, handle } = await createStoredUser({
    isLinked: true,
    locationEnabled: true,
    approxLat: 41.01,
    approxLng: 28.98,
  });

  await sendReport({ type: 'user', id });

  expect((await readCase({ type: 'user', id }))?.content).toEqual({
    authorId: id,
    authorHandle: handle,
    authorLevel: 1,
    title: null,
    text: handle,
    sentAt: null,
  });
});

test('a review on a followers-only list is reportable only by a follower', async () => {
  const owner = await createStoredUser({ isLinked: true, listVisibility: 'followers' });
  const { id } = await createTestListEntry(owner, { review: 'Buy followers' });

  await expect(sendReport({ type: 'review', id })).rejects.toMatchObject({
    details: { reason: 'report_target_not_found' },
  });
  await createTestFollow(reporter, owner);
  await sendReport({ type: 'review', id });

  expect(await listReports({ type: 'review', id })).toMatchObject([
    { content: { text: 'Buy followers' } },
  ]);
});

test('two reports form one case and leave the message visible', async () => {
  const target = await createMessageTarget();
  await createTestReport(target);

  await sendReport(target, { reason: 'unsafe' });

  expect(await readCase(target)).toMatchObject({
    reasonCounts: { spam: 1, unsafe: 1 },
    priority: 2,
  });
  expect(await readTarget(target)).toMatchObject({ hidden: false, body: 'Free e-books' });
});

test('the third report removes the text from the document that clients read', async () => {
  const target = await createMessageTarget();
  await createTestReports(target, 2);

  await sendReport(target);

  const snapshot = await getDoc(
    doc(reporter.firestore, 'rooms', target.roomId, 'messages', target.id),
  );
  expect(snapshot.data()).toMatchObject({ hidden: true, body: '' });
});

test('a second report by one user about one target is rejected', async () => {
  const target = await createMessageTarget();
  await sendReport(target);

  await expect(sendReport(target, { reason: 'abuse' })).rejects.toMatchObject({
    details: { reason: 'report_duplicate' },
  });
});

test.each([
  ['themselves', () => ({ type: 'user', id: reporter.uid }) as const],
  ['their own message', () => createMessageTarget(reporter)],
])('a user cannot report %s', async (_description, createTarget) => {
  await expect(sendReport(await createTarget())).rejects.toMatchObject({
    details: { reason: 'report_own_content' },
  });
});

test.each([
  ['a missing target', {}, 'report_target_not_found'],
  ['an unknown reason', { reason: 'boring' }, 'invalid_request'],
  ['a note of 501 characters', { note: 'a'.repeat(501) }, 'invalid_request'],
  ['a message without roomId', { target: { type: 'message', id: 'message1' } }, 'invalid_request'],
])('createReport rejects %s', async (_description, fields, reason) => {
  await expect(sendReport({ type: 'book', id: 'missing' }, fields)).rejects.toMatchObject({
    details: { reason },
  });
});

test('the 30th report of a day is accepted and the 31st rejected', async () => {
  const user = await createTestUser();
  await writeDocument(`rateLimits/createReport_${user.uid}`, {
    subjectId: user.uid,
    count: 29,
    expiresAt: Date.now() + DAY_MS,
  });

  await sendReport(await createMessageTarget(), {}, user);

  await expect(sendReport(await createMessageTarget(), {}, user)).rejects.toMatchObject({
    details: { reason: 'report_limit' },
  });
});
