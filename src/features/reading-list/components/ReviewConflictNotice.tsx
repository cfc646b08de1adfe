import { combineReviews, type ListEntry, type WrittenReview } from '@inkgrove/domain';
import Files from 'lucide-react-native/icons/files';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';

import { reportOutcome, useListActions } from '../hooks/useListActions';
import { useReadingList } from '../hooks/useReadingList';
import type { DisplacedReview } from '../store';
import { AttentionRow } from './AttentionRow';
import { ReviewText } from './ReviewText';

interface ReviewConflictNoticeProps {
  /** Limits the notice to one book. */
  bookId?: string;
  className?: string;
}

/** Offers the first review text that lost to another device's. */
export function ReviewConflictNotice({
  bookId,
  className,
}: ReviewConflictNoticeProps): ReactElement | null {
  const displacedReview = useReadingList(({ displacedReviews }) =>
    displacedReviews.find((review) => bookId === undefined || review.bookId === bookId),
  );
  const entry = useReadingList(
    ({ entriesByBookId }) => displacedReview && entriesByBookId.get(displacedReview.bookId),
  );
  const [openReview, setOpenReview] = useState<DisplacedReview | null>(null);

  if (displacedReview === undefined || entry === undefined) {
    return null;
  }
  return (
    <>
      <AttentionRow
        icon={Files}
        message={`Two versions of your review of ${entry.book.title}`}
        className={className}
        onPress={() => setOpenReview(displacedReview)}
      />
      {openReview === displacedReview && (
        <ReviewConflictSheet
          entry={entry}
          displacedReview={displacedReview}
          onClose={() => setOpenReview(null)}
        />
      )}
    </>
  );
}

interface ReviewConflictSheetProps {
  entry: ListEntry;
  displacedReview: DisplacedReview;
  onClose: () => void;
}

function ReviewConflictSheet({
  entry,
  displacedReview,
  onClose,
}: ReviewConflictSheetProps): ReactElement {
  const { editEntry } = useListActions();
  const dismissDisplacedReview = useReadingList((state) => state.dismissDisplacedReview);
  const combinedReview = combineReviews(entry, displacedReview);
  const dismissReview = (): Promise<boolean> =>
    reportOutcome(dismissDisplacedReview(displacedReview));

  async function saveReview({ review, hasSpoilers }: WrittenReview): Promise<void> {
    if (await editEntry(entry.bookId, () => ({ review, hasSpoilers }))) {
      await dismissReview();
    }
  }

  return (
    <Sheet
      isOpen
      title="Which review do you want?"
      subtitle="You changed it on two devices. The later change is saved."
      footer={
        combinedReview && (
          <Button label="Keep both" onPress={() => void saveReview(combinedReview)} />
        )
      }
      onClose={onClose}
    >
      <View className="gap-3">
        <ReviewVersion
          heading="Saved now"
          review={entry.review}
          actionLabel="Keep only this"
          onSelect={() => void dismissReview()}
        />
        <ReviewVersion
          heading="The other version"
          review={displacedReview.review}
          actionLabel="Use this instead"
          onSelect={() => void saveReview(displacedReview)}
        />
      </View>
    </Sheet>
  );
}

interface ReviewVersionProps {
  heading: string;
  review: string | null;
  actionLabel: string;
  onSelect: () => void;
}

function ReviewVersion({
  heading,
  review,
  actionLabel,
  onSelect,
}: ReviewVersionProps): ReactElement {
  return (
    <View className="gap-2 rounded-field border border-border bg-background p-3.5">
      <Text role="heading" variant="overline" color="muted">
        {heading}
      </Text>
      <ReviewText review={review ?? 'No review'} hasSpoilers={false} />
      <Button
        label={actionLabel}
        variant="secondary"
        size="small"
        className="self-start"
        onPress={onSelect}
      />
    </View>
  );
}
