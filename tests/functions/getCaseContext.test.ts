import {
  type CaseContext,
  getEventRoomId,
  getModerationCaseId,
  type ReportTarget,
} from '@inkgrove/domain';

import { getTargetReference } from '../../functions/src/moderation/moderationDocuments';
import { adminFirestore } from '../support/admin';
import { createTestUser, type TestUser } from '../support/createTestUser';
import { createTestEvent } from '../support/events';
import { buildReportRequest, createUniqueId } from '../support/factories';
import {
  createMessageTarget,
  createTestReport,
  reportAndResolve,
  resolveCase,
  undoAction,
} from '../support/moderation';
import { addRoomMember, createTestMessages } from '../support/rooms';
import { createStoredUser } from '../support/users';

let moderator: TestUser;

beforeAll(async () => {
  moderator = await createTestUser({ isLinked: true, role: 'moderator' });
});

function getCaseContext(target: ReportTarget) {
  return moderator.callFunction<CaseContext>('getCaseContext', {
    caseId: getModerationCaseId(target),
  });
}

test('a moderator gets two messages on each side, also in a member-only room', async () => {
  const roomId = getEventRoomId(createUniqueId('event'));
  const reporter = await createTestUser();
  await addRoomMember(roomId, reporter.id);
  const messages = await createTestMessages(roomId, 7, { author: await createStoredUser() });
  const target = { type: 'message', id: messages[3]?.id ?? '', roomId } as const;
  await reporter.callFunction('createReport', buildReportRequest(target));

  const context = await getCaseContext(target);
  await resolveCase(moderator, target, 'dismiss');

  expect(context).toMatchObject({
    targetState: 'visible',
    earlierMessages: [{ body: 'Message 2' }, { body: 'Message 3' }],
    laterMessages: [{ body: 'Message 5' }, { body: 'Message 6' }],
  });
});

test('a reopened case says that a later decision has hidden its target', async () => {
  const target = { type: 'event', id: (await createTestEvent()).id } as const;
  const dismissal = await reportAndResolve(moderator, target, 'dismiss');
  await reportAndResolve(moderator, target, 'hide');
  await undoAction(moderator, dismissal);

  expect(await getCaseContext(target)).toMatchObject({ targetState: 'hidden' });
});

test('a case says that its message and its author were deleted since the report', async () => {
  const author = await createStoredUser();
  const target = await createMessageTarget(author);
  await createTestReport(target);
  await getTargetReference(target).update({ isDeleted: true, body: '' });
  await adminFirestore.doc(`users/${author.id}`).delete();

  expect(await getCaseContext(target)).toMatchObject({
    targetState: 'deleted',
    isAuthorDeleted: true,
  });
});
