import path from 'node:path';

import {
  coordinatesSchema,
  MAX_VENUE_NAME_LENGTH,
  normalizeSearchText,
  VENUE_TYPES,
} from '@inkgrove/domain';
import { z } from 'zod';

import { readCsvFile } from '../lib/readCsvFile';
import { reportSkippedRows } from '../lib/reportSkippedRows';

const BASE_LIST_PATH = path.resolve(__dirname, '../../data/venues.csv');
const REQUIRED_COLUMNS = ['name', 'type', ['lat', 'latitude'], ['lng', 'lon', 'longitude']];
/** A district, ", " and a city must fit the length limit of a meeting place's area. */
const MAX_AREA_PART_LENGTH = MAX_VENUE_NAME_LENGTH / 2 - 1;

// `z.coerce.number` would read an empty cell as 0.
const degreesSchema = z
  .string()
  .regex(/^[+-]?\d+([.,]\d+)?(e-\d+)?$/i, 'Expected decimal degrees')
  .transform((text) => Number(Number(text.replace(',', '.')).toFixed(5)));
const areaPartSchema = z.string().max(MAX_AREA_PART_LENGTH).default('');

const venueRowSchema = z.object({
  name: z.string().min(1).max(MAX_VENUE_NAME_LENGTH),
  type: z
    .string()
    .transform((text) => normalizeSearchText(text).replaceAll(' ', '_'))
    .pipe(z.enum(VENUE_TYPES)),
  district: areaPartSchema,
  city: areaPartSchema,
  lat: degreesSchema.pipe(coordinatesSchema.shape.lat),
  lng: degreesSchema.pipe(coordinatesSchema.shape.lng),
});
export type VenueRow = z.infer<typeof venueRowSchema>;

export function readVenueList(filePath: string): { rows: VenueRow[]; rejections: string[] } {
  const rows: VenueRow[] = [];
  const rejections: string[] = [];
  for (const { rowNumber, cells } of readCsvFile(filePath, REQUIRED_COLUMNS)) {
    const result = venueRowSchema.safeParse({
      ...cells,
      lat: cells.lat ?? cells.latitude,
      lng: cells.lng ?? cells.lon ?? cells.longitude,
    });
    if (result.success) {
      rows.push(result.data);
    } else {
      const reasons = result.error.issues.map((issue) => `${issue.path.join()}: ${issue.message}`);
      rejections.push(`${filePath}: row ${rowNumber}: ${reasons.join('; ')}`);
    }
  }
  return { rows, rejections };
}

/** Reads data/venues.csv, in which an invalid row is an error. */
export function readBaseVenueRows(): VenueRow[] {
  const { rows, rejections } = readVenueList(BASE_LIST_PATH);
  if (rejections.length > 0) throw new Error(rejections.join('\n'));
  return rows;
}

/** Reads an operator's list, in which an invalid row is reported and skipped. */
export function readAdditionalVenueRows(filePath: string): VenueRow[] {
  const venueList = readVenueList(filePath);
  reportSkippedRows(filePath, venueList);
  return venueList.rows;
}
