import {
  MAX_WORLD_ZOOM,
  TILE_SIZE,
  type TileAddress,
  TILE_SIZE_IN_PIXELS,
  unprojectPoint,
} from '@inkgrove/domain';
import type { LegacyFeature } from 'geojson-vt';

import { mapColors } from '@/theme/mapColors';

import { formatPathData } from './formatPathData';
import { MAP_LAYERS, type MapLayer } from './mapFeature';

/** Lengths are in screen points. A layer without `lineWidth` is filled. */
interface LayerStyle {
  color: string;
  cornerRadius: number;
  lineWidth?: number;
}

/** The side of a tile in drawing units. */
export const TILE_EXTENT = 4096;
const UNITS_PER_POINT = TILE_EXTENT / TILE_SIZE;
const EQUATOR_LENGTH_IN_METERS = 40_075_017;
const MIN_TEXTURE_ZOOM = 12;
const MIN_SHALLOWS_ZOOM = 12;
const MIN_STREET_ZOOM = 13;

const LAYER_STYLES: Record<MapLayer, LayerStyle> = {
  land: { color: 'url(#land)', cornerRadius: 14 },
  urbanArea: { color: mapColors.texture, cornerRadius: 0 },
  lake: { color: mapColors.water, cornerRadius: 14 },
  shore: { color: 'url(#land)', cornerRadius: 0 },
  water: { color: mapColors.water, cornerRadius: 14 },
  river: { color: mapColors.shallows, cornerRadius: 30, lineWidth: 2 },
  park: { color: mapColors.park, cornerRadius: 5 },
  pond: { color: mapColors.water, cornerRadius: 0 },
  border: { color: mapColors.minorRoad, cornerRadius: 0, lineWidth: 2 },
  street: { color: mapColors.texture, cornerRadius: 0, lineWidth: 0.8 },
  minorRoad: { color: mapColors.minorRoad, cornerRadius: 12, lineWidth: 1.6 },
  majorRoad: { color: mapColors.majorRoad, cornerRadius: 16, lineWidth: 2.2 },
};

/**
 * The world's tiles are many, so their style compresses well: straight segments, few colours and
 * no smoothing. Their lines are thin, because the map enlarges them up to four times.
 */
const WORLD_LAYER_STYLES: Partial<Record<MapLayer, LayerStyle>> = {
  land: { color: mapColors.land, cornerRadius: 0 },
  urbanArea: { color: mapColors.texture, cornerRadius: 0 },
  lake: { color: mapColors.water, cornerRadius: 0 },
  river: { color: mapColors.water, cornerRadius: 0, lineWidth: 2.4 },
  border: { color: mapColors.texture, cornerRadius: 0, lineWidth: 3 },
  minorRoad: { color: mapColors.majorRoad, cornerRadius: 0, lineWidth: 1.1 },
  majorRoad: { color: mapColors.majorRoad, cornerRadius: 0, lineWidth: 2 },
};

function isWorldTile({ zoom }: TileAddress): boolean {
  return zoom <= MAX_WORLD_ZOOM;
}

function calculateUnitsPerMeter({ zoom, y }: TileAddress): number {
  const { lat } = unprojectPoint({ x: 0, y: (y + 0.5) * TILE_SIZE }, zoom);
  return (TILE_EXTENT * 2 ** zoom) / (EQUATOR_LENGTH_IN_METERS * Math.cos((lat * Math.PI) / 180));
}

function drawLayer(layer: MapLayer, features: LegacyFeature[], tile: TileAddress): string {
  const { color, cornerRadius, lineWidth } =
    (isWorldTile(tile) ? WORLD_LAYER_STYLES[layer] : undefined) ?? LAYER_STYLES[layer];
  // Lines have their nominal width at street zoom, and half of it from 3 levels below.
  const lineScale = Math.max(0.5, 1 + (tile.zoom - MIN_STREET_ZOOM) / 6) * UNITS_PER_POINT;
  const paths = features.map((feature) => {
    if (feature.tags?.layer !== layer || feature.type === 1) return '';
    const data = feature.geometry
      .map((points) => formatPathData(points, cornerRadius * UNITS_PER_POINT))
      .join('');
    if (lineWidth === undefined) return `<path d="${data}" fill="${color}"/>`;
    const trueWidth = Number(feature.tags.widthInMeters) * calculateUnitsPerMeter(tile);
    const width = Math.max(lineWidth * lineScale, trueWidth);
    return `<path d="${data}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
  });
  return paths.join('');
}

/** Returns an SVG document. */
export function drawTile(tile: TileAddress, features: LegacyFeature[]): string {
  const land = drawLayer('land', features, tile);
  const upperLayers = MAP_LAYERS.filter(
    (layer) => layer !== 'land' && (layer !== 'street' || tile.zoom >= MIN_STREET_ZOOM),
  );
  // Dots show movement and scale where there are no streets to do so.
  const hasTexture =
    tile.zoom >= MIN_TEXTURE_ZOOM && !features.some(({ tags }) => tags?.layer === 'street');
  const dot = `<rect x="112" y="112" width="32" height="32" fill="${mapColors.texture}"/>`;
  const shallows = `<g stroke="${mapColors.shallows}" stroke-width="${5 * UNITS_PER_POINT}">${land}</g>`;

  // The land's own stroke closes the hairline gaps between neighbouring countries.
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE_IN_PIXELS}" height="${TILE_SIZE_IN_PIXELS}"
      viewBox="0 0 ${TILE_EXTENT} ${TILE_EXTENT}" fill-rule="evenodd" stroke-linecap="round" stroke-linejoin="round"
      shape-rendering="${isWorldTile(tile) ? 'crispEdges' : 'auto'}">
    <pattern id="land" width="256" height="256" patternUnits="userSpaceOnUse">
      <rect width="256" height="256" fill="${mapColors.land}"/>${hasTexture ? dot : ''}
    </pattern>
    <rect width="100%" height="100%" fill="${mapColors.water}"/>
    ${tile.zoom >= MIN_SHALLOWS_ZOOM ? shallows : ''}
    <g stroke="${mapColors.land}" stroke-width="${UNITS_PER_POINT / 2}">${land}</g>
    ${upperLayers.map((layer) => drawLayer(layer, features, tile)).join('')}
  </svg>`;
}
