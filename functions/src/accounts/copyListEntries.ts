import { getListEntryId, type ListEntry, mergeAccountEntry } from '@inkgrove/domain';

import { firestore } from '../lib/admin';
import { iteratePages } from '../lib/batches';
import { getCollection } from '../lib/documents';
import { parseListEntry } from '../lib/parseListEntry';
import { queryListEntries } from '../lib/queryListEntries';
import { requireUser } from '../lib/users';
import { writeListEntryBatch } from '../lib/writeListEntry';
import { writeReviewNotes } from '../lib/writeReviewNotes';

interface ListCopy {
  sourceId: string;
  targetId: string;
  shouldKeepPrivate: boolean;
}

/** Copies the reader's own cover photo, unless the target's entry has one. */
async function copyEntryCover(source: ListEntry, targetId: string): Promise<void> {
  const targetEntryId = getListEntryId(targetId, source.bookId);
  const [cover, targetEntry] = await firestore.getAll(
    getCollection('entryCovers').doc(source.id),
    getCollection('listEntries').doc(targetEntryId),
  );
  if (cover?.exists && parseListEntry(targetEntry)?.ownCoverId === source.ownCoverId) {
    await getCollection('entryCovers')
      .doc(targetEntryId)
      .set({ ...cover.data(), userId: targetId });
  }
}

function mergeEntries(
  sources: ListEntry[],
  { targetId, shouldKeepPrivate }: ListCopy,
): Promise<void> {
  const references = sources.map(({ bookId }) =>
    getCollection('listEntries').doc(getListEntryId(targetId, bookId)),
  );
  return firestore.runTransaction(async (transaction) => {
    await requireUser(targetId, transaction);
    const snapshots = await transaction.getAll(...references);
    const entries = sources.flatMap((source, index) => {
      const stored = parseListEntry(snapshots[index]);
      const entry = mergeAccountEntry({ source, stored, targetId, shouldKeepPrivate });
      if (stored !== null) {
        writeReviewNotes(transaction, entry ?? stored, [source, stored]);
      }
      return entry ?? [];
    });
    writeListEntryBatch(transaction, targetId, entries);
  });
}

/** Merges each entry of the source's list into the target's. Safe to repeat. */
export async function copyListEntries(listCopy: ListCopy): Promise<void> {
  for await (const documents of iteratePages(queryListEntries(listCopy.sourceId))) {
    const sources = documents.flatMap((document) => parseListEntry(document) ?? []);
    if (sources.length > 0) {
      await mergeEntries(sources, listCopy);
    }
    for (const source of sources.filter(({ ownCoverId }) => ownCoverId !== null)) {
      await copyEntryCover(source, listCopy.targetId);
    }
  }
}
