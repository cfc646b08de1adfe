import type { Event } from '@inkgrove/domain';
import type { ReactElement } from 'react';

import { GenreArtwork } from '@/components/GenreArtwork';
import { BookCover } from '@/features/books/components/BookCover';

interface EventArtworkProps {
  event: Event;
  width: number;
}

/** The related book's cover, or else the genre's tile. */
export function EventArtwork({
  event: { book, genre },
  width,
}: EventArtworkProps): ReactElement | null {
  if (book !== null) {
    return <BookCover book={book} width={width} />;
  }
  return genre && <GenreArtwork genre={genre} width={width} />;
}
