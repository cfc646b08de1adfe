import type { Book, Room } from '@inkgrove/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { type ReactElement, useState } from 'react';
import { type AccessibilityProps, View } from 'react-native';

import type { IconComponent } from '@/components/IconComponent';
import { ListGroup } from '@/components/ListGroup';
import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';
import { BookMeetupRows } from '@/features/events/components/BookMeetupRows';
import { useBookEvents } from '@/features/events/hooks/useBookEvents';
import { useOpenEventForm } from '@/features/events/hooks/useOpenEventForm';
import { useBookRoom } from '@/features/rooms/hooks/useBookRoom';
import { useOpenBookRoom } from '@/features/rooms/hooks/useOpenBookRoom';
import { formatCount } from '@/lib/formatNumbers';
import { useIsOnline } from '@/lib/useIsOnline';
import { colors } from '@/theme/colors';

interface TileProps extends AccessibilityProps {
  icon: IconComponent;
  title: string;
  subtitle: string;
  disabled?: boolean;
  onPress: () => void;
}

function Tile({ icon: Icon, title, subtitle, onPress, ...props }: TileProps): ReactElement {
  return (
    <PressableScale
      accessibilityHint={subtitle}
      className="min-h-[60px] flex-1 flex-row items-center gap-2.5 rounded-card border border-border bg-surface px-3.5 py-2.5"
      onPress={() => onPress()}
      {...props}
    >
      <Icon size={22} color={colors.primaryText} />
      <View className="flex-1">
        <Text variant="label" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
          {subtitle}
        </Text>
      </View>
    </PressableScale>
  );
}

function describeRoom(room: Room | null | undefined): string {
  if (room === undefined) {
    return 'Join in';
  }
  return room === null || room.memberCount === 0
    ? 'Be the first'
    : formatCount(room.memberCount, 'member');
}

interface MeetupsTileProps {
  bookId: string;
  isExpanded: boolean;
  onToggle: () => void;
}

/** Expands the upcoming meetups, or goes straight to hosting when there are none. */
function MeetupsTile({ bookId, isExpanded, onToggle }: MeetupsTileProps): ReactElement {
  const { items, hasNextPage, isLoading, error, refresh } = useBookEvents(bookId);
  const openEventForm = useOpenEventForm();
  const isOnline = useIsOnline();
  const tile = { icon: MapPin, title: 'Meetups' };

  if (items.length > 0 || hasNextPage) {
    const subtitle = `${items.length}${hasNextPage ? '+' : ''} coming`;
    return <Tile {...tile} subtitle={subtitle} aria-expanded={isExpanded} onPress={onToggle} />;
  }
  if (!isOnline || isLoading) {
    return (
      <Tile {...tile} subtitle={isOnline ? 'Loading…' : 'Offline'} disabled onPress={refresh} />
    );
  }
  if (error) {
    return (
      <Tile {...tile} aria-label="Meetups didn’t load" subtitle="Try again" onPress={refresh} />
    );
  }
  return (
    <Tile
      {...tile}
      aria-label="Host a meetup"
      subtitle="Host one"
      onPress={() => openEventForm({ bookId })}
    />
  );
}

/** The book's room and its upcoming meetups. */
export function BookCommunity({ book, isShared }: { book: Book; isShared: boolean }): ReactElement {
  const room = useBookRoom(book.id);
  const { openBookRoom, openingBookId } = useOpenBookRoom();
  const isOpening = openingBookId !== null;
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View className="gap-2.5">
      <View className="flex-row gap-2.5">
        <Tile
          icon={MessagesSquare}
          title="Room"
          aria-label={`${book.title} room`}
          subtitle={isOpening ? 'Opening…' : describeRoom(room)}
          disabled={isOpening}
          onPress={() => openBookRoom(book)}
        />
        <MeetupsTile
          bookId={book.id}
          isExpanded={isExpanded}
          onToggle={() => setIsExpanded(!isExpanded)}
        />
      </View>
      {room === null && !isShared && (
        <Text variant="footnote" color="muted">
          Opening its room or hosting a meetup lets other readers find this book.
        </Text>
      )}
      {isExpanded && (
        <ListGroup>
          <BookMeetupRows bookId={book.id} />
        </ListGroup>
      )}
    </View>
  );
}
