import {
  addLocalDays,
  calculateReadingDays,
  calculateStreak,
  combineProgressRecords,
  type DayRecord,
  formatLocalDate,
  getJournalMonth,
  isProgressRecord,
  MINUTE_MS,
  type ReadingDays,
} from '@inkgrove/domain';
import { useMemo, useState } from 'react';

import { useNow } from '@/lib/useNow';

import { useJournalEntries } from './useJournalEntries';

interface ReadingHistory {
  dayRecords: DayRecord[];
  days: ReadingDays;
  isLoading: boolean;
}

export function useToday(): string {
  return formatLocalDate(useNow(MINUTE_MS));
}

/** Covers the whole months of both dates, and those between them. */
export function useReadingDays(firstDate: string, lastDate: string): ReadingHistory {
  const { entries, isLoading } = useJournalEntries(({ months }) =>
    months.filter(
      (month) => month >= getJournalMonth(firstDate) && month <= getJournalMonth(lastDate),
    ),
  );
  return useMemo(() => {
    const dayRecords = combineProgressRecords(entries.filter(isProgressRecord));
    return { dayRecords, days: calculateReadingDays(dayRecords), isLoading };
  }, [entries, isLoading]);
}

/** Reads earlier months only as far back as the streak reaches. */
export function useStreak(today: string): number {
  const [firstDate, setFirstDate] = useState(() => addLocalDays(today, -1));
  const streak = calculateStreak(useReadingDays(firstDate, today).days, today);
  const dateBeforeStreak = addLocalDays(today, -streak - 1);
  if (dateBeforeStreak < firstDate) {
    setFirstDate(dateBeforeStreak);
  }
  return streak;
}
