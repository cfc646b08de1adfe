// Usage: npm run import:osm -- city.osm.pbf
import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { gzipSync } from 'node:zlib';

import { MAX_MAP_ZOOM } from '@inkgrove/domain';
import Papa from 'papaparse';

import { runScript } from '../lib/runScript';
import { writeFileAtomically } from '../lib/writeFileAtomically';
import {
  buildMap,
  EXTRACT_DIRECTORY,
  MAP_DIRECTORY,
  readImportedExtracts,
  readWorldImages,
} from '../tiles/buildMap';
import { listAreaTiles } from '../tiles/listTiles';
import {
  classifyFeature,
  createStreetExtract,
  type ExtractFeature,
  readExtractFeatures,
} from '../tiles/readStreetExtract';
import { listExtractVenues } from './listExtractVenues';

const VENUE_DIRECTORY = path.resolve(__dirname, '../../data/extra/venues');
/** About 150 by 150 km, and 40 MB of tiles or more. */
const MAX_TILE_COUNT = 12_000;
const OSMIUM_FILTERS = [
  'w/highway',
  'wr/waterway,natural,landuse',
  'leisure,amenity,tourism',
  'shop=books',
];

function runOsmium(osmiumArguments: string[]): void {
  const { error, status } = spawnSync('osmium', osmiumArguments, { stdio: 'inherit' });
  if (error)
    throw new Error('osmium-tool is needed to read an .osm or .osm.pbf file', { cause: error });
  if (status !== 0) throw new Error(`osmium ${osmiumArguments[0]} exited with status ${status}`);
}

function readFeatures(filePath: string): ExtractFeature[] {
  if (/\.(geo)?json(\.gz)?$/.test(filePath)) return readExtractFeatures(filePath);
  const directory = mkdtempSync(path.join(tmpdir(), 'inkgrove-osm-'));
  try {
    const filteredPath = path.join(directory, 'filtered.osm.pbf');
    const geoJsonPath = path.join(directory, 'extract.geojson');
    runOsmium(['tags-filter', path.resolve(filePath), ...OSMIUM_FILTERS, '--output', filteredPath]);
    runOsmium(['export', filteredPath, '--output', geoJsonPath]);
    return readExtractFeatures(geoJsonPath);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

runScript(async () => {
  const [filePath, ...otherPaths] = parseArgs({ allowPositionals: true }).positionals;
  if (filePath === undefined || otherPaths.length > 0) {
    throw new Error('expected one .osm.pbf, .osm or .geojson file');
  }
  const features = readFeatures(filePath);
  const { bounds } = createStreetExtract(features, filePath);
  const tileCount = listAreaTiles({ ...bounds, maxZoom: MAX_MAP_ZOOM }).length;
  if (tileCount > MAX_TILE_COUNT) {
    throw new Error(
      `${filePath} needs ${tileCount} tiles, and the limit is ${MAX_TILE_COUNT}; cut a city from it with "osmium extract --bbox"`,
    );
  }

  // Saved under data/extra, so that every later build of the tiles or the venues includes them.
  const name = path.basename(filePath).replace(/(\.(osm|pbf|geojson|json|gz|bz2))+$/, '');
  const streetFeatures = features.filter((feature) => classifyFeature(feature) !== undefined);
  writeFileAtomically(
    path.join(EXTRACT_DIRECTORY, `${name}.geojson.gz`),
    gzipSync(
      JSON.stringify({
        type: 'FeatureCollection',
        features: streetFeatures.map((feature) => ({ type: 'Feature', ...feature })),
      }),
    ),
  );
  const venues = listExtractVenues(features);
  console.log(`Found ${streetFeatures.length} map features and ${venues.length} venues`);
  if (venues.length > 0) {
    writeFileAtomically(path.join(VENUE_DIRECTORY, `osm-${name}.csv`), Papa.unparse(venues));
  }

  await buildMap(readWorldImages(), readImportedExtracts(), MAP_DIRECTORY);
  const venueBuilderPath = path.resolve(__dirname, '../venues/buildVenues.ts');
  execFileSync(process.execPath, ['--import', 'tsx', venueBuilderPath], { stdio: 'inherit' });
});
