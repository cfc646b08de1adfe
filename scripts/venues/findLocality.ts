import {
  calculateDistanceKm,
  type Coordinates,
  estimateTownRadiusKm,
  MAX_TOWN_RADIUS_KM,
  type Town,
} from '@inkgrove/domain';

import type { TownGrid } from '../towns/createTownGrid';

export interface Locality {
  /** Such as "Fatih, Istanbul", "Hay-on-Wye" or "Near Tromsø". */
  area: string;
  timeZone: string;
}

type LocalityTown = Coordinates & Pick<Town, 'name' | 'population' | 'timeZone'>;

/** The last one spans the Earth. */
const SEARCH_RADII_KM = [MAX_TOWN_RADIUS_KM, 300, 3000, 30_000];
/** A venue this near to a village is in it, whatever the village's size. */
const MIN_LOCALITY_RADIUS_KM = 2;

function containsPosition(town: LocalityTown, position: Coordinates): boolean {
  const radiusKm = Math.max(MIN_LOCALITY_RADIUS_KM, estimateTownRadiusKm(town));
  return calculateDistanceKm(position, town) <= radiusKm;
}

/** Names the nearest and the most populous of the towns that contain `position`. */
export function findLocality(
  listNearbyTowns: TownGrid<LocalityTown>,
  position: Coordinates,
): Locality {
  let nearbyTowns: LocalityTown[] = [];
  for (const radiusKm of SEARCH_RADII_KM) {
    nearbyTowns = listNearbyTowns(position, radiusKm);
    if (nearbyTowns.length > 0) break;
  }
  const [nearestTown] = nearbyTowns;
  if (!nearestTown) throw new RangeError('the town list must not be empty');
  const { timeZone } = nearestTown;

  // A different time zone name means that the town lies across a border.
  const containingTowns = nearbyTowns.filter(
    (town) => town.timeZone === timeZone && containsPosition(town, position),
  );
  const [district] = containingTowns;
  if (!district) return { area: `Near ${nearestTown.name}`, timeZone };
  const city = containingTowns.reduce((largest, town) =>
    town.population > largest.population ? town : largest,
  );
  const area = district.name.includes(city.name) ? city.name : `${district.name}, ${city.name}`;
  return { area, timeZone };
}
