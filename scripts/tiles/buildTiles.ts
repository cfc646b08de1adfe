// Usage: npm run build:tiles -- [--output-directory DIRECTORY] [extract.geojson …]
import path from 'node:path';
import { parseArgs } from 'node:util';

import {
  calculateBounds,
  forEachInSlices,
  type MapArea,
  MAX_MAP_ZOOM,
  MAX_WORLD_TILE_ZOOM,
} from '@inkgrove/domain';

import { serializeTileArchive, type TileImages } from '@/services/map/tileArchive';

import { groupBy } from '../lib/groupBy';
import { runScript } from '../lib/runScript';
import { writeFileAtomically } from '../lib/writeFileAtomically';
import { readBaseVenueRows } from '../venues/readVenueList';
import { createTileSource } from './createTileSource';
import { drawTile } from './drawTile';
import { formatTilePath, listTiles } from './listTiles';
import { rasterizeTile, type TileImage } from './rasterizeTile';
import { readPackageFeatures } from './readPackageFeatures';
import { readSchematicFeatures } from './readSchematicFeatures';
import { readStreetExtract, type StreetExtract } from './readStreetExtract';

const DEFAULT_OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/map');
const MAX_CITY_ZOOM = 14;
/**
 * The map enlarges a parent up to 3 levels above a missing tile. These levels lie within that
 * reach of a complete one, so they omit their single-colour tiles.
 */
const SPARSE_ZOOMS = [MAX_WORLD_TILE_ZOOM, 9, 10, 12, 13];

function listAreas(extracts: StreetExtract[]): MapArea[] {
  const cities = [...groupBy(readBaseVenueRows(), ({ city }) => city).values()];
  return [
    ...cities.map((venues) => ({ ...calculateBounds(venues), maxZoom: MAX_CITY_ZOOM })),
    ...extracts.map(({ bounds }) => ({ ...bounds, maxZoom: MAX_MAP_ZOOM })),
  ];
}

runScript(async () => {
  const { values, positionals } = parseArgs({
    options: { 'output-directory': { type: 'string', default: DEFAULT_OUTPUT_DIRECTORY } },
    allowPositionals: true,
  });
  const extracts = positionals.map(readStreetExtract);
  const areas = listAreas(extracts);
  const tiles = listTiles(areas);
  const getFeatures = createTileSource(readPackageFeatures(), readSchematicFeatures(), extracts);

  const images: TileImages = new Map();
  const imagesBySvg = new Map<string, TileImage>();
  // resvg frees an image's native memory only when the event loop runs.
  await forEachInSlices(tiles, (tile, index) => {
    if (index % 1000 === 0) console.log(`Rendering tile ${index + 1} of ${tiles.length}`);
    const svg = drawTile(tile, getFeatures(tile));
    const image = imagesBySvg.get(svg) ?? rasterizeTile(svg);
    imagesBySvg.set(svg, image);
    if (!image.isSingleColor || !SPARSE_ZOOMS.includes(tile.zoom)) {
      images.set(formatTilePath(tile), image.png);
    }
  });

  const archive = serializeTileArchive(images);
  const archivePath = path.join(values['output-directory'], 'world.inktiles');
  writeFileAtomically(archivePath, archive);
  writeFileAtomically(
    path.join(values['output-directory'], 'areas.json'),
    `${JSON.stringify(areas, null, 2)}\n`,
  );
  const megabytes = (archive.length / 1e6).toFixed(1);
  console.log(`Wrote ${images.size} tiles (${megabytes} MB) to ${path.relative('.', archivePath)}`);
});
