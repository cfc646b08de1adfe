import { getBookRoomId, getListEntryId, withdrawCustomBookContract } from '@inkgrove/domain';
import type { Query } from 'firebase-admin/firestore';

import { firestore } from '../lib/admin';
import { deleteDocuments } from '../lib/batches';
import { createCallable } from '../lib/createCallable';
import { createError } from '../lib/createError';
import { countDocuments, getCollection, getMessageCollection } from '../lib/documents';
import { parseListEntry } from '../lib/parseListEntry';
import { requireUser } from '../lib/users';
import { writeListEntry } from '../lib/writeListEntry';
import {
  getBookReference,
  getCoverReference,
  getCreatorReference,
  requireCreator,
  requireCustomBook,
} from './bookRecords';

/** `query` matches at most one document of each user, so two results are enough to tell. */
async function matchesOtherUser(query: Query, uid: string): Promise<boolean> {
  const { docs } = await query.select('userId').limit(2).get();
  return docs.some((document) => document.get('userId') !== uid);
}

async function hasMessageByOthers(roomId: string, uid: string): Promise<boolean> {
  const messages = getMessageCollection(roomId);
  const ownMessages = messages.where('authorId', '==', uid);
  return (await countDocuments(messages)) > (await countDocuments(ownMessages));
}

/** Any meetup or club counts, since other readers can see and join it. */
export async function isBookUsedByOthers(bookId: string, uid: string): Promise<boolean> {
  const roomId = getBookRoomId(bookId);
  const entries = getCollection('listEntries')
    .where('bookId', '==', bookId)
    .where('deletedAt', '==', null);
  const events = getCollection('events').where('bookId', '==', bookId).limit(1);
  const clubs = getCollection('clubs').where('bookIds', 'array-contains', bookId).limit(1);
  const uses = await Promise.all([
    matchesOtherUser(entries, uid),
    matchesOtherUser(getCollection('roomMembers').where('roomId', '==', roomId), uid),
    hasMessageByOthers(roomId, uid),
    countDocuments(events).then((eventCount) => eventCount > 0),
    countDocuments(clubs).then((clubCount) => clubCount > 0),
  ]);
  return uses.includes(true);
}

/** Deletes the record last, so that an interrupted call can be repeated. */
export async function deleteBookRecord(bookId: string): Promise<void> {
  await deleteDocuments(getCollection('books').where('mergedIntoId', '==', bookId));
  await firestore
    .batch()
    .delete(getCoverReference(bookId))
    .delete(getCreatorReference(bookId))
    .delete(getBookReference(bookId))
    .commit();
}

async function deleteBookRoom(bookId: string): Promise<void> {
  const roomId = getBookRoomId(bookId);
  await deleteDocuments(getCollection('roomMembers').where('roomId', '==', roomId));
  await deleteDocuments(getCollection('reactions').where('roomId', '==', roomId));
  await firestore.recursiveDelete(getCollection('rooms').doc(roomId));
}

/** Unpublishes a book that only its creator uses. It stays on the creator's list. */
export const withdrawCustomBook = createCallable(
  withdrawCustomBookContract,
  async ({ bookId }, uid) => {
    await requireUser(uid);
    await requireCreator(await requireCustomBook(bookId), uid);
    if (await isBookUsedByOthers(bookId, uid)) {
      throw createError('failed-precondition', 'book_in_use', `others use books/${bookId}`);
    }
    await deleteBookRoom(bookId);
    await deleteBookRecord(bookId);

    const entryReference = getCollection('listEntries').doc(getListEntryId(uid, bookId));
    await firestore.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(entryReference);
      const entry = parseListEntry(snapshot);
      if (entry !== null) {
        writeListEntry(transaction, snapshot, {
          book: { ...entry.book, source: 'imported', hasCover: false },
        });
      }
    });
    return {};
  },
);
