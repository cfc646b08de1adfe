import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

const LEADING_CLASS_NAMES = {
  cover: 'h-[66px] w-11 rounded-md',
  avatar: 'h-11 w-11 rounded-full',
  icon: 'h-10 w-10 rounded-[14px]',
} as const;

interface RowSkeletonsProps {
  count?: number;
  leading?: keyof typeof LEADING_CLASS_NAMES;
  className?: string;
}

export function RowSkeletons({
  count = 6,
  leading = 'cover',
  className,
}: RowSkeletonsProps): ReactElement {
  return (
    <SkeletonGroup className={className}>
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          className="flex-row items-center gap-3 py-2"
          style={{ opacity: 1 - (0.7 * index) / count }}
        >
          <Skeleton className={LEADING_CLASS_NAMES[leading]} />
          <View className="flex-1 gap-2">
            <Skeleton className={index % 2 === 0 ? 'h-4 w-3/5' : 'h-4 w-4/5'} />
            <Skeleton className="h-3 w-2/5" />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}
