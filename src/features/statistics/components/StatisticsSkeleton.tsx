import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';

export function StatisticsSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-4">
      <Skeleton className="h-36 rounded-card bg-surface" />
      <View className="flex-row gap-2.5">
        <Skeleton className="h-[90px] flex-1 rounded-card bg-surface" />
        <Skeleton className="h-[90px] flex-1 rounded-card bg-surface" />
        <Skeleton className="h-[90px] flex-1 rounded-card bg-surface" />
      </View>
      <Skeleton className="h-60 rounded-card bg-surface" />
    </SkeletonGroup>
  );
}
