import { listEarnedStarActions, type ListEntryWrite } from '@inkgrove/domain';
import { onDocumentWritten } from 'firebase-functions/firestore';

import { publishClubProgress } from '../clubs/memberProgress';
import { parseListEntry } from '../lib/parseListEntry';
import { publishListEntry } from '../social/publishListEntry';
import { awardListEntryStars } from './awardListEntryStars';
import { applyEntryBookChanges } from './syncEntryBook';

function hasNewStarAction({ before, after }: ListEntryWrite): boolean {
  const previousActions = before === null ? [] : listEarnedStarActions(before);
  const actions = after === null ? [] : listEarnedStarActions(after);
  return actions.some((action) => !previousActions.includes(action));
}

/** Each step is safe to repeat, and first decides from the write alone whether it has work to do. */
export const onListEntryWritten = onDocumentWritten(
  { document: 'listEntries/{entryId}', retry: true, timeoutSeconds: 540 },
  async ({ data, params }) => {
    const write = { before: parseListEntry(data?.before), after: parseListEntry(data?.after) };
    await applyEntryBookChanges(write);
    if (hasNewStarAction(write)) {
      await awardListEntryStars(params.entryId);
    }
    await publishClubProgress(write);
    await publishListEntry(write);
  },
);
