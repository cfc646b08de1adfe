import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { mergeClassNames } from './mergeClassNames';

const FILL_CLASS_NAMES = {
  primary: 'flex-1 rounded-full bg-primary',
  star: 'flex-1 rounded-full bg-star',
} as const;

interface ProgressBarProps {
  /** From 0 to 100. */
  percent: number;
  /** The accessible name. */
  label: string;
  tone?: keyof typeof FILL_CLASS_NAMES;
  className?: string;
}

export function ProgressBar({
  percent,
  label,
  tone = 'primary',
  className,
}: ProgressBarProps): ReactElement {
  // Native accessibility values are integers.
  const value = Math.round(Math.min(100, Math.max(0, percent)));
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${value}%` as const, { duration: 400 }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={value}
      className={mergeClassNames(
        'h-1.5 flex-row overflow-hidden rounded-full bg-text/10',
        className,
      )}
    >
      <Animated.View style={fillStyle}>
        <View className={FILL_CLASS_NAMES[tone]} />
      </Animated.View>
    </View>
  );
}
