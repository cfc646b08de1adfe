import { type Event, eventSchema, isEventOpen } from '@inkgrove/domain';
import type { Query } from 'firebase-admin/firestore';

import { iteratePages } from '../lib/batches';
import { getCollection, parseSnapshot } from '../lib/documents';
import { cancelEventWithNotices } from './cancelEventWithNotices';
import { deleteEventRoom, syncEventRoom } from './eventRoom';
import { deleteAttendeeDetails } from './eventWrites';
import { releaseSeat } from './releaseSeat';

async function forEachEvent(query: Query, apply: (event: Event) => Promise<void>): Promise<void> {
  for await (const documents of iteratePages(query)) {
    for (const document of documents) {
      await apply(parseSnapshot(document, eventSchema));
    }
  }
}

function queryClubEvents(clubId: string): Query {
  return getCollection('events').where('clubId', '==', clubId);
}

/**
 * Call this after deleting the user's membership. It cancels the club's events that they host, frees
 * their seats, and removes them from the events' rooms. Safe to repeat.
 */
export async function releaseClubSeats(clubId: string, userId: string): Promise<void> {
  await forEachEvent(queryClubEvents(clubId).where('status', '==', 'scheduled'), async (event) => {
    if (event.hostId === userId) {
      await cancelEventWithNotices(event.id);
    } else if (isEventOpen(event, Date.now())) {
      await releaseSeat(event.id, userId);
    }
    await syncEventRoom(event.id);
  });
  // A finished event has `roomExpiresAt` for as long as it has a room.
  await forEachEvent(queryClubEvents(clubId).orderBy('roomExpiresAt'), ({ id }) =>
    syncEventRoom(id),
  );
}

/** Cancels a closed club's open events, and deletes their rooms and details. Safe to repeat. */
export function cancelClubEvents(clubId: string): Promise<void> {
  return forEachEvent(queryClubEvents(clubId), async ({ id }) => {
    await cancelEventWithNotices(id);
    await deleteEventRoom(id);
    await deleteAttendeeDetails(id);
  });
}
