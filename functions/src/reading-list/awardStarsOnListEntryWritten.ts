import { listEarnedStarActions, listEntrySchema, type StarAction } from '@inkgrove/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { warn } from 'firebase-functions/logger';

import { awardListEntryStars } from './awardListEntryStars';

function listSnapshotActions(snapshot: DocumentSnapshot | undefined): StarAction[] {
  if (!snapshot?.exists) {
    return [];
  }
  const result = listEntrySchema.safeParse({ ...snapshot.data(), id: snapshot.id });
  if (!result.success) {
    // The event's copy never changes, so throwing would retry it for days.
    warn(`${snapshot.ref.path} fails listEntrySchema: ${result.error.message}`);
    return [];
  }
  return listEarnedStarActions(result.data);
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
