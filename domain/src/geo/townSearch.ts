import { normalizeSearchText } from '../search';
import type { Town } from './town';

export interface SearchableTown extends Town {
  /** Normalized at build time, so that the device needs no index. */
  searchName: string;
}

const MAX_RESULT_COUNT = 5;

/** Returns the towns whose name starts with `query`: whole names first, then in list order. */
export function searchTowns(towns: readonly SearchableTown[], query: string): Town[] {
  const prefix = normalizeSearchText(query);
  if (prefix === '') return [];
  const matches = towns.filter(({ searchName }) => searchName.startsWith(prefix));
  return [
    ...matches.filter(({ searchName }) => searchName === prefix),
    ...matches.filter(({ searchName }) => searchName !== prefix),
  ].slice(0, MAX_RESULT_COUNT);
}

/** Returns the towns whose whole name is a run of words in `query`, as in "Leeds library". */
export function findTownsInQuery(towns: readonly SearchableTown[], query: string): Town[] {
  const text = ` ${normalizeSearchText(query)} `;
  return towns
    .filter(({ searchName }) => text.includes(searchName) && text.includes(` ${searchName} `))
    .slice(0, MAX_RESULT_COUNT);
}
