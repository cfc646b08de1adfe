import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';

const BUBBLE_CLASS_NAMES = ['h-16 w-1/2', 'h-24 w-2/3', 'h-16 w-3/5'];

export function MessageSkeletons(): ReactElement {
  return (
    <View className="flex-1 justify-end overflow-hidden">
      <SkeletonGroup label="Loading messages" className="gap-3 p-3.5">
        {BUBBLE_CLASS_NAMES.map((className) => (
          <View key={className} className="gap-3">
            <View className="flex-row gap-2">
              <Skeleton className="h-8 w-8 rounded-full" />
              <Skeleton className={`rounded-[18px] rounded-tl ${className}`} />
            </View>
            <Skeleton className="h-12 w-1/2 self-end rounded-[18px] rounded-tr" />
          </View>
        ))}
      </SkeletonGroup>
    </View>
  );
}
