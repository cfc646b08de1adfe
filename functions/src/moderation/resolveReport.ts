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
import { findUser } from '../lib/users';
import { createNotification } from '../notifications/createNotification';
import { calculateRecordExpiry, findCase, getCaseReference } from './moderationDocuments';
import { requireModerator, requireOtherAuthor } from './moderators';
import { notifyEventAttendees } from './notifyEventAttendees';
import { hideTarget, restoreTarget } from './targetVisibility';

interface Decision {
  actionId: string;
  moderator: User;
  caseId: string;
  resolution: Resolution;
}

async function requireAuthor(transaction: Transaction, authorId: string | null): Promise<User> {
  const author = authorId === null ? null : await findUser(authorId, transaction);
  if (author === null) {
    throw createError(
      'not-found',
      'user_not_found',
      'the author of the reported content is deleted',
    );
  }
  return author;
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
  const suspendedUser =
    resolution === 'suspend'
      ? await requireAuthor(transaction, moderationCase.content.authorId)
      : null;
  const openReports = await transaction.get(
    getCollection('reports').where('caseId', '==', caseId).where('status', '==', 'open'),
  );

  if (hidesTarget(resolution, moderationCase.target)) {
    await hideTarget(transaction, moderationCase);
  } else if (isAutoHidden(moderationCase)) {
    await restoreTarget(transaction, moderationCase);
  }
  const suspendedUntil =
    suspendedUser && Timestamp.fromMillis(Date.now() + SUSPENSION_DAYS * DAY_MS);
  if (suspendedUser !== null) {
    transaction.update(getCollection('users').doc(suspendedUser.id), { suspendedUntil });
  }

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
    const { target, content } = await firestore.runTransaction((transaction) =>
      applyDecision(transaction, { actionId, moderator, caseId, resolution }),
    );

    if (resolution === 'suspend' && content.authorId !== null) {
      const userId = content.authorId;
      await createNotification({
        userId,
        type: 'account_suspended',
        subjectId: userId,
        sourceId: actionId,
      });
    }
    if (target.type === 'event' && hidesTarget(resolution, target)) {
      await notifyEventAttendees(target.id, 'event_hidden', actionId);
    }
    return {};
  },
);
