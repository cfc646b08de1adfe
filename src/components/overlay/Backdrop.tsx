import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useOverlayProgress } from './useOverlayProgress';

interface BackdropProps {
  label: string;
  onPress: () => void;
}

export function Backdrop({ label, onPress }: BackdropProps): ReactElement {
  const progress = useOverlayProgress();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => onPress()}
        className="flex-1 bg-scrim/70"
      />
    </Animated.View>
  );
}
