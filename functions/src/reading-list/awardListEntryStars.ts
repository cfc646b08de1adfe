import { listEarnedStarActions, listEntrySchema } from '@inkgrove/domain';

import { getCollection, readDocument } from '../lib/documents';
import { awardStars } from '../stars/awardStars';

/** Awards what the entry's current state has earned. Safe to repeat. */
export async function awardListEntryStars(entryId: string): Promise<void> {
  const entry = await readDocument(getCollection('listEntries').doc(entryId), listEntrySchema);
  if (entry === null) {
    return;
  }
  for (const action of listEarnedStarActions(entry)) {
    await awardStars({
      userId: entry.userId,
      action,
      targetId: entry.bookId,
      targetTitle: entry.book.title,
    });
  }
}
