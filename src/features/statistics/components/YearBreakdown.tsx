import {
  BOOK_FORMAT_LABELS,
  calculateRatingSpread,
  listEntriesFinishedInYear,
  tallyValues,
} from '@inkgrove/domain';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useMemo, useState } from 'react';

import { Button } from '@/components/Button';
import { useBookMarks } from '@/features/reading-list/hooks/useBookMarks';
import { useListEntries } from '@/features/reading-list/hooks/useListEntries';
import { formatCount } from '@/lib/formatNumbers';

import { TallyChart } from './TallyChart';
import { YearReviewSheet } from './YearReviewSheet';

const MAX_AUTHOR_COUNT = 5;

/** The authors, formats and ratings of the books finished in `year`. */
export function YearBreakdown({ year }: { year: number }): ReactElement {
  const allEntries = useListEntries();
  const entries = useMemo(() => listEntriesFinishedInYear(allEntries, year), [allEntries, year]);
  const [isReviewOpen, setIsReviewOpen] = useState(false);
  const authors = tallyValues(entries.map(({ book }) => book.author));
  const marksByBookId = useBookMarks((state) => state.marksByBookId);
  const formats = entries.map(({ bookId }) => marksByBookId.get(bookId)?.format ?? null);
  const ratings = entries.flatMap(({ rating }) => rating ?? []);

  return (
    <>
      <TallyChart title="Most read authors" rows={authors.slice(0, MAX_AUTHOR_COUNT)} />
      {formats.some((format) => format !== null) && (
        <TallyChart
          title="Formats"
          rows={tallyValues(
            formats.map((format) => (format ? BOOK_FORMAT_LABELS[format] : 'Not set')),
          )}
        />
      )}
      {ratings.length > 0 && (
        <TallyChart
          title="Your ratings"
          rows={calculateRatingSpread(ratings).map(({ key, count }) => ({
            key: formatCount(key, 'heart'),
            count,
          }))}
        />
      )}
      <Button
        label={`Your ${year} in review`}
        icon={Sparkles}
        variant="secondary"
        onPress={() => setIsReviewOpen(true)}
      />
      {isReviewOpen && <YearReviewSheet year={year} onClose={() => setIsReviewOpen(false)} />}
    </>
  );
}
