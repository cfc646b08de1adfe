import { addLocalDays, sumReadingDays } from '@inkgrove/domain';
import FileText from 'lucide-react-native/icons/file-text';
import Flame from 'lucide-react-native/icons/flame';
import Headphones from 'lucide-react-native/icons/headphones';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StatTile } from '@/components/StatTile';

import { formatMinutes } from '../describeJournal';
import { useJournal } from '../hooks/useJournalEntries';
import { useReadingDays, useStreak } from '../hooks/useReadingDays';
import { getCalendarStart, ReadingCalendar } from './ReadingCalendar';

const CALENDAR_WEEK_COUNT = 17;
const AVERAGE_DAY_COUNT = 30;

export function JournalSummary({ today }: { today: string }): ReactElement | null {
  const isComplete = useJournal((state) => state.isComplete);
  const firstDate = getCalendarStart(today, CALENDAR_WEEK_COUNT);
  const { days } = useReadingDays(firstDate, today);
  const streak = useStreak(today);
  const week = sumReadingDays(days, getCalendarStart(today, 1), today);
  const averageStart = addLocalDays(today, 1 - AVERAGE_DAY_COUNT);
  const pageDays = new Map([...days].filter(([, { pages }]) => pages > 0));
  const month = sumReadingDays(pageDays, averageStart, today);

  // During the first sync, the figures would be too low.
  if (!isComplete) {
    return null;
  }
  return (
    <View className="gap-3">
      <View className="flex-row gap-2.5">
        <StatTile icon={Flame} label="Day streak" value={streak} />
        <StatTile
          icon={FileText}
          label="Pages a day"
          value={Math.round(month.pages / Math.max(1, month.dayCount))}
        />
        {week.minutes > 0 ? (
          <StatTile icon={Headphones} label="This week" value={formatMinutes(week.minutes)} />
        ) : (
          <StatTile icon={FileText} label="This week" value={week.pages} />
        )}
      </View>
      <ReadingCalendar
        title="Days you read"
        days={days}
        firstDate={firstDate}
        lastDate={today}
        weekCount={CALENDAR_WEEK_COUNT}
      />
    </View>
  );
}
