import {
  type Book,
  getBookRoomId,
  getListEntryId,
  getReactionId,
  getReviewLikeId,
  getRoomMemberId,
  getStarEventId,
} from '@inkgrove/domain';

import { syncClubBooks } from '../clubs/clubBooks';
import { syncEventBook } from '../events/syncEventBook';
import { moveDocuments, updateDocuments } from '../lib/batches';
import { getCollection, getMessageCollection } from '../lib/documents';
import { syncBookRoom, syncPrivateRoomBooks } from '../rooms/syncBookRoom';
import { copyDuplicateMarks } from '../reading-list/copyBookMarks';
import { forEachBookCopy } from './bookRecords';
import { moveEntry } from './moveEntry';
import { moveJournalEntries } from './moveJournalEntries';

async function moveRoomContent(sourceId: string, roomId: string): Promise<void> {
  // First, so that the moved memberships do not earn the stars for joining again.
  await moveDocuments(
    getCollection('starEvents').where('targetId', '==', sourceId),
    (starEvent) =>
      getCollection('starEvents').doc(getStarEventId(starEvent.get('userId'), 'join_room', roomId)),
    { targetId: roomId },
  );
  // Before the messages, because only a member can post a new one.
  await moveDocuments(
    getCollection('roomMembers').where('roomId', '==', sourceId),
    (member) => getCollection('roomMembers').doc(getRoomMemberId(roomId, member.get('userId'))),
    { roomId },
  );
  await moveDocuments(
    getMessageCollection(sourceId),
    (message) => getMessageCollection(roomId).doc(message.id),
    { roomId, movedFromRoomId: sourceId },
  );
  await moveDocuments(
    getCollection('reactions').where('roomId', '==', sourceId),
    (reaction) =>
      getCollection('reactions').doc(
        getReactionId(roomId, reaction.get('messageId'), reaction.get('userId')),
      ),
    { roomId },
  );
  await updateDocuments(getCollection('moderationCases').where('target.roomId', '==', sourceId), {
    'target.roomId': roomId,
  });
  await updateDocuments(getCollection('notifications').where('subjectId', '==', sourceId), {
    subjectId: roomId,
  });
}

async function moveLikesAndWarnings(duplicateId: string, bookId: string): Promise<void> {
  await moveDocuments(
    getCollection('reviewLikes').where('bookId', '==', duplicateId),
    (like) =>
      getCollection('reviewLikes').doc(
        getReviewLikeId(bookId, like.get('authorId'), like.get('userId')),
      ),
    { bookId },
  );
  await moveDocuments(
    getCollection('contentWarnings').where('bookId', '==', duplicateId),
    (warnings) =>
      getCollection('contentWarnings').doc(getListEntryId(warnings.get('userId'), bookId)),
    { bookId },
  );
}

/** Moves the room, meetups and list entries of a duplicate to `book`. Safe to repeat. */
export async function moveBookUses(duplicateId: string, book: Book): Promise<void> {
  const sourceRoomId = getBookRoomId(duplicateId);
  await getCollection('rooms').doc(sourceRoomId).delete();
  await moveRoomContent(sourceRoomId, getBookRoomId(book.id));
  await syncBookRoom(book.id);
  await syncPrivateRoomBooks(duplicateId, book);
  await forEachBookCopy('events', duplicateId, syncEventBook);
  await forEachBookCopy('listEntries', duplicateId, (entryId) => moveEntry(entryId, book));
  // After the entries, from which the members' progress in the surviving book is read.
  await syncClubBooks(duplicateId, book);
  await moveLikesAndWarnings(duplicateId, book.id);
  await moveJournalEntries(duplicateId, book.id);
  await copyDuplicateMarks(duplicateId, book.id);
}
