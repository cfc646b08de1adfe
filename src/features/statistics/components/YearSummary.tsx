import type { YearStatistics } from '@inkgrove/domain';
import { router } from 'expo-router';
import BookCheck from 'lucide-react-native/icons/book-check';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { StatTile } from '@/components/StatTile';

import { GenreChart } from './GenreChart';
import { MissingDetailsLink } from './MissingDetailsLink';
import { MonthChart } from './MonthChart';

interface YearSummaryProps {
  year: number;
  statistics: YearStatistics;
  /** The latest year before `year` with a finished book or a journal entry. */
  earlierYear: number | undefined;
  onSelectYear: (year: number) => void;
}

export function YearSummary({
  year,
  statistics,
  earlierYear,
  onSelectYear,
}: YearSummaryProps): ReactElement {
  if (statistics.bookCount === 0) {
    return (
      <EmptyState
        icon={ChartColumn}
        title={`No books finished in ${year}`}
        message="Finish one and your months, pages and genres appear here."
        action={
          earlierYear === undefined
            ? { label: 'Go to My List', onPress: () => router.dismissTo('/list') }
            : { label: `See ${earlierYear}`, onPress: () => onSelectYear(earlierYear) }
        }
      />
    );
  }
  return (
    <>
      <View className="flex-row gap-2.5">
        <StatTile
          icon={BookCheck}
          label={statistics.bookCount === 1 ? 'Book' : 'Books'}
          value={statistics.bookCount}
        />
        <StatTile icon={FileText} label="Pages" value={statistics.pageCount} />
        <StatTile
          icon={Heart}
          label="Avg rating"
          value={statistics.averageRating?.toFixed(1) ?? '–'}
        />
      </View>
      <MissingDetailsLink detail="pageCount" year={year} />
      <MonthChart months={statistics.months} />
      {statistics.genres.some(({ genre }) => genre !== null) && (
        <GenreChart genres={statistics.genres} />
      )}
    </>
  );
}
