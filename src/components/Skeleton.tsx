import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { mergeClassNames } from './mergeClassNames';

/** One placeholder block, sized by `className`. A SkeletonGroup around it makes it pulse. */
export function Skeleton({ className, ...viewProps }: ViewProps): ReactElement {
  return (
    <View className={mergeClassNames('rounded-xl bg-surface-raised', className)} {...viewProps} />
  );
}
