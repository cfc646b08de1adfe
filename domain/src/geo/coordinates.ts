import { distanceBetween } from 'geofire-common';
import { z } from 'zod';

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

const KM_PER_LATITUDE_DEGREE = 111;

/** Rounds to 2 decimals, about 1 km. Adding 0 turns -0 into 0. */
export function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 100) / 100 + 0;
}

/** Returns the great-circle distance. */
export function calculateDistanceKm(from: Coordinates, to: Coordinates): number {
  return distanceBetween([from.lat, from.lng], [to.lat, to.lng]);
}

/**
 * The returned function grows with the distance from `origin`. It needs no trigonometry per call,
 * so it can rank 100,000 points without a JIT.
 */
export function createDistanceRanker(origin: Coordinates): (point: Coordinates) => number {
  const { lat, lng } = origin;
  const longitudeScale = Math.cos((lat * Math.PI) / 180);
  return (point) => {
    const lngDelta = point.lng > lng ? point.lng - lng : lng - point.lng;
    const x = (lngDelta > 180 ? 360 - lngDelta : lngDelta) * longitudeScale;
    const y = point.lat - lat;
    return x * x + y * y;
  };
}

export function findNearest<Point extends Coordinates>(
  points: readonly Point[],
  origin: Coordinates,
): Point | null {
  const rankDistance = createDistanceRanker(origin);
  let nearest: { point: Point | null; rank: number } = { point: null, rank: Infinity };
  for (const point of points) {
    const rank = rankDistance(point);
    if (rank < nearest.rank) nearest = { point, rank };
  }
  return nearest.point;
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
    .filter((point) => rankDistance(point) <= maxRank)
    .sort((first, second) => rankDistance(first) - rankDistance(second));
}
