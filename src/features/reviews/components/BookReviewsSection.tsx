import {
  type Book,
  type BookReader,
  hasFinishedBook,
  type ListEntry,
  type ListStatus,
} from '@inkgrove/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { CardCarousel } from '@/components/CardCarousel';
import { CardSkeletons } from '@/components/CardSkeletons';
import { Notice } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { ProfileLink } from '@/features/auth/components/ProfileLink';
import { useIsOnline } from '@/lib/useIsOnline';

import { useBookCommunity } from '../hooks/useBookCommunity';
import { BookReviewCard } from './BookReviewCard';
import { ContentWarningGroup } from './ContentWarningGroup';
import { RatingSpreadCard } from './RatingSpreadCard';

const STATUS_CAPTIONS: Record<ListStatus, string> = {
  want: 'Wants to read it',
  reading: 'Reading it',
  read: 'Read it',
};

interface BookReviewsSectionProps {
  book: Book;
  entry: ListEntry | null;
}

function renderFollowee({ userId, handle, status, rating }: BookReader): ReactElement {
  return (
    <ProfileLink
      userId={userId}
      handle={handle}
      accessibilityHint={STATUS_CAPTIONS[status]}
      className="flex-row items-center gap-2.5 rounded-full border border-border bg-surface py-1.5 pl-1.5 pr-4"
    >
      <Avatar userId={userId} handle={handle} size={36} />
      <View>
        <Text variant="caption" weight="bold">
          {handle}
        </Text>
        <Text variant="footnote" color="muted">
          {STATUS_CAPTIONS[status]}
          {rating !== null && ` · rated ${rating}`}
        </Text>
      </View>
    </ProfileLink>
  );
}

/** What other readers say about a book: followees, rating, first reviews and content warnings. */
export function BookReviewsSection({ book, entry }: BookReviewsSectionProps): ReactElement | null {
  const isOnline = useIsOnline();
  const { data: community, isError, refetch } = useBookCommunity(book.id);
  if (community === undefined) {
    if (!isOnline) {
      return null;
    }
    return isError ? (
      <Notice
        message="Ratings and reviews didn’t load."
        action={{ label: 'Try again', onPress: () => void refetch() }}
      />
    ) : (
      <CardSkeletons count={1} />
    );
  }

  const { followees, rating, reviews, hasReviews } = community;
  const openReviews = (): void => router.navigate(`/reviews/${book.id}`);
  return (
    <>
      {followees.length > 0 && (
        <View>
          <SectionHeader title="Readers you follow" />
          <View className="-mx-5">
            <CardCarousel
              data={followees}
              keyExtractor={({ userId }) => userId}
              renderItem={({ item }) => renderFollowee(item)}
            />
          </View>
        </View>
      )}
      {(hasReviews || rating !== null) && (
        <SectionHeader
          title="What readers say"
          actionLabel="All reviews"
          onActionPress={hasReviews ? openReviews : undefined}
          className="-mb-2"
        />
      )}
      {rating !== null && <RatingSpreadCard rating={rating} />}
      {reviews.map((review) => (
        <BookReviewCard key={review.userId} bookId={book.id} review={review} />
      ))}
      <ContentWarningGroup
        bookId={book.id}
        community={community}
        hasFinished={entry !== null && hasFinishedBook(entry)}
      />
    </>
  );
}
