import {
  calculateYearStatistics,
  countUndatedBooks,
  HOUR_MS,
  listReadingYears,
} from '@inkgrove/domain';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView } from 'react-native';

import { CardSkeletons } from '@/components/CardSkeletons';
import { Chip } from '@/components/Chip';
import { ErrorState } from '@/components/ErrorState';
import { IconText } from '@/components/IconText';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { useReadingList } from '@/features/reading-list/hooks/useReadingList';
import { formatCount } from '@/lib/formatNumbers';
import { runInBackground } from '@/lib/reportError';
import { useIsOnline } from '@/lib/useIsOnline';
import { useNow } from '@/lib/useNow';

import { GoalCard } from '../components/GoalCard';
import { YearSummary } from '../components/YearSummary';

export function StatisticsScreen(): ReactElement {
  const { entries, isComplete, syncError, restartSync } = useReadingList((state) => state);
  const isOnline = useIsOnline();
  const now = useNow(HOUR_MS);
  const currentYear = new Date(now).getFullYear();
  const [year, setYear] = useState(currentYear);
  const years = useMemo(() => listReadingYears(entries, currentYear), [entries, currentYear]);
  const statistics = useMemo(() => calculateYearStatistics(entries, year), [entries, year]);
  const undatedCount = countUndatedBooks(entries);

  function renderContent(): ReactElement {
    if (!isComplete) {
      return syncError === null && isOnline ? (
        <CardSkeletons />
      ) : (
        <ErrorState
          message="Statistics need your whole list, and it hasn’t loaded. Check your connection."
          onRetry={() => runInBackground('restartSync', restartSync())}
        />
      );
    }
    return (
      <>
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
        <YearSummary year={year} statistics={statistics} />
        {undatedCount > 0 && (
          <IconText icon={Info}>
            Not counted in any year: {formatCount(undatedCount, 'book')} without a finish date.
          </IconText>
        )}
      </>
    );
  }

  return (
    <ScrollScreen gradient="forest" header={<StackHeader title="Statistics" />}>
      {renderContent()}
    </ScrollScreen>
  );
}
