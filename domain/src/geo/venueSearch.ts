import { createSearchIndex, type SearchIndex } from '../search/createSearchIndex';
import { type Coordinates, createDistanceRanker } from './coordinates';
import type { Venue } from './venue';

const MAX_RESULT_COUNT = 30;

/** The type is indexed so that "library istanbul" finds venues with Turkish names. */
export function createVenueIndex(venues: readonly Venue[]): Promise<SearchIndex<Venue>> {
  return createSearchIndex(venues, ({ name, area, type }) => [name, area, type]);
}

/** Matches venue, district and city names; the venues nearest to `origin` come first. */
export function searchVenues(
  index: SearchIndex<Venue>,
  query: string,
  origin: Coordinates,
): Venue[] {
  return index.search(query, {
    limit: MAX_RESULT_COUNT,
    getDistance: createDistanceRanker(origin),
  });
}
