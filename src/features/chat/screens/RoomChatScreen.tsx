import { documentIdSchema } from '@inkgrove/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { ErrorState } from '@/components/ErrorState';
import { NotFoundState } from '@/components/NotFoundState';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { useRoom } from '@/features/rooms/hooks/useRoom';
import { getErrorMessage } from '@/lib/errorMessages';

import { RoomChat } from '../components/RoomChat';
import { RoomChatSkeleton } from '../components/RoomChatSkeleton';

function PlaceholderScreen({ children }: { children: ReactNode }): ReactElement {
  return <Screen header={<StackHeader />}>{children}</Screen>;
}

function RoomNotFoundScreen(): ReactElement {
  return (
    <PlaceholderScreen>
      <NotFoundState title="Room not found" />
    </PlaceholderScreen>
  );
}

function RoomLoader({ roomId }: { roomId: string }): ReactElement {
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
  return room === null ? <RoomNotFoundScreen /> : <RoomChat room={room} />;
}

export function RoomChatScreen(): ReactElement {
  // A deep link can carry any text, and Firestore throws on an id with a slash.
  const roomId = documentIdSchema.safeParse(useLocalSearchParams().roomId).data;
  return roomId === undefined ? (
    <RoomNotFoundScreen />
  ) : (
    <RoomLoader key={roomId} roomId={roomId} />
  );
}
