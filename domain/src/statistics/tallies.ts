import { MAX_RATING } from '../reading-list/listEntry';

export interface Tally<Key> {
  key: Key;
  count: number;
}

/** Most frequent first. */
export function tallyValues<Key>(values: readonly Key[]): Tally<Key>[] {
  const countsByKey = new Map<Key, number>();
  values.forEach((value) => countsByKey.set(value, (countsByKey.get(value) ?? 0) + 1));
  return [...countsByKey]
    .map(([key, count]) => ({ key, count }))
    .sort((first, second) => second.count - first.count);
}

/** Counts the ratings from 5 down to 1. A fraction counts with the whole rating below it. */
export function calculateRatingSpread(ratings: readonly number[]): Tally<number>[] {
  const wholeRatings = ratings.map((rating) => Math.max(1, Math.floor(rating)));
  return Array.from({ length: MAX_RATING }, (_, index) => MAX_RATING - index).map((key) => ({
    key,
    count: wholeRatings.filter((rating) => rating === key).length,
  }));
}
