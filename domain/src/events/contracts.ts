import { z } from 'zod';

import type { CallableContract } from '../callableContract';
import { documentIdSchema, emptyObjectSchema, type Schema } from '../schemas';
import { eventInputSchema } from './eventInput';

const eventRequestSchema = z.object({ eventId: documentIdSchema });
const attendeeRequestSchema = eventRequestSchema.extend({ userId: documentIdSchema });
/** In a series, a change also applies to the later dates unless `isThisDateOnly` is set. */
const scopedRequestSchema = eventRequestSchema.extend({ isThisDateOnly: z.boolean().optional() });
const saveRequestSchema = scopedRequestSchema.extend({
  input: eventInputSchema,
  /** Ignored by an update: an event keeps the audience that it was created with. */
  clubId: documentIdSchema.nullish(),
});
export type SaveEventRequest = z.infer<typeof saveRequestSchema>;

function createContract<Request>(
  name: string,
  requestSchema: Schema<Request>,
): CallableContract<Request, object> {
  return { name, requestSchema, responseSchema: emptyObjectSchema };
}

// Every call is safe to retry.

/** The client generates `eventId`, so a retried request addresses the same event. */
export const createEventContract = createContract(
  'createEvent',
  saveRequestSchema.extend({ eventId: z.string().uuid() }),
);
export const updateEventContract = createContract('updateEvent', saveRequestSchema);
export const cancelEventContract = createContract('cancelEvent', scopedRequestSchema);
/** Ends a started event before its `endsAt`. */
export const endEventContract = createContract('endEvent', eventRequestSchema);

/** At capacity, this adds the caller to the waitlist if `allowWaitlist` is set, or else fails. */
export const joinEventContract = createContract(
  'joinEvent',
  eventRequestSchema.extend({ allowWaitlist: z.boolean().optional() }),
);
/** Releases the caller's seat or waitlist entry. */
export const leaveEventContract = createContract('leaveEvent', eventRequestSchema);

export const checkInAttendeeContract = createContract('checkInAttendee', attendeeRequestSchema);
export const undoCheckInContract = createContract('undoCheckIn', attendeeRequestSchema);
export const removeAttendeeContract = createContract('removeAttendee', attendeeRequestSchema);
