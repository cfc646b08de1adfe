import {
  customBookSchema,
  DELETED_READER_HANDLE,
  eventOnlineUrlSchema,
  eventSchema,
  listEntrySchema,
  messageSchema,
  type ReportedContent,
  type ReportTarget,
  userSchema,
} from '@inkgrove/domain';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import { getCollection, parseSnapshot, readDocument } from '../lib/documents';
import { findUser } from '../lib/users';
import { findRoom } from '../rooms/roomDocuments';
import { isListSharedWith } from './isListSharedWith';
import { getTargetReference } from './moderationDocuments';

type TargetContent = Pick<ReportedContent, 'authorId' | 'text'> &
  Partial<Pick<ReportedContent, 'title' | 'sentAt'>>;
type ContentReader = (
  snapshot: DocumentSnapshot,
  reporterId: string,
) => Promise<TargetContent | null> | TargetContent | null;

async function readOnlineUrl(eventId: string): Promise<string> {
  const reference = getCollection('eventOnlineUrls').doc(eventId);
  return (await readDocument(reference, eventOnlineUrlSchema))?.url ?? '';
}

/** Each returns null for content that the reporter cannot read. */
const CONTENT_READERS: Record<ReportTarget['type'], ContentReader> = {
  message: async (snapshot) => {
    const { roomId, authorId, body, sentAt } = parseSnapshot(snapshot, messageSchema);
    const room = await findRoom(roomId);
    return body === '' ? null : { authorId, title: room?.name ?? null, text: body, sentAt };
  },
  user: (snapshot) => ({ authorId: snapshot.id, text: parseSnapshot(snapshot, userSchema).handle }),
  event: async (snapshot) => {
    const { hostId, title, description, venueName, hidden } = parseSnapshot(snapshot, eventSchema);
    const location = venueName ?? (await readOnlineUrl(snapshot.id));
    return hidden ? null : { authorId: hostId, title, text: `${location}\n${description}`.trim() };
  },
  book: (snapshot) => {
    const { createdBy, title, author, hidden } = parseSnapshot(snapshot, customBookSchema);
    return hidden ? null : { authorId: createdBy, title, text: `${title}\n${author}` };
  },
  review: async (snapshot, reporterId) => {
    const { userId, book, rating, review, deletedAt } = parseSnapshot(snapshot, listEntrySchema);
    const isPublished = deletedAt === null && (review !== null || rating !== null);
    return isPublished && (await isListSharedWith(userId, reporterId))
      ? { authorId: userId, title: book.title, text: review ?? '' }
      : null;
  },
};

export async function readReportedContent(
  transaction: Transaction,
  target: ReportTarget,
  reporterId: string,
): Promise<ReportedContent | null> {
  const snapshot = await transaction.get(getTargetReference(target));
  const content = snapshot.exists ? await CONTENT_READERS[target.type](snapshot, reporterId) : null;
  if (content === null) {
    return null;
  }
  const author = content.authorId === null ? null : await findUser(content.authorId, transaction);
  return {
    title: null,
    sentAt: null,
    ...content,
    authorId: author?.id ?? null,
    authorHandle: author?.handle ?? DELETED_READER_HANDLE,
    authorLevel: author?.level ?? null,
  };
}
