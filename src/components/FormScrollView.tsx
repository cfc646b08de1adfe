import { useEffect, useRef, type ReactElement, type RefObject } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps } from 'react-native';

import { calculateRevealOffset, type VerticalRange } from './calculateRevealOffset';

interface FormScrollViewProps extends Omit<ScrollViewProps, 'onScroll'> {
  scrollRef?: RefObject<ScrollView | null>;
}

/**
 * Scrolls the focused input into view once the keyboard has reduced the viewport. Android's
 * ScrollView does that natively; on iOS a multiline input would stay behind the keyboard.
 */
export function FormScrollView({
  scrollRef,
  onLayout,
  ...scrollViewProps
}: FormScrollViewProps): ReactElement {
  const defaultRef = useRef<ScrollView>(null);
  const scrollViewRef = scrollRef ?? defaultRef;
  const viewportRef = useRef<VerticalRange>({ top: 0, height: 0 });

  useEffect(() => {
    function revealFocusedInput(): void {
      const input = TextInput.State.currentlyFocusedInput();
      const scrollNode = scrollViewRef.current?.getNativeScrollRef();
      if (!input || !scrollNode) {
        return;
      }
      // The callback does not run for an input outside this scroll view.
      input.measureLayout(scrollNode, (_left, top, _width, height) => {
        const offset = calculateRevealOffset({ top, height }, viewportRef.current);
        if (offset !== null) {
          scrollViewRef.current?.scrollTo({ y: offset });
        }
      });
    }

    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, [scrollViewRef]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={(event) => {
        viewportRef.current.top = event.nativeEvent.contentOffset.y;
      }}
      onLayout={(event) => {
        viewportRef.current.height = event.nativeEvent.layout.height;
        onLayout?.(event);
      }}
      {...scrollViewProps}
    />
  );
}
