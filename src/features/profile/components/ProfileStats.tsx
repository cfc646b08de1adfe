import { groupListEntries } from '@inkgrove/domain';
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
import { useJoinedRoomCount } from '@/features/rooms/hooks/useJoinedRoomCount';

export function ProfileStats(): ReactElement {
  const entries = useListEntries();
  const readCount = useMemo(() => groupListEntries(entries).read.length, [entries]);
  const roomCount = useJoinedRoomCount();
  const meetupCount = useMeetupCount();
  const openOwnEvents = useOpenOwnEvents();

  return (
    <View className="flex-row gap-2.5">
      <StatTile
        icon={BookCheck}
        label="Read"
        value={readCount}
        onPress={() => router.navigate('/list')}
      />
      <StatTile
        icon={MessagesSquare}
        label={roomCount === 1 ? 'Room' : 'Rooms'}
        value={roomCount}
        onPress={() => router.navigate('/')}
      />
      <StatTile
        icon={MapPin}
        label={meetupCount === 1 ? 'Meetup' : 'Meetups'}
        value={meetupCount ?? '–'}
        onPress={openOwnEvents}
      />
    </View>
  );
}
