import { calculateDistanceKm, normalizeSearchText, type Town, type Venue } from '@inkgrove/domain';

import type { TownGrid } from '../towns/createTownGrid';
import { findLocality, type Locality } from './findLocality';
import type { VenueRow } from './readVenueList';

const MAX_DUPLICATE_DISTANCE_KM = 0.3;

/** Keeps the first of the rows that share a name and a site; branches of a chain all stay. */
function removeDuplicates(rows: readonly VenueRow[]): VenueRow[] {
  const rowsByName = new Map<string, VenueRow[]>();
  return rows.filter((row) => {
    const name = normalizeSearchText(row.name);
    const sameNameRows = rowsByName.get(name) ?? [];
    if (
      sameNameRows.some((other) => calculateDistanceKm(row, other) <= MAX_DUPLICATE_DISTANCE_KM)
    ) {
      return false;
    }
    rowsByName.set(name, [...sameNameRows, row]);
    return true;
  });
}

/** A row's own district or city wins over the town list, which has no boundaries. */
function selectArea({ district, city }: VenueRow, locality: Locality): string {
  if (district) return [district, city].filter(Boolean).join(', ');
  return normalizeSearchText(locality.area).endsWith(normalizeSearchText(city))
    ? locality.area
    : city;
}

export function createVenues(rows: readonly VenueRow[], listNearbyTowns: TownGrid<Town>): Venue[] {
  return removeDuplicates(rows).map((row) => {
    const { name, type, lat, lng } = row;
    const locality = findLocality(listNearbyTowns, row);
    return { name, type, lat, lng, area: selectArea(row, locality), timeZone: locality.timeZone };
  });
}
