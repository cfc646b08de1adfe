import {
  bookCoverSchema,
  createReportContract,
  type Message,
  messageSchema,
  type ModerationAction,
  moderationActionSchema,
  type ModerationCase,
  moderationCaseSchema,
  type Report,
  type ReportForm,
  reportSchema,
  type ReportTarget,
  type Resolution,
  resolveReportContract,
  undoModerationActionContract,
} from '@inkgrove/domain';
import {
  collection,
  getCountFromServer,
  limit,
  orderBy,
  query,
  startAt,
  Timestamp,
  where,
} from 'firebase/firestore';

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
const NEIGHBOR_COUNT = 2;

interface CaseDetails {
  reports: Report[];
  earlierMessages: Message[];
  laterMessages: Message[];
  coverJpegBase64: string | null;
}

export async function createReport(
  { firebase }: Session,
  target: ReportTarget,
  form: ReportForm,
): Promise<void> {
  await callFunction(firebase, createReportContract, { target, ...form });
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

/** Returns the messages next to a reported one, nearest first. */
async function fetchNeighborMessages(
  { firebase }: Session,
  { target, content }: ModerationCase,
  direction: 'asc' | 'desc',
): Promise<Message[]> {
  if (target.type !== 'message' || content.sentAt === null) {
    return [];
  }
  const messagesQuery = query(
    collection(getDocumentReference(firebase, 'rooms', target.roomId), 'messages'),
    orderBy('sentAt', direction),
    startAt(Timestamp.fromMillis(content.sentAt)),
    limit(NEIGHBOR_COUNT + 1),
  );
  const messages = await fetchDocuments(messagesQuery, messageSchema);
  return messages
    .filter(({ id, body }) => id !== target.id && body !== '')
    .slice(0, NEIGHBOR_COUNT);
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
  const [reports, earlierMessages, laterMessages, cover] = await Promise.all([
    fetchOpenReports(session, moderationCase),
    fetchNeighborMessages(session, moderationCase, 'desc'),
    fetchNeighborMessages(session, moderationCase, 'asc'),
    type === 'book'
      ? fetchDocument(getDocumentReference(session.firebase, 'bookCovers', id), bookCoverSchema)
      : null,
  ]);
  return {
    reports,
    earlierMessages: earlierMessages.reverse(),
    laterMessages,
    coverJpegBase64: cover?.jpegBase64 ?? null,
  };
}
