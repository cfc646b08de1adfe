import { useEffect, useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { mergeClassNames } from './mergeClassNames';
import { bottomBarHeightStore } from './overlay/bottomBarHeightStore';
import { useIsScreenFocused } from './overlay/useIsScreenFocused';

/** The fixed bar at the end of a Screen, which supplies the safe area below it. Toasts stay above it. */
export function BottomActionBar({
  className,
  ...viewProps
}: Omit<ViewProps, 'onLayout'>): ReactElement {
  const [height, setHeight] = useState(0);
  const visibleHeight = useIsScreenFocused() ? height : 0;

  useEffect(() => {
    bottomBarHeightStore.setState((totalHeight) => totalHeight + visibleHeight);
    return () => bottomBarHeightStore.setState((totalHeight) => totalHeight - visibleHeight);
  }, [visibleHeight]);

  return (
    <View
      className={mergeClassNames('gap-2 border-t border-border bg-background px-4 py-3', className)}
      onLayout={(event) => setHeight(Math.round(event.nativeEvent.layout.height))}
      {...viewProps}
    />
  );
}
