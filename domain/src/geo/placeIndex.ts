import type { SearchIndex } from '../search';
import { type Coordinates, createDistanceRanker, KM_PER_LATITUDE_DEGREE } from './coordinates';
import { type GeoBounds, isInBounds } from './mapCoverage';

/** An index of towns or venues. Scanning its two columns is fast enough to need no spatial tree. */
export type PlaceIndex<Place> = Pick<
  SearchIndex<Place, keyof Coordinates>,
  'getItem' | 'getColumn'
>;

/** Returns the first `limit` places inside `bounds`, in index order. */
export function listPlacesInBounds<Place>(
  index: PlaceIndex<Place>,
  bounds: GeoBounds,
  limit: number,
): Place[] {
  const [latitudes, longitudes] = [index.getColumn('lat'), index.getColumn('lng')];
  const { south, north } = bounds;
  const places: Place[] = [];
  for (let itemIndex = 0; itemIndex < latitudes.length; itemIndex++) {
    const lat = latitudes[itemIndex] ?? 0;
    if (lat < south || lat > north) continue;
    if (!isInBounds({ lat, lng: longitudes[itemIndex] ?? 0 }, bounds)) continue;
    places.push(index.getItem(itemIndex));
    if (places.length === limit) break;
  }
  return places;
}

/** Returns up to `limit` places within `radiusKm` of `origin`, nearest first. */
export function listNearestPlaces<Place>(
  index: PlaceIndex<Place>,
  origin: Coordinates,
  { radiusKm, limit }: { radiusKm: number; limit: number },
): Place[] {
  const [latitudes, longitudes] = [index.getColumn('lat'), index.getColumn('lng')];
  const rankDistance = createDistanceRanker(origin);
  const radiusDegrees = radiusKm / KM_PER_LATITUDE_DEGREE;
  const [south, north] = [origin.lat - radiusDegrees, origin.lat + radiusDegrees];
  const matches: { itemIndex: number; rank: number }[] = [];
  for (let itemIndex = 0; itemIndex < latitudes.length; itemIndex++) {
    const lat = latitudes[itemIndex] ?? 0;
    if (lat < south || lat > north) continue;
    const rank = rankDistance(lat, longitudes[itemIndex] ?? 0);
    if (rank <= radiusDegrees ** 2) matches.push({ itemIndex, rank });
  }
  return matches
    .sort((first, second) => first.rank - second.rank)
    .slice(0, limit)
    .map(({ itemIndex }) => index.getItem(itemIndex));
}
