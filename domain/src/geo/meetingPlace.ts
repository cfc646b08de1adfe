import { z } from 'zod';

import { cleanLine } from '../moderation/cleanText';
import { coordinatesSchema } from './coordinates';
import { isAddressLike } from './isAddressLike';
import { MAX_VENUE_NAME_LENGTH, VENUE_TYPES } from './venue';

export const ADDRESS_WARNING =
  'This is an address, not a public venue. Meet somewhere open to everyone.';

const MAX_TIME_ZONE_LENGTH = 64;

/** An IANA name. The server checks that it exists, since an older phone lacks the newer ones. */
export const timeZoneSchema = z.string().min(1).max(MAX_TIME_ZONE_LENGTH);

const venueNameSchema = z
  .string()
  .max(MAX_VENUE_NAME_LENGTH, `Use at most ${MAX_VENUE_NAME_LENGTH} characters`)
  .transform(cleanLine)
  .refine((name) => name !== '', 'Name required');

/** The form that a host fills in for a venue that the bundled list lacks. */
export const unlistedVenueSchema = z.object({
  name: venueNameSchema.refine((name) => !isAddressLike(name), ADDRESS_WARNING),
  isConfirmedPublic: z.boolean().refine(Boolean, 'Confirm that this place is open to everyone'),
});
export type UnlistedVenueInput = z.infer<typeof unlistedVenueSchema>;

/** What the place picker returns and an in-person event stores: a public `Venue`. */
export const meetingPlaceSchema = coordinatesSchema
  .extend({
    name: venueNameSchema,
    type: z.enum(VENUE_TYPES).exclude(['address', 'home']),
    area: z.string().max(MAX_VENUE_NAME_LENGTH).transform(cleanLine),
    timeZone: timeZoneSchema,
    /** True when `lat` and `lng` mark only the town or a guess, and not the building. */
    isApproximate: z.boolean().optional(),
  })
  .refine(({ name, type }) => type !== 'other' || !isAddressLike(name), ADDRESS_WARNING);
export type MeetingPlace = z.infer<typeof meetingPlaceSchema>;
