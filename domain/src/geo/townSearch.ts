import { normalizeSearchText } from '../search';
import type { ListedTown } from './town';

export interface SearchableTown extends ListedTown {
  /** Normalized at build time, so that the device needs no index. */
  searchName: string;
}

const MAX_RESULT_COUNT = 10;

/** Returns the towns whose name starts with `query`: whole names first, then in list order. */
export function searchTowns(towns: readonly SearchableTown[], query: string): ListedTown[] {
  const prefix = normalizeSearchText(query);
  if (prefix === '') return [];
  const matches = towns.filter(({ searchName }) => searchName.startsWith(prefix));
  return [
    ...matches.filter(({ searchName }) => searchName === prefix),
    ...matches.filter(({ searchName }) => searchName !== prefix),
  ].slice(0, MAX_RESULT_COUNT);
}

/** Returns the towns whose whole name is a run of words in `query`, as in "Leeds library". */
export function findTownsInQuery(towns: readonly SearchableTown[], query: string): ListedTown[] {
  const text = ` ${normalizeSearchText(query)} `;
  return towns
    .filter(({ searchName }) => text.includes(searchName) && text.includes(` ${searchName} `))
    .slice(0, MAX_RESULT_COUNT);
}
