import { type Event, getEventRoomId } from '@inkgrove/domain';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useUnreadCount } from '@/features/rooms/hooks/useUnreadCount';
import { openRoom } from '@/features/rooms/openRoom';
import { getMembershipStore, isRoomJoined } from '@/features/rooms/stores/membershipStore';
import { formatCount } from '@/lib/formatNumbers';
import { useSession } from '@/lib/session/useSession';

/** The way into the event's room, for its members. */
export function EventConversationRow({ event }: { event: Event }): ReactElement | null {
  const roomId = getEventRoomId(event.id);
  const isMember = useStore(getMembershipStore(useSession()), (state) =>
    isRoomJoined(state, roomId),
  );
  const unreadCount = useUnreadCount(roomId);

  if (!isMember) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon={MessagesSquare}
        title="Conversation"
        subtitle={
          unreadCount > 0
            ? formatCount(unreadCount, 'new message')
            : 'Only the host and readers who joined'
        }
        onPress={() => openRoom(roomId)}
      />
    </ListGroup>
  );
}
