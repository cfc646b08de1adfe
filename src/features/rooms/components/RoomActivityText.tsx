import type { Room } from '@inkgrove/domain';
import type { ReactElement } from 'react';

import { Text } from '@/components/Text';
import type { TextColor } from '@/components/textColors';
import { formatTimeAgo } from '@/lib/formatDates';

import { formatMemberCount } from '../describeRoom';

interface RoomActivityTextProps {
  room: Room;
  now: number;
  color: TextColor;
}

/** A card's two lines of metadata: the member count and the time of the last message. */
export function RoomActivityText({ room, now, color }: RoomActivityTextProps): ReactElement {
  return (
    <>
      <Text variant="footnote" weight="semibold">
        {formatMemberCount(room)}
      </Text>
      <Text variant="footnote" color={color}>
        {room.lastMessageAt === null ? 'Be the first' : formatTimeAgo(room.lastMessageAt, now)}
      </Text>
    </>
  );
}
