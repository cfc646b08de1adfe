import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';

import { MessageSkeletons } from './MessageSkeletons';

/** Has RoomChat's header and footer, so that nothing moves when the room arrives. */
export function RoomChatSkeleton(): ReactElement {
  const header = (
    <StackHeader className="border-b border-border">
      <View className="flex-row items-center gap-2.5">
        <Skeleton className="h-[45px] w-[30px] rounded" />
        <View className="gap-2">
          <Skeleton className="h-3.5 w-32" />
          <Skeleton className="h-2.5 w-20" />
        </View>
      </View>
    </StackHeader>
  );
  return (
    <Screen header={header}>
      <MessageSkeletons />
      <View className="border-t border-border px-4 py-3">
        <Skeleton className="h-12 rounded-full bg-surface" />
      </View>
    </Screen>
  );
}
