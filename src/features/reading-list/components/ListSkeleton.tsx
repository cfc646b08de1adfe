import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonList } from '@/components/SkeletonList';

export function ListSkeleton(): ReactElement {
  return (
    <SkeletonList count={4} label="Loading your list" className="gap-2.5">
      <Card className="flex-row items-center rounded-[20px] p-0">
        <Skeleton className="h-[120px] w-20 rounded-none" />
        <View className="flex-1 gap-2 px-3.5">
          <Skeleton className="h-4 w-3/4" />
          <Skeleton className="h-3 w-2/5" />
          <Skeleton className="mt-5 h-1.5" />
        </View>
      </Card>
    </SkeletonList>
  );
}
