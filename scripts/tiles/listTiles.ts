import {
  type GeoBounds,
  INHABITED_BOUNDS,
  listTilesInRectangle,
  type MapArea,
  MAX_MAP_ZOOM,
  projectBounds,
  TILE_SIZE,
  type TileAddress,
} from '@inkgrove/domain';

// Tiles have 2 pixels a point, so the map can enlarge the level below in place of a missing one.
const WHOLE_WORLD_ZOOMS = [0, 1, 2, 3, 4];
const INHABITED_WORLD_ZOOMS = [6, 8];
const CITY_ZOOMS = [11, 13];
const STREET_ZOOMS = [11, 12, 13, 14];

const WORLD_BOUNDS: GeoBounds = { west: -180, south: -90, east: 180, north: 90 };
/** Half a phone screen, in points. Beyond it the map enlarges a tile of a lower zoom. */
const SCREEN_MARGIN = { x: 220, y: 420 };

function listTilesAround(bounds: GeoBounds, zooms: number[]): TileAddress[] {
  return zooms.flatMap((zoom) => {
    const { left, top, right, bottom } = projectBounds(bounds, zoom);
    const { x, y } = SCREEN_MARGIN;
    const rectangle = { left: left - x, top: top - y, right: right + x, bottom: bottom + y };
    return listTilesInRectangle(rectangle, zoom);
  });
}

/** Returns the fraction of `tile`, from 0 to 1, that lies inside `bounds`. */
export function calculateOverlap({ zoom, x, y }: TileAddress, bounds: GeoBounds): number {
  const { left, top, right, bottom } = projectBounds(bounds, zoom);
  const width = Math.min(x + 1, right / TILE_SIZE) - Math.max(x, left / TILE_SIZE);
  const height = Math.min(y + 1, bottom / TILE_SIZE) - Math.max(y, top / TILE_SIZE);
  return Math.max(0, width) * Math.max(0, height);
}

export function listWorldTiles(): TileAddress[] {
  return [
    ...listTilesAround(WORLD_BOUNDS, WHOLE_WORLD_ZOOMS),
    ...listTilesAround(INHABITED_BOUNDS, INHABITED_WORLD_ZOOMS),
  ];
}

export function listAreaTiles(area: MapArea): TileAddress[] {
  return listTilesAround(area, area.maxZoom === MAX_MAP_ZOOM ? STREET_ZOOMS : CITY_ZOOMS);
}
