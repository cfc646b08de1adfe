import {
  calculateCasePriority,
  DAY_MS,
  MODERATION_RETENTION_DAYS,
  type ModerationCase,
  moderationCaseSchema,
  type ReportTarget,
} from '@inkgrove/domain';
import { type DocumentReference, Timestamp, type Transaction } from 'firebase-admin/firestore';

import { getCollection, getMessageCollection, readDocument } from '../lib/documents';

const TARGET_COLLECTIONS = {
  user: 'users',
  event: 'events',
  book: 'books',
  review: 'listEntries',
} as const;

export function getTargetReference(target: ReportTarget): DocumentReference {
  const collection =
    target.type === 'message'
      ? getMessageCollection(target.roomId)
      : getCollection(TARGET_COLLECTIONS[target.type]);
  return collection.doc(target.id);
}

/** The value of `expiresAt`, by which a TTL policy deletes every moderation record. */
export function calculateRecordExpiry(): Timestamp {
  return Timestamp.fromMillis(Date.now() + MODERATION_RETENTION_DAYS * DAY_MS);
}

export function getCaseReference(caseId: string): DocumentReference {
  return getCollection('moderationCases').doc(caseId);
}

export function findCase(transaction: Transaction, caseId: string): Promise<ModerationCase | null> {
  return readDocument(getCaseReference(caseId), moderationCaseSchema, transaction);
}

export function writeCase(transaction: Transaction, moderationCase: ModerationCase): void {
  transaction.set(getCaseReference(moderationCase.id), {
    ...moderationCase,
    priority: calculateCasePriority(moderationCase),
    createdAt: Timestamp.fromMillis(moderationCase.createdAt),
    expiresAt: calculateRecordExpiry(),
  });
}
