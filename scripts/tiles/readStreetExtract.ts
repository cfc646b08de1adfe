import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import {
  calculateBounds,
  type Coordinates,
  coordinatesSchema,
  type GeoBounds,
} from '@inkgrove/domain';
import type { Geometry } from 'geojson';
import { z } from 'zod';

import { createMapFeature, type MapFeature, type MapLayer } from './mapFeature';

/** A GeoJSON feature whose properties are OpenStreetMap tags, or Protomaps' `layer` and `kind`. */
export interface ExtractFeature {
  geometry: Geometry;
  properties: Record<string, unknown>;
}

export interface StreetExtract {
  features: MapFeature[];
  /** The extent of the roads. */
  bounds: GeoBounds;
}

/** Each pattern is tested on "key=value" of OpenStreetMap tags and "layer=kind" of Protomaps. */
const LINE_PATTERNS: [MapLayer, RegExp][] = [
  ['majorRoad', /^(highway=(motorway|trunk|primary)(_link)?|roads=highway)$/],
  ['minorRoad', /^(highway=(secondary|tertiary)(_link)?|roads=(major|medium)_road)$/],
  ['street', /^(highway=(residential|unclassified|living_street|pedestrian)|roads=minor_road)$/],
  ['river', /^(waterway|water)=(river|canal)$/],
];
const POLYGON_PATTERNS: [MapLayer, RegExp][] = [
  ['land', /^earth=earth$/],
  ['pond', /^(natural=water|waterway=riverbank|water=(water|lake|river|dock|basin))$/],
  ['park', /^(leisure|landuse|natural)=(park|garden|forest|wood|cemetery)$/],
];

const featureCollectionSchema = z.object({
  features: z.array(
    z.object({
      geometry: z.custom<Geometry | null>((value) => typeof value === 'object'),
      properties: z.record(z.unknown()).nullish(),
    }),
  ),
});

/** Reads the features that have a geometry from a `.geojson` or `.geojson.gz` file. */
export function readExtractFeatures(filePath: string): ExtractFeature[] {
  const bytes = readFileSync(filePath);
  try {
    const text = new TextDecoder().decode(filePath.endsWith('.gz') ? gunzipSync(bytes) : bytes);
    return featureCollectionSchema
      .parse(JSON.parse(text))
      .features.flatMap(({ geometry, properties }) =>
        geometry ? [{ geometry, properties: properties ?? {} }] : [],
      );
  } catch (error) {
    throw new Error(`${filePath}: expected a GeoJSON FeatureCollection`, { cause: error });
  }
}

export function listTags(properties: ExtractFeature['properties']): string[] {
  return [...Object.entries(properties), [properties.layer, properties.kind]].map((tag) =>
    tag.join('='),
  );
}

/** Returns undefined for a feature that the map does not draw. */
export function classifyFeature({ geometry, properties }: ExtractFeature): MapLayer | undefined {
  const tags = listTags(properties);
  const matchesTag = ([, pattern]: [MapLayer, RegExp]): boolean =>
    tags.some((tag) => pattern.test(tag));
  if (geometry.type.endsWith('LineString')) return LINE_PATTERNS.find(matchesTag)?.[0];
  return geometry.type.endsWith('Polygon') ? POLYGON_PATTERNS.find(matchesTag)?.[0] : undefined;
}

function listRoadPoints({ geometry, properties }: MapFeature): Coordinates[] {
  if (properties.layer === 'river') return [];
  if (geometry.type !== 'LineString' && geometry.type !== 'MultiLineString') return [];
  const positions =
    geometry.type === 'LineString' ? geometry.coordinates : geometry.coordinates.flat();
  return positions.map(([lng = NaN, lat = NaN]) => ({ lat, lng }));
}

/** Selects the streets, parks and water. `filePath` names the source in an error. */
export function createStreetExtract(
  extractFeatures: ExtractFeature[],
  filePath: string,
): StreetExtract {
  const features = extractFeatures.flatMap((feature) => {
    const layer = classifyFeature(feature);
    return layer ? [createMapFeature(layer, feature.geometry)] : [];
  });
  const roadPoints = features.flatMap(listRoadPoints);
  if (roadPoints.length === 0) {
    throw new Error(`${filePath}: no line has a "highway" tag or the layer "roads"`);
  }
  const invalidPoint = roadPoints.find((point) => !coordinatesSchema.safeParse(point).success);
  if (invalidPoint) {
    throw new Error(
      `${filePath}: expected WGS 84 degrees, got ${invalidPoint.lng}, ${invalidPoint.lat}`,
    );
  }
  return { features, bounds: calculateBounds(roadPoints) };
}

export function readStreetExtract(filePath: string): StreetExtract {
  return createStreetExtract(readExtractFeatures(filePath), filePath);
}
