import { z } from 'zod';

import { bookSchema } from '../books/book';
import { genreSchema } from '../books/genres';
import { VENUE_TYPES } from '../geo';
import { getPrivateRoomId } from '../rooms/room';
import { countSchema, timestampSchema } from '../schemas';

export const EVENT_MODES = ['in_person', 'online'] as const;
export type EventMode = (typeof EVENT_MODES)[number];

export const RECURRENCES = ['weekly', 'fortnightly', 'monthly'] as const;
export type Recurrence = (typeof RECURRENCES)[number];

/** The series that an event is one date of. Its pattern counts from `startsAt`, in `timeZone`. */
const seriesReferenceSchema = z.object({
  id: z.string(),
  recurrence: z.enum(RECURRENCES),
  startsAt: timestampSchema,
  timeZone: z.string(),
});

/** Any user can read this document, so the `AttendeeDetails` have documents of their own. */
export const eventSchema = z.object({
  id: z.string(),
  /** Null, like `hostLevel`, once the host's account is deleted. */
  hostId: z.string().nullable(),
  hostHandle: z.string(),
  hostLevel: z.number().int().positive().nullable(),
  title: z.string(),
  description: z.string(),
  bookId: z.string().nullable(),
  book: bookSchema.nullable(),
  genre: genreSchema.nullable(),
  mode: z.enum(EVENT_MODES),
  venueName: z.string().nullable(),
  venueType: z.enum(VENUE_TYPES).nullable(),
  venueArea: z.string().nullable(),
  venueLat: z.number().nullable(),
  venueLng: z.number().nullable(),
  /** Null for an event of format version 1, whose dropped pins were all approximate. */
  isVenueApproximate: z.boolean().nullable().default(null),
  /** The venue's cell; see `getGeohashCell`. */
  geohash: z.string().nullable(),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  timeZone: z.string(),
  /** The club whose members alone see the event, or null for a public one. */
  clubId: z.string().nullable().default(null),
  series: seriesReferenceSchema.nullable().default(null),
  /** The series' following date, once this one has ended or was skipped. */
  nextEventId: z.string().nullable().default(null),
  capacity: countSchema,
  attendeeCount: countSchema,
  waitlistCount: countSchema,
  status: z.enum(['scheduled', 'cancelled', 'ended']),
  /** Set by the server for moderation. */
  hidden: z.boolean(),
  createdAt: timestampSchema,
});
export type Event = z.infer<typeof eventSchema>;

export const eventOnlineUrlSchema = z.object({ url: z.string() });
export const eventDirectionsSchema = z.object({ text: z.string() });

/** What only the host and attendees read: `eventOnlineUrls/{id}` and `eventDirections/{id}`. */
export const attendeeDetailsSchema = z.object({
  onlineUrl: z.string().nullable(),
  /** The host's "How to find us". */
  directions: z.string().nullable(),
});
export type AttendeeDetails = z.infer<typeof attendeeDetailsSchema>;

/** How long an event's conversation stays after the event has ended or was cancelled. */
export const EVENT_ROOM_RETENTION_DAYS = 30;

export function getEventRoomId(eventId: string): string {
  return getPrivateRoomId('event', eventId);
}
