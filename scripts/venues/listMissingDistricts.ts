import {
  calculateBounds,
  MAX_TOWN_RADIUS_KM,
  normalizeSearchText,
  type Town,
} from '@inkgrove/domain';

import { groupBy } from '../lib/groupBy';
import type { TownGrid } from '../towns/createTownGrid';
import type { VenueRow } from './readVenueList';

/** Returns the districts that `rows` name and the town list lacks, each at the centre of its venues. */
export function listMissingDistricts(
  rows: readonly VenueRow[],
  listNearbyTowns: TownGrid<Town>,
): Town[] {
  const rowsByCity = groupBy(
    rows.filter(({ district }) => district),
    ({ city }) => city,
  );
  return [...rowsByCity.values()].flatMap((cityRows) => {
    const nearbyTowns = listNearbyTowns(cityRows[0], MAX_TOWN_RADIUS_KM);
    const knownNames = new Set(nearbyTowns.map(({ name }) => normalizeSearchText(name)));
    const [nearestTown] = nearbyTowns;
    if (!nearestTown) {
      throw new Error(
        `No town lies within ${MAX_TOWN_RADIUS_KM} km of venue "${cityRows[0].name}"`,
      );
    }
    return [...groupBy(cityRows, ({ district }) => district)]
      .filter(([name]) => !knownNames.has(normalizeSearchText(name)))
      .map(([name, districtRows]) => {
        const { west, south, east, north } = calculateBounds(districtRows);
        const lat = Number(((south + north) / 2).toFixed(3));
        const lng = Number(((west + east) / 2).toFixed(3));
        const { timeZone, countryCode, region } = nearestTown;
        return { name, lat, lng, population: 0, timeZone, countryCode, region };
      });
  });
}
