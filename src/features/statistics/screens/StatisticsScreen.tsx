import { calculateYearStatistics, HOUR_MS, listReadingYears } from '@inkgrove/domain';
import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView } from 'react-native';

import { Chip } from '@/components/Chip';
import { OfflineNotice } from '@/components/OfflineNotice';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { useJournal } from '@/features/journal/hooks/useJournalEntries';
import { IncompleteListState } from '@/features/reading-list/components/IncompleteListState';
import { useListEntries } from '@/features/reading-list/hooks/useListEntries';
import { useReadingList } from '@/features/reading-list/hooks/useReadingList';
import { useIsOnline } from '@/lib/useIsOnline';
import { useNow } from '@/lib/useNow';

import { GoalCard } from '../components/GoalCard';
import { MissingDetailsLink } from '../components/MissingDetailsLink';
import { ReadingActivity } from '../components/ReadingActivity';
import { StatisticsSkeleton } from '../components/StatisticsSkeleton';
import { YearBreakdown } from '../components/YearBreakdown';
import { YearSummary } from '../components/YearSummary';

export function StatisticsScreen(): ReactElement {
  const entries = useListEntries();
  const isComplete = useReadingList((state) => state.isComplete);
  const isOnline = useIsOnline();
  const now = useNow(HOUR_MS);
  const currentYear = new Date(now).getFullYear();
  const [year, setYear] = useState(currentYear);
  const journalYears = useJournal(({ months }) => months.map((month) => Number(month.slice(0, 4))));
  const years = useMemo(
    () =>
      [...new Set([...listReadingYears(entries, currentYear), ...journalYears])].sort(
        (first, second) => second - first,
      ),
    [entries, currentYear, journalYears],
  );
  const statistics = useMemo(() => calculateYearStatistics(entries, year), [entries, year]);

  function renderContent(): ReactElement {
    if (!isComplete) {
      return (
        <IncompleteListState
          skeleton={<StatisticsSkeleton />}
          errorMessage="Statistics need your whole list, and it hasn’t loaded. Check your connection."
        />
      );
    }
    return (
      <>
        {!isOnline && <OfflineNotice className="px-0 py-0" />}
        {years.length > 1 && (
          <ScrollView
            horizontal
            role="radiogroup"
            aria-label="Year"
            showsHorizontalScrollIndicator={false}
            className="-mx-5 grow-0"
            contentContainerClassName="gap-2 px-5 py-1"
          >
            {years.map((option) => (
              <Chip
                key={option}
                label={String(option)}
                isSelected={option === year}
                onPress={() => setYear(option)}
              />
            ))}
          </ScrollView>
        )}
        <GoalCard year={year} finishedCount={statistics.bookCount} now={now} />
        {statistics.bookCount === 0 && <ReadingActivity year={year} />}
        <YearSummary
          year={year}
          statistics={statistics}
          earlierYear={years.find((option) => option < year)}
          onSelectYear={setYear}
        />
        {statistics.bookCount > 0 && (
          <>
            <ReadingActivity year={year} />
            <YearBreakdown year={year} />
          </>
        )}
        <MissingDetailsLink detail="finishDate" year={year} />
      </>
    );
  }

  return (
    <ScrollScreen gradient="forest" header={<StackHeader title="Statistics" />}>
      {renderContent()}
    </ScrollScreen>
  );
}
