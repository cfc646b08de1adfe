import {
  hidesTarget,
  isAutoHidden,
  isBookEditAction,
  mergeModerationCases,
  type ModerationAction,
  moderationActionSchema,
  type ModerationCase,
  undoModerationActionContract,
  type User,
} from '@inkgrove/domain';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { firestore } from '../lib/admin';
import { createCallable } from '../lib/createCallable';
import { createError } from '../lib/createError';
import { getCollection, readDocument } from '../lib/documents';
import { applySuspensionLift, planSuspensionLift } from './liftSuspension';
import { calculateRecordExpiry, findAuthor, findCase, writeCase } from './moderationDocuments';
import { requireModerator, requireOtherAuthor } from './moderators';
import { notifyAuthor } from './notifyAuthor';
import { syncModeratedEvent } from './syncModeratedEvent';
import { hideTarget, restoreTarget } from './targetVisibility';

/** Gives the target the visibility of `reopenedCase`, and returns the notice that its author is due. */
async function revertVisibility(
  transaction: Transaction,
  { resolution, moderationCase }: ModerationAction,
  reopenedCase: ModerationCase,
): Promise<'content_under_review' | 'content_restored' | null> {
  if (isAutoHidden(reopenedCase)) {
    return (await hideTarget(transaction, reopenedCase)) ? 'content_under_review' : null;
  }
  const isRestored =
    hidesTarget(resolution, moderationCase.target) &&
    (await restoreTarget(transaction, moderationCase));
  return isRestored ? 'content_restored' : null;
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
  if (isBookEditAction(action)) {
    throw createError('invalid-argument', 'invalid_request', `action ${actionId} has no undo`);
  }
  const { moderationCase } = action;
  requireOtherAuthor(moderator, moderationCase);
  const author = await findAuthor(transaction, moderationCase);
  const suspensionLift = await planSuspensionLift(transaction, action);
  const reports = await transaction.get(getCollection('reports').where('actionId', '==', actionId));
  const laterCase = await findCase(transaction, moderationCase.id);
  const reopenedCase =
    laterCase === null ? moderationCase : mergeModerationCases(moderationCase, laterCase);

  const noticeType = await revertVisibility(transaction, action, reopenedCase);
  if (noticeType !== null && author !== null) {
    notifyAuthor(transaction, moderationCase, noticeType, actionId);
  }
  if (suspensionLift !== null) {
    applySuspensionLift(transaction, suspensionLift);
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

/** Reverts the action's effects and returns its reports to the queue. */
export const undoModerationAction = createCallable(
  undoModerationActionContract,
  async ({ actionId }, uid) => {
    const moderator = await requireModerator(uid);
    const action = await firestore.runTransaction((transaction) =>
      revertAction(transaction, actionId, moderator),
    );
    const { target } = action.moderationCase;
    if (target.type === 'event' && hidesTarget(action.resolution, target)) {
      await syncModeratedEvent(target.id, actionId);
    }
    return {};
  },
);
