import {
  type CreateReportRequest,
  getBookRoomId,
  getModerationCaseId,
  moderationActionSchema,
  type ReportTarget,
  type Resolution,
  type User,
} from '@inkgrove/domain';

import { readDocuments } from '../../functions/src/lib/documents';
import { getTargetReference } from '../../functions/src/moderation/moderationDocuments';
import { submitReport } from '../../functions/src/moderation/submitReport';
import { adminFirestore, readFields } from './admin';
import { testCleanup } from './cleanup';
import type { TestUser } from './createTestUser';
import { buildReportRequest, createUniqueId } from './factories';
import { createTestMessage } from './rooms';
import { createStoredUser } from './users';

/** Stores a message outside any room, so that its trigger writes nothing. */
export async function createMessageTarget(author?: User) {
  const { id, roomId } = await createTestMessage(getBookRoomId(createUniqueId('book')), {
    author: author ?? (await createStoredUser()),
    body: 'Free e-books',
  });
  return { type: 'message', id, roomId } as const;
}

/** Reports `target` as a new user. The case leaves the shared queue when the test ends. */
export async function createTestReport(
  target: ReportTarget,
  form: Partial<CreateReportRequest> = {},
) {
  await submitReport(buildReportRequest(target, form), (await createStoredUser()).id);
  testCleanup.addTask(() => adminFirestore.doc(getCasePath(target)).delete());
}

export async function createTestReports(target: ReportTarget, reportCount: number) {
  for (let index = 0; index < reportCount; index++) {
    await createTestReport(target);
  }
}

function getCasePath(target: ReportTarget) {
  return `moderationCases/${getModerationCaseId(target)}`;
}

export function readTarget(target: ReportTarget) {
  return readFields(getTargetReference(target).path);
}

export function readCase(target: ReportTarget) {
  return readFields(getCasePath(target));
}

export async function listReports(target: ReportTarget) {
  const query = adminFirestore
    .collection('reports')
    .where('caseId', '==', getModerationCaseId(target));
  return (await query.get()).docs.map((document) => document.data());
}

/** Resolves the open case about `target`, and returns the logged action. */
export async function resolveCase(
  moderator: TestUser,
  target: ReportTarget,
  resolution: Resolution,
) {
  const caseId = getModerationCaseId(target);
  await moderator.callFunction('resolveReport', { caseId, resolution });
  const query = adminFirestore
    .collection('moderationActions')
    .where('moderationCase.id', '==', caseId);
  const [action] = await readDocuments(query.orderBy('createdAt', 'desc'), moderationActionSchema);
  if (action === undefined) {
    throw new Error(`resolveReport logged no action for case ${caseId}`);
  }
  return action;
}

export async function reportAndResolve(
  moderator: TestUser,
  target: ReportTarget,
  resolution: Resolution,
) {
  await createTestReport(target);
  return resolveCase(moderator, target, resolution);
}

export function undoAction(moderator: TestUser, action: { id: string }) {
  return moderator.callFunction('undoModerationAction', { actionId: action.id });
}
