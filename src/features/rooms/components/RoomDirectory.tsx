import { useQueryClient } from '@tanstack/react-query';
import { useScrollToTop } from 'expo-router';
import { type PropsWithChildren, type ReactElement, useRef } from 'react';
import { FlatList, View } from 'react-native';

import { renderRefreshControl } from '@/components/renderRefreshControl';
import { SectionHeader } from '@/components/SectionHeader';

import { ROOMS_QUERY_KEY } from '../api/rooms';
import { useActiveBookRooms } from '../hooks/useActiveBookRooms';
import { useJoinedRooms } from '../hooks/useJoinedRooms';
import { ActiveRoomSection } from './ActiveRoomSection';
import { GenreSection } from './GenreSection';
import { JoinedRoomsPlaceholder } from './JoinedRoomsPlaceholder';
import { OwnBookRoomSection } from './OwnBookRoomSection';
import { RoomRow } from './RoomRow';

/** `children`, the joined rooms, those of the user's books, the genre rooms and the active ones. */
export function RoomDirectory({ now, children }: PropsWithChildren<{ now: number }>): ReactElement {
  const joinedRooms = useJoinedRooms();
  const queryClient = useQueryClient();
  const activeRooms = useActiveBookRooms();
  const listRef = useRef<FlatList>(null);
  useScrollToTop(listRef);

  function refreshRooms(): void {
    activeRooms.refresh();
    void queryClient.invalidateQueries({ queryKey: [ROOMS_QUERY_KEY] }, { cancelRefetch: false });
  }

  return (
    <FlatList
      ref={listRef}
      data={joinedRooms}
      renderItem={({ item }) => (
        <View className="px-5">
          <RoomRow room={item} now={now} />
        </View>
      )}
      ListHeaderComponent={
        <>
          {children}
          <SectionHeader title="Your rooms" className="px-5" />
        </>
      }
      ListEmptyComponent={<JoinedRoomsPlaceholder isLoaded={joinedRooms !== null} />}
      ListFooterComponent={
        <View className="pb-10">
          <OwnBookRoomSection activeRooms={activeRooms.items} now={now} />
          <GenreSection now={now} />
          <ActiveRoomSection query={activeRooms} now={now} />
        </View>
      }
      refreshControl={renderRefreshControl(activeRooms.isRefreshing, refreshRooms)}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
