import {
  createReportContract,
  type CreateReportRequest,
  DAY_MS,
  getModerationCaseId,
  isAutoHidden,
  isCorrectionReason,
  isSuspended,
  MAX_REPORTS_PER_DAY,
  mergeModerationCases,
  type ModerationCase,
  type ReportedContent,
  reportSchema,
  type ReportTarget,
} from '@inkgrove/domain';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { parseClientNetwork } from '../accounts/clientNetwork';
import { signInCodeKey } from '../accounts/parameters';
import { firestore } from '../lib/admin';
import { createCallable } from '../lib/createCallable';
import { createError } from '../lib/createError';
import { getCollection, readDocuments } from '../lib/documents';
import { parseListEntry } from '../lib/parseListEntry';
import { type RateLimit, requireWithinRateLimit } from '../lib/rateLimits';
import { requireUser } from '../lib/users';
import { isCopyOfRecord } from './entryBooks';
import {
  calculateRecordExpiry,
  findCase,
  getTargetReference,
  writeCase,
} from './moderationDocuments';
import { notifyAuthor } from './notifyAuthor';
import { readReportedContent } from './readReportedContent';
import { findUncountedSource } from './reportSources';
import { hideTarget } from './targetVisibility';

const REPORT_RATE_LIMIT: RateLimit = {
  name: 'createReport',
  maxCount: MAX_REPORTS_PER_DAY,
  windowMs: DAY_MS,
  reason: 'report_limit',
};

/** An entry that only repeats a published book's name is reported as that book, to its creator. */
async function resolveTarget(target: ReportTarget): Promise<ReportTarget> {
  const entry =
    target.type === 'entry' ? parseListEntry(await getTargetReference(target).get()) : null;
  return entry !== null && (await isCopyOfRecord(entry.book))
    ? { type: 'book', id: entry.bookId }
    : target;
}

/** Throws when the reporter has an open report in the case. A user counts once for a target. */
async function requireNoOpenReport(
  transaction: Transaction,
  caseId: string,
  reporterId: string,
): Promise<{ hasReportedBefore: boolean }> {
  const ownQuery = getCollection('reports')
    .where('caseId', '==', caseId)
    .where('reporterId', '==', reporterId);
  const ownReports = await readDocuments(ownQuery, reportSchema, transaction);
  if (ownReports.some(({ status }) => status === 'open')) {
    const message = `user ${reporterId} has an open report in case ${caseId}`;
    throw createError('already-exists', 'report_duplicate', message);
  }
  return { hasReportedBefore: ownReports.length > 0 };
}

async function requireReportableContent(
  transaction: Transaction,
  request: CreateReportRequest,
  reporterId: string,
): Promise<ReportedContent> {
  const { type, id } = request.target;
  const content = await readReportedContent(transaction, request, reporterId);
  if (content === null) {
    throw createError('not-found', 'report_target_not_found', `${type} ${id} is not visible`);
  }
  if (content.authorId === reporterId && !isCorrectionReason(request.reason)) {
    const message = `user ${reporterId} is the author of ${type} ${id}`;
    throw createError('failed-precondition', 'report_own_content', message);
  }
  return content;
}

async function addReport(
  transaction: Transaction,
  request: CreateReportRequest,
  reporterId: string,
  network: string | null,
): Promise<void> {
  const { target, reason, note, installationId } = request;
  const caseId = getModerationCaseId(target);
  const reporter = await requireUser(reporterId, transaction);
  const { hasReportedBefore } = await requireNoOpenReport(transaction, caseId, reporterId);
  const sourceHashes =
    hasReportedBefore || isSuspended(reporter, Date.now())
      ? null
      : await findUncountedSource(transaction, caseId, { reporterId, installationId, network });
  const content = await requireReportableContent(transaction, request, reporterId);
  const counter = await requireWithinRateLimit(transaction, REPORT_RATE_LIMIT, reporterId);

  const openCase = await findCase(transaction, caseId);
  const newCase: ModerationCase = {
    id: caseId,
    target,
    content,
    reasonCounts: { [reason]: 1 },
    uncountedReportCount: sourceHashes === null ? 1 : 0,
    createdAt: Date.now(),
  };
  const mergedCase = openCase === null ? newCase : mergeModerationCases(openCase, newCase);
  const reportReference = getCollection('reports').doc();
  if (isAutoHidden(mergedCase)) {
    await hideTarget(transaction, mergedCase);
    notifyAuthor(transaction, mergedCase, 'content_under_review', reportReference.id);
  }

  counter.increment();
  writeCase(transaction, mergedCase);
  transaction.create(reportReference, {
    reporterId,
    ...sourceHashes,
    targetType: target.type,
    targetId: target.id,
    caseId,
    reason,
    note,
    content,
    status: 'open',
    actionId: null,
    createdAt: FieldValue.serverTimestamp(),
    expiresAt: calculateRecordExpiry(),
  });
}

export async function submitReport(
  request: CreateReportRequest,
  reporterId: string,
  network: string | null = null,
): Promise<void> {
  const target = await resolveTarget(request.target);
  await firestore.runTransaction((transaction) =>
    addReport(transaction, { ...request, target }, reporterId, network),
  );
}

export const createReport = createCallable(
  createReportContract,
  async (request, uid, httpRequest) => {
    await submitReport(request, uid, parseClientNetwork(httpRequest.get('x-forwarded-for')));
    return {};
  },
  { secrets: [signInCodeKey] },
);
