import { MAX_WORLD_TILE_ZOOM } from '@inkgrove/domain';
import GeoJSONVT, { type LegacyFeature } from 'geojson-vt';

import { TILE_EXTENT } from './drawTile';
import { calculateOverlap, type TileAddress } from './listTiles';
import type { MapFeature } from './mapFeature';
import type { PackageFeatures } from './readPackageFeatures';
import type { StreetExtract } from './readStreetExtract';

/** Returns the features of a tile, clipped to it and in its coordinates. */
type TileSource = (tile: TileAddress) => LegacyFeature[];

/** Natural Earth's rivers and borders are too coarse from this zoom on. */
const MIN_CITY_DETAIL_ZOOM = 10;
/** An extract's land comes in overlapping squares; below this zoom, rounded corners leave holes. */
const MIN_EXTRACT_SHORELINE_ZOOM = 13;

function indexFeatures(features: MapFeature[]): TileSource {
  const index = new GeoJSONVT(
    { type: 'FeatureCollection', features },
    // The buffer keeps wide strokes and rounded corners continuous across tile edges.
    { extent: TILE_EXTENT, buffer: TILE_EXTENT / 4, tolerance: 12, maxZoom: 18, indexMaxZoom: 0 },
  );
  return ({ zoom, x, y }) => index.getTile(zoom, x, y)?.features ?? [];
}

function isLand(feature: LegacyFeature): boolean {
  return feature.tags?.layer === 'land';
}

export function createTileSource(
  { worldLand, detailedLand, borders, lakes, rivers }: PackageFeatures,
  schematicFeatures: MapFeature[],
  extracts: StreetExtract[],
): TileSource {
  const getWorldFeatures = indexFeatures([...worldLand, ...lakes, ...borders]);
  const getDetailedLand = indexFeatures([...detailedLand, ...lakes]);
  const getRegionalLines = indexFeatures([...borders, ...rivers]);
  const getSchematicFeatures = indexFeatures(schematicFeatures);
  const getExtractFeatures = indexFeatures(extracts.flatMap(({ features }) => features));

  return (tile) => {
    if (tile.zoom <= MAX_WORLD_TILE_ZOOM) return getWorldFeatures(tile);
    if (tile.zoom < MIN_CITY_DETAIL_ZOOM)
      return [...getDetailedLand(tile), ...getRegionalLines(tile)];

    const overlap = Math.max(0, ...extracts.map(({ bounds }) => calculateOverlap(tile, bounds)));
    if (overlap === 0) return [...getDetailedLand(tile), ...getSchematicFeatures(tile)];
    const features = getExtractFeatures(tile);
    const hasOwnShoreline =
      tile.zoom >= MIN_EXTRACT_SHORELINE_ZOOM && overlap === 1 && features.some(isLand);
    return hasOwnShoreline ? features : [...getDetailedLand(tile), ...features];
  };
}
