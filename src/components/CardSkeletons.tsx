import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { mergeClassNames } from './mergeClassNames';
import { Skeleton } from './Skeleton';
import { SkeletonList } from './SkeletonList';

interface CardSkeletonsProps {
  count?: number;
  className?: string;
}

export function CardSkeletons({ count = 3, className }: CardSkeletonsProps): ReactElement {
  return (
    <SkeletonList count={count} className={mergeClassNames('gap-3', className)}>
      <Card className="gap-4">
        <View className="flex-row items-center gap-3">
          <Skeleton className="h-16 w-14 rounded-field" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-4/5" />
            <Skeleton className="h-3 w-1/2" />
            <Skeleton className="h-3 w-3/5" />
          </View>
        </View>
        <Skeleton className="h-4 w-2/5" />
      </Card>
    </SkeletonList>
  );
}
