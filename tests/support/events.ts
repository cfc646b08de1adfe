import { createEventQueryFields, type Event, HOUR_MS, type User } from '@inkgrove/domain';

import { adminFirestore, writeDocument } from './admin';
import { buildAttendance, buildEvent, buildWaitlistEntry, TEST_ONLINE_URL } from './factories';

type Participant = Pick<User, 'id' | 'handle'>;

interface TestEventOptions extends Partial<Event> {
  host?: Participant;
  attendees?: Participant[];
  /** In queue order. */
  waitlistedUsers?: Participant[];
}

/** Stores an event with its link, attendances and waitlist, bypassing the callables. */
export async function createTestEvent({
  host,
  attendees = [],
  waitlistedUsers = [],
  ...overrides
}: TestEventOptions = {}) {
  const event = buildEvent({
    ...(host && { hostId: host.id, hostHandle: host.handle }),
    attendeeCount: attendees.length,
    waitlistCount: waitlistedUsers.length,
    ...overrides,
  });
  for (const [index, { id, handle }] of attendees.entries()) {
    const attendance = buildAttendance(event, id, handle);
    await writeDocument(`attendances/${attendance.id}`, {
      ...attendance,
      joinedAt: event.createdAt - HOUR_MS + index,
    });
  }
  for (const [index, { id, handle }] of waitlistedUsers.entries()) {
    const entry = buildWaitlistEntry(event, id, handle);
    await writeDocument(`waitlistEntries/${entry.id}`, {
      ...entry,
      joinedAt: event.createdAt - HOUR_MS + index,
    });
  }
  if (event.mode === 'online') {
    await writeDocument(`eventOnlineUrls/${event.id}`, { url: TEST_ONLINE_URL });
  }
  // Last, so that a job run by another test sees the event complete or not at all.
  await writeDocument(`events/${event.id}`, { ...event, ...createEventQueryFields(event) });
  return event;
}

/** Returns the user ids of an event's attendances or waitlist entries, in joining order. */
export async function listParticipantIds(
  collectionId: 'attendances' | 'waitlistEntries',
  eventId: string,
) {
  const snapshot = await adminFirestore
    .collection(collectionId)
    .where('eventId', '==', eventId)
    .orderBy('joinedAt')
    .get();
  return snapshot.docs.map((document): string => document.get('userId'));
}
