import path from 'node:path';

import type { Geometry } from 'geojson';
import { z } from 'zod';

import { readCsvFile } from '../lib/readCsvFile';
import { createMapFeature, MAP_LAYERS, type MapFeature, type MapLayer } from './mapFeature';

const FEATURE_LIST_PATH = path.resolve(__dirname, '../../data/map-features.csv');
const POLYGON_LAYERS: MapLayer[] = ['shore', 'water', 'park'];

const rowSchema = z.object({
  layer: z.enum(MAP_LAYERS),
  width_m: z.coerce.number(),
  // "lat lng;lat lng", while GeoJSON puts the longitude first.
  points: z
    .string()
    .transform((text) => text.split(';').map((point) => point.split(' ').map(Number).reverse()))
    .pipe(z.array(z.tuple([z.number(), z.number()])).min(2)),
});

/** Reads the approximate rivers, parks and main roads that orient a city without street data. */
export function readSchematicFeatures(): MapFeature[] {
  return readCsvFile(FEATURE_LIST_PATH, Object.keys(rowSchema.shape)).map(
    ({ rowNumber, cells }) => {
      const { data: row, error } = rowSchema.safeParse(cells);
      if (!row) throw new Error(`${FEATURE_LIST_PATH}: row ${rowNumber}: ${error.message}`);
      const geometry: Geometry = POLYGON_LAYERS.includes(row.layer)
        ? { type: 'Polygon', coordinates: [[...row.points, ...row.points.slice(0, 1)]] }
        : { type: 'LineString', coordinates: row.points };
      return createMapFeature(row.layer, geometry, row.width_m);
    },
  );
}
