import { createEventContract, DAY_MS, MAX_EVENTS_PER_DAY } from '@inkgrove/domain';

import { publishBook } from '../books/publishBook';
import { firestore } from '../lib/admin';
import { createCallable } from '../lib/createCallable';
import { createError } from '../lib/createError';
import { type RateLimit, requireWithinRateLimit } from '../lib/rateLimits';
import { applyEventUpdate } from './applyEventUpdate';
import { readClubMemberIds } from './eventAudience';
import { findEvent } from './eventDocuments';
import { writeNotices } from './eventNotices';
import { startSeries } from './eventSeries';
import {
  buildNewEvent,
  requireEligibleHost,
  requireValidInput,
  writeNewEvent,
} from './eventWrites';

const NEW_EVENT_RATE_LIMIT: RateLimit = {
  name: 'createEvent',
  maxCount: MAX_EVENTS_PER_DAY,
  windowMs: DAY_MS,
  reason: 'event_limit',
};

export const createEvent = createCallable(createEventContract, async (request, uid) => {
  const { eventId, input, clubId = null } = request;
  // The host may have edited the form between a lost response and this retry.
  if ((await findEvent(eventId)) !== null) {
    await applyEventUpdate({ eventId, input }, uid);
    return {};
  }
  // Checked before the book is published, which cannot be part of the transaction.
  await requireEligibleHost(uid);
  requireValidInput(input, null);
  const book = input.bookId === null ? null : await publishBook(uid, input.bookId);

  await firestore.runTransaction(async (transaction) => {
    const host = await requireEligibleHost(uid, transaction);
    if ((await findEvent(eventId, transaction)) !== null) {
      return;
    }
    const memberIds = await readClubMemberIds({ clubId }, transaction);
    if (memberIds?.includes(uid) === false) {
      const message = `user ${uid} is not a member of club ${clubId}`;
      throw createError('permission-denied', 'permission_denied', message);
    }
    const counter = await requireWithinRateLimit(transaction, NEW_EVENT_RATE_LIMIT, uid);

    counter.increment();
    const series = startSeries(transaction, uid, input);
    const event = { ...buildNewEvent(eventId, input, host, book), clubId, series };
    const otherMembers = (memberIds ?? []).filter((id) => id !== uid).map((userId) => ({ userId }));
    writeNewEvent(transaction, event, input);
    writeNotices(transaction, event, 'event_club_scheduled', otherMembers);
  });
  return {};
});
