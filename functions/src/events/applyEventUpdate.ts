import {
  attendanceSchema,
  type Book,
  type Event,
  isCheckInOpen,
  listNotifiableChanges,
  type Notification,
  type SaveEventRequest,
  toEditableEventFields,
  toEventInput,
  updateEventContract,
  type WaitlistEntry,
} from '@inkgrove/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { publishBook } from '../books/publishBook';
import { firestore } from '../lib/admin';
import { createCallable } from '../lib/createCallable';
import { readDocuments } from '../lib/documents';
import { applyStarRevocations, planStarRevocations } from '../stars/revokeStars';
import {
  getEventReference,
  getParticipantReference,
  queryParticipants,
  readParticipants,
  requireEvent,
  requireHost,
  requireOpen,
} from './eventDocuments';
import { planUpdateNotices, type UpdateNotice, writeNotices } from './eventNotices';
import { hasEventRoom, updateEventRoom } from './eventRoom';
import { findSeries, startSeries, updateSeries } from './eventSeries';
import {
  readAttendeeDetails,
  requireEligibleHost,
  requireValidInput,
  toStoredEvent,
  writeAttendeeDetails,
} from './eventWrites';
import { writeParticipantEndTimes } from './participants';
import { applyPromotions, planPromotions } from './waitlist';

/** An unchanged book is kept, so that an event stays editable after its book is hidden. */
async function resolveBook(
  { eventId, input }: SaveEventRequest,
  uid: string,
): Promise<Book | null> {
  const storedEvent = await requireEvent(eventId);
  requireHost(storedEvent, uid);
  if (input.bookId === storedEvent.bookId) {
    return storedEvent.book;
  }
  return input.bookId === null ? null : publishBook(uid, input.bookId);
}

/** The waitlist learns of a move. Only attendees can read the link and directions, or get mail. */
function listUpdateNotices(
  changedFields: Notification['changedFields'],
  attendances: WaitlistEntry[],
  waitlist: WaitlistEntry[],
): UpdateNotice[] {
  const movedFields = changedFields.filter((field) => field === 'time' || field === 'venue');
  const isMailPending = movedFields.length > 0;
  return [
    ...attendances.map(({ userId }) => ({ userId, changedFields, isMailPending })),
    ...waitlist.map(({ userId }) => ({ userId, changedFields: movedFields, isMailPending: false })),
  ].filter((notice) => notice.changedFields.length > 0);
}

async function writeEventUpdate(
  transaction: Transaction,
  { eventId, input, isThisDateOnly = false }: SaveEventRequest,
  book: Book | null,
  uid: string,
): Promise<void> {
  const storedEvent = await requireEvent(eventId, transaction);
  requireOpen(storedEvent);
  const host = await requireEligibleHost(uid, transaction);
  requireValidInput(input, storedEvent);
  const event: Event = {
    ...storedEvent,
    ...toEditableEventFields(input),
    bookId: book?.id ?? null,
    book,
    hostHandle: host.handle,
    hostLevel: host.level,
  };

  const storedInput = toEventInput(storedEvent, await readAttendeeDetails(eventId, transaction));
  const series = await findSeries(transaction, storedEvent);
  const attendanceQuery = queryParticipants('attendances', eventId);
  const attendances = await readDocuments(attendanceQuery, attendanceSchema, transaction);
  const waitlist = await readParticipants(transaction, 'waitlistEntries', eventId);
  const isTopicChanged = event.title !== storedEvent.title || event.bookId !== storedEvent.bookId;
  const isRoomOutdated = isTopicChanged && (await hasEventRoom(transaction, eventId));
  const promotions = await planPromotions(transaction, event);
  const changedFields = listNotifiableChanges(storedInput, input);
  const notices = await planUpdateNotices(
    transaction,
    eventId,
    listUpdateNotices(changedFields, attendances, waitlist),
  );
  // A postponement past the check-in window cancels the check-ins, with their stars.
  const staleCheckIns = isCheckInOpen(event, Date.now())
    ? []
    : attendances.filter(({ checkedIn }) => checkedIn);
  const revocations = await planStarRevocations(
    transaction,
    staleCheckIns.map(({ userId }) => ({ userId, action: 'attend_event', targetId: eventId })),
  );

  if (storedEvent.series === null || series === null) {
    event.series = startSeries(transaction, uid, input);
  } else if (!isThisDateOnly) {
    const inputs = { before: storedInput, after: input };
    event.series = updateSeries(transaction, storedEvent.series.id, series, inputs);
  }
  transaction.update(getEventReference(eventId), toStoredEvent(event));
  writeAttendeeDetails(transaction, eventId, input);
  if (isRoomOutdated) {
    updateEventRoom(transaction, event);
  }
  if (event.endsAt !== storedEvent.endsAt) {
    writeParticipantEndTimes(transaction, event, attendances, waitlist);
  }
  for (const { userId } of staleCheckIns) {
    const attendanceReference = getParticipantReference('attendances', eventId, userId);
    transaction.update(attendanceReference, { checkedIn: false });
  }
  applyStarRevocations(transaction, revocations);
  writeNotices(transaction, event, 'event_updated', notices);
  applyPromotions(transaction, event, promotions);
}

/** Stores the host's edit, fills added seats from the waitlist, and notifies the participants. */
export async function applyEventUpdate(update: SaveEventRequest, uid: string): Promise<void> {
  const book = await resolveBook(update, uid);
  await firestore.runTransaction((transaction) => writeEventUpdate(transaction, update, book, uid));
}

export const updateEvent = createCallable(updateEventContract, async (update, uid) => {
  await applyEventUpdate(update, uid);
  return {};
});
