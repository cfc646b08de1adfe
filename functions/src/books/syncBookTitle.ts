import { type Book, getBookRoomId, getStarEventId, type StarAction } from '@inkgrove/domain';

import { firestore } from '../lib/admin';
import { iteratePages, updateDocuments } from '../lib/batches';
import { getCollection, getMessageCollection } from '../lib/documents';
import { parseListEntry } from '../lib/parseListEntry';

const ENTRY_STAR_ACTIONS: StarAction[] = ['add_book', 'finish_book'];

/** Skips the ids of stars that were never awarded. */
async function updateStarTitles(starEventIds: string[], targetTitle: string): Promise<void> {
  const references = starEventIds.map((id) => getCollection('starEvents').doc(id));
  const batch = firestore.batch();
  for (const starEvent of await firestore.getAll(...references)) {
    if (starEvent.exists && starEvent.get('targetTitle') !== targetTitle) {
      batch.update(starEvent.ref, { targetTitle });
    }
  }
  await batch.commit();
}

/** Copies the title of the entry's book to its owner's star history. */
export async function syncEntryStarTitles(entryId: string): Promise<void> {
  const entry = parseListEntry(await getCollection('listEntries').doc(entryId).get());
  if (entry !== null) {
    await updateStarTitles(
      ENTRY_STAR_ACTIONS.map((action) => getStarEventId(entry.userId, action, entry.bookId)),
      entry.book.title,
    );
  }
}

/** Copies the book's title to the star histories and notifications that name its room. */
export async function syncRoomTitle({ id, title }: Book): Promise<void> {
  const roomId = getBookRoomId(id);
  await updateDocuments(getCollection('starEvents').where('targetId', '==', roomId), {
    targetTitle: title,
  });
  await updateDocuments(getCollection('notifications').where('subjectId', '==', roomId), {
    subjectTitle: title,
  });
  for await (const messages of iteratePages(getMessageCollection(roomId).select('authorId'))) {
    const starEventIds = messages.map((message) =>
      getStarEventId(message.get('authorId'), 'send_message', message.id),
    );
    await updateStarTitles(starEventIds, title);
  }
}
