import {
  type GeoBounds,
  type MapArea,
  MAX_WORLD_TILE_ZOOM,
  MAX_WORLD_ZOOM,
  projectBounds,
  TILE_SIZE,
} from '@inkgrove/domain';

export interface TileAddress {
  zoom: number;
  x: number;
  y: number;
}

const WORLD_BOUNDS: GeoBounds = { west: -180, south: -90, east: 180, north: 90 };
const INHABITED_BOUNDS: GeoBounds = { ...WORLD_BOUNDS, south: -55, north: 70 };
/** Half a phone screen, in points. Beyond it the map enlarges a tile of a lower zoom. */
const SCREEN_MARGIN = { x: 220, y: 420 };

export function formatTilePath({ zoom, x, y }: TileAddress): string {
  return `${zoom}/${x}/${y}`;
}

function listIndexes(start: number, end: number, zoom: number): number[] {
  const firstIndex = Math.max(0, Math.floor(start / TILE_SIZE));
  const lastIndex = Math.min(2 ** zoom - 1, Math.floor(end / TILE_SIZE));
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => firstIndex + offset);
}

function listTilesAround(bounds: GeoBounds, zoom: number): TileAddress[] {
  const { left, top, right, bottom } = projectBounds(bounds, zoom);
  const rows = listIndexes(top - SCREEN_MARGIN.y, bottom + SCREEN_MARGIN.y, zoom);
  const columns = listIndexes(left - SCREEN_MARGIN.x, right + SCREEN_MARGIN.x, zoom);
  return columns.flatMap((x) => rows.map((y) => ({ zoom, x, y })));
}

/** Returns the fraction of `tile`, from 0 to 1, that lies inside `bounds`. */
export function calculateOverlap({ zoom, x, y }: TileAddress, bounds: GeoBounds): number {
  const { left, top, right, bottom } = projectBounds(bounds, zoom);
  const width = Math.min(x + 1, right / TILE_SIZE) - Math.max(x, left / TILE_SIZE);
  const height = Math.min(y + 1, bottom / TILE_SIZE) - Math.max(y, top / TILE_SIZE);
  return Math.max(0, width) * Math.max(0, height);
}

/** Lists each tile once. An area's highest zoom has no tiles: it enlarges the level below. */
export function listTiles(areas: readonly MapArea[]): TileAddress[] {
  const tileGroups = [listTilesAround(INHABITED_BOUNDS, MAX_WORLD_TILE_ZOOM)];
  for (let zoom = 0; zoom < MAX_WORLD_TILE_ZOOM; zoom++) {
    tileGroups.push(listTilesAround(WORLD_BOUNDS, zoom));
  }
  for (const area of areas) {
    for (let zoom = MAX_WORLD_ZOOM; zoom < area.maxZoom; zoom++) {
      tileGroups.push(listTilesAround(area, zoom));
    }
  }
  return [...new Map(tileGroups.flat().map((tile) => [formatTilePath(tile), tile])).values()];
}
