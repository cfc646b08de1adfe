import { type Coordinates, KM_PER_LATITUDE_DEGREE, listWithinRadius } from '@inkgrove/domain';

import { groupBy } from '../lib/groupBy';

/** Returns the towns within `radiusKm` of `position`, nearest first. */
export type TownGrid<Town> = (position: Coordinates, radiusKm: number) => Town[];

function listIntegers(start: number, end: number): number[] {
  const first = Math.floor(start);
  return Array.from({ length: Math.floor(end) - first + 1 }, (_, offset) => first + offset);
}

function getCellKey(lat: number, lng: number): string {
  return `${Math.floor(lat)},${(Math.floor(lng) + 720) % 360}`;
}

/** Groups `towns` into 1° cells, so that a builder's many lookups do not each scan the list. */
export function createTownGrid<Town extends Coordinates>(towns: readonly Town[]): TownGrid<Town> {
  const townsByCell = groupBy(towns, ({ lat, lng }) => getCellKey(lat, lng));
  return (position, radiusKm) => {
    const latDelta = radiusKm / KM_PER_LATITUDE_DEGREE;
    const lngDelta = Math.min(179, latDelta / Math.cos((position.lat * Math.PI) / 180));
    const columns = listIntegers(position.lng - lngDelta, position.lng + lngDelta);
    const candidates: Town[] = [];
    for (const lat of listIntegers(position.lat - latDelta, position.lat + latDelta)) {
      for (const lng of columns) candidates.push(...(townsByCell.get(getCellKey(lat, lng)) ?? []));
    }
    return listWithinRadius(candidates, position, radiusKm);
  };
}
