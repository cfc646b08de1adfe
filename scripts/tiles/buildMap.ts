import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  calculateBounds,
  getTileId,
  type MapArea,
  MAX_MAP_ZOOM,
  MAX_WORLD_TILE_ZOOM,
  type TileAddress,
} from '@inkgrove/domain';

import { parseTileArchive, serializeTileArchive } from '@/services/map/tileArchive';

import { groupBy } from '../lib/groupBy';
import { writeFileAtomically } from '../lib/writeFileAtomically';
import { readBaseVenueRows } from '../venues/readVenueList';
import { listAreaTiles } from './listTiles';
import { readStreetExtract, type StreetExtract } from './readStreetExtract';
import { renderTiles } from './renderTiles';
import { createAreaTileSource } from './tileSources';

export const MAP_DIRECTORY = path.resolve(__dirname, '../../assets/map');
export const EXTRACT_DIRECTORY = path.resolve(__dirname, '../../data/extra/streets');

const ARCHIVE_FILE_NAME = 'world.inktiles';
const MAX_CITY_ZOOM = 14;

function listAreas(extracts: StreetExtract[]): MapArea[] {
  const cities = [...groupBy(readBaseVenueRows(), ({ city }) => city).values()];
  return [
    ...cities.map((venues) => ({ ...calculateBounds(venues), maxZoom: MAX_CITY_ZOOM })),
    ...extracts.map(({ bounds }) => ({ ...bounds, maxZoom: MAX_MAP_ZOOM })),
  ];
}

function listDistinctTiles(areas: MapArea[]): TileAddress[] {
  return [...new Map(areas.flatMap(listAreaTiles).map((tile) => [getTileId(tile), tile])).values()];
}

/** Returns the world's tiles from the current archive, since rendering them needs shapefiles. */
export function readWorldImages(): Map<number, Uint8Array> {
  const archive = parseTileArchive(readFileSync(path.join(MAP_DIRECTORY, ARCHIVE_FILE_NAME)));
  const firstAreaTileId = getTileId({ zoom: MAX_WORLD_TILE_ZOOM + 1, x: 0, y: 0 });
  return new Map([...archive.readAllImages()].filter(([tileId]) => tileId < firstAreaTileId));
}

/** Reads the extracts that `npm run import:osm` has saved. */
export function readImportedExtracts(): StreetExtract[] {
  return (existsSync(EXTRACT_DIRECTORY) ? readdirSync(EXTRACT_DIRECTORY) : [])
    .filter((fileName) => /\.geojson(\.gz)?$/.test(fileName))
    .sort()
    .map((fileName) => readStreetExtract(path.join(EXTRACT_DIRECTORY, fileName)));
}

/** Renders the listed cities and `extracts`, and writes them with `worldImages` as the app's map. */
export async function buildMap(
  worldImages: Map<number, Uint8Array>,
  extracts: StreetExtract[],
  outputDirectory: string,
): Promise<void> {
  const areas = listAreas(extracts);
  const areaImages = await renderTiles(listDistinctTiles(areas), createAreaTileSource(extracts));
  const images = new Map([...worldImages, ...areaImages]);
  const archive = serializeTileArchive(images);
  const archivePath = path.join(outputDirectory, ARCHIVE_FILE_NAME);
  writeFileAtomically(archivePath, archive);
  writeFileAtomically(
    path.join(outputDirectory, 'areas.json'),
    `${JSON.stringify(areas, null, 2)}\n`,
  );
  const megabytes = (archive.length / 1e6).toFixed(1);
  console.log(`Wrote ${images.size} tiles (${megabytes} MB) to ${path.relative('.', archivePath)}`);
}
