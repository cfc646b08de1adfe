import {
  addLocalDays,
  estimateFinishDate,
  type ListEntry,
  PACE_DAY_COUNT,
  parseLocalDate,
} from '@inkgrove/domain';
import { format } from 'date-fns/format';

import { useReadingDays, useToday } from './useReadingDays';
import { useReadingPosition } from './useReadingPosition';

/** Returns a day such as "15 Jan", or null for a book without a recent pace. */
export function useFinishEstimate(entry: ListEntry): string | null {
  const today = useToday();
  const { unit, value, total } = useReadingPosition(entry);
  const { dayRecords } = useReadingDays(addLocalDays(today, -PACE_DAY_COUNT), today);
  if (entry.status !== 'reading' || entry.isAbandoned) {
    return null;
  }
  const readRecords = dayRecords.filter(
    (record) =>
      record.bookId === entry.bookId &&
      record.readNumber === entry.rereadCount &&
      record.unit === unit,
  );
  const date = estimateFinishDate(readRecords, total - value, today);
  return date && format(parseLocalDate(date), 'd MMM');
}
