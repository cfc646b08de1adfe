import type { MapRectangle } from './mapCoverage';
import { TILE_SIZE } from './mercator';

export interface TileAddress {
  zoom: number;
  x: number;
  y: number;
}

/** Numbers the tiles of all zoom levels in one sequence, which fits 32 bits up to zoom 15. */
export function getTileId({ zoom, x, y }: TileAddress): number {
  const lowerZoomTileCount = (4 ** zoom - 1) / 3;
  return lowerZoomTileCount + x * 2 ** zoom + y;
}

function listTileIndexes(start: number, end: number): number[] {
  const firstIndex = Math.floor(start / TILE_SIZE);
  const count = Math.floor(end / TILE_SIZE) - firstIndex + 1;
  return Array.from({ length: count }, (_, offset) => firstIndex + offset);
}

/** Lists each tile that `rectangle` touches at `zoom`, wrapping around the antimeridian. */
export function listTilesInRectangle(rectangle: MapRectangle, zoom: number): TileAddress[] {
  const sideCount = 2 ** zoom;
  const rows = listTileIndexes(rectangle.top, rectangle.bottom).filter(
    (y) => y >= 0 && y < sideCount,
  );
  const columns = listTileIndexes(rectangle.left, rectangle.right).map(
    (x) => ((x % sideCount) + sideCount) % sideCount,
  );
  return [...new Set(columns)].flatMap((x) => rows.map((y) => ({ zoom, x, y })));
}
