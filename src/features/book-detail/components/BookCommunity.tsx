import type { Book, Room } from '@inkgrove/domain';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { BookMeetupRows } from '@/features/events/components/BookMeetupRows';
import { useBookRoom } from '@/features/rooms/hooks/useBookRoom';
import { useOpenBookRoom } from '@/features/rooms/hooks/useOpenBookRoom';
import { formatCount } from '@/lib/formatNumbers';

function describeRoom(room: Room | null | undefined, isShared: boolean): string {
  if (room === null && !isShared) {
    return 'Start the conversation. Other readers can then find this book.';
  }
  if (room === undefined) {
    return 'Talk with other readers';
  }
  return room === null || room.memberCount === 0
    ? 'Start the conversation'
    : formatCount(room.memberCount, 'member');
}

/** The book's room and its upcoming meetups. */
export function BookCommunity({ book, isShared }: { book: Book; isShared: boolean }): ReactElement {
  const room = useBookRoom(book.id);
  const { openBookRoom, openingBookId } = useOpenBookRoom();
  const isOpening = openingBookId !== null;
  return (
    <ListGroup>
      <ListRow
        icon={MessagesSquare}
        title={`${book.title} room`}
        subtitle={isOpening ? 'Opening…' : describeRoom(room, isShared)}
        disabled={isOpening}
        onPress={() => openBookRoom(book)}
      />
      <BookMeetupRows bookId={book.id} />
    </ListGroup>
  );
}
