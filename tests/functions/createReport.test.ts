import { randomUUID } from 'node:crypto';

import { DAY_MS, getEventRoomId, type ReportTarget } from '@inkgrove/domain';
import { doc, updateDoc } from 'firebase/firestore';

import { getCatalogBook } from '../../dev/seed/catalogBooks';
import { adminFirestore, writeDocument } from '../support/admin';
import { CLIENT_TOMBSTONE_FIELDS } from '../support/clientWrites';
import { createTestUser, type TestUser } from '../support/createTestUser';
import { createTestEvent } from '../support/events';
import { buildCustomBookRequest, buildReportRequest } from '../support/factories';
import { createTestListEntry } from '../support/listEntries';
import {
  createMessageTarget,
  createTestReport,
  listReports,
  readCase,
  readTarget,
  resolveCase,
} from '../support/moderation';
import { createTestMessage, createTestRoom, writeCustomBook } from '../support/rooms';
import { createTestFollow } from '../support/social';
import { createStoredUser } from '../support/users';

let reporter: TestUser;
let moderator: TestUser;

beforeAll(async () => {
  reporter = await createTestUser({ isLinked: true });
  moderator = await createTestUser({ isLinked: true, role: 'moderator' });
});

function sendReport(target: ReportTarget, fields = {}, user = reporter) {
  return user.callFunction('createReport', buildReportRequest(target, fields));
}

test('a report keeps its copy of a message that the author deletes', async () => {
  const author = await createTestUser();
  const target = await createMessageTarget(author);
  await sendReport(target, { reason: 'abuse', note: ' Third time today ' });

  await updateDoc(
    doc(author.firestore, 'rooms', target.roomId, 'messages', target.id),
    CLIENT_TOMBSTONE_FIELDS,
  );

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
    attachedMessage: null,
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

test('after a dismissal, the same user can report the same person again', async () => {
  const target = { type: 'user', id: (await createStoredUser()).id } as const;
  await sendReport(target);
  await resolveCase(moderator, target, 'dismiss');

  await sendReport(target, { reason: 'unsafe' });

  expect((await readCase(target))?.reasonCounts).toEqual({ unsafe: 1 });
});

describe('a report about a user, made from a message', () => {
  test('holds the message and its room', async () => {
    const [room, author] = await Promise.all([createTestRoom(), createStoredUser()]);
    const { id, sentAt } = await createTestMessage(room.id, { author, body: 'Which school?' });
    const target = { type: 'user', id: author.id } as const;

    await createTestReport(target, { sourceMessage: { id, roomId: room.id } });

    expect(await readCase(target)).toMatchObject({
      content: { attachedMessage: { roomName: room.name, text: 'Which school?', sentAt } },
    });
  });

  test('leaves out a message that someone else wrote', async () => {
    const target = { type: 'user', id: (await createStoredUser()).id } as const;

    await createTestReport(target, { sourceMessage: await createMessageTarget() });

    expect(await readCase(target)).toMatchObject({ content: { attachedMessage: null } });
  });
});

test('a message in a member-only room is not reportable from outside', async () => {
  const { id, roomId } = await createTestMessage(getEventRoomId(randomUUID()));

  await expect(sendReport({ type: 'message', id, roomId })).rejects.toMatchObject({
    details: { reason: 'report_target_not_found' },
  });
});

test('a private entry is not reportable', async () => {
  const owner = await createStoredUser({ isLinked: true, listVisibility: 'public' });
  const { id } = await createTestListEntry(owner, { isPrivate: true });

  await expect(sendReport({ type: 'entry', id })).rejects.toMatchObject({
    details: { reason: 'report_target_not_found' },
  });
});

test("a report about an entry of a published book accuses the book, not the list's owner", async () => {
  const owner = await createStoredUser({ isLinked: true, listVisibility: 'public' });
  const book = await writeCustomBook();
  const { id } = await createTestListEntry(owner, { book });

  await sendReport({ type: 'entry', id });

  expect(await listReports({ type: 'book', id: book.id })).toHaveLength(1);
  expect(await listReports({ type: 'entry', id })).toEqual([]);
});

describe('a correction', () => {
  test('can be asked for a catalog book', async () => {
    const target = { type: 'book', id: getCatalogBook('Persuasion').id } as const;

    await sendReport(target, { reason: 'duplicate' });

    expect(await readCase(target)).toMatchObject({
      content: { authorId: null, title: 'Persuasion' },
    });
  });

  test("can be asked by the book's creator", async () => {
    const request = buildCustomBookRequest();
    await reporter.callFunction('createCustomBook', request);

    const reportPromise = sendReport(
      { type: 'book', id: request.bookId },
      { reason: 'wrong_detail' },
    );

    await expect(reportPromise).resolves.toEqual({});
  });

  test('cannot be asked for a message', async () => {
    await expect(
      sendReport(await createMessageTarget(), { reason: 'duplicate' }),
    ).rejects.toMatchObject({ details: { reason: 'invalid_request' } });
  });
});

test('a second open report by one user about one target is rejected', async () => {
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
