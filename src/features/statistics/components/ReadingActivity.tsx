import { addLocalDays, type ListEntry, sumReadingDays } from '@inkgrove/domain';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import Flame from 'lucide-react-native/icons/flame';
import Headphones from 'lucide-react-native/icons/headphones';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { StatTile } from '@/components/StatTile';
import { ReadingCalendar } from '@/features/journal/components/ReadingCalendar';
import { formatMinutes } from '@/features/journal/describeJournal';
import { useEntriesInProgress } from '@/features/journal/hooks/useEntriesInProgress';
import { useFinishEstimate } from '@/features/journal/hooks/useFinishEstimate';
import { useJournal } from '@/features/journal/hooks/useJournalEntries';
import { useReadingDays, useStreak, useToday } from '@/features/journal/hooks/useReadingDays';
import { openBookDetail } from '@/features/reading-list/navigation';
import { formatCount } from '@/lib/formatNumbers';

import { CHART_DAY_COUNT, DayChart } from './DayChart';

/** Half a year touches at most this many weeks. */
const CALENDAR_WEEK_COUNT = 28;
const MAX_ESTIMATE_COUNT = 5;

function FinishEstimateRow({ entry }: { entry: ListEntry }): ReactElement | null {
  const estimate = useFinishEstimate(entry);
  return estimate === null ? null : (
    <ListRow
      icon={CalendarCheck}
      title={entry.book.title}
      subtitle={`At your pace, done about ${estimate}`}
      onPress={() => openBookDetail(entry.bookId)}
    />
  );
}

function RecentActivity({ today }: { today: string }): ReactElement {
  const { days } = useReadingDays(addLocalDays(today, -CHART_DAY_COUNT), today);
  const streak = useStreak(today);
  const readingEntries = useEntriesInProgress(MAX_ESTIMATE_COUNT);

  return (
    <>
      <DayChart days={days} today={today} />
      <ListGroup>
        {readingEntries.map((entry) => (
          <FinishEstimateRow key={entry.bookId} entry={entry} />
        ))}
        <ListRow
          icon={streak > 1 ? Flame : NotebookPen}
          title="Journal"
          subtitle={streak > 1 ? `${formatCount(streak, 'day')} in a row` : 'Your days and notes'}
          onPress={() => router.navigate('/journal')}
        />
      </ListGroup>
    </>
  );
}

/** What the journal recorded in `year`, whether or not a book was finished. */
export function ReadingActivity({ year }: { year: number }): ReactElement | null {
  const today = useToday();
  const firstDate = `${year}-01-01`;
  const isCurrentYear = today.startsWith(`${year}-`);
  const lastDate = isCurrentYear ? today : `${year}-12-31`;
  const { days } = useReadingDays(firstDate, lastDate);
  const { dayCount, pages, minutes } = sumReadingDays(days, firstDate, lastDate);
  const isComplete = useJournal((state) => state.isComplete);
  if (!isComplete || dayCount === 0) {
    return null;
  }
  const halfYears = [
    { firstDate, lastDate: `${year}-06-30` },
    { firstDate: `${year}-07-01`, lastDate: `${year}-12-31` },
  ].filter((range) => range.firstDate <= lastDate);

  return (
    <>
      <View className="flex-row gap-2.5">
        <StatTile icon={CalendarDays} label={dayCount === 1 ? 'Day' : 'Days'} value={dayCount} />
        <StatTile icon={FileText} label="Pages logged" value={pages} />
        {minutes > 0 && (
          <StatTile icon={Headphones} label="Listened" value={formatMinutes(minutes)} />
        )}
      </View>
      {isCurrentYear && <RecentActivity today={today} />}
      {halfYears.map((range) => (
        <ReadingCalendar
          key={range.firstDate}
          title="Days you read"
          days={days}
          weekCount={CALENDAR_WEEK_COUNT}
          {...range}
        />
      ))}
    </>
  );
}
