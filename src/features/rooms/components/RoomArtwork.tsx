import type { Room } from '@inkgrove/domain';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';

import { GenreArtwork } from '@/components/GenreArtwork';
import { IconTile } from '@/components/IconTile';
import { BookCover } from '@/features/books/components/BookCover';

export function RoomArtwork({ room, width }: { room: Room; width: number }): ReactElement {
  if (room.book) {
    return <BookCover book={room.book} width={width} />;
  }
  return room.genre ? (
    <GenreArtwork genre={room.genre} width={width} />
  ) : (
    <IconTile icon={UsersRound} />
  );
}
