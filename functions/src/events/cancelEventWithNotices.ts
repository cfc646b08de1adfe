import { isEventOpen } from '@inkgrove/domain';

import { firestore } from '../lib/admin';
import { findEvent, readParticipants } from './eventDocuments';
import { writeNotices } from './eventNotices';
import { getSeriesReference } from './eventSeries';
import { finalizeEvent, setFinalStatus } from './finalizeEvent';

/**
 * Cancels an open event and notifies its attendees and waitlist once. Its series ends too, unless
 * `isThisDateOnly`. Safe to repeat.
 */
export async function cancelEventWithNotices(
  eventId: string,
  isThisDateOnly = false,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const event = await findEvent(eventId, transaction);
    if (event === null || !isEventOpen(event, Date.now())) {
      return;
    }
    const attendances = await readParticipants(transaction, 'attendances', eventId);
    const waitlist = await readParticipants(transaction, 'waitlistEntries', eventId);

    setFinalStatus(transaction, eventId, 'cancelled');
    writeNotices(transaction, event, 'event_cancelled', [
      ...attendances.map(({ userId }) => ({ userId, isMailPending: true })),
      ...waitlist,
    ]);
    if (event.series !== null && !isThisDateOnly) {
      transaction.delete(getSeriesReference(event.series.id));
    }
  });
  await finalizeEvent(eventId, Date.now());
}
