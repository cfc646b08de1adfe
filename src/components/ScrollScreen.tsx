import type { ReactElement, RefObject } from 'react';
import type { ScrollView } from 'react-native';

import { FormScrollView } from './FormScrollView';
import { mergeClassNames } from './mergeClassNames';
import { Screen, type ScreenProps } from './Screen';

interface ScrollScreenProps extends ScreenProps {
  /** A tab screen passes this ref to `useScrollToTop`. */
  scrollRef?: RefObject<ScrollView | null>;
}

/** A Screen for forms and details. `className` styles the padded, scrolling content. */
export function ScrollScreen({
  scrollRef,
  className,
  children,
  ...screenProps
}: ScrollScreenProps): ReactElement {
  return (
    <Screen {...screenProps}>
      <FormScrollView
        scrollRef={scrollRef}
        showsVerticalScrollIndicator={false}
        contentContainerClassName={mergeClassNames('grow gap-4 px-5 pb-10 pt-1', className)}
      >
        {children}
      </FormScrollView>
    </Screen>
  );
}
