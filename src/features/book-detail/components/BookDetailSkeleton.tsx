import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getCoverFrame } from '@/components/getCoverFrame';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';

import { HERO_COVER_WIDTH } from './BookHero';

export function BookDetailSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading the book" className="gap-3 pt-1">
      <View className="flex-row items-end gap-4 pb-1">
        <Skeleton style={getCoverFrame(HERO_COVER_WIDTH)} />
        <View className="flex-1 gap-2.5">
          <Skeleton className="h-7 w-3/4" />
          <Skeleton className="h-4 w-1/2" />
          <Skeleton className="h-3 w-2/3" />
        </View>
      </View>
      <Skeleton className="h-16 w-full rounded-card bg-surface" />
      <Skeleton className="h-44 w-full rounded-card bg-surface" />
    </SkeletonGroup>
  );
}
