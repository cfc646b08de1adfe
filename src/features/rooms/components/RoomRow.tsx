import type { Room } from '@inkgrove/domain';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconText } from '@/components/IconText';
import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';
import { formatShortAge } from '@/lib/formatDates';
import { formatCount } from '@/lib/formatNumbers';

import { describeRoomActivity, formatMemberCount } from '../describeRoom';
import { useUnreadStatus } from '../hooks/useUnreadCount';
import { openRoom } from '../openRoom';
import { RoomArtwork } from './RoomArtwork';

interface RoomRowProps {
  room: Room;
  now: number;
}

export function RoomRow({ room, now }: RoomRowProps): ReactElement {
  const { count: unreadCount, isPartial } = useUnreadStatus(room.id);
  const unreadText = isPartial
    ? `${unreadCount}+ new messages`
    : formatCount(unreadCount, 'new message');
  const isUnread = unreadCount > 0;
  const subtitle = isUnread ? unreadText : (room.book?.author ?? 'Genre room');
  return (
    <PressableScale
      aria-label={`${room.name}, ${subtitle}, ${describeRoomActivity(room, now)}`}
      pressedScale={0.985}
      className="flex-row items-center gap-3 py-[7px]"
      onPress={() => openRoom(room.id)}
    >
      <RoomArtwork room={room} width={44} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-3">
          <Text variant="headline" numberOfLines={2} className="min-w-0 flex-1">
            {room.name}
          </Text>
          <Text variant="footnote" color={isUnread ? 'primary' : 'muted'}>
            {room.lastMessageAt === null ? 'No messages' : formatShortAge(room.lastMessageAt, now)}
          </Text>
        </View>
        <View className="flex-row items-center gap-3">
          <Text
            variant="caption"
            color={isUnread ? 'default' : 'muted'}
            numberOfLines={1}
            className="flex-1"
          >
            {subtitle}
          </Text>
          {isUnread && <View className="h-2.5 w-2.5 rounded-full bg-primary" />}
        </View>
        <IconText icon={Users} variant="footnote">
          {formatMemberCount(room)}
        </IconText>
      </View>
    </PressableScale>
  );
}
