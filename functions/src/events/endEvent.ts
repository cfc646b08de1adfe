import { endEventContract, getEventPhase } from '@inkgrove/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { firestore } from '../lib/admin';
import { createCallable } from '../lib/createCallable';
import { createError } from '../lib/createError';
import { requireUser } from '../lib/users';
import {
  getEventReference,
  readParticipants,
  requireEvent,
  requireHost,
  requireNotCancelled,
} from './eventDocuments';
import { finalizeEvent, setFinalStatus } from './finalizeEvent';
import { writeParticipantEndTimes } from './participants';

export const endEvent = createCallable(endEventContract, async ({ eventId }, uid) => {
  await requireUser(uid);
  await firestore.runTransaction(async (transaction) => {
    const event = await requireEvent(eventId, transaction);
    requireHost(event, uid);
    requireNotCancelled(event);
    const endsAt = Date.now();
    const phase = getEventPhase(event, endsAt);
    if (phase === 'upcoming') {
      const message = `event ${eventId} has not started`;
      throw createError('failed-precondition', 'event_not_started', message);
    }
    if (phase === 'started') {
      const attendances = await readParticipants(transaction, 'attendances', eventId);
      transaction.update(getEventReference(eventId), { endsAt: Timestamp.fromMillis(endsAt) });
      // `finalizeEvent` deletes the waitlist.
      writeParticipantEndTimes(transaction, { ...event, endsAt }, attendances, []);
      setFinalStatus(transaction, eventId, 'ended');
    }
  });
  await finalizeEvent(eventId, Date.now());
  return {};
});
