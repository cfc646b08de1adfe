import { readFileSync } from 'node:fs';
import path from 'node:path';

import { type GeoData, loadTowns, loadVenues } from '@inkgrove/domain';

const DIRECTORY = path.join(__dirname, '../../assets/generated');

/** The towns and venues that the app ships. */
export const bundledGeoData: GeoData = {
  towns: loadTowns(readFileSync(path.join(DIRECTORY, 'towns.inkdata'))),
  venues: loadVenues(readFileSync(path.join(DIRECTORY, 'venues.inkdata'))),
};

export function findBundledTown(name: string, countryCode: string) {
  const town = bundledGeoData.towns
    .findByField(name)
    .find((other) => other.countryCode === countryCode);
  if (!town) throw new Error(`no town "${name}" has the countryCode ${countryCode}`);
  return town;
}
