import { documentIdSchema, isPublicRoomId } from '@inkgrove/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import { ErrorState } from '@/components/ErrorState';
import { NotFoundState } from '@/components/NotFoundState';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { useRoom } from '@/features/rooms/hooks/useRoom';
import { getMembershipStore } from '@/features/rooms/stores/membershipStore';
import { getErrorMessage } from '@/lib/errorMessages';
import { useSession } from '@/lib/session/useSession';

import { RoomChat } from '../components/RoomChat';
import { RoomChatSkeleton } from '../components/RoomChatSkeleton';

function PlaceholderScreen({ children }: { children: ReactNode }): ReactElement {
  return <Screen header={<StackHeader />}>{children}</Screen>;
}

function RoomNotFoundScreen({ message }: { message?: string }): ReactElement {
  return (
    <PlaceholderScreen>
      <NotFoundState title="Room not found" message={message} />
    </PlaceholderScreen>
  );
}

function RoomLoader({
  roomId,
  ...chatProps
}: { roomId: string } & Omit<ComponentProps<typeof RoomChat>, 'room'>): ReactElement {
  const { room, error, retry } = useRoom(roomId);
  if (room === undefined) {
    return error ? (
      <PlaceholderScreen>
        <ErrorState message={getErrorMessage(error)} onRetry={retry} />
      </PlaceholderScreen>
    ) : (
      <RoomChatSkeleton />
    );
  }
  return room === null ? <RoomNotFoundScreen /> : <RoomChat room={room} {...chatProps} />;
}

export function RoomChatScreen(): ReactElement {
  const params = useLocalSearchParams();
  // A deep link can carry any text, and Firestore throws on an id with a slash.
  const roomId = documentIdSchema.safeParse(params.roomId).data;
  const messageId = documentIdSchema.safeParse(params.messageId).data;
  const milestoneId = documentIdSchema.safeParse(params.milestone).data;
  const joinTimes = useStore(getMembershipStore(useSession()), (state) => state.joinTimes);

  if (roomId === undefined) {
    return <RoomNotFoundScreen />;
  }
  if (!isPublicRoomId(roomId) && joinTimes !== null && !(roomId in joinTimes)) {
    return <RoomNotFoundScreen message="It has closed, or it is only open to its members." />;
  }
  return (
    <RoomLoader key={roomId} roomId={roomId} messageId={messageId} milestoneId={milestoneId} />
  );
}
