import { listEarnedStarActions } from '@inkgrove/domain';

import { getCollection } from '../lib/documents';
import { parseListEntry } from '../lib/parseListEntry';
import { awardStars } from '../stars/awardStars';

/** Awards what the entry's current state has earned. Safe to repeat. */
export async function awardListEntryStars(entryId: string): Promise<void> {
  const entry = parseListEntry(await getCollection('listEntries').doc(entryId).get());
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
