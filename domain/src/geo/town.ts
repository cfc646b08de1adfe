import {
  calculateDistanceKm,
  type Coordinates,
  findNearest,
  listWithinRadius,
} from './coordinates';

/** A city, town or district. */
export interface Town extends Coordinates {
  name: string;
  population: number;
  timeZone: string;
}

/** A row of the bundled town list. */
export interface ListedTown extends Town {
  /** The country, such as "Norway", or a US state and the country: "IL, United States". */
  region: string;
}

export interface Locality {
  /** Such as "Fatih, Istanbul", "Hay-on-Wye" or "Near Tromsø". */
  area: string;
  timeZone: string;
}

/** No town farther than this from a position contributes to its area name. */
export const MAX_TOWN_RADIUS_KM = 30;
const MIN_TOWN_RADIUS_KM = 3;
const RESIDENTS_PER_SQUARE_KM = 3000;

/** The town list has no boundaries, so a town is a disc whose area follows its population. */
function estimateTownRadiusKm({ population }: Pick<Town, 'population'>): number {
  return Math.min(MAX_TOWN_RADIUS_KM, Math.sqrt(population / RESIDENTS_PER_SQUARE_KM / Math.PI));
}

function isInTown(position: Coordinates, town: Town): boolean {
  const radiusKm = Math.max(MIN_TOWN_RADIUS_KM, estimateTownRadiusKm(town));
  return calculateDistanceKm(position, town) <= radiusKm;
}

/** Names the nearest and the most populous of the towns that contain `position`. */
export function findLocality(towns: readonly Town[], position: Coordinates): Locality {
  const nearbyTowns = listWithinRadius(towns, position, MAX_TOWN_RADIUS_KM);
  const nearestTown = nearbyTowns[0] ?? findNearest(towns, position);
  if (!nearestTown) throw new RangeError('towns must not be empty');
  const { timeZone } = nearestTown;

  // A different time zone name means that the town lies across a border.
  const containingTowns = nearbyTowns.filter(
    (town) => town.timeZone === timeZone && isInTown(position, town),
  );
  const [district] = containingTowns;
  if (!district) return { area: `Near ${nearestTown.name}`, timeZone };
  const city = containingTowns.reduce((largest, town) =>
    town.population > largest.population ? town : largest,
  );
  const area = district.name.includes(city.name) ? city.name : `${district.name}, ${city.name}`;
  return { area, timeZone };
}
