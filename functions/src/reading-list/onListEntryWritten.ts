import { listEarnedStarActions, type ListEntry } from '@inkgrove/domain';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { isDeepStrictEqual } from 'node:util';

import { parseListEntry } from '../lib/parseListEntry';
import { awardListEntryStars } from './awardListEntryStars';
import { syncEntryBook } from './syncEntryBook';

function hasNewStarAction(before: ListEntry | null, after: ListEntry): boolean {
  const previousActions = before === null ? [] : listEarnedStarActions(before);
  return listEarnedStarActions(after).some((action) => !previousActions.includes(action));
}

/** An offline add or an import can embed a custom book that a moderator has hidden since. */
function hasNewCustomBook(before: ListEntry | null, after: ListEntry): boolean {
  return after.book.source === 'custom' && !isDeepStrictEqual(before?.book, after.book);
}

/** Imports and page updates are most writes. They meet neither condition, so they cost no read. */
export const onListEntryWritten = onDocumentWritten(
  { document: 'listEntries/{entryId}', retry: true },
  async ({ data, params }) => {
    const before = parseListEntry(data?.before);
    const after = parseListEntry(data?.after);
    if (after === null) {
      return;
    }
    if (hasNewCustomBook(before, after)) {
      await syncEntryBook(params.entryId);
    }
    if (hasNewStarAction(before, after)) {
      await awardListEntryStars(params.entryId);
    }
  },
);
