import { z } from 'zod';

import { bookSchema } from '../books/book';
import { genreSchema } from '../books/genres';
import { VENUE_TYPES } from '../geo';
import { countSchema, timestampSchema } from '../schemas';

export const EVENT_MODES = ['in_person', 'online'] as const;
export type EventMode = (typeof EVENT_MODES)[number];

/** The online link is in `eventOnlineUrls/{id}`, since any user can read this document. */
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
  /** The venue's cell; see `getGeohashCell`. */
  geohash: z.string().nullable(),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  timeZone: z.string(),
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
