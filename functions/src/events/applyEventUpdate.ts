import { randomUUID } from 'node:crypto';

import {
  type EventInput,
  eventOnlineUrlSchema,
  listNotifiableChanges,
  toEditableEventFields,
  toEventInput,
  waitlistEntrySchema,
} from '@inkgrove/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { firestore } from '../lib/admin';
import { getCollection, parseSnapshot, readDocument } from '../lib/documents';
import {
  getEventReference,
  queryParticipants,
  requireEvent,
  requireHost,
  requireOpen,
} from './eventDocuments';
import { createEventFields, requireEligibleHost, writeOnlineUrl } from './eventWrites';
import { notifyParticipants } from './participants';
import { applyPromotions, notifyPromotedUsers, planPromotions } from './waitlist';

/** Stores the host's edit, fills added seats from the waitlist, and notifies the attendees. */
export async function applyEventUpdate(
  eventId: string,
  input: EventInput,
  uid: string,
): Promise<void> {
  const result = await firestore.runTransaction(async (transaction) => {
    const storedEvent = await requireEvent(eventId, transaction);
    requireHost(storedEvent, uid);
    requireOpen(storedEvent);
    const host = await requireEligibleHost(uid, transaction);
    const fields = await createEventFields(input, host, storedEvent);

    const event = { ...storedEvent, ...toEditableEventFields(input) };
    const urlReference = getCollection('eventOnlineUrls').doc(eventId);
    const storedUrl = await readDocument(urlReference, eventOnlineUrlSchema, transaction);
    const attendances = await transaction.get(queryParticipants('attendances', eventId));
    const waitlist = await transaction.get(queryParticipants('waitlistEntries', eventId));
    const plan = await planPromotions(transaction, event);

    if (event.endsAt !== storedEvent.endsAt) {
      for (const { ref } of [...attendances.docs, ...waitlist.docs]) {
        transaction.update(ref, { eventEndsAt: Timestamp.fromMillis(event.endsAt) });
      }
    }
    applyPromotions(transaction, event, plan);
    transaction.update(getEventReference(eventId), fields);
    writeOnlineUrl(transaction, eventId, input);

    return {
      event,
      attendees: attendances.docs.map((document) => parseSnapshot(document, waitlistEntrySchema)),
      promotedEntries: plan.promotedEntries,
      changedFields: listNotifiableChanges(
        toEventInput(storedEvent, storedUrl?.url ?? null),
        input,
      ),
    };
  });

  const { event, attendees, promotedEntries, changedFields } = result;
  if (changedFields.length > 0) {
    await notifyParticipants(event, attendees, {
      type: 'event_updated',
      sourceId: randomUUID(),
      changedFields,
    });
  }
  await notifyPromotedUsers(event, promotedEntries);
}
