import { z } from 'zod';

import { timestampSchema } from '../schemas';

export const MAX_WAITLIST_LENGTH = 200;

export const waitlistEntrySchema = z.object({
  id: z.string(),
  eventId: z.string(),
  userId: z.string(),
  /** Embedded, since an anonymous user has no public profile. */
  handle: z.string(),
  /** Embedded so that the rules can admit the host's query. Null once the host is deleted. */
  hostId: z.string().nullable(),
  /** Embedded so that a query can select a user's upcoming or past events. */
  eventEndsAt: timestampSchema,
  joinedAt: timestampSchema,
});
export type WaitlistEntry = z.infer<typeof waitlistEntrySchema>;

export const attendanceSchema = waitlistEntrySchema.extend({ checkedIn: z.boolean() });
export type Attendance = z.infer<typeof attendanceSchema>;

/** The id of an attendance, a waitlist entry and a removal. */
export function getAttendanceId(eventId: string, userId: string): string {
  return `${eventId}_${userId}`;
}
