import type { CommunityRating as Rating } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { RatingDisplay } from '@/features/reading-list/components/RatingDisplay';
import { formatCount, formatNumber } from '@/lib/formatNumbers';

import { useBookCommunity } from '../hooks/useBookCommunity';

export function roundAverage({ average }: Rating): number {
  return Math.round(average * 10) / 10;
}

/** The average rating of public lists. Renders nothing until a book has one. */
export function CommunityRating({ bookId }: { bookId: string }): ReactElement | null {
  const rating = useBookCommunity(bookId).data?.rating;
  if (!rating) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      <RatingDisplay rating={roundAverage(rating)} />
      <Text
        variant="footnote"
        color="muted"
        accessibilityLabel={formatCount(rating.count, 'rating')}
      >
        ({formatNumber(rating.count)})
      </Text>
    </View>
  );
}
