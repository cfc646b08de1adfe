import { geohashForLocation } from 'geofire-common';

import { calculateDistanceKm, type Coordinates, type GeoBounds } from '../geo';

export const NEARBY_RADIUS_KM = 25;
/** Five characters are a cell of 5 by 5 km at the equator. */
export const MAX_VIEWPORT_CELL_PRECISION = 5;

// Four characters are 10 bits per axis: a cell of 39 by 20 km at the equator.
const CELL_PRECISION = 4;
const CELL_HEIGHT_DEGREES = 180 / 2 ** 10;
const CELL_WIDTH_DEGREES = 360 / 2 ** 10;
const MAX_ROW_OFFSET = 2;
const MAX_COLUMN_OFFSET = 4;
// Keeps the query under Firestore's limit of 100 filters after `in` is expanded.
const MAX_CELL_COUNT = 24;

export function getGeohashCell({ lat, lng }: Coordinates): string {
  return geohashForLocation([lat, lng], CELL_PRECISION);
}

interface CellSpan {
  center: number;
  /** The value inside the cell that is closest to the origin. */
  nearest: number;
}

function listCellSpans(origin: number, cellSize: number, maxOffset: number): CellSpan[] {
  return Array.from({ length: 2 * maxOffset + 1 }, (_, index) => {
    const start = (Math.floor(origin / cellSize) + index - maxOffset) * cellSize;
    const nearest = Math.min(start + cellSize, Math.max(start, origin));
    return { center: start + cellSize / 2, nearest };
  });
}

function wrapLongitude(lng: number): number {
  return ((lng + 540) % 360) - 180;
}

/**
 * Lists the cells that overlap the Nearby circle, nearest first. An equality filter on cells, unlike
 * a geohash range, leaves the query free to order by date and to page.
 */
export function listNearbyCells(origin: Coordinates): string[] {
  const columns = listCellSpans(origin.lng, CELL_WIDTH_DEGREES, MAX_COLUMN_OFFSET);
  return listCellSpans(origin.lat, CELL_HEIGHT_DEGREES, MAX_ROW_OFFSET)
    .filter((row) => Math.abs(row.center) < 90)
    .flatMap((row) =>
      columns.map((column) => ({
        center: { lat: row.center, lng: wrapLongitude(column.center) },
        distanceKm: calculateDistanceKm(origin, {
          lat: row.nearest,
          lng: wrapLongitude(column.nearest),
        }),
      })),
    )
    .filter(({ distanceKm }) => distanceKm <= NEARBY_RADIUS_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .slice(0, MAX_CELL_COUNT)
    .map(({ center }) => getGeohashCell(center));
}

function listCellCenters(start: number, end: number, cellSize: number): number[] {
  const firstIndex = Math.floor(start / cellSize);
  const count = Math.floor(end / cellSize) - firstIndex + 1;
  return Array.from({ length: count }, (_, offset) => (firstIndex + offset + 0.5) * cellSize);
}

/** Lists the smallest cells of which a query can hold enough to cover `bounds`. */
export function listViewportCells(bounds: GeoBounds): string[] {
  const { west, south, north } = bounds;
  const east = bounds.east < west ? bounds.east + 360 : bounds.east;
  let cells: string[] = [];
  for (let precision = 1; precision <= MAX_VIEWPORT_CELL_PRECISION; precision++) {
    // Each character is 5 bits, which alternate between longitude and latitude.
    const rows = listCellCenters(south, north, 180 / 2 ** Math.floor(precision * 2.5));
    const columns = listCellCenters(west, east, 360 / 2 ** Math.ceil(precision * 2.5));
    if (precision > 1 && rows.length * columns.length > MAX_CELL_COUNT) break;
    // Of the 32 largest cells, those of the far south are last, and so the first to be left out.
    cells = [...rows]
      .reverse()
      .flatMap((lat) =>
        columns.map((lng) => geohashForLocation([lat, wrapLongitude(lng)], precision)),
      );
  }
  return [...new Set(cells)].slice(0, MAX_CELL_COUNT);
}
