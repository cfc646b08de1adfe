import {
  DAY_MS,
  hidesTarget,
  isAutoHidden,
  type ModerationCase,
  type Resolution,
  resolveReportContract,
  SUSPENSION_DAYS,
  type User,
} from '@inkgrove/domain';
import { FieldValue, Timestamp, type Transaction } from 'firebase-admin/firestore';

import { firestore } from '../lib/admin';
import { createCallable } from '../lib/createCallable';
import { createError } from '../lib/createError';
import { getCollection } from '../lib/documents';
import { writeNotification } from '../notifications/createNotification';
import {
  calculateRecordExpiry,
  findAuthor,
  findCase,
  getCaseReference,
} from './moderationDocuments';
import { requireModerator, requireOtherAuthor } from './moderators';
import { notifyAuthor } from './notifyAuthor';
import { syncModeratedEvent } from './syncModeratedEvent';
import { hideTarget, restoreTarget } from './targetVisibility';

interface Decision {
  actionId: string;
  moderator: User;
  caseId: string;
  resolution: Resolution;
}

/** Hides or restores the target, and returns the notice that its author is due. */
async function applyVisibility(
  transaction: Transaction,
  moderationCase: ModerationCase,
  resolution: Resolution,
): Promise<'content_hidden' | 'content_restored' | null> {
  if (hidesTarget(resolution, moderationCase.target)) {
    return (await hideTarget(transaction, moderationCase)) ? 'content_hidden' : null;
  }
  const isRestored =
    isAutoHidden(moderationCase) && (await restoreTarget(transaction, moderationCase));
  return isRestored ? 'content_restored' : null;
}

function suspendUser(transaction: Transaction, userId: string, actionId: string): Timestamp {
  const suspendedUntil = Timestamp.fromMillis(Date.now() + SUSPENSION_DAYS * DAY_MS);
  transaction.update(getCollection('users').doc(userId), { suspendedUntil });
  writeNotification(transaction, {
    userId,
    type: 'account_suspended',
    subjectId: userId,
    sourceId: actionId,
  });
  return suspendedUntil;
}

/** Returns the resolved case. */
async function applyDecision(
  transaction: Transaction,
  { actionId, moderator, caseId, resolution }: Decision,
): Promise<ModerationCase> {
  const moderationCase = await findCase(transaction, caseId);
  if (moderationCase === null) {
    throw createError('not-found', 'report_already_resolved', `case ${caseId} has no open report`);
  }
  requireOtherAuthor(moderator, moderationCase);
  const author = await findAuthor(transaction, moderationCase);
  if (resolution === 'suspend' && author === null) {
    throw createError('not-found', 'user_not_found', `case ${caseId} has no author to suspend`);
  }
  const openReports = await transaction.get(
    getCollection('reports').where('caseId', '==', caseId).where('status', '==', 'open'),
  );

  const noticeType = await applyVisibility(transaction, moderationCase, resolution);
  if (noticeType !== null && author !== null) {
    notifyAuthor(transaction, moderationCase, noticeType, actionId);
  }
  const suspendedUser = resolution === 'suspend' ? author : null;
  const suspendedUntil = suspendedUser && suspendUser(transaction, suspendedUser.id, actionId);

  const status = resolution === 'dismiss' ? 'dismissed' : 'actioned';
  const expiresAt = calculateRecordExpiry();
  openReports.forEach(({ ref }) => transaction.update(ref, { status, actionId, expiresAt }));
  transaction.delete(getCaseReference(caseId));
  transaction.create(getCollection('moderationActions').doc(actionId), {
    resolution,
    moderationCase,
    moderatorId: moderator.id,
    moderatorHandle: moderator.handle,
    suspendedUserId: suspendedUser?.id ?? null,
    suspendedUntil,
    createdAt: FieldValue.serverTimestamp(),
    undoneAt: null,
    undoneByHandle: null,
    expiresAt,
  });
  return moderationCase;
}

export const resolveReport = createCallable(
  resolveReportContract,
  async ({ caseId, resolution }, uid) => {
    const moderator = await requireModerator(uid);
    const actionId = getCollection('moderationActions').doc().id;
    const { target } = await firestore.runTransaction((transaction) =>
      applyDecision(transaction, { actionId, moderator, caseId, resolution }),
    );
    if (target.type === 'event' && hidesTarget(resolution, target)) {
      await syncModeratedEvent(target.id, actionId);
    }
    return {};
  },
);
