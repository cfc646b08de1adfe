import type { Room } from '@inkgrove/domain';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Eye from 'lucide-react-native/icons/eye';
import LogOut from 'lucide-react-native/icons/log-out';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';

import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import { useMembership } from '@/features/rooms/hooks/useMembership';
import { createDeepLink, getDetailPath } from '@/lib/detailPaths';
import { useServices } from '@/services/useServices';

import { useSpoilerProtection } from '../hooks/useSpoilerProtection';
import { type SheetActionItem, SheetActionList } from './SheetActionList';

export function RoomOptionsSheet({
  room,
  onClose,
}: {
  room: Room;
  onClose: () => void;
}): ReactElement {
  const { files } = useServices();
  const { isJoined, leaveRoom } = useMembership(room);
  const { isAvailable, showsAllMessages, setShowsAllMessages } = useSpoilerProtection(room);

  const actions: SheetActionItem[] = [
    {
      isVisible: room.bookId !== null,
      icon: BookOpen,
      title: 'About this book',
      runAction: () => room.bookId && router.navigate(getDetailPath('book', room.bookId)),
    },
    {
      isVisible: true,
      icon: Share2,
      title: 'Share room',
      runAction: () =>
        files.shareText(
          `Talk about ${room.name} with me on Inkgrove: ${createDeepLink('room', room.id)}`,
        ),
    },
    {
      isVisible: isJoined,
      icon: LogOut,
      title: 'Leave room',
      subtitle: 'Your messages stay, and you can rejoin',
      isDanger: true,
      runAction: leaveRoom,
    },
  ];
  return (
    <Sheet isOpen title={room.name} subtitle={room.book?.author} onClose={onClose}>
      {isAvailable && (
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
