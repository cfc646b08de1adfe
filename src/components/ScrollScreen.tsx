import type { ReactElement } from 'react';

import { FormScrollView } from './FormScrollView';
import { mergeClassNames } from './mergeClassNames';
import { renderRefreshControl } from './renderRefreshControl';
import { Screen, type ScreenProps } from './Screen';

interface ScrollScreenProps extends ScreenProps {
  isRefreshing?: boolean;
  onRefresh?: () => void;
}

/** A Screen for forms and details. `className` styles the padded, scrolling content. */
export function ScrollScreen({
  isRefreshing = false,
  onRefresh,
  className,
  children,
  ...screenProps
}: ScrollScreenProps): ReactElement {
  return (
    <Screen {...screenProps}>
      <FormScrollView
        showsVerticalScrollIndicator={false}
        refreshControl={renderRefreshControl(isRefreshing, onRefresh)}
        contentContainerClassName={mergeClassNames('grow gap-4 px-5 pb-10 pt-1', className)}
      >
        {children}
      </FormScrollView>
    </Screen>
  );
}
