import {
  calculateDistanceKm,
  type Coordinates,
  findLocality,
  listWithinRadius,
  type Locality,
  MAX_TOWN_RADIUS_KM,
  normalizeSearchText,
  type Town,
  type Venue,
} from '@inkgrove/domain';

import type { VenueRow } from './readVenueList';

const MAX_DUPLICATE_DISTANCE_KM = 0.3;
/** Half the diagonal of a 1° grid cell at the equator. */
const CELL_RADIUS_KM = 80;

/** Caches the towns around each 1° cell, so that a lookup does not scan the whole list. */
function createLocalityFinder(towns: readonly Town[]): (position: Coordinates) => Locality {
  const townsByCell = new Map<string, Town[]>();
  return (position) => {
    const cellCenter = { lat: Math.round(position.lat), lng: Math.round(position.lng) };
    const key = `${cellCenter.lat},${cellCenter.lng}`;
    const cellTowns =
      townsByCell.get(key) ??
      listWithinRadius(towns, cellCenter, CELL_RADIUS_KM + MAX_TOWN_RADIUS_KM);
    townsByCell.set(key, cellTowns);
    return findLocality(cellTowns.length > 0 ? cellTowns : towns, position);
  };
}

/** Keeps the first of the rows that share a name and a site; branches of a chain all stay. */
function removeDuplicates(rows: readonly VenueRow[]): VenueRow[] {
  const rowsByName = new Map<string, VenueRow[]>();
  return rows.filter((row) => {
    const name = normalizeSearchText(row.name);
    const namesakes = rowsByName.get(name) ?? [];
    if (namesakes.some((other) => calculateDistanceKm(row, other) <= MAX_DUPLICATE_DISTANCE_KM)) {
      return false;
    }
    rowsByName.set(name, [...namesakes, row]);
    return true;
  });
}

/** A row's own district or city wins over the town list, which omits most villages. */
function selectArea({ district, city }: VenueRow, locality: Locality): string {
  if (district) return [district, city].filter(Boolean).join(', ');
  return normalizeSearchText(locality.area).endsWith(normalizeSearchText(city))
    ? locality.area
    : city;
}

export function createVenues(rows: readonly VenueRow[], towns: readonly Town[]): Venue[] {
  const findRowLocality = createLocalityFinder(towns);
  return removeDuplicates(rows).map((row) => {
    const { name, type, lat, lng } = row;
    const locality = findRowLocality(row);
    return { name, type, lat, lng, area: selectArea(row, locality), timeZone: locality.timeZone };
  });
}
