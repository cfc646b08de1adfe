import type { Coordinates } from './coordinates';

export const MAX_VENUE_NAME_LENGTH = 120;

/** `other` is a public venue that the host named; `address` and `home` cannot host an event. */
export const VENUE_TYPES = [
  'library',
  'bookshop',
  'cafe',
  'museum',
  'park',
  'university',
  'cultural_centre',
  'other',
  'address',
  'home',
] as const;
export type VenueType = (typeof VENUE_TYPES)[number];
type PublicVenueType = Exclude<VenueType, 'address' | 'home'>;

export interface Venue extends Coordinates {
  name: string;
  type: VenueType;
  /** District and city, such as "Fatih, Istanbul". */
  area: string;
  /** An IANA time zone name. */
  timeZone: string;
}

export function isPublicVenue(venue: Venue): venue is Venue & { type: PublicVenueType } {
  return venue.type !== 'address' && venue.type !== 'home';
}
