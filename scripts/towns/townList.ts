import path from 'node:path';
import { gzipSync } from 'node:zlib';

import type { ListedTown } from '@inkgrove/domain';
import Papa from 'papaparse';

import { readCsvFile } from '../lib/readCsvFile';
import { writeFileAtomically } from '../lib/writeFileAtomically';

const TOWN_LIST_PATH = path.resolve(__dirname, '../../data/towns.csv.gz');
const COLUMNS = ['name', 'lat', 'lng', 'population', 'time_zone', 'region'];

export function writeTownList(towns: readonly ListedTown[]): void {
  const data = towns.map((town) => [
    town.name,
    town.lat,
    town.lng,
    town.population,
    town.timeZone,
    town.region,
  ]);
  const text = Papa.unparse({ fields: COLUMNS, data }, { newline: '\n' });
  writeFileAtomically(TOWN_LIST_PATH, gzipSync(text, { level: 9 }));
}

/** Returns the committed towns, most populous first. */
export function readTownList(): ListedTown[] {
  return readCsvFile(TOWN_LIST_PATH, COLUMNS).map(({ cells }) => ({
    name: String(cells.name),
    lat: Number(cells.lat),
    lng: Number(cells.lng),
    population: Number(cells.population),
    timeZone: String(cells.time_zone),
    region: String(cells.region),
  }));
}
