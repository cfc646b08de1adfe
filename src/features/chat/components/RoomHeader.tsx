import type { Room } from '@inkgrove/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { RoomArtwork } from '@/features/rooms/components/RoomArtwork';
import { formatMemberCount, includeViewerAsMember } from '@/features/rooms/describeRoom';
import { useMembership } from '@/features/rooms/hooks/useMembership';

import { RoomOptionsSheet } from './RoomOptionsSheet';

export function RoomHeader({ room }: { room: Room }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { isJoined } = useMembership(room);
  return (
    <>
      <StackHeader
        className="border-b border-border pr-3.5"
        actions={
          <IconButton icon={Ellipsis} label="Room options" onPress={() => setIsSheetOpen(true)} />
        }
      >
        <View className="flex-row items-center gap-2.5">
          <RoomArtwork room={room} width={30} />
          <View className="flex-1">
            <Text role="heading" variant="headline" numberOfLines={1}>
              {room.name}
            </Text>
            <Text variant="footnote" color="muted">
              {formatMemberCount(isJoined ? includeViewerAsMember(room) : room)}
            </Text>
          </View>
        </View>
      </StackHeader>
      {isSheetOpen && <RoomOptionsSheet room={room} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
