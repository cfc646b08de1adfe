import { randomUUID } from 'node:crypto';

import {
  calculateNextOccurrence,
  type Event,
  type EventInput,
  eventInputFieldsSchema,
  getEventTimeZone,
  isSuspended,
  listNotifiableChanges,
} from '@inkgrove/domain';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { firestore } from '../lib/admin';
import { getCollection, readDocument } from '../lib/documents';
import { findUser } from '../lib/users';
import { isInAudience, readClubMemberIds } from './eventAudience';
import { findEvent, getEventReference, readParticipants } from './eventDocuments';
import { writeNotices } from './eventNotices';
import { buildNewEvent, writeNewEvent } from './eventWrites';

// A series has one open event at a time. `eventSeries/{id}` holds the template of the later ones, so
// a change to one date stays with that date.

const eventSeriesSchema = z.object({
  hostId: z.string(),
  template: eventInputFieldsSchema,
  /** The open event's start by the pattern, even if that one date was moved. */
  plannedStartsAt: z.number(),
});
type EventSeries = z.infer<typeof eventSeriesSchema>;

export function getSeriesReference(seriesId: string): DocumentReference {
  return getCollection('eventSeries').doc(seriesId);
}

export async function findSeries(
  transaction: Transaction,
  { series }: Event,
): Promise<EventSeries | null> {
  return series && readDocument(getSeriesReference(series.id), eventSeriesSchema, transaction);
}

/** Stores `series` under `seriesId`, and returns the value for the open event's `series` field. */
function writeSeries(
  transaction: Transaction,
  seriesId: string,
  series: EventSeries,
): Event['series'] {
  const { recurrence, startsAt } = series.template;
  if (recurrence === null) {
    transaction.delete(getSeriesReference(seriesId));
    return null;
  }
  transaction.set(getSeriesReference(seriesId), series);
  return { id: seriesId, recurrence, startsAt, timeZone: getEventTimeZone(series.template) };
}

/** Starts a series if `input` repeats. Returns the value for its first event's `series` field. */
export function startSeries(
  transaction: Transaction,
  hostId: string,
  input: EventInput,
): Event['series'] {
  const series = { hostId, template: input, plannedStartsAt: input.startsAt };
  return input.recurrence && writeSeries(transaction, randomUUID(), series);
}

/** Copies the fields that the host changed into the template. Returns the event's `series` field. */
export function updateSeries(
  transaction: Transaction,
  seriesId: string,
  series: EventSeries,
  { before, after }: Record<'before' | 'after', EventInput>,
): Event['series'] {
  const changes = listNotifiableChanges(before, after);
  const isMoved = changes.includes('venue') || changes.includes('link');
  const isRescheduled =
    changes.includes('time') ||
    before.recurrence !== after.recurrence ||
    getEventTimeZone(before) !== getEventTimeZone({ ...after, timeZone: before.timeZone });
  const selectValue = <Field extends keyof EventInput>(field: Field): EventInput[Field] =>
    before[field] === after[field] ? series.template[field] : after[field];

  const { mode, place, onlineUrl } = isMoved ? after : series.template;
  const { startsAt, endsAt, timeZone } = isRescheduled ? after : series.template;
  const template: EventInput = {
    ...after,
    title: selectValue('title'),
    description: selectValue('description'),
    directions: selectValue('directions'),
    capacity: selectValue('capacity'),
    mode,
    place,
    onlineUrl,
    startsAt,
    endsAt,
    timeZone,
  };
  const plannedStartsAt = isRescheduled ? startsAt : series.plannedStartsAt;
  return writeSeries(transaction, seriesId, { ...series, template, plannedStartsAt });
}

/**
 * Creates the date after an ended or skipped event, and tells that event's attendees. The series
 * ends instead when the event is hidden, or its host is deleted, suspended or out of its club. Safe to repeat.
 */
export function continueSeries(eventId: string, now: number): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const previous = await findEvent(eventId, transaction);
    if (!previous?.series || previous.nextEventId !== null) {
      return;
    }
    const seriesReference = getSeriesReference(previous.series.id);
    const series = await findSeries(transaction, previous);
    const host = series && (await findUser(series.hostId, transaction));
    const canHost =
      host !== null &&
      !isSuspended(host, now) &&
      (await isInAudience(previous, host.id, transaction));
    if (series === null || !canHost || previous.hidden) {
      transaction.delete(seriesReference);
      return;
    }
    const attendances = await readParticipants(transaction, 'attendances', eventId);
    const memberIds = await readClubMemberIds(previous, transaction);

    const { template, plannedStartsAt } = series;
    const times = calculateNextOccurrence(
      { ...template, timeZone: getEventTimeZone(template) },
      previous.series.recurrence,
      Math.max(now, plannedStartsAt),
    );
    // The topic follows the latest date, where a hidden or merged book is already accounted for.
    const input = { ...template, ...times, genre: previous.genre };
    const event = {
      ...buildNewEvent(randomUUID(), input, host, previous.book),
      clubId: previous.clubId,
      series: previous.series,
    };
    writeNewEvent(transaction, event, input);
    writeNotices(
      transaction,
      event,
      'event_next_scheduled',
      attendances.filter(({ userId }) => memberIds?.includes(userId) ?? true),
    );
    transaction.update(seriesReference, { plannedStartsAt: times.startsAt });
    transaction.update(getEventReference(eventId), { nextEventId: event.id });
  });
}
