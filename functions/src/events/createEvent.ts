import { createEventContract, DAY_MS, MAX_EVENTS_PER_DAY } from '@inkgrove/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { firestore } from '../lib/admin';
import { createCallable } from '../lib/createCallable';
import { type RateLimit, requireWithinRateLimit } from '../lib/rateLimits';
import { applyEventUpdate } from './applyEventUpdate';
import { getEventReference } from './eventDocuments';
import { createEventFields, requireEligibleHost, writeOnlineUrl } from './eventWrites';

const NEW_EVENT_RATE_LIMIT: RateLimit = {
  name: 'createEvent',
  maxCount: MAX_EVENTS_PER_DAY,
  windowMs: DAY_MS,
  reason: 'event_limit',
};

export const createEvent = createCallable(createEventContract, async ({ eventId, input }, uid) => {
  const reference = getEventReference(eventId);
  const isCreated = await firestore.runTransaction(async (transaction) => {
    const host = await requireEligibleHost(uid, transaction);
    if ((await transaction.get(reference)).exists) {
      return false;
    }
    const fields = await createEventFields(input, host, null);
    const counter = await requireWithinRateLimit(transaction, NEW_EVENT_RATE_LIMIT, uid);

    counter.increment();
    transaction.create(reference, {
      ...fields,
      attendeeCount: 0,
      waitlistCount: 0,
      status: 'scheduled',
      hidden: false,
      createdAt: FieldValue.serverTimestamp(),
    });
    writeOnlineUrl(transaction, eventId, input);
    return true;
  });

  // The host may have edited the form between a lost response and this retry.
  if (!isCreated) {
    await applyEventUpdate(eventId, input, uid);
  }
  return {};
});
