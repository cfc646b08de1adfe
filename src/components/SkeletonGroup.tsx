import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

export interface SkeletonGroupProps {
  label?: string;
  className?: string;
  children: ReactNode;
}

/** Pulses its Skeleton blocks with one animation, and reads as one element to a screen reader. */
export function SkeletonGroup({
  label = 'Loading',
  className,
  children,
}: SkeletonGroupProps): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <Animated.View style={pulseStyle}>
      <View accessible role="status" aria-busy aria-label={label} className={className}>
        {children}
      </View>
    </Animated.View>
  );
}
