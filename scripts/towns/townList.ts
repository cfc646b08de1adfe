import path from 'node:path';
import { gzipSync } from 'node:zlib';

import type { TownRecord } from '@inkgrove/domain';
import Papa from 'papaparse';

import { readCsvFile } from '../lib/readCsvFile';
import { writeFileAtomically } from '../lib/writeFileAtomically';

const TOWN_LIST_PATH = path.resolve(__dirname, '../../data/towns.csv.gz');
const COLUMNS = [
  'name',
  'lat',
  'lng',
  'population',
  'time_zone',
  'country',
  'region',
  'alternate_names',
];
const NAME_SEPARATOR = '|';

export function writeTownList(towns: readonly TownRecord[]): void {
  const data = towns.map((town) => [
    town.name,
    town.lat,
    town.lng,
    town.population,
    town.timeZone,
    town.countryCode,
    town.region,
    town.alternateNames?.join(NAME_SEPARATOR),
  ]);
  const text = Papa.unparse({ fields: COLUMNS, data }, { newline: '\n' });
  writeFileAtomically(TOWN_LIST_PATH, gzipSync(text, { level: 9 }));
}

/** Returns the committed towns, most populous first. */
export function readTownList(): TownRecord[] {
  return readCsvFile(TOWN_LIST_PATH, COLUMNS).map(({ cells }) => ({
    name: String(cells.name),
    lat: Number(cells.lat),
    lng: Number(cells.lng),
    population: Number(cells.population),
    timeZone: String(cells.time_zone),
    countryCode: String(cells.country),
    region: String(cells.region),
    alternateNames: cells.alternate_names ? cells.alternate_names.split(NAME_SEPARATOR) : [],
  }));
}
