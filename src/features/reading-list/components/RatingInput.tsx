import { MAX_RATING } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Button } from '@/components/Button';
import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';

import { RATING_POSITIONS, RatingSymbol } from './RatingSymbol';

interface RatingInputProps {
  value: number | null;
  onChange: (value: number | null) => void;
}

/** A second tap on a symbol takes half off: half a symbol would be too small a touch target. */
export function RatingInput({ value, onChange }: RatingInputProps): ReactElement {
  function selectRating(rating: number): void {
    onChange(rating);
    AccessibilityInfo.announceForAccessibility(`Rated ${rating} of ${MAX_RATING}`);
  }

  return (
    <View className="items-center">
      <View className="flex-row">
        {RATING_POSITIONS.map((position) => {
          const nextValue = value === position ? position - 0.5 : position;
          return (
            <PressableScale
              key={position}
              aria-label={`Rate ${nextValue} of ${MAX_RATING}`}
              haptic="selection"
              pressedScale={0.88}
              className="p-[7px]"
              onPress={() => selectRating(nextValue)}
            >
              <RatingSymbol position={position} rating={value ?? 0} size={40} />
            </PressableScale>
          );
        })}
      </View>
      <View className="min-h-9 flex-row flex-wrap items-center justify-center">
        <Text
          variant={value === null ? 'caption' : 'label'}
          color={value === null ? 'muted' : 'default'}
        >
          {value === null ? 'Tap a heart twice for a half' : `${value} of ${MAX_RATING}`}
        </Text>
        {value !== null && (
          <Button
            label="Clear"
            aria-label="Clear rating"
            variant="mutedText"
            size="small"
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </View>
  );
}
