import {
  type AttachedMessage,
  type Book,
  clubSchema,
  type CreateReportRequest,
  DELETED_READER_HANDLE,
  eventSchema,
  getFollowId,
  getRoomMemberId,
  isHiddenBook,
  isPublicRoomId,
  type ListEntry,
  messageSchema,
  type ReportedContent,
  type ReportTarget,
  userSchema,
} from '@inkgrove/domain';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import { findCreatorId, findCustomBook } from '../books/bookRecords';
import { findCatalogBook } from '../books/findCatalogBook';
import { readAttendeeDetails } from '../events/eventWrites';
import { isClubMember } from '../clubs/clubDocuments';
import { getCollection, parseSnapshot } from '../lib/documents';
import { parseListEntry } from '../lib/parseListEntry';
import { findUser } from '../lib/users';
import { findRoom } from '../rooms/roomDocuments';
import { getTargetReference } from './moderationDocuments';

const CATALOG_HANDLE = 'Inkgrove';

type TargetContent = Pick<ReportedContent, 'authorId' | 'text'> &
  Partial<Pick<ReportedContent, 'title' | 'sentAt' | 'authorHandle'>>;
type ContentReader = (
  snapshot: DocumentSnapshot,
  reporterId: string,
) => Promise<TargetContent | null> | TargetContent | null;

function joinLines(lines: (string | null | undefined)[]): string {
  return lines.filter(Boolean).join('\n');
}

function formatBook({ title, author, series }: Book): string {
  return joinLines([title, author, series?.name]);
}

async function isRoomReadable(roomId: string, userId: string): Promise<boolean> {
  const memberReference = getCollection('roomMembers').doc(getRoomMemberId(roomId, userId));
  return isPublicRoomId(roomId) || (await memberReference.get()).exists;
}

async function readMessage(
  snapshot: DocumentSnapshot,
  reporterId: string,
): Promise<(TargetContent & { title: string | null; sentAt: number }) | null> {
  const { roomId, authorId, body, sentAt } = parseSnapshot(snapshot, messageSchema);
  if (body === '' || !(await isRoomReadable(roomId, reporterId))) {
    return null;
  }
  return { authorId, title: (await findRoom(roomId))?.name ?? null, text: body, sentAt };
}

/** Applies `listVisibility` but not blocks, so that blocking a user cannot prevent their report. */
async function findSharedEntry(
  snapshot: DocumentSnapshot,
  reporterId: string,
): Promise<ListEntry | null> {
  const entry = parseListEntry(snapshot);
  if (entry?.deletedAt !== null || entry.isPrivate) {
    return null;
  }
  const owner = await findUser(entry.userId);
  if (owner === null || owner.isAnonymous || owner.listVisibility === 'private') {
    return null;
  }
  const followReference = getCollection('follows').doc(getFollowId(reporterId, owner.id));
  return owner.listVisibility === 'public' || (await followReference.get()).exists ? entry : null;
}

/** Each returns null for content that the reporter cannot read. */
const CONTENT_READERS: Record<ReportTarget['type'], ContentReader> = {
  message: readMessage,
  user: (snapshot) => ({ authorId: snapshot.id, text: parseSnapshot(snapshot, userSchema).handle }),
  event: async (snapshot) => {
    const event = parseSnapshot(snapshot, eventSchema);
    const { hostId, title, description, venueName, venueArea, hidden } = event;
    const { onlineUrl, directions } = await readAttendeeDetails(snapshot.id);
    const text = joinLines([venueName, venueArea, onlineUrl, directions, description]);
    return hidden ? null : { authorId: hostId, title, text };
  },
  book: async ({ id }) => {
    const book = await findCustomBook(id);
    return book === null || book.hidden
      ? null
      : { authorId: await findCreatorId(book), title: book.title, text: formatBook(book) };
  },
  // The texts that the owner wrote. A moderator sees none of the club's messages or members.
  club: async (snapshot, reporterId) => {
    const { id, ownerId, name, milestones } = parseSnapshot(snapshot, clubSchema);
    const text = joinLines([name, ...milestones.flatMap((step) => [step.name, step.question])]);
    return (await isClubMember(id, reporterId)) ? { authorId: ownerId, title: name, text } : null;
  },
  entry: async (snapshot, reporterId) => {
    const entry = await findSharedEntry(snapshot, reporterId);
    return entry === null || isHiddenBook(entry.book)
      ? null
      : { authorId: entry.userId, title: entry.book.title, text: formatBook(entry.book) };
  },
  review: async (snapshot, reporterId) => {
    const entry = await findSharedEntry(snapshot, reporterId);
    return entry === null || (entry.review === null && entry.rating === null)
      ? null
      : { authorId: entry.userId, title: entry.book.title, text: entry.review ?? '' };
  },
};

async function readTargetContent(
  transaction: Transaction,
  target: ReportTarget,
  reporterId: string,
): Promise<TargetContent | null> {
  const snapshot = await transaction.get(getTargetReference(target));
  if (snapshot.exists) {
    return CONTENT_READERS[target.type](snapshot, reporterId);
  }
  const book = target.type === 'book' ? findCatalogBook(target.id) : null;
  return (
    book && {
      authorId: null,
      authorHandle: CATALOG_HANDLE,
      title: book.title,
      text: formatBook(book),
    }
  );
}

/** A message that was deleted meanwhile, or that another user wrote, is left out of the report. */
async function readAttachedMessage(
  { target, sourceMessage }: CreateReportRequest,
  reporterId: string,
): Promise<AttachedMessage | null> {
  if (target.type !== 'user' || sourceMessage === null) {
    return null;
  }
  const snapshot = await getTargetReference({ type: 'message', ...sourceMessage }).get();
  const message = snapshot.exists ? await readMessage(snapshot, reporterId) : null;
  return message?.authorId === target.id
    ? { roomName: message.title, text: message.text, sentAt: message.sentAt }
    : null;
}

/** Returns null when the reporter can read nothing of the target. */
export async function readReportedContent(
  transaction: Transaction,
  request: CreateReportRequest,
  reporterId: string,
): Promise<ReportedContent | null> {
  const content = await readTargetContent(transaction, request.target, reporterId);
  if (content === null) {
    return null;
  }
  const author = content.authorId === null ? null : await findUser(content.authorId, transaction);
  return {
    title: null,
    sentAt: null,
    authorHandle: author?.handle ?? DELETED_READER_HANDLE,
    ...content,
    authorId: author?.id ?? null,
    authorLevel: author?.level ?? null,
    attachedMessage: await readAttachedMessage(request, reporterId),
  };
}
