import { waitlistEntrySchema } from '@inkgrove/domain';
import { type Query, Timestamp } from 'firebase-admin/firestore';

import { iteratePages } from '../lib/batches';
import { getCollection, parseSnapshot } from '../lib/documents';
import { releaseSeat } from './releaseSeat';

async function releaseMatchingSeats(
  userId: string,
  narrowQuery: (query: Query) => Query,
): Promise<void> {
  // Waitlist entries go first, so that one promoted meanwhile is found among the attendances.
  for (const collectionId of ['waitlistEntries', 'attendances'] as const) {
    const query = narrowQuery(getCollection(collectionId).where('userId', '==', userId));
    for await (const documents of iteratePages(query)) {
      for (const document of documents) {
        await releaseSeat(parseSnapshot(document, waitlistEntrySchema).eventId, userId);
      }
    }
  }
}

/** Releases every attendance and waitlist entry of the user, past ones included. Safe to repeat. */
export function releaseAllSeats(userId: string): Promise<void> {
  return releaseMatchingSeats(userId, (query) => query);
}

/** Releases the user's seats and waitlist entries in the host's unfinished events. Safe to repeat. */
export function releaseSeatsWithHost(userId: string, hostId: string): Promise<void> {
  return releaseMatchingSeats(userId, (query) =>
    query.where('hostId', '==', hostId).where('eventEndsAt', '>', Timestamp.now()),
  );
}
