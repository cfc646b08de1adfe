import { findMainViolation, type ModerationCase } from '@inkgrove/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { writeNotification } from '../notifications/createNotification';

/** Records the notice with the change that it reports. The caller checks that the author exists. */
export function notifyAuthor(
  transaction: Transaction,
  moderationCase: ModerationCase,
  type: 'content_under_review' | 'content_hidden' | 'content_restored',
  sourceId: string,
): void {
  const { target, content } = moderationCase;
  if (content.authorId !== null) {
    writeNotification(transaction, {
      userId: content.authorId,
      type,
      sourceId,
      subjectId: target.id,
      subjectTitle: content.title,
      moderationNotice: { targetType: target.type, violation: findMainViolation(moderationCase) },
    });
  }
}
