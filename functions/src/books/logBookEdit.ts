import {
  type Book,
  type BookEditAction,
  getModerationCaseId,
  type ModerationCase,
  type User,
} from '@inkgrove/domain';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { getCollection } from '../lib/documents';
import { calculateRecordExpiry } from '../moderation/moderationDocuments';

interface BookEditRecord {
  resolution: BookEditAction;
  moderator: User;
  before: Book;
  after: Book;
}

function formatDetails({ title, author, year, series, hasCover }: Book): string {
  const seriesText = series && `${series.name} ${series.number ?? ''}`.trim();
  return [`${title} by ${author}`, year, seriesText, hasCover && 'with a cover']
    .filter(Boolean)
    .join(' · ');
}

/** Adds a merge or a correction to the moderation history, with the details that it replaced. */
export function logBookEdit(
  transaction: Transaction,
  { resolution, moderator, before, after }: BookEditRecord,
): void {
  const target = { type: 'book', id: before.id } as const;
  const moderationCase: ModerationCase = {
    id: getModerationCaseId(target),
    target,
    content: {
      authorId: null,
      authorHandle: 'Added by a reader',
      authorLevel: null,
      title: before.title,
      text: `Was: ${formatDetails(before)}\nNow: ${formatDetails(after)}`,
      sentAt: null,
      attachedMessage: null,
    },
    reasonCounts: {},
    uncountedReportCount: 0,
    createdAt: Date.now(),
  };
  transaction.create(getCollection('moderationActions').doc(), {
    resolution,
    moderationCase,
    moderatorId: moderator.id,
    moderatorHandle: moderator.handle,
    suspendedUserId: null,
    suspendedUntil: null,
    createdAt: FieldValue.serverTimestamp(),
    undoneAt: null,
    undoneByHandle: null,
    expiresAt: calculateRecordExpiry(),
  });
}
