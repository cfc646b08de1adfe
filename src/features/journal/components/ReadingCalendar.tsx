import { addLocalDays, type DayTotals, parseLocalDate, type ReadingDays } from '@inkgrove/domain';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { formatCount } from '@/lib/formatNumbers';

const DAYS_PER_WEEK = 7;
/** About as long as a page takes to read aloud. */
const MINUTES_PER_PAGE = 2;

/** Returns the Monday that starts a calendar of `weekCount` weeks, whose last one holds `lastDate`. */
export function getCalendarStart(lastDate: string, weekCount: number): string {
  const daysSinceMonday = getISODay(parseLocalDate(lastDate)) - 1;
  return addLocalDays(lastDate, -daysSinceMonday - (weekCount - 1) * DAYS_PER_WEEK);
}

function getCellClassName(totals: DayTotals | undefined): string {
  if (totals === undefined) {
    return 'bg-surface-raised';
  }
  const pageCount = totals.pages + totals.minutes / MINUTES_PER_PAGE;
  if (pageCount >= 50) {
    return 'bg-primary';
  }
  return pageCount >= 20 ? 'bg-primary/65' : 'bg-primary/35';
}

interface CalendarGridProps {
  days: ReadingDays;
  firstDate: string;
  lastDate: string;
  weekCount: number;
}

/** A column for each week, Monday first. Days outside the two dates are left blank. */
function CalendarGrid({ days, firstDate, lastDate, weekCount }: CalendarGridProps): ReactElement {
  const calendarStart = getCalendarStart(lastDate, weekCount);
  const weeks = Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (__, dayIndex) =>
      addLocalDays(calendarStart, weekIndex * DAYS_PER_WEEK + dayIndex),
    ),
  );
  const isInRange = (date: string): boolean => date >= firstDate && date <= lastDate;
  const dayCount = weeks.flat().filter((date) => isInRange(date) && days.has(date)).length;

  return (
    <View
      accessible
      role="img"
      aria-label={`You read on ${formatCount(dayCount, 'day')} from ${describeMonths(firstDate, lastDate, 'to')}`}
      className="flex-row gap-[3px]"
    >
      {weeks.map((dates) => (
        <View key={dates[0]} className="flex-1 gap-[3px]">
          {dates.map((date) => (
            <View
              key={date}
              className={`aspect-square rounded-[3px] ${isInRange(date) ? getCellClassName(days.get(date)) : ''}`}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

function describeMonths(firstDate: string, lastDate: string, separator = '–'): string {
  const [first, last] = [firstDate, lastDate].map((date) => format(parseLocalDate(date), 'MMM'));
  return first === last ? `${first}` : `${first} ${separator} ${last}`;
}

export function ReadingCalendar({
  title,
  ...gridProps
}: CalendarGridProps & { title: string }): ReactElement {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Text role="heading" variant="overline" color="muted" className="flex-1">
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {describeMonths(gridProps.firstDate, gridProps.lastDate)}
        </Text>
      </View>
      <CalendarGrid {...gridProps} />
    </Card>
  );
}
