import { useLocalSearchParams } from 'expo-router';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import type { ReactElement } from 'react';

import { CardSkeletons } from '@/components/CardSkeletons';
import { EmptyState } from '@/components/EmptyState';
import { navigateBack } from '@/components/navigateBack';
import { OfflineNotice } from '@/components/OfflineNotice';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { useIsOnline } from '@/lib/useIsOnline';

import { BookReviewCard } from '../components/BookReviewCard';
import { RatingSpreadCard } from '../components/RatingSpreadCard';
import { useBookReviews } from '../hooks/useBookReviews';

export function BookReviewsScreen(): ReactElement {
  const { bookId } = useLocalSearchParams<{ bookId: string }>();
  const isOnline = useIsOnline();
  const { query, rating } = useBookReviews(bookId);

  return (
    <Screen header={<StackHeader title="Reviews" />}>
      {!isOnline && <OfflineNotice message="Offline. Reconnect to like reviews." />}
      <PagedList
        query={query}
        gap={12}
        keyExtractor={({ userId }) => userId}
        ListHeaderComponent={rating && <RatingSpreadCard rating={rating} />}
        renderItem={({ item }) => <BookReviewCard bookId={bookId} review={item} />}
        skeleton={<CardSkeletons />}
        emptyState={
          <EmptyState
            icon={MessageSquareQuote}
            title="No reviews yet."
            message="Reviews from public lists, and from readers you follow, show up here."
            action={{ label: 'Go back', onPress: navigateBack }}
          />
        }
      />
    </Screen>
  );
}
