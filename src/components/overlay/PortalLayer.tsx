import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSharedValue, withSpring, withTiming } from 'react-native-reanimated';

import { useAndroidBack } from '@/components/useAndroidBack';
import { OVERLAY_EXIT_DURATION_MS, OVERLAY_SPRING } from '@/theme/motion';

import { openOverlayCountStore } from './openOverlayCountStore';
import type { PortalEntry } from './portalStore';
import { OverlayProgressContext } from './useOverlayProgress';

interface PortalLayerProps {
  entry: PortalEntry;
  isTopmost: boolean;
  onExited: (id: string) => void;
}

export function PortalLayer({
  entry: { id, content, isOpen, onRequestClose },
  isTopmost,
  onExited,
}: PortalLayerProps): ReactElement {
  const progress = useSharedValue(0);

  useEffect(() => {
    if (isOpen) {
      progress.set(withSpring(1, OVERLAY_SPRING));
      openOverlayCountStore.setState((count) => count + 1);
      return () => openOverlayCountStore.setState((count) => count - 1);
    }
    progress.set(withTiming(0, { duration: OVERLAY_EXIT_DURATION_MS }));
    const timer = setTimeout(() => onExited(id), OVERLAY_EXIT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [id, isOpen, onExited, progress]);

  useAndroidBack(onRequestClose, isOpen);

  return (
    <View
      aria-hidden={!isTopmost}
      collapsable={false}
      onAccessibilityEscape={onRequestClose}
      className="absolute inset-0 overflow-hidden"
      style={{ pointerEvents: isOpen ? 'auto' : 'none' }}
    >
      <OverlayProgressContext value={progress}>{content}</OverlayProgressContext>
    </View>
  );
}
