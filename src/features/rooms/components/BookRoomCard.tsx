import type { Room } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableScale } from '@/components/PressableScale';

import { describeRoomActivity } from '../describeRoom';
import { openRoom } from '../openRoom';
import { RoomActivityText } from './RoomActivityText';
import { RoomArtwork } from './RoomArtwork';

export const BOOK_ROOM_CARD_WIDTH = 100;

export function BookRoomCard({ room, now }: { room: Room; now: number }): ReactElement {
  return (
    <PressableScale
      aria-label={`${room.name}, ${describeRoomActivity(room, now)}`}
      style={{ width: BOOK_ROOM_CARD_WIDTH }}
      onPress={() => openRoom(room.id)}
    >
      <RoomArtwork room={room} width={BOOK_ROOM_CARD_WIDTH} />
      <View className="mt-2">
        <RoomActivityText room={room} now={now} color="muted" />
      </View>
    </PressableScale>
  );
}
