import { listChangeSchema, listEarnedStarActions, type ListEntryWrite } from '@inkgrove/domain';
import { onDocumentCreated } from 'firebase-functions/firestore';

import { publishClubProgress, syncUserClubProgress } from '../clubs/memberProgress';
import { firestore } from '../lib/admin';
import { getCollection } from '../lib/documents';
import { parseListEntry, parseListEntryData } from '../lib/parseListEntry';
import { publishListBatch, publishListEntry } from '../social/publishListEntry';
import { awardListEntryStars } from './awardListEntryStars';
import { applyEntryBookChanges } from './syncEntryBook';

function hasNewStarAction({ before, after }: ListEntryWrite): boolean {
  const previousActions = before === null ? [] : listEarnedStarActions(before);
  const actions = after === null ? [] : listEarnedStarActions(after);
  return actions.some((action) => !previousActions.includes(action));
}

/** Each step first decides from the write alone whether it has work to do. */
async function processEntryWrite(entryId: string, write: ListEntryWrite): Promise<void> {
  await applyEntryBookChanges(write);
  if (hasNewStarAction(write)) {
    await awardListEntryStars(entryId);
  }
  await publishClubProgress(write);
  await publishListEntry(write);
}

/** Acts on the current entries. A batch holds imported or copied reading, which earns no stars. */
async function processBatch(userId: string, entryIds: string[]): Promise<void> {
  const references = entryIds.map((id) => getCollection('listEntries').doc(id));
  const snapshots = await firestore.getAll(...references);
  const entries = snapshots.flatMap((snapshot) => parseListEntry(snapshot) ?? []);
  await Promise.all(entries.map((after) => applyEntryBookChanges({ before: null, after })));
  await syncUserClubProgress(userId);
  await publishListBatch(userId, entries);
}

/** Every step is safe to repeat. The record is deleted last, so one that remains has failed. */
export const onListChangeCreated = onDocumentCreated(
  { document: 'listChanges/{changeId}', retry: true, timeoutSeconds: 540 },
  async ({ data: snapshot }) => {
    if (snapshot === undefined) {
      return;
    }
    const change = listChangeSchema.parse(snapshot.data());
    if ('entryIds' in change) {
      await processBatch(change.userId, change.entryIds);
    } else {
      await processEntryWrite(change.entryId, {
        before: parseListEntryData(change.entryId, change.before),
        after: parseListEntryData(change.entryId, change.after),
      });
    }
    await snapshot.ref.delete();
  },
);
