import { RELEVANCE, tokenizeSearchText } from '../search';
import { type Coordinates, createDistanceRanker, getLocationKey } from './coordinates';
import { getCountryId, type TownIndex } from './geoFiles';
import { listNearestPlaces } from './placeIndex';
import { calculateRelativeDistance, MAX_TOWN_RADIUS_KM, type Town } from './town';

/** Where the reader is taken to be. */
export type SearchOrigin = Coordinates & Pick<Town, 'countryCode'>;

const MAX_RESULT_COUNT = 30;
const MAX_NEARBY_TOWN_COUNT = 100;
const MAX_QUERY_TERM_COUNT = 12;
const MIN_POPULATION = 500;
/** GeoNames also lists former names, such as York for Toronto. */
const ALTERNATE_NAME_WEIGHT = 0.05;
/** About 20 km, squared. Within this distance, size counts for more than being nearer. */
const MIN_DISTANCE_RANK = 0.03;
/** Exceeds every distance rank divided by a population, so each tier sorts on its own. */
const TIER_COST = 1000;
/** Some town bears each of these names, but in a venue's name they do not refer to it. */
const COMMON_VENUE_WORDS = new Set(
  `the a an of at in on and de la le el st library cafe coffee bar park museum hall house centre
  center central public city town street road lane high church college university book books`.split(
    /\s+/,
  ),
);

type TownCost = (lat: number, lng: number, population: number, countryId: number) => number;

/** Puts the origin's country first, and within it a town that is near or large. */
function createTownCost(origin: SearchOrigin): TownCost {
  const rankDistance = createDistanceRanker(origin);
  const ownCountryId = getCountryId(origin.countryCode);
  return (lat, lng, population, countryId) =>
    (countryId === ownCountryId ? 0 : TIER_COST) +
    (rankDistance(lat, lng) + MIN_DISTANCE_RANK) / (population + MIN_POPULATION);
}

/** Returns the towns with a name that matches `query`. Whole names come first. */
export function searchTownNames(
  towns: TownIndex,
  query: string,
  { origin, correctsTypos }: { origin: SearchOrigin; correctsTypos: boolean },
): Town[] {
  const getTownCost = createTownCost(origin);
  const [latitudes, longitudes] = [towns.getColumn('lat'), towns.getColumn('lng')];
  const [populations, countryIds] = [towns.getColumn('population'), towns.getColumn('countryId')];
  return towns.search(query, {
    limit: MAX_RESULT_COUNT,
    correctsTypos,
    getCost: (itemIndex, relevance) =>
      (relevance === RELEVANCE.wholeField ? 0 : 2 * TIER_COST) +
      getTownCost(
        latitudes[itemIndex] ?? 0,
        longitudes[itemIndex] ?? 0,
        populations[itemIndex] ?? 0,
        countryIds[itemIndex] ?? 0,
      ),
  });
}

function listTermRuns(terms: string[]): string[][] {
  return terms.flatMap((_, start) =>
    terms.slice(start).map((_, index) => terms.slice(start, start + index + 1)),
  );
}

/**
 * Returns the towns whose whole name is a run of words in `query`, as in "Leeds library". Longer
 * names come first, then towns whose region the query also names, as in "Madison, GA".
 */
export function findTownsInQuery(towns: TownIndex, query: string, origin: SearchOrigin): Town[] {
  const terms = tokenizeSearchText(query).slice(0, MAX_QUERY_TERM_COUNT);
  const getTownCost = createTownCost(origin);
  const matches = listTermRuns(terms)
    .filter((run) => !run.every((term) => COMMON_VENUE_WORDS.has(term)))
    .flatMap((run) => {
      const otherTerms = terms.filter((term) => !run.includes(term) && term !== 'near');
      return towns.findByField(run.join(' ')).map((town) => {
        const regionTerms = tokenizeSearchText(`${town.region} ${town.countryCode}`);
        const regionTermCount = otherTerms.filter((term) => regionTerms.includes(term)).length;
        const isOwnName = tokenizeSearchText(town.name).join() === run.join();
        const population = isOwnName ? town.population : town.population * ALTERNATE_NAME_WEIGHT;
        const cost = getTownCost(town.lat, town.lng, population, getCountryId(town.countryCode));
        return { town, termCount: run.length + regionTermCount, cost };
      });
    })
    .sort((first, second) => second.termCount - first.termCount || first.cost - second.cost);
  return removeDuplicateTowns(matches.map(({ town }) => town)).slice(0, MAX_RESULT_COUNT);
}

function removeDuplicateTowns(towns: Town[]): Town[] {
  return [...new Map(towns.map((town) => [getLocationKey(town), town])).values()];
}

/** Tells whether `query` holds only words of the town's name and region, as "Madison, GA" does. */
export function isTownAndRegion(query: string, town: Town): boolean {
  const townTerms = tokenizeSearchText(`${town.name} ${town.region} ${town.countryCode}`);
  return tokenizeSearchText(query).every((term) => townTerms.includes(term));
}

/** Searches as the reader types a town. A typo is corrected only when no name matches. */
export function searchTowns(towns: TownIndex, query: string, origin: SearchOrigin): Town[] {
  const directMatches = searchTownNames(towns, query, { origin, correctsTypos: false });
  if (directMatches.length > 0) return directMatches;
  const townsInQuery = findTownsInQuery(towns, query, origin);
  return removeDuplicateTowns([
    ...townsInQuery.filter((town) => isTownAndRegion(query, town)),
    ...searchTownNames(towns, query, { origin, correctsTypos: true }),
    ...townsInQuery,
  ]);
}

/** Returns the towns around `position`, starting with the one that it most likely lies in. */
export function listTownsAround(towns: TownIndex, position: Coordinates): Town[] {
  return listNearestPlaces(towns, position, {
    radiusKm: MAX_TOWN_RADIUS_KM,
    limit: MAX_NEARBY_TOWN_COUNT,
  })
    .map((town) => ({ town, distance: calculateRelativeDistance(position, town) }))
    .sort((first, second) => first.distance - second.distance)
    .map(({ town }) => town);
}

/** Returns the most populous town of `timeZone`, or null for a zone such as UTC. */
export function findDefaultTown(towns: TownIndex, timeZone: string): Town | null {
  return towns.findByKey(timeZone)[0] ?? null;
}
