import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { IconText } from './IconText';
import { mergeClassNames } from './mergeClassNames';
import { Text } from './Text';
import { triggerHaptic } from './triggerHaptic';
import { useAnnouncement } from './useAnnouncement';

const SHAKE_OFFSETS = [-8, 8, -5, 5, 0];

export interface FieldProps {
  label: string;
  error?: string | null;
  hint?: string;
  /** Shown opposite the label, such as "12/80". */
  counter?: string;
  className?: string;
  children: ReactNode;
}

/** The label, hint and inline error around any input. Shakes when an error appears. */
export function Field({
  label,
  error,
  hint,
  counter,
  className,
  children,
}: FieldProps): ReactElement {
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useAnnouncement(error);

  useEffect(() => {
    if (error) {
      triggerHaptic('error');
      offset.set(withSequence(...SHAKE_OFFSETS.map((x) => withTiming(x, { duration: 50 }))));
    }
  }, [error, offset]);

  return (
    <View className={mergeClassNames('gap-1.5', className)}>
      <View className="flex-row items-end justify-between gap-3 px-1">
        <Text variant="overline" color="muted" className="shrink">
          {label}
        </Text>
        {counter ? (
          <Text variant="footnote" color="muted">
            {counter}
          </Text>
        ) : null}
      </View>
      <Animated.View style={shakeStyle}>{children}</Animated.View>
      {error ? (
        <IconText role="alert" icon={CircleAlert} color="danger" className="px-1">
          {error}
        </IconText>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="muted" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
