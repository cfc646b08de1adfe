import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';

export function PublicProfileSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-3.5">
      <Skeleton className="h-24 w-24 self-center rounded-sheet" />
      <Skeleton className="h-6 w-40 self-center" />
      <Skeleton className="h-4 w-32 self-center" />
      <View className="flex-row gap-2.5">
        <Skeleton className="h-[72px] flex-1 rounded-card" />
        <Skeleton className="h-[72px] flex-1 rounded-card" />
        <Skeleton className="h-[72px] flex-1 rounded-card" />
      </View>
      <Skeleton className="h-[46px] rounded-full" />
      <Skeleton className="h-36 rounded-card" />
    </SkeletonGroup>
  );
}
