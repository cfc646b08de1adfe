import { z } from 'zod';

import { buildSearchIndex, type IndexFormat, openSearchIndex, type SearchIndex } from '../search';
import type { Town } from './town';
import { type Venue, VENUE_TYPES } from './venue';

export type VenueIndex = SearchIndex<Venue, 'lat' | 'lng'>;
export type TownIndex = SearchIndex<TownRecord, 'lat' | 'lng' | 'population' | 'countryId'>;

export interface TownRecord extends Town {
  /** Such as "Cologne" for Köln. They are searchable, but not stored. */
  alternateNames?: string[];
  /** The time zone names for which this town is the default; see `findDefaultTown`. */
  defaultForTimeZones?: string[];
}

const venueRowSchema = z.tuple([
  z.string(),
  z.enum(VENUE_TYPES),
  z.number(),
  z.number(),
  z.string(),
  z.string(),
]);

const VENUE_FORMAT: IndexFormat<Venue, 'lat' | 'lng'> = {
  name: 'venues 2',
  toRow: ({ name, type, lat, lng, area, timeZone }) => [name, type, lat, lng, area, timeZone],
  parseRow(row) {
    const [name, type, lat, lng, area, timeZone] = venueRowSchema.parse(row);
    return { name, type, lat, lng, area, timeZone };
  },
  // The type is indexed so that "library istanbul" finds venues with Turkish names.
  getSearchFields: ({ name, area, type }) => [name, area, type],
  columns: { lat: ({ lat }) => lat, lng: ({ lng }) => lng },
};

const townRowSchema = z.tuple([z.string()]).rest(z.string());
const sharedTownRowSchema = z.tuple([z.string(), z.string(), z.string()]);

/** The town list has 3 decimals, which a single-precision column holds only approximately. */
function restoreCoordinate(columnValue: number): number {
  return Math.round(columnValue * 1000) / 1000;
}

/** Returns a number for a two-letter code, since a column holds only numbers. */
export function getCountryId(countryCode: string): number {
  return parseInt(countryCode, 36);
}

const TOWN_FORMAT: IndexFormat<TownRecord, 'lat' | 'lng' | 'population' | 'countryId'> = {
  name: 'towns 3',
  toRow: ({ name, defaultForTimeZones = [] }) => [name, ...defaultForTimeZones],
  toSharedRow: ({ timeZone, countryCode, region }) => [timeZone, countryCode, region],
  parseRow(row, { sharedRow, getColumnValue }) {
    const [name, ...defaultForTimeZones] = townRowSchema.parse(row);
    const [timeZone, countryCode, region] = sharedTownRowSchema.parse(sharedRow);
    const lat = restoreCoordinate(getColumnValue('lat'));
    const lng = restoreCoordinate(getColumnValue('lng'));
    const population = getColumnValue('population');
    return { name, lat, lng, population, timeZone, countryCode, region, defaultForTimeZones };
  },
  getSearchFields: ({ name, alternateNames = [] }) => [name, ...alternateNames],
  getKeys: ({ defaultForTimeZones = [] }) => defaultForTimeZones,
  columns: {
    lat: ({ lat }) => lat,
    lng: ({ lng }) => lng,
    population: ({ population }) => population,
    countryId: ({ countryCode }) => getCountryId(countryCode),
  },
};

/** Returns the bytes of venues.inkdata. */
export function serializeVenues(venues: readonly Venue[]): Uint8Array {
  return buildSearchIndex(venues, VENUE_FORMAT);
}

export function loadVenues(bytes: Uint8Array): VenueIndex {
  return openSearchIndex(bytes, VENUE_FORMAT);
}

/** Phones report the older name of a renamed zone, such as Asia/Calcutta for Asia/Kolkata. */
function listTimeZoneNames(timeZone: string): string[] {
  const canonicalName = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  return [...new Set([timeZone, canonicalName])];
}

/** Returns the bytes of towns.inkdata. `towns` must be ordered from the most populous. */
export function serializeTowns(towns: readonly TownRecord[]): Uint8Array {
  const seenTimeZones = new Set<string>();
  const records = towns.map((town) => {
    if (seenTimeZones.has(town.timeZone)) return town;
    seenTimeZones.add(town.timeZone);
    return { ...town, defaultForTimeZones: listTimeZoneNames(town.timeZone) };
  });
  return buildSearchIndex(records, TOWN_FORMAT);
}

export function loadTowns(bytes: Uint8Array): TownIndex {
  return openSearchIndex(bytes, TOWN_FORMAT);
}
