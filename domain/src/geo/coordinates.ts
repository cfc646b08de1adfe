import { distanceBetween } from 'geofire-common';
import { z } from 'zod';

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const KM_PER_LATITUDE_DEGREE = 111;

/** Rounds to 2 decimals, about 1 km. Adding 0 turns -0 into 0. */
export function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 100) / 100 + 0;
}

/** Venues and towns have no id; a name and a position identify one. */
export function getLocationKey({ name, lat, lng }: Coordinates & { name: string }): string {
  return `${name}@${lat},${lng}`;
}

/** Returns the great-circle distance. */
export function calculateDistanceKm(from: Coordinates, to: Coordinates): number {
  return distanceBetween([from.lat, from.lng], [to.lat, to.lng]);
}

/**
 * The returned function gives the squared distance from `origin`, in degrees of latitude. It needs
 * no trigonometry per call, so it can rank 100,000 points without a JIT.
 */
export function createDistanceRanker(origin: Coordinates): (lat: number, lng: number) => number {
  const { lat: originLat, lng: originLng } = origin;
  const longitudeScale = Math.cos((originLat * Math.PI) / 180);
  return (lat, lng) => {
    const lngDelta = lng > originLng ? lng - originLng : originLng - lng;
    const x = (lngDelta > 180 ? 360 - lngDelta : lngDelta) * longitudeScale;
    const y = lat - originLat;
    return x * x + y * y;
  };
}

/** Returns the points within `radiusKm` of `origin`, nearest first. */
export function listWithinRadius<Point extends Coordinates>(
  points: readonly Point[],
  origin: Coordinates,
  radiusKm: number,
): Point[] {
  const rankDistance = createDistanceRanker(origin);
  const maxRank = (radiusKm / KM_PER_LATITUDE_DEGREE) ** 2;
  return points
    .filter(({ lat, lng }) => rankDistance(lat, lng) <= maxRank)
    .sort(
      (first, second) => rankDistance(first.lat, first.lng) - rankDistance(second.lat, second.lng),
    );
}
