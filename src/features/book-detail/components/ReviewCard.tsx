import { hasFinishedBook } from '@inkgrove/domain';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { RatingDisplay } from '@/features/reading-list/components/RatingDisplay';
import { ReviewConflictNotice } from '@/features/reading-list/components/ReviewConflictNotice';
import { ReviewText } from '@/features/reading-list/components/ReviewText';

import type { EntrySectionProps } from '../EntrySectionProps';

export function ReviewCard(props: EntrySectionProps): ReactElement {
  return (
    <>
      <ReviewConflictNotice bookId={props.entry.bookId} />
      <CurrentReview {...props} />
    </>
  );
}

function CurrentReview({ entry, onOpenSheet }: EntrySectionProps): ReactElement | null {
  const { rating, review, hasSpoilers } = entry;
  const openReviewSheet = (): void => onOpenSheet('review');

  if (rating === null && review === null) {
    return hasFinishedBook(entry) ? (
      <ListGroup>
        <ListRow
          icon={Heart}
          title="Rate and review"
          subtitle="What stayed with you?"
          onPress={openReviewSheet}
        />
      </ListGroup>
    ) : null;
  }
  return (
    <Card className="gap-2 pt-2">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="overline" color="muted" className="shrink">
          {hasSpoilers ? 'Your review · Spoilers' : 'Your review'}
        </Text>
        <Button
          label="Edit"
          aria-label="Edit review"
          variant="text"
          size="small"
          className="-mr-3"
          onPress={openReviewSheet}
        />
      </View>
      {rating !== null && <RatingDisplay rating={rating} size={20} />}
      {review !== null && <ReviewText review={review} hasSpoilers={false} />}
    </Card>
  );
}
