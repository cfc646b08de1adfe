import type { Room } from '@inkgrove/domain';
import type { ReactElement } from 'react';

import { GenreArtwork } from '@/components/GenreArtwork';
import { BookCover } from '@/features/books/components/BookCover';

export function RoomArtwork({ room, width }: { room: Room; width: number }): ReactElement | null {
  if (room.book) {
    return <BookCover book={room.book} width={width} />;
  }
  return room.genre && <GenreArtwork genre={room.genre} width={width} />;
}
