import { createYearReview } from '@inkgrove/domain';
import Lock from 'lucide-react-native/icons/lock';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useMemo, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Svg } from 'react-native-svg';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { runSystemAction } from '@/components/runSystemAction';
import { Sheet } from '@/components/Sheet';
import { useJournal } from '@/features/journal/hooks/useJournalEntries';
import { useReadingDays } from '@/features/journal/hooks/useReadingDays';
import { useListEntries } from '@/features/reading-list/hooks/useListEntries';
import { useServices } from '@/services/useServices';
import { SCREEN_PADDING } from '@/theme/layout';

import { listReviewFigures, YearReviewPicture } from './YearReviewPicture';

const MAX_PICTURE_WIDTH = 360;

interface YearReviewSheetProps {
  year: number;
  onClose: () => void;
}

export function YearReviewSheet({ year, onClose }: YearReviewSheetProps): ReactElement {
  const { files } = useServices();
  const entries = useListEntries();
  const { dayRecords, isLoading } = useReadingDays(`${year}-01-01`, `${year}-12-31`);
  // The picture omits the reading days rather than give too few.
  const hasAllDays = useJournal((state) => state.isComplete) && !isLoading;
  const review = useMemo(
    () => createYearReview(entries, hasAllDays ? dayRecords : [], year),
    [entries, hasAllDays, dayRecords, year],
  );
  const pictureRef = useRef<Svg>(null);
  const width = Math.min(MAX_PICTURE_WIDTH, useWindowDimensions().width - 2 * SCREEN_PADDING);
  const hasBooks = review.bookCount > 0;
  const description = [
    ...listReviewFigures(review).map(({ value, label }) => `${value} ${label}`),
    ...review.favoriteBooks.map(({ title }) => title),
  ].join(', ');

  function sharePicture(): void {
    pictureRef.current?.toDataURL((pngBase64) =>
      runSystemAction(
        files.shareImage({ name: `inkgrove-${year}.png`, pngBase64 }),
        'The picture couldn’t be shared.',
      ),
    );
  }

  return (
    <Sheet
      isOpen
      title={`Your ${year} in review`}
      subtitle="Private books are left out."
      footer={hasBooks && <Button label="Share picture" icon={Share2} onPress={sharePicture} />}
      onClose={onClose}
    >
      {hasBooks ? (
        <View
          accessible
          role="img"
          aria-label={description}
          className="self-center overflow-hidden rounded-card"
        >
          <YearReviewPicture ref={pictureRef} review={review} width={width} />
        </View>
      ) : (
        <EmptyState
          icon={Lock}
          title="Nothing to share yet"
          message={`Every book that you finished in ${year} is private.`}
        />
      )}
    </Sheet>
  );
}
