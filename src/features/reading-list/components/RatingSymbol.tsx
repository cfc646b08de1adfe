import { MAX_RATING } from '@inkgrove/domain';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '@/theme/colors';

export const RATING_POSITIONS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

interface RatingSymbolProps {
  /** One of `RATING_POSITIONS`. */
  position: number;
  rating: number;
  size: number;
}

/** A heart, since stars stand for participation. Filled by its share of `rating`. */
export function RatingSymbol({ position, rating, size }: RatingSymbolProps): ReactElement {
  const filledFraction = Math.min(1, Math.max(0, rating - position + 1));
  return (
    <View>
      <Heart size={size} strokeWidth={1.5} color={colors.textMuted} />
      <View
        className="absolute inset-y-0 left-0 overflow-hidden"
        style={{ width: size * filledFraction }}
      >
        <View style={{ width: size }}>
          <Heart
            size={size}
            strokeWidth={1.5}
            color={colors.primaryText}
            fill={colors.primaryText}
          />
        </View>
      </View>
    </View>
  );
}
