import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ErrorState } from '@/components/ErrorState';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { StackHeader } from '@/components/StackHeader';
import { getErrorMessage } from '@/lib/errorMessages';

interface EventLoadingScreenProps {
  /** Null while loading. */
  error: unknown;
  onRetry: () => void;
}

export function EventLoadingScreen({ error, onRetry }: EventLoadingScreenProps): ReactElement {
  return (
    <ScrollScreen header={<StackHeader />}>
      {error ? (
        <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />
      ) : (
        <SkeletonGroup className="gap-4">
          <View className="flex-row items-center gap-4">
            <Skeleton className="h-[120px] w-20" />
            <View className="flex-1 gap-3">
              <Skeleton className="h-6 w-20 rounded-full" />
              <Skeleton className="h-7 w-11/12" />
              <Skeleton className="h-4 w-3/5" />
            </View>
          </View>
          <Skeleton className="h-64 rounded-card" />
          <Skeleton className="mt-2 h-6 w-24" />
          <Skeleton className="h-4" />
          <Skeleton className="h-4 w-4/5" />
        </SkeletonGroup>
      )}
    </ScrollScreen>
  );
}
