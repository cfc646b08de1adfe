import { listEarnedStarActions, type StarAction } from '@inkgrove/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';

import { parseListEntry } from '../lib/parseListEntry';
import { awardListEntryStars } from './awardListEntryStars';

function listSnapshotActions(snapshot: DocumentSnapshot | undefined): StarAction[] {
  const entry = parseListEntry(snapshot);
  return entry === null ? [] : listEarnedStarActions(entry);
}

export const awardStarsOnListEntryWritten = onDocumentWritten(
  { document: 'listEntries/{entryId}', retry: true },
  async ({ data, params }) => {
    // Imports and page updates are most writes. They earn nothing new, so they cost no read.
    const previousActions = listSnapshotActions(data?.before);
    if (listSnapshotActions(data?.after).some((action) => !previousActions.includes(action))) {
      await awardListEntryStars(params.entryId);
    }
  },
);
