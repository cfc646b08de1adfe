import {
  calculateBounds,
  type Coordinates,
  type GeoBounds,
  getMaxZoom,
  type MapArea,
  type MapRectangle,
  MIN_MAP_ZOOM,
  projectBounds,
  projectCoordinates,
  TILE_SIZE,
  unprojectPoint,
} from '@inkgrove/domain';

import type { MapCamera, MapSize } from '@/services/map/MapProps';

/** The heights, in screen points, that other views cover at the map's edges. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface MapViewport {
  size: MapSize;
  insets: MapInsets;
  areas: readonly MapArea[];
}

/** A position to show, at `zoom` or else as closely as the map allows. */
export interface MapFocus extends Coordinates {
  zoom?: number;
}

const FRAME_PADDING = 48;
const MAX_FRAME_ZOOM = 13;
/** A phone map reports a zoom that differs slightly from the requested one. */
export const ZOOM_TOLERANCE = 0.1;
const WORLD_CAMERA: MapCamera = { center: { lat: 30, lng: 15 }, zoom: MIN_MAP_ZOOM };

/** Returns the position that is drawn `offsetY` points below `position`. */
function shiftPosition(position: Coordinates, zoom: number, offsetY: number): Coordinates {
  const { x, y } = projectCoordinates(position, zoom);
  return unprojectPoint({ x, y: y + offsetY }, zoom);
}

/** Returns the position in the middle of the uncovered part of the map. */
export function getVisibleCenter(camera: MapCamera, { top, bottom }: MapInsets): Coordinates {
  return shiftPosition(camera.center, camera.zoom, (top - bottom) / 2);
}

/** Returns the screen in the coordinates of `projectCoordinates`. */
export function getScreenRectangle({ center, zoom }: MapCamera, size: MapSize): MapRectangle {
  const { x, y } = projectCoordinates(center, zoom);
  const [left, top] = [x - size.width / 2, y - size.height / 2];
  return { left, top, right: left + size.width, bottom: top + size.height };
}

/** Returns the bounds of the uncovered part of the map, grown by `margin` points on each side. */
export function getVisibleBounds(
  camera: MapCamera,
  { size, insets }: Pick<MapViewport, 'size' | 'insets'>,
  margin = 0,
): GeoBounds {
  const { left, top, right, bottom } = getScreenRectangle(camera, size);
  const { zoom } = camera;
  const northWest = unprojectPoint({ x: left - margin, y: top + insets.top - margin }, zoom);
  const southEast = unprojectPoint({ x: right + margin, y: bottom - insets.bottom + margin }, zoom);
  const spansWorld = size.width + 2 * margin >= TILE_SIZE * 2 ** zoom;
  return {
    west: spansWorld ? -180 : northWest.lng,
    south: southEast.lat,
    east: spansWorld ? 180 : southEast.lng,
    north: northWest.lat,
  };
}

/** Puts `position` in the middle of the uncovered part, at the allowed zoom closest to `zoom`. */
export function centerCamera(
  position: Coordinates,
  zoom: number,
  { insets, areas }: MapViewport,
): MapCamera {
  const allowedZoom = Math.max(MIN_MAP_ZOOM, Math.min(zoom, getMaxZoom(areas, position)));
  const center = shiftPosition(position, allowedZoom, (insets.bottom - insets.top) / 2);
  return { center, zoom: allowedZoom };
}

/** Zooms out when `camera` has left the area that has tiles at its zoom. */
export function limitCamera(camera: MapCamera, viewport: MapViewport): MapCamera {
  const position = getVisibleCenter(camera, viewport.insets);
  const isAllowed = camera.zoom <= getMaxZoom(viewport.areas, position) + ZOOM_TOLERANCE;
  return isAllowed ? camera : centerCamera(position, camera.zoom, viewport);
}

/** Shows all of `positions`, or the first ones when they span more than a screen at any zoom. */
export function frameCamera(positions: readonly Coordinates[], viewport: MapViewport): MapCamera {
  if (positions.length === 0) return WORLD_CAMERA;
  const { size, insets } = viewport;
  const { left, top, right, bottom } = projectBounds(calculateBounds(positions), 0);
  const width = Math.max(1, size.width - 2 * FRAME_PADDING);
  const height = Math.max(1, size.height - insets.top - insets.bottom - 2 * FRAME_PADDING);
  const zoom = Math.floor(Math.log2(Math.min(width / (right - left), height / (bottom - top))));
  if (zoom < MIN_MAP_ZOOM) return frameCamera(positions.slice(0, -1), viewport);
  const center = unprojectPoint({ x: (left + right) / 2, y: (top + bottom) / 2 }, 0);
  return centerCamera(center, Math.min(zoom, MAX_FRAME_ZOOM), viewport);
}
