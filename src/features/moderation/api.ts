import {
  bookCoverSchema,
  type CaseContext,
  createReportContract,
  type CreateReportRequest,
  getCaseContextContract,
  type ModerationAction,
  moderationActionSchema,
  type ModerationCase,
  moderationCaseSchema,
  type Report,
  reportSchema,
  type Resolution,
  resolveReportContract,
  undoModerationActionContract,
} from '@inkgrove/domain';
import { getCountFromServer, limit, orderBy, query, where } from 'firebase/firestore';

import { callFunction } from '@/lib/firebase/callFunction';
import {
  fetchDocument,
  fetchDocuments,
  fetchPage,
  type Page,
  type PageCursor,
} from '@/lib/firebase/fetchDocuments';
import { getCollection, getDocumentReference } from '@/lib/firebase/references';
import type { Session } from '@/lib/session/Session';

const PAGE_SIZE = 10;
const MAX_REPORTS_PER_CASE = 10;

export interface CaseDetails extends CaseContext {
  reports: Report[];
  coverJpegBase64: string | null;
}

export async function createReport(
  { firebase }: Session,
  request: CreateReportRequest,
): Promise<void> {
  await callFunction(firebase, createReportContract, request);
}

export async function resolveReport(
  { firebase }: Session,
  caseId: string,
  resolution: Resolution,
): Promise<void> {
  await callFunction(firebase, resolveReportContract, { caseId, resolution });
}

export async function undoModerationAction({ firebase }: Session, actionId: string): Promise<void> {
  await callFunction(firebase, undoModerationActionContract, { actionId });
}

/** An ID token issued before the role was granted lacks the claim that the rules require. */
async function refreshRoleClaim({ firebase: { auth } }: Session): Promise<void> {
  await auth.authStateReady();
  const tokenResult = await auth.currentUser?.getIdTokenResult();
  if (tokenResult?.claims.role !== 'moderator') {
    await auth.currentUser?.getIdToken(true);
  }
}

export async function fetchCasePage(
  session: Session,
  cursor: PageCursor,
): Promise<Page<ModerationCase>> {
  await refreshRoleClaim(session);
  const cases = query(
    getCollection(session.firebase, 'moderationCases'),
    orderBy('priority', 'desc'),
    orderBy('createdAt'),
  );
  return fetchPage(cases, moderationCaseSchema, PAGE_SIZE, cursor);
}

export async function countCases(session: Session): Promise<number> {
  await refreshRoleClaim(session);
  return (await getCountFromServer(getCollection(session.firebase, 'moderationCases'))).data()
    .count;
}

export function fetchActionPage(
  { firebase }: Session,
  cursor: PageCursor,
): Promise<Page<ModerationAction>> {
  const actions = query(getCollection(firebase, 'moderationActions'), orderBy('createdAt', 'desc'));
  return fetchPage(actions, moderationActionSchema, PAGE_SIZE, cursor);
}

async function fetchOpenReports(
  { firebase, uid }: Session,
  { id, content }: ModerationCase,
): Promise<Report[]> {
  if (content.authorId === uid) {
    return [];
  }
  const reportsQuery = query(
    getCollection(firebase, 'reports'),
    where('caseId', '==', id),
    where('status', '==', 'open'),
    where('content.authorId', '==', content.authorId),
    limit(MAX_REPORTS_PER_CASE),
  );
  return fetchDocuments(reportsQuery, reportSchema);
}

export async function fetchCaseDetails(
  session: Session,
  moderationCase: ModerationCase,
): Promise<CaseDetails> {
  const { type, id } = moderationCase.target;
  const [context, reports, cover] = await Promise.all([
    callFunction(session.firebase, getCaseContextContract, { caseId: moderationCase.id }),
    fetchOpenReports(session, moderationCase),
    type === 'book'
      ? fetchDocument(getDocumentReference(session.firebase, 'bookCovers', id), bookCoverSchema)
      : null,
  ]);
  return { ...context, reports, coverJpegBase64: cover?.jpegBase64 ?? null };
}
