import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from '@/components/FormScrollView';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useBottomInset } from '@/components/useBottomInset';
import { useIsKeyboardVisible } from '@/components/useIsKeyboardVisible';
import { MIN_TOUCH_TARGET } from '@/theme/layout';

import { Backdrop } from './Backdrop';
import { createDragToCloseGesture } from './createDragToCloseGesture';
import { useOverlayProgress } from './useOverlayProgress';

export interface SheetPanelProps {
  onClose: () => void;
  title?: string;
  subtitle?: string;
  /** The accessible name of a sheet without a title. */
  label?: string;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** False for content with a vertical gesture of its own, such as a wheel picker. */
  isContentDraggable?: boolean;
  children?: ReactNode;
}

const BOTTOM_PADDING = 16;

export function SheetPanel({
  onClose,
  title,
  subtitle,
  label = 'Options',
  footer,
  isContentDraggable = true,
  children,
}: SheetPanelProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  // Above the keyboard of a small phone, a full header would leave no height for the input.
  const isHeaderCollapsed = useIsKeyboardVisible();
  const progress = useOverlayProgress();
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const dragOffset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: Math.max(0, (1 - progress.get()) * panelHeight.get() + dragOffset.get()) },
    ],
  }));

  // Content that scrolls keeps its own gesture, and then only the header drags the sheet.
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = contentHeight > viewportHeight + 1;

  useAnnouncement(title ?? label);

  return (
    <View role="dialog" aria-label={title ?? label} className="flex-1">
      <KeyboardAvoidingView behavior="padding" className="flex-1 justify-end">
        <Backdrop label="Close sheet" onPress={onClose} />
        <Animated.View
          style={[{ flexShrink: 1, marginTop: top + MIN_TOUCH_TARGET }, slideStyle]}
          onLayout={(event) => panelHeight.set(event.nativeEvent.layout.height)}
        >
          <View
            className="-mx-px shrink rounded-t-sheet border border-b-0 border-border-strong bg-surface"
            style={{ paddingBottom: bottomInset + BOTTOM_PADDING }}
          >
            <GestureDetector gesture={createDragToCloseGesture(dragOffset, onClose)}>
              <View collapsable={false} className="gap-1 px-5 pb-3 pt-2.5">
                <View className="h-1 w-10 self-center rounded-full bg-text/25" />
                {title ? (
                  <Text
                    role="heading"
                    variant="section"
                    numberOfLines={isHeaderCollapsed ? 1 : 3}
                    className="mt-3"
                  >
                    {title}
                  </Text>
                ) : null}
                {subtitle && !isHeaderCollapsed ? <Text color="muted">{subtitle}</Text> : null}
              </View>
            </GestureDetector>
            <FormScrollView
              className="shrink grow-0"
              alwaysBounceVertical={false}
              onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
              onContentSizeChange={(_width, height) => setContentHeight(height)}
            >
              <GestureDetector
                touchAction="pan-y"
                gesture={createDragToCloseGesture(dragOffset, onClose).enabled(
                  isContentDraggable && !isScrollable,
                )}
              >
                <View collapsable={false} className="px-5">
                  {children}
                </View>
              </GestureDetector>
            </FormScrollView>
            {footer ? <View className="gap-2 px-5 pt-4">{footer}</View> : null}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}
