import { MAX_RATING } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';

import { RATING_POSITIONS, RatingSymbol } from './RatingSymbol';

interface RatingDisplayProps {
  rating: number;
  size?: number;
}

export function RatingDisplay({ rating, size = 14 }: RatingDisplayProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`Rated ${rating} of ${MAX_RATING}`}
      className="flex-row items-center gap-0.5"
    >
      {RATING_POSITIONS.map((position) => (
        <RatingSymbol key={position} position={position} rating={rating} size={size} />
      ))}
      <Text variant="footnote" weight="bold" color="primary" className="ml-1">
        {rating}
      </Text>
    </View>
  );
}
