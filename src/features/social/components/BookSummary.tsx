import {
  canCopyBook,
  hasFinishedBook,
  type ListEntry,
  maskBook,
  maskSlurs,
  type Review,
} from '@inkgrove/domain';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useIsCompactLayout } from '@/components/useIsCompactLayout';
import { ReviewText } from '@/features/reading-list/components/ReviewText';
import { useListEntry } from '@/features/reading-list/hooks/useListEntry';
import { useSession } from '@/lib/session/useSession';

import { BookActions } from './BookActions';
import { BookCoverLink } from './BookCoverLink';
import { EntryReportMenu } from './EntryReportMenu';

interface BookSummaryProps extends PropsWithChildren {
  ownerId: string;
  /** A list entry or a feed item. */
  source: Pick<ListEntry, 'book'> & Review;
}

/** A shared entry's cover beside `children` and the viewer's actions, above its review. */
export function BookSummary({ ownerId, source, children }: BookSummaryProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const isOwnEntry = ownerId === useSession().uid;
  const viewerEntry = useListEntry(source.book.id);
  const isViewerReading =
    !isOwnEntry && viewerEntry?.status === 'reading' && !hasFinishedBook(viewerEntry);
  const book = maskBook(source.book);
  const review = maskSlurs(source.review ?? '');
  const actions = !isOwnEntry && canCopyBook(source.book) && <BookActions book={book} />;

  return (
    <>
      <View className="gap-2">
        <View className="flex-row items-start gap-3.5">
          <BookCoverLink book={book} />
          <View className="flex-1 gap-1 self-center">
            <View className="flex-row items-start">
              <View className="flex-1 gap-1">{children}</View>
              {!isOwnEntry && (
                <EntryReportMenu ownerId={ownerId} book={book} hasReview={review !== ''} />
              )}
            </View>
            {!isCompact && actions}
          </View>
        </View>
        {isCompact && actions}
      </View>
      {review !== '' && (
        <ReviewText
          review={review}
          hasSpoilers={source.hasSpoilers}
          isViewerReading={isViewerReading}
        />
      )}
    </>
  );
}
