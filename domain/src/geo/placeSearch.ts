import { normalizeSearchText } from '../search';
import { calculateDistanceKm, type Coordinates, createDistanceRanker } from './coordinates';
import type { TownIndex, VenueIndex } from './geoFiles';
import type { Town } from './town';
import {
  findTownsInQuery,
  isTownAndRegion,
  type SearchOrigin,
  searchTownNames,
  searchTowns,
} from './townSearch';
import type { Venue } from './venue';

export interface GeoData {
  venues: VenueIndex;
  /** Most populous first. */
  towns: TownIndex;
}

export type Place = Venue | Town;

const MAX_VENUE_COUNT = 30;
const LOCAL_RADIUS_KM = 50;
/** A name such as Springfield has dozens of towns, which must not push the venues out of sight. */
const LEADING_TOWN_COUNT = 3;

/** Matches venue, district and city names; the venues nearest to `origin` come first. */
export function searchVenues(
  venues: VenueIndex,
  query: string,
  { origin, correctsTypos }: { origin: Coordinates; correctsTypos: boolean },
): Venue[] {
  const rankDistance = createDistanceRanker(origin);
  const [latitudes, longitudes] = [venues.getColumn('lat'), venues.getColumn('lng')];
  return venues.search(query, {
    limit: MAX_VENUE_COUNT,
    correctsTypos,
    getCost: (itemIndex) => rankDistance(latitudes[itemIndex] ?? 0, longitudes[itemIndex] ?? 0),
  });
}

function orderPlaces(
  venues: Venue[],
  towns: Town[],
  isLeadingVenue: (venue: Venue) => boolean,
): Place[] {
  return [
    ...venues.filter(isLeadingVenue),
    ...towns.slice(0, LEADING_TOWN_COUNT),
    ...venues.filter((venue) => !isLeadingVenue(venue)),
    ...towns.slice(LEADING_TOWN_COUNT),
  ];
}

/**
 * Returns venues that are local or that the query names, then the best towns, then the rest. So
 * "York library" offers York before a library in New York. Typos are corrected only when no name
 * matches, and a corrected venue never comes before a town.
 */
export function searchPlaces(
  { venues, towns }: GeoData,
  query: string,
  origin: SearchOrigin,
): Place[] {
  const directOptions = { origin, correctsTypos: false };
  const directVenues = searchVenues(venues, query, directOptions);
  const directTowns = searchTownNames(towns, query, directOptions);
  if (directVenues.length === 0 && directTowns.length === 0) {
    const correctedVenues = searchVenues(venues, query, { origin, correctsTypos: true });
    return orderPlaces(correctedVenues, searchTowns(towns, query, origin), () => false);
  }

  const normalizedQuery = normalizeSearchText(query);
  function isLeadingVenue(venue: Venue): boolean {
    const name = normalizeSearchText(venue.name);
    const isNamed =
      directTowns.length > 0 ? name === normalizedQuery : name.startsWith(normalizedQuery);
    return isNamed || calculateDistanceKm(origin, venue) <= LOCAL_RADIUS_KM;
  }
  const matchingTowns =
    directTowns.length > 0 ? directTowns : findTownsInQuery(towns, query, origin);
  return orderPlaces(directVenues, matchingTowns, isLeadingVenue);
}

/** Returns `query` if it names a venue in `town`, and null if it only names the town. */
export function getTypedVenueName(towns: TownIndex, query: string, town: Town): string | null {
  const isTownQuery =
    isTownAndRegion(query, town) ||
    searchTownNames(towns, query, { origin: town, correctsTypos: true }).some(
      ({ lat, lng }) => lat === town.lat && lng === town.lng,
    );
  return isTownQuery ? null : query.trim();
}
