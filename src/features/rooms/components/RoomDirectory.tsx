import { useScrollToTop } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import { FlatList, View } from 'react-native';

import { renderRefreshControl } from '@/components/renderRefreshControl';
import { SectionHeader } from '@/components/SectionHeader';

import { useActiveBookRooms } from '../hooks/useActiveBookRooms';
import { useGenreRooms } from '../hooks/useGenreRooms';
import { useJoinedRooms } from '../hooks/useJoinedRooms';
import { ActiveRoomSection } from './ActiveRoomSection';
import { GenreSection } from './GenreSection';
import { JoinedRoomsPlaceholder } from './JoinedRoomsPlaceholder';
import { RoomRow } from './RoomRow';

/** The joined rooms, then the genre rooms and the active book rooms. */
export function RoomDirectory({ now }: { now: number }): ReactElement {
  const joinedRooms = useJoinedRooms();
  const genreRooms = useGenreRooms();
  const activeRooms = useActiveBookRooms();
  const listRef = useRef<FlatList>(null);
  useScrollToTop(listRef);

  function refreshRooms(): void {
    genreRooms.refresh();
    activeRooms.refresh();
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
      ListHeaderComponent={<SectionHeader title="Your rooms" className="px-5" />}
      ListEmptyComponent={<JoinedRoomsPlaceholder isLoaded={joinedRooms !== null} />}
      ListFooterComponent={
        <View className="pb-10">
          <GenreSection rooms={genreRooms.items} now={now} />
          <ActiveRoomSection query={activeRooms} now={now} />
        </View>
      }
      refreshControl={renderRefreshControl(activeRooms.isRefreshing, refreshRooms)}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
