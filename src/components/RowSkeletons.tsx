import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from './Skeleton';
import { SkeletonList } from './SkeletonList';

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
    <SkeletonList count={count} className={className}>
      <View className="flex-row items-center gap-3 py-2">
        <Skeleton className={LEADING_CLASS_NAMES[leading]} />
        <View className="flex-1 gap-2">
          <Skeleton className="h-4 w-3/4" />
          <Skeleton className="h-3 w-2/5" />
        </View>
      </View>
    </SkeletonList>
  );
}
