import { z } from 'zod';

import { calculateDistanceKm, type Coordinates, coordinatesSchema } from './coordinates';

/** A city, town, village or district. */
export const townSchema = coordinatesSchema.extend({
  name: z.string(),
  /** 0 when it is unknown. */
  population: z.number(),
  timeZone: z.string(),
  /** ISO 3166-1 alpha-2. */
  countryCode: z.string(),
  /** Distinguishes towns with the same name: "Norway", "WI, United States" or "near Cardiff, United Kingdom". */
  region: z.string(),
});
export type Town = z.infer<typeof townSchema>;

type TownExtent = Coordinates & Pick<Town, 'population'>;

/** No position farther than this from a town's centre is in that town. */
export const MAX_TOWN_RADIUS_KM = 30;
const MIN_TOWN_RADIUS_KM = 1.5;
const RESIDENTS_PER_SQUARE_KM = 3000;

/** The town list has no boundaries, so a town is a disc whose area follows its population. */
export function estimateTownRadiusKm({ population }: Pick<Town, 'population'>): number {
  const radiusKm = Math.sqrt(population / RESIDENTS_PER_SQUARE_KM / Math.PI);
  return Math.max(MIN_TOWN_RADIUS_KM, Math.min(MAX_TOWN_RADIUS_KM, radiusKm));
}

/** Returns the distance from the centre of `town` in units of its radius: at most 1 inside it. */
export function calculateRelativeDistance(position: Coordinates, town: TownExtent): number {
  return calculateDistanceKm(position, town) / estimateTownRadiusKm(town);
}

/**
 * Tells whether `position` lies in the disc of `town`, or in outskirts that are relatively closer
 * to it than to any of `nearbyTowns`.
 */
export function isInTown(
  position: Coordinates,
  town: TownExtent,
  nearbyTowns: readonly TownExtent[],
): boolean {
  if (calculateDistanceKm(position, town) > MAX_TOWN_RADIUS_KM) return false;
  const relativeDistance = calculateRelativeDistance(position, town);
  return (
    relativeDistance <= 1 ||
    nearbyTowns.every((other) => calculateRelativeDistance(position, other) >= relativeDistance)
  );
}
