import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Portal } from './overlay/Portal';
import { useOverlayProgress } from './overlay/useOverlayProgress';
import { useAnnouncement } from './useAnnouncement';

interface ModalPanelProps {
  /** The accessible name. */
  label: string;
  children: ReactNode;
}

interface FullScreenModalProps extends ModalPanelProps {
  isOpen: boolean;
  onClose: () => void;
}

function ModalPanel({ label, children }: ModalPanelProps): ReactElement {
  const { height } = useWindowDimensions();
  const progress = useOverlayProgress();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, 1 - progress.get()) * height }],
  }));

  useAnnouncement(label);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, slideStyle]}>
      <View role="dialog" aria-label={label} className="flex-1 bg-background">
        {children}
      </View>
    </Animated.View>
  );
}

/** Covers the current screen without leaving its route. `children` is usually a Screen. */
export function FullScreenModal({
  isOpen,
  onClose,
  ...panelProps
}: FullScreenModalProps): ReactElement | null {
  if (!isOpen) {
    return null;
  }
  return (
    <Portal onRequestClose={onClose}>
      <ModalPanel {...panelProps} />
    </Portal>
  );
}
