import type { Feature, Geometry } from 'geojson';

/** In drawing order. `shore` is land that corrects the coarse outline of a `lake`. */
export const MAP_LAYERS = [
  'land',
  'urbanArea',
  'lake',
  'shore',
  'water',
  'river',
  'park',
  'pond',
  'border',
  'street',
  'minorRoad',
  'majorRoad',
] as const;
export type MapLayer = (typeof MAP_LAYERS)[number];

export type MapFeature = Feature<Geometry, { layer: MapLayer; widthInMeters: number }>;

export function createMapFeature(
  layer: MapLayer,
  geometry: Geometry,
  widthInMeters = 0,
): MapFeature {
  return { type: 'Feature', geometry, properties: { layer, widthInMeters } };
}
