import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SkeletonGroup, type SkeletonGroupProps } from './SkeletonGroup';

/** The opacity that is lost from the first item to the end of the list. */
const FADE_RANGE = 0.7;

interface SkeletonListProps extends SkeletonGroupProps {
  count: number;
}

/** Repeats `children` `count` times, each fainter than the one before. */
export function SkeletonList({ count, children, ...groupProps }: SkeletonListProps): ReactElement {
  return (
    <SkeletonGroup {...groupProps}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={{ opacity: 1 - (FADE_RANGE * index) / count }}>
          {children}
        </View>
      ))}
    </SkeletonGroup>
  );
}
