import {
  type CaseContext,
  getCaseContextContract,
  isHiddenBook,
  messageSchema,
  type ModerationCase,
  moderationCaseSchema,
  type NeighborMessage,
} from '@inkgrove/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { findCatalogBook } from '../books/findCatalogBook';
import { createCallable } from '../lib/createCallable';
import { createError } from '../lib/createError';
import { getMessageCollection, readDocument, readDocuments } from '../lib/documents';
import { parseListEntry } from '../lib/parseListEntry';
import { findUser } from '../lib/users';
import { getCaseReference, getTargetReference } from './moderationDocuments';
import { requireModerator } from './moderators';

const NEIGHBOR_COUNT = 2;

async function readTargetState({
  target,
  content,
}: ModerationCase): Promise<CaseContext['targetState']> {
  const snapshot = await getTargetReference(target).get();
  if (!snapshot.exists) {
    return target.type === 'book' && findCatalogBook(target.id) !== null ? 'visible' : 'deleted';
  }
  if (target.type === 'entry' || target.type === 'review') {
    // A removed entry keeps its text and can return, so it can still be hidden.
    const entry = parseListEntry(snapshot);
    if (entry === null) {
      return 'deleted';
    }
    const isHidden =
      target.type === 'entry'
        ? isHiddenBook(entry.book)
        : entry.review === null && content.text !== '';
    return isHidden ? 'hidden' : 'visible';
  }
  if (snapshot.get('isDeleted') === true) {
    return 'deleted';
  }
  return snapshot.get('hidden') === true ? 'hidden' : 'visible';
}

/** Returns the messages next to a reported one, nearest first. */
async function listNeighborMessages(
  { target, content }: ModerationCase,
  direction: 'asc' | 'desc',
): Promise<NeighborMessage[]> {
  if (target.type !== 'message' || content.sentAt === null) {
    return [];
  }
  const query = getMessageCollection(target.roomId)
    .orderBy('sentAt', direction)
    .startAt(Timestamp.fromMillis(content.sentAt))
    .limit(NEIGHBOR_COUNT + 1);
  return (await readDocuments(query, messageSchema))
    .filter(({ id, body }) => id !== target.id && body !== '')
    .slice(0, NEIGHBOR_COUNT)
    .map(({ id, authorHandle, body }) => ({ id, authorHandle, body }));
}

/** A callable, because a moderator can read neither user documents nor member-only rooms. */
export const getCaseContext = createCallable(getCaseContextContract, async ({ caseId }, uid) => {
  await requireModerator(uid);
  const moderationCase = await readDocument(getCaseReference(caseId), moderationCaseSchema);
  if (moderationCase === null) {
    throw createError('not-found', 'report_already_resolved', `case ${caseId} has no open report`);
  }
  const { authorId } = moderationCase.content;
  const [targetState, author, earlierMessages, laterMessages] = await Promise.all([
    readTargetState(moderationCase),
    authorId === null ? null : findUser(authorId),
    listNeighborMessages(moderationCase, 'desc'),
    listNeighborMessages(moderationCase, 'asc'),
  ]);
  return {
    targetState,
    isAuthorDeleted: authorId !== null && author === null,
    earlierMessages: earlierMessages.reverse(),
    laterMessages,
  };
});
