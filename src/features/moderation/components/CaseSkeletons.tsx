import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonList } from '@/components/SkeletonList';

export function CaseSkeletons(): ReactElement {
  return (
    <SkeletonList count={3} className="gap-3">
      <Card className="gap-3">
        <Skeleton className="h-6 w-2/5 rounded-full" />
        <View className="flex-row gap-2">
          <Skeleton className="h-8 w-8 rounded-full" />
          <Skeleton className="h-16 flex-1 rounded-2xl rounded-tl" />
        </View>
        <Skeleton className="h-11 rounded-full" />
      </Card>
    </SkeletonList>
  );
}
