import { z } from 'zod';

import type { Schema } from '../schemas';
import { normalizeSearchText } from '../search';
import type { ListedTown } from './town';
import type { SearchableTown } from './townSearch';
import type { Venue, VenueType } from './venue';

type VenueRow = [
  name: string,
  type: VenueType,
  lat: number,
  lng: number,
  area: string,
  timeZone: string,
];
type TownRow = [
  name: string,
  lat: number,
  lng: number,
  population: number,
  timeZone: string,
  region: string,
  searchName: string,
];

/** Checks the shape only: the builders validate each cell, which takes seconds without a JIT. */
function createRowsSchema<Row>(cellCount: number): Schema<Row[]> {
  return z.custom<Row[]>(
    (rows) =>
      Array.isArray(rows) && rows.every((row) => Array.isArray(row) && row.length === cellCount),
    `Expected an array of rows with ${cellCount} cells each`,
  );
}

export function serializeVenues(venues: readonly Venue[]): string {
  return JSON.stringify(
    venues.map(({ name, type, lat, lng, area, timeZone }): VenueRow => [
      name,
      type,
      lat,
      lng,
      area,
      timeZone,
    ]),
  );
}

/** Parses the text of venues.inkdata. */
export function parseVenues(text: string): Venue[] {
  return createRowsSchema<VenueRow>(6)
    .parse(JSON.parse(text))
    .map((row) => ({
      name: row[0],
      type: row[1],
      lat: row[2],
      lng: row[3],
      area: row[4],
      timeZone: row[5],
    }));
}

export function serializeTowns(towns: readonly ListedTown[]): string {
  return JSON.stringify(
    towns.map(({ name, lat, lng, population, timeZone, region }): TownRow => [
      name,
      lat,
      lng,
      population,
      timeZone,
      region,
      normalizeSearchText(name),
    ]),
  );
}

/** Parses the text of towns.inkdata, most populous town first. */
export function parseTowns(text: string): SearchableTown[] {
  return createRowsSchema<TownRow>(7)
    .parse(JSON.parse(text))
    .map((row) => ({
      name: row[0],
      lat: row[1],
      lng: row[2],
      population: row[3],
      timeZone: row[4],
      region: row[5],
      searchName: row[6],
    }));
}
