import {
  DAY_MS,
  getModerationCaseId,
  isAutoHidden,
  MAX_REPORTS_PER_DAY,
  mergeModerationCases,
  type ModerationCase,
  type ReportForm,
  type ReportTarget,
} from '@inkgrove/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { firestore } from '../lib/admin';
import { createError } from '../lib/createError';
import { getCollection } from '../lib/documents';
import { type RateLimit, requireWithinRateLimit } from '../lib/rateLimits';
import { requireUser } from '../lib/users';
import { calculateRecordExpiry, findCase, writeCase } from './moderationDocuments';
import { readReportedContent } from './readReportedContent';
import { hideTarget } from './targetVisibility';

const REPORT_RATE_LIMIT: RateLimit = {
  name: 'createReport',
  maxCount: MAX_REPORTS_PER_DAY,
  windowMs: DAY_MS,
  reason: 'report_limit',
};

export function submitReport(
  { target, reason, note }: ReportForm & { target: ReportTarget },
  reporterId: string,
): Promise<void> {
  const caseId = getModerationCaseId(target);
  const reportReference = getCollection('reports').doc(`${caseId}_${reporterId}`);

  return firestore.runTransaction(async (transaction) => {
    await requireUser(reporterId, transaction);
    if ((await transaction.get(reportReference)).exists) {
      throw createError('already-exists', 'report_duplicate', `${reportReference.path} exists`);
    }
    const content = await readReportedContent(transaction, target, reporterId);
    if (content === null) {
      throw createError('not-found', 'report_target_not_found', `${caseId} has no visible content`);
    }
    if (content.authorId === reporterId) {
      throw createError(
        'failed-precondition',
        'report_own_content',
        `user ${reporterId} is the author of ${caseId}`,
      );
    }
    const counter = await requireWithinRateLimit(transaction, REPORT_RATE_LIMIT, reporterId);

    const openCase = await findCase(transaction, caseId);
    const newCase: ModerationCase = {
      id: caseId,
      target,
      content,
      reasonCounts: { [reason]: 1 },
      createdAt: Date.now(),
    };
    const mergedCase = openCase === null ? newCase : mergeModerationCases(openCase, newCase);
    if (isAutoHidden(mergedCase)) {
      await hideTarget(transaction, mergedCase);
    }

    counter.increment();
    writeCase(transaction, mergedCase);
    transaction.create(reportReference, {
      reporterId,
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
  });
}
