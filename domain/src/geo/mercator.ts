import type { Coordinates } from './coordinates';

/** A Web Mercator position in screen points from the north-west corner of the world. */
interface MapPoint {
  x: number;
  y: number;
}

/** The side of a map tile in screen points. */
export const TILE_SIZE = 256;
export const TILE_SIZE_IN_PIXELS = 512;

const MAX_LATITUDE = 85.0511;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function projectCoordinates({ lat, lng }: Coordinates, zoom: number): MapPoint {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const latRadians = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * RADIANS_PER_DEGREE;
  return {
    x: (lng / 360 + 0.5) * worldSize,
    y: (0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI)) * worldSize,
  };
}

/** Wraps `x` around the antimeridian. */
export function unprojectPoint({ x, y }: MapPoint, zoom: number): Coordinates {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const worldFraction = x / worldSize - Math.floor(x / worldSize);
  return {
    lat: Math.atan(Math.sinh((0.5 - y / worldSize) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: (worldFraction - 0.5) * 360,
  };
}
