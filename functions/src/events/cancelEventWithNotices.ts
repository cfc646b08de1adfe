import { isEventOpen } from '@inkgrove/domain';

import { firestore } from '../lib/admin';
import { findEvent } from './eventDocuments';
import { finalizeEvent, setFinalStatus } from './finalizeEvent';

/** Cancels an open event and notifies its attendees and waitlist once. Safe to repeat. */
export async function cancelEventWithNotices(eventId: string): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const event = await findEvent(eventId, transaction);
    if (event !== null && isEventOpen(event, Date.now())) {
      setFinalStatus(transaction, eventId, 'cancelled');
    }
  });
  await finalizeEvent(eventId);
}
