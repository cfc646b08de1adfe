import {
  createEventQueryFields,
  DAY_MS,
  type Event,
  fromWallClock,
  getAttendanceId,
  HOUR_MS,
  toVenueFields,
  toWallClock,
  type User,
  type WaitlistEntry,
} from '@inkgrove/domain';
import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

import { syncEventRoom } from '../../functions/src/events/eventRoom';
import { getCollection } from '../../functions/src/lib/documents';
import { requireUser } from '../../functions/src/lib/users';
import { getCatalogBook } from './catalogBooks';
import { EVENT_CONTENTS, type EventContent, SEED_TIME_ZONE } from './eventContents';
import { getReaderId } from './readers';
import { type DatedStarAward, seedStars } from './stars';
import { writeDocuments } from './writeDocuments';

const ANNOUNCEMENT_LEAD_MS = 7 * DAY_MS;

function createEvent(content: EventContent, host: User, now: number): Event {
  const { title, description, place, capacity, participants } = content;
  const day = addDays(startOfDay(toWallClock(now, SEED_TIME_ZONE)), content.dayOffset);
  const startsAt = fromWallClock(setHours(day, content.startHour), SEED_TIME_ZONE);
  const book = content.bookTitle === undefined ? null : getCatalogBook(content.bookTitle);
  return {
    ...toVenueFields(place),
    id: `seed-${content.slug}`,
    hostId: host.id,
    hostHandle: host.handle,
    hostLevel: host.level,
    title,
    description,
    bookId: book?.id ?? null,
    book,
    genre: content.genre ?? null,
    mode: place === null ? 'online' : 'in_person',
    startsAt,
    endsAt: fromWallClock(setHours(day, content.endHour), SEED_TIME_ZONE),
    timeZone: SEED_TIME_ZONE,
    clubId: null,
    series: null,
    nextEventId: null,
    capacity,
    attendeeCount: Math.min(capacity, participants.length),
    waitlistCount: Math.max(0, participants.length - capacity),
    status: startsAt < now ? 'ended' : 'scheduled',
    hidden: false,
    createdAt: Math.min(now, startsAt) - ANNOUNCEMENT_LEAD_MS,
  };
}

async function seedParticipants(event: Event, users: User[]): Promise<void> {
  const entries = users.map(({ id: userId, handle }, index): WaitlistEntry => ({
    id: getAttendanceId(event.id, userId),
    eventId: event.id,
    userId,
    handle,
    hostId: event.hostId,
    eventEndsAt: event.endsAt,
    joinedAt: event.createdAt + (index + 1) * HOUR_MS,
  }));
  const attendances = entries
    .slice(0, event.capacity)
    .map((entry) => ({ ...entry, checkedIn: event.status === 'ended' }));
  await writeDocuments(getCollection('attendances'), attendances);
  await writeDocuments(getCollection('waitlistEntries'), entries.slice(event.capacity));
}

function listStarAwards(event: Event, host: User, attendees: User[]): DatedStarAward[] {
  const target = { targetId: event.id, targetTitle: event.title, occurredAt: event.endsAt };
  return [
    { ...target, userId: host.id, action: 'host_event' },
    ...attendees.map(({ id }): DatedStarAward => ({
      ...target,
      userId: id,
      action: 'attend_event',
    })),
  ];
}

export async function seedEvents(now: number): Promise<void> {
  for (const content of EVENT_CONTENTS) {
    const host = await requireUser(getReaderId(content.host));
    const users = await Promise.all(
      content.participants.map((name) => requireUser(getReaderId(name))),
    );
    const event = createEvent(content, host, now);

    await writeDocuments(getCollection('events'), [{ ...event, ...createEventQueryFields(event) }]);
    await seedParticipants(event, users);
    await syncEventRoom(event.id);
    if (content.directions !== undefined) {
      await getCollection('eventDirections').doc(event.id).set({ text: content.directions });
    }
    if (event.mode === 'online') {
      await getCollection('eventOnlineUrls')
        .doc(event.id)
        .set({ url: `https://meet.example.com/${content.slug}` });
    }
    if (event.status === 'ended') {
      await seedStars(listStarAwards(event, host, users));
    }
  }
}
