import { type Query, Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { firestore } from '../lib/admin';
import { iteratePages } from '../lib/batches';
import { getCollection } from '../lib/documents';
import { findEvent } from './eventDocuments';
import { deleteEventRoom, queryEventsWithExpiredRoom } from './eventRoom';
import { finalizeEvent, queryPendingFinalizations, setFinalStatus } from './finalizeEvent';

function markEventEnded(eventId: string, now: number): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    // The event may have been cancelled, rescheduled or ended since the query ran.
    const event = await findEvent(eventId, transaction);
    if (event?.status === 'scheduled' && event.endsAt <= now) {
      setFinalStatus(transaction, eventId, 'ended');
    }
  });
}

/** A failure is logged and left for the next run, so that one event cannot block the others. */
async function processEvents(
  query: Query,
  processEvent: (eventId: string) => Promise<void>,
): Promise<void> {
  for await (const documents of iteratePages(query)) {
    await Promise.all(
      documents.map(({ id }) =>
        processEvent(id).catch((error: unknown) => {
          logger.error(`endDueEvents failed for event ${id}`, error);
        }),
      ),
    );
  }
}

/** Ends the events whose `endsAt` has passed, and deletes expired rooms. Safe to repeat and to run concurrently. */
export async function endDueEvents(now: number): Promise<void> {
  const dueEvents = getCollection('events')
    .where('status', '==', 'scheduled')
    .where('endsAt', '<=', Timestamp.fromMillis(now));
  await processEvents(dueEvents, (eventId) => markEventEnded(eventId, now));
  await processEvents(queryPendingFinalizations(), (eventId) => finalizeEvent(eventId, now));
  await processEvents(queryEventsWithExpiredRoom(now), deleteEventRoom);
}
