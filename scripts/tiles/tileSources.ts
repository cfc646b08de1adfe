import { MAX_WORLD_TILE_ZOOM, type TileAddress } from '@inkgrove/domain';
import GeoJSONVT, { type LegacyFeature } from 'geojson-vt';

import { TILE_EXTENT } from './drawTile';
import { calculateOverlap } from './listTiles';
import type { MapFeature } from './mapFeature';
import type { NaturalEarthFeatures } from './readNaturalEarth';
import { readSchematicFeatures } from './readSchematicFeatures';
import { readShorelineFeatures } from './readShorelineFeatures';
import type { StreetExtract } from './readStreetExtract';

/** Returns the features of a tile, clipped to it and in its coordinates. */
export type TileSource = (tile: TileAddress) => LegacyFeature[];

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

export function createWorldTileSource(features: NaturalEarthFeatures): TileSource {
  const { land, lakes, borders, rivers, urbanAreas, roads } = features;
  const getOutlines = indexFeatures([...land, ...lakes, ...borders]);
  const getDetails = indexFeatures([...rivers, ...urbanAreas, ...roads]);
  return (tile) =>
    tile.zoom < MAX_WORLD_TILE_ZOOM
      ? getOutlines(tile)
      : [...getOutlines(tile), ...getDetails(tile)];
}

/** Serves city zooms, at which Natural Earth's error of about a kilometre would mislead. */
export function createAreaTileSource(extracts: StreetExtract[]): TileSource {
  const getShorelines = indexFeatures(readShorelineFeatures());
  const getSchematicFeatures = indexFeatures(readSchematicFeatures());
  const getExtractFeatures = indexFeatures(extracts.flatMap(({ features }) => features));

  return (tile) => {
    const overlap = Math.max(0, ...extracts.map(({ bounds }) => calculateOverlap(tile, bounds)));
    if (overlap === 0) return [...getShorelines(tile), ...getSchematicFeatures(tile)];
    const features = getExtractFeatures(tile);
    const hasOwnShoreline =
      tile.zoom >= MIN_EXTRACT_SHORELINE_ZOOM && overlap === 1 && features.some(isLand);
    return hasOwnShoreline ? features : [...getShorelines(tile), ...features];
  };
}
