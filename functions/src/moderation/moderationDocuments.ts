import {
  calculateCasePriority,
  DAY_MS,
  MODERATION_RETENTION_DAYS,
  type ModerationCase,
  moderationCaseSchema,
  type ReportTarget,
  type User,
} from '@inkgrove/domain';
import { type DocumentReference, Timestamp, type Transaction } from 'firebase-admin/firestore';

import { getCollection, getMessageCollection, readDocument } from '../lib/documents';
import { findUser } from '../lib/users';

const TARGET_COLLECTIONS = {
  user: 'users',
  event: 'events',
  book: 'books',
  club: 'clubs',
  entry: 'listEntries',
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

/** Returns null when the content has no author, or their account is deleted. */
export async function findAuthor(
  transaction: Transaction,
  { content: { authorId } }: ModerationCase,
): Promise<User | null> {
  return authorId === null ? null : await findUser(authorId, transaction);
}

export function writeCase(transaction: Transaction, moderationCase: ModerationCase): void {
  transaction.set(getCaseReference(moderationCase.id), {
    ...moderationCase,
    priority: calculateCasePriority(moderationCase),
    createdAt: Timestamp.fromMillis(moderationCase.createdAt),
    expiresAt: calculateRecordExpiry(),
  });
}
