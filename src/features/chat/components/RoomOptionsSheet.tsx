import {
  createWebLink,
  END_PERCENT,
  getRoomSubjectId,
  isPublicRoomId,
  type Room,
} from '@inkgrove/domain';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Eye from 'lucide-react-native/icons/eye';
import LogOut from 'lucide-react-native/icons/log-out';
import Share2 from 'lucide-react-native/icons/share-2';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';

import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import { useMembership } from '@/features/rooms/hooks/useMembership';
import { getDetailPath } from '@/lib/detailPaths';
import { useServices } from '@/services/useServices';

import { useBookProgress } from '../hooks/useBookProgress';
import { useShowsAllMessages } from '../hooks/useMessageVisibility';
import { type SheetActionItem, SheetActionList } from './SheetActionList';

export function RoomOptionsSheet({
  room,
  onClose,
}: {
  room: Room;
  onClose: () => void;
}): ReactElement {
  const { files, config } = useServices();
  const { isJoined, leaveRoom } = useMembership(room);
  const { readPercent } = useBookProgress(room.bookId);
  const [showsAllMessages, setShowsAllMessages] = useShowsAllMessages(room.id);
  const isPublic = isPublicRoomId(room.id);
  const clubId = getRoomSubjectId(room.id, 'club');
  const eventId = getRoomSubjectId(room.id, 'event');

  const actions: SheetActionItem[] = [
    {
      isVisible: clubId !== null,
      icon: UsersRound,
      title: 'Club home',
      runAction: () => clubId && router.navigate(getDetailPath('club', clubId)),
    },
    {
      isVisible: eventId !== null,
      icon: CalendarDays,
      title: 'About this meetup',
      runAction: () => eventId && router.navigate(getDetailPath('meetup', eventId)),
    },
    {
      isVisible: room.bookId !== null,
      icon: BookOpen,
      title: 'About this book',
      runAction: () => room.bookId && router.navigate(getDetailPath('book', room.bookId)),
    },
    {
      isVisible: isPublic,
      icon: Share2,
      title: 'Share room',
      runAction: () =>
        files.shareText(
          `Talk about ${room.name} with me on Inkgrove: ${createWebLink(config.webUrl, 'room', room.id)}`,
        ),
    },
    {
      isVisible: isJoined && isPublic,
      icon: LogOut,
      title: 'Leave room',
      subtitle: 'Your messages stay, and you can rejoin',
      isDanger: true,
      runAction: leaveRoom,
    },
  ];
  return (
    <Sheet isOpen title={room.name} subtitle={room.book?.author} onClose={onClose}>
      {room.book !== null && readPercent !== END_PERCENT && (
        <SwitchRow
          icon={Eye}
          title="Show all messages"
          subtitle="Includes spoilers past your progress"
          value={showsAllMessages}
          onValueChange={setShowsAllMessages}
        />
      )}
      <SheetActionList actions={actions} onClose={onClose} />
    </Sheet>
  );
}
