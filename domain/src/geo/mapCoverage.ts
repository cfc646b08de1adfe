import type { Coordinates } from './coordinates';
import { projectCoordinates } from './mercator';

export interface GeoBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** An area for which the tile archive holds zoom levels above `MAX_WORLD_TILE_ZOOM`. */
export interface MapArea extends GeoBounds {
  maxZoom: number;
}

/** In screen points. */
export interface MapRectangle {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const MIN_MAP_ZOOM = 2;
/** The zoom of an area with streets, which is the most detailed kind. */
export const MAX_MAP_ZOOM = 15;
export const MAX_WORLD_TILE_ZOOM = 8;
/** World tiles have 2 pixels a point, so they stay legible when enlarged by two levels. */
export const MAX_WORLD_ZOOM = MAX_WORLD_TILE_ZOOM + 2;
/** The world's tiles with roads and rivers cover these bounds. */
export const INHABITED_BOUNDS: GeoBounds = { west: -180, south: -55, east: 180, north: 70 };
const MAX_POLAR_ZOOM = 7;
/** How far, in screen points, the camera may leave an area before the map zooms out. */
const PAN_MARGIN = 128;

export function calculateBounds(points: readonly Coordinates[]): GeoBounds {
  return points.reduce(
    (bounds, { lat, lng }) => ({
      west: Math.min(bounds.west, lng),
      south: Math.min(bounds.south, lat),
      east: Math.max(bounds.east, lng),
      north: Math.max(bounds.north, lat),
    }),
    { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity },
  );
}

/** Bounds that cross the antimeridian have a `west` greater than their `east`. */
export function isInBounds({ lat, lng }: Coordinates, bounds: GeoBounds): boolean {
  const { west, south, east, north } = bounds;
  if (lat < south || lat > north) return false;
  return west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
}

export function projectBounds({ west, south, east, north }: GeoBounds, zoom: number): MapRectangle {
  const northWest = projectCoordinates({ lat: north, lng: west }, zoom);
  const southEast = projectCoordinates({ lat: south, lng: east }, zoom);
  return { left: northWest.x, top: northWest.y, right: southEast.x, bottom: southEast.y };
}

function isCovered(area: MapArea, center: Coordinates, zoom: number): boolean {
  const { left, top, right, bottom } = projectBounds(area, zoom);
  const { x, y } = projectCoordinates(center, zoom);
  return zoom <= area.maxZoom && Math.max(left - x, x - right, top - y, y - bottom) <= PAN_MARGIN;
}

/** Returns the highest zoom level at which tiles fill a phone screen centred on `center`. */
export function getMaxZoom(areas: readonly MapArea[], center: Coordinates): number {
  let zoom = isInBounds(center, INHABITED_BOUNDS) ? MAX_WORLD_ZOOM : MAX_POLAR_ZOOM;
  for (const area of areas) {
    while (isCovered(area, center, zoom + 1)) zoom += 1;
  }
  return zoom;
}

/** Tells whether the map shows real streets at `position`, and not only a schematic city. */
export function hasStreets(areas: readonly MapArea[], position: Coordinates): boolean {
  return areas.some((area) => area.maxZoom === MAX_MAP_ZOOM && isInBounds(position, area));
}
