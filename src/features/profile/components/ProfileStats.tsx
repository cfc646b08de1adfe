import { hasFinishedBook } from '@inkgrove/domain';
import { router } from 'expo-router';
import BookCheck from 'lucide-react-native/icons/book-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { StatTile } from '@/components/StatTile';
import { useMeetupCount } from '@/features/events/hooks/useMeetupCount';
import { useOpenOwnEvents } from '@/features/events/hooks/useOpenOwnEvents';
import { useListEntries } from '@/features/reading-list/hooks/useListEntries';
import { useReadingList } from '@/features/reading-list/hooks/useReadingList';
import { useJoinedRooms } from '@/features/rooms/hooks/useJoinedRooms';

const UNKNOWN_COUNT = '–';

export function ProfileStats(): ReactElement {
  const entries = useListEntries();
  const isListComplete = useReadingList((state) => state.isComplete);
  const selectStatus = useReadingList((state) => state.selectStatus);
  const readCount = useMemo(() => entries.filter(hasFinishedBook).length, [entries]);
  const roomCount = useJoinedRooms()?.length;
  const meetupCount = useMeetupCount();
  const openOwnEvents = useOpenOwnEvents();

  function openReadBooks(): void {
    selectStatus('read');
    router.navigate('/list');
  }

  return (
    <View className="flex-row gap-2.5">
      <StatTile
        icon={BookCheck}
        label="Read"
        value={isListComplete ? readCount : UNKNOWN_COUNT}
        onPress={openReadBooks}
      />
      <StatTile
        icon={MessagesSquare}
        label={roomCount === 1 ? 'Room' : 'Rooms'}
        value={roomCount ?? UNKNOWN_COUNT}
        onPress={() => router.navigate('/')}
      />
      <StatTile
        icon={MapPin}
        label={meetupCount === 1 ? 'Meetup' : 'Meetups'}
        value={meetupCount ?? UNKNOWN_COUNT}
        onPress={openOwnEvents}
      />
    </View>
  );
}
