import {
  hidesTarget,
  isAutoHidden,
  isSuspended,
  mergeModerationCases,
  type ModerationAction,
  moderationActionSchema,
  undoModerationActionContract,
  type User,
} from '@inkgrove/domain';
import { FieldValue, Timestamp, type Transaction } from 'firebase-admin/firestore';

import { firestore } from '../lib/admin';
import { createCallable } from '../lib/createCallable';
import { createError } from '../lib/createError';
import { getCollection, readDocument, readDocuments } from '../lib/documents';
import { findUser } from '../lib/users';
import { createNotification } from '../notifications/createNotification';
import { calculateRecordExpiry, findCase, writeCase } from './moderationDocuments';
import { requireModerator, requireOtherAuthor } from './moderators';
import { notifyEventAttendees } from './notifyEventAttendees';
import { hideTarget, restoreTarget } from './targetVisibility';

interface Suspension {
  userId: string;
  suspendedUntil: Timestamp | null;
}

/** Returns the suspension that the user's other actions leave, or null when `action` suspended nobody. */
async function readRemainingSuspension(
  transaction: Transaction,
  action: ModerationAction,
): Promise<Suspension | null> {
  const userId = action.resolution === 'suspend' ? action.moderationCase.content.authorId : null;
  if (userId === null || (await findUser(userId, transaction)) === null) {
    return null;
  }
  const query = getCollection('moderationActions').where('suspendedUserId', '==', userId);
  const endTimes = (await readDocuments(query, moderationActionSchema, transaction))
    .filter(({ id, undoneAt }) => id !== action.id && undoneAt === null)
    .flatMap(({ suspendedUntil }) => suspendedUntil ?? []);
  return {
    userId,
    suspendedUntil: endTimes.length === 0 ? null : Timestamp.fromMillis(Math.max(...endTimes)),
  };
}

async function revertAction(
  transaction: Transaction,
  actionId: string,
  moderator: User,
): Promise<ModerationAction> {
  const actionReference = getCollection('moderationActions').doc(actionId);
  const action = await readDocument(actionReference, moderationActionSchema, transaction);
  if (action?.undoneAt !== null) {
    throw createError(
      'not-found',
      'report_already_resolved',
      `action ${actionId} is missing or undone`,
    );
  }
  const { moderationCase, resolution } = action;
  requireOtherAuthor(moderator, moderationCase);
  const suspension = await readRemainingSuspension(transaction, action);
  const reports = await transaction.get(getCollection('reports').where('actionId', '==', actionId));
  const laterCase = await findCase(transaction, moderationCase.id);
  const reopenedCase =
    laterCase === null ? moderationCase : mergeModerationCases(moderationCase, laterCase);

  if (isAutoHidden(reopenedCase)) {
    await hideTarget(transaction, reopenedCase);
  } else if (hidesTarget(resolution, moderationCase.target)) {
    await restoreTarget(transaction, moderationCase);
  }
  if (suspension !== null) {
    transaction.update(getCollection('users').doc(suspension.userId), {
      suspendedUntil: suspension.suspendedUntil,
    });
  }

  const expiresAt = calculateRecordExpiry();
  reports.forEach(({ ref }) =>
    transaction.update(ref, { status: 'open', actionId: null, expiresAt }),
  );
  writeCase(transaction, reopenedCase);
  transaction.update(actionReference, {
    undoneAt: FieldValue.serverTimestamp(),
    undoneById: moderator.id,
    undoneByHandle: moderator.handle,
  });
  return action;
}

/** Sends nothing for a suspension that had already ended, or while another one is in force. */
async function notifyRestoredUser({
  id,
  moderationCase,
  suspendedUntil,
}: ModerationAction): Promise<void> {
  const { authorId } = moderationCase.content;
  const now = Date.now();
  if (authorId === null || !isSuspended({ suspendedUntil }, now)) {
    return;
  }
  const user = await findUser(authorId);
  if (user !== null && !isSuspended(user, now)) {
    await createNotification({
      userId: authorId,
      type: 'account_restored',
      subjectId: authorId,
      sourceId: id,
    });
  }
}

/** Reverts the action's effects and returns its reports to the queue. */
export const undoModerationAction = createCallable(
  undoModerationActionContract,
  async ({ actionId }, uid) => {
    const moderator = await requireModerator(uid);
    const action = await firestore.runTransaction((transaction) =>
      revertAction(transaction, actionId, moderator),
    );
    await notifyRestoredUser(action);
    const { target } = action.moderationCase;
    if (target.type === 'event' && hidesTarget(action.resolution, target)) {
      await notifyEventAttendees(target.id, 'event_restored', actionId);
    }
    return {};
  },
);
