import {
  customBookSchema,
  DELETED_READER_HANDLE,
  eventSchema,
  listEntrySchema,
  messageSchema,
  type ReportedContent,
  type ReportTarget,
  roomSchema,
  userSchema,
} from '@inkgrove/domain';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import { getCollection, parseSnapshot, readDocument } from '../lib/documents';
import { findUser } from '../lib/users';
import { getTargetReference } from './moderationDocuments';

type TargetContent = Pick<ReportedContent, 'authorId' | 'text'> &
  Partial<Pick<ReportedContent, 'title' | 'sentAt'>>;
type ContentReader = (
  snapshot: DocumentSnapshot,
) => Promise<TargetContent | null> | TargetContent | null;

/** Each returns null for content that readers no longer see. */
const CONTENT_READERS: Record<ReportTarget['type'], ContentReader> = {
  message: async (snapshot) => {
    const { roomId, authorId, body, sentAt } = parseSnapshot(snapshot, messageSchema);
    const room = await readDocument(getCollection('rooms').doc(roomId), roomSchema);
    return body === '' ? null : { authorId, title: room?.name ?? null, text: body, sentAt };
  },
  user: (snapshot) => ({ authorId: snapshot.id, text: parseSnapshot(snapshot, userSchema).handle }),
  event: (snapshot) => {
    const { hostId, title, description, venueName, hidden } = parseSnapshot(snapshot, eventSchema);
    return hidden
      ? null
      : { authorId: hostId, title, text: `${venueName ?? 'Online'}\n${description}`.trim() };
  },
  book: (snapshot) => {
    const { createdBy, title, author, hidden } = parseSnapshot(snapshot, customBookSchema);
    return hidden ? null : { authorId: createdBy, title, text: `${title}\n${author}` };
  },
  review: (snapshot) => {
    const { userId, book, rating, review, deletedAt } = parseSnapshot(snapshot, listEntrySchema);
    const isPublished = deletedAt === null && (review !== null || rating !== null);
    return isPublished ? { authorId: userId, title: book.title, text: review ?? '' } : null;
  },
};

export async function readReportedContent(
  transaction: Transaction,
  target: ReportTarget,
): Promise<ReportedContent | null> {
  const snapshot = await transaction.get(getTargetReference(target));
  const content = snapshot.exists ? await CONTENT_READERS[target.type](snapshot) : null;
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
  };
}
