import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { mergeClassNames } from './mergeClassNames';

/** The fixed bar at the end of a Screen, which supplies the safe area below it. */
export function BottomActionBar({ className, ...viewProps }: ViewProps): ReactElement {
  return (
    <View
      className={mergeClassNames('gap-2 border-t border-border bg-background px-4 py-3', className)}
      {...viewProps}
    />
  );
}
