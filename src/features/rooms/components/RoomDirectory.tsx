import { useScrollToTop } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useStore } from 'zustand';

import { renderRefreshControl } from '@/components/renderRefreshControl';
import { SectionHeader } from '@/components/SectionHeader';
import { useSession } from '@/lib/session/useSession';

import { useActiveBookRooms } from '../hooks/useActiveBookRooms';
import { useGenreRooms } from '../hooks/useGenreRooms';
import { useJoinedRooms } from '../hooks/useJoinedRooms';
import { getRoomSummaryStore } from '../stores/roomSummaryStore';
import { ActiveRoomSection } from './ActiveRoomSection';
import { GenreSection } from './GenreSection';
import { JoinedRoomsPlaceholder } from './JoinedRoomsPlaceholder';
import { RoomRow } from './RoomRow';

/** Up to this many rows, the list ends at most one viewport below the visible rows. */
const MAX_SHORT_LIST_LENGTH = 14;

/** The joined rooms, then the genre rooms and the active book rooms, which load once they are near. */
export function RoomDirectory({ now }: { now: number }): ReactElement {
  const joinedRooms = useJoinedRooms();
  const isShortList = useStore(
    getRoomSummaryStore(useSession()),
    ({ isLoaded, value }) => isLoaded && Object.keys(value).length <= MAX_SHORT_LIST_LENGTH,
  );
  const [hasReachedEnd, setHasReachedEnd] = useState(false);
  const isFooterNear = isShortList || hasReachedEnd;
  const genreRooms = useGenreRooms(isFooterNear);
  const activeRooms = useActiveBookRooms(isFooterNear);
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
      keyExtractor={({ room }) => room.id}
      renderItem={({ item }) => (
        <View className="px-5">
          <RoomRow {...item} now={now} />
        </View>
      )}
      ListHeaderComponent={<SectionHeader title="Your rooms" className="px-5" />}
      ListEmptyComponent={<JoinedRoomsPlaceholder isLoaded={joinedRooms !== null} />}
      ListFooterComponent={
        isFooterNear ? (
          <View className="pb-10">
            <GenreSection rooms={genreRooms.items} now={now} />
            <ActiveRoomSection query={activeRooms} now={now} />
          </View>
        ) : null
      }
      // An empty list reaches its end while the cache is still loading.
      onEndReached={joinedRooms && (() => setHasReachedEnd(true))}
      onEndReachedThreshold={1}
      refreshControl={renderRefreshControl(activeRooms.isRefreshing, refreshRooms)}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
