import { type Book, type FeedItem, GENRE_LABELS, maskBook } from '@inkgrove/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { LevelBadge } from '@/components/LevelBadge';
import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';
import { RatingDisplay } from '@/features/reading-list/components/RatingDisplay';
import { formatCount } from '@/lib/formatNumbers';

import { openPublicProfile } from '../navigation';
import { BookSummary } from './BookSummary';
import { FeedProgress } from './FeedProgress';

interface FeedCardProps {
  item: FeedItem;
  timeLabel: string;
}

function describeBook({ genre, totalPages }: Book): string {
  return [genre && GENRE_LABELS[genre], totalPages && formatCount(totalPages, 'page')]
    .filter(Boolean)
    .join(' · ');
}

function renderDetail({ action, book, percent, rating }: FeedItem): ReactElement {
  if (action === 'started') {
    return <FeedProgress percent={percent} bookTitle={book.title} />;
  }
  if (rating !== null) {
    return <RatingDisplay rating={rating} />;
  }
  return (
    <Text variant="footnote" color="muted">
      {describeBook(book)}
    </Text>
  );
}

export const FeedCard = memo(function FeedCard({ item, timeLabel }: FeedCardProps): ReactElement {
  const { actorId, actorHandle, action } = item;
  const book = maskBook(item.book);

  return (
    <Card className="gap-3">
      <PressableScale
        role="link"
        aria-label={`${actorHandle} ${action} ${book.title}, ${timeLabel}`}
        pressedScale={0.985}
        hitSlop={4}
        className="flex-row items-center gap-3"
        onPress={() => openPublicProfile(actorId)}
      >
        <Avatar userId={actorId} handle={actorHandle} size={36} />
        <View className="flex-1">
          <Text color="muted" numberOfLines={4}>
            <Text weight="bold">{actorHandle}</Text>
            {` ${action} `}
            <Text weight="bold">{book.title}</Text>
          </Text>
          <Text variant="footnote" color="muted">
            {timeLabel}
          </Text>
        </View>
        <LevelBadge level={item.actorLevel} />
      </PressableScale>
      <BookSummary ownerId={actorId} source={item}>
        <Text variant="caption" color="secondary" numberOfLines={2}>
          {book.author}
        </Text>
        {renderDetail({ ...item, book })}
      </BookSummary>
    </Card>
  );
});
