import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { formatLocalDate, parseLocalDate } from '../reading-list/localDates';
import type { DayRecord } from './progressRecords';

/** The pace of a finish estimate is that of this many days. */
export const PACE_DAY_COUNT = 14;
const MAX_ESTIMATE_DAY_COUNT = 365;

/** Both are 0 on a day with only a percent of a book that has no length. */
export interface DayTotals {
  pages: number;
  minutes: number;
}

/** Holds the days with any progress, by YYYY-MM-DD. */
export type ReadingDays = ReadonlyMap<string, DayTotals>;

export function addLocalDays(date: string, dayCount: number): string {
  return formatLocalDate(addDays(parseLocalDate(date), dayCount));
}

export function calculateReadingDays(dayRecords: readonly DayRecord[]): ReadingDays {
  const totalsByDate = new Map<string, DayTotals>();
  for (const { date, unit, amount } of dayRecords) {
    const totals = totalsByDate.get(date) ?? { pages: 0, minutes: 0 };
    totalsByDate.set(
      date,
      unit === 'percent' ? totals : { ...totals, [unit]: totals[unit] + amount },
    );
  }
  return totalsByDate;
}

/** Both dates are inclusive. */
export function sumReadingDays(
  days: ReadingDays,
  firstDate: string,
  lastDate: string,
): DayTotals & { dayCount: number } {
  const totals = [...days].filter(([date]) => date >= firstDate && date <= lastDate);
  return {
    dayCount: totals.length,
    pages: totals.reduce((sum, [, { pages }]) => sum + pages, 0),
    minutes: totals.reduce((sum, [, { minutes }]) => sum + minutes, 0),
  };
}

/** A streak that reached yesterday still stands while today has no record. */
export function calculateStreak(days: ReadingDays, today: string): number {
  const lastDate = days.has(today) ? today : addLocalDays(today, -1);
  let dayCount = 0;
  while (days.has(addLocalDays(lastDate, -dayCount))) {
    dayCount += 1;
  }
  return dayCount;
}

/**
 * Returns the day on which `remainingAmount` is read at the recent pace of one read's records. Null
 * without two reading days, and for a day that is more than a year away.
 */
export function estimateFinishDate(
  dayRecords: readonly DayRecord[],
  remainingAmount: number,
  today: string,
): string | null {
  const paceStart = addLocalDays(today, 1 - PACE_DAY_COUNT);
  const recentRecords = dayRecords.filter(({ date }) => date >= paceStart && date <= today);
  const [firstDate, secondDate] = recentRecords.map(({ date }) => date).sort();
  if (firstDate === undefined || secondDate === undefined || remainingAmount <= 0) {
    return null;
  }
  const elapsedDays =
    differenceInCalendarDays(parseLocalDate(today), parseLocalDate(firstDate)) + 1;
  const amount = recentRecords.reduce((sum, record) => sum + record.amount, 0);
  const dayCount = Math.ceil((remainingAmount * elapsedDays) / amount);
  return dayCount > MAX_ESTIMATE_DAY_COUNT ? null : addLocalDays(today, dayCount);
}
