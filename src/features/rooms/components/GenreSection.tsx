import { GENRES } from '@inkgrove/domain';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { CardCarousel } from '@/components/CardCarousel';
import { SectionHeader } from '@/components/SectionHeader';

import { useGenreRooms } from '../hooks/useGenreRooms';
import { GenreCard } from './GenreCard';

/** More cards than a phone shows. The rooms of the others are read once the row is scrolled. */
const FIRST_GENRE_COUNT = 4;

export function GenreSection({ now }: { now: number }): ReactElement {
  const [hasScrolled, setHasScrolled] = useState(false);
  const rooms = [
    ...useGenreRooms(GENRES.slice(0, FIRST_GENRE_COUNT)).items,
    ...useGenreRooms(hasScrolled ? GENRES.slice(FIRST_GENRE_COUNT) : []).items,
  ];
  return (
    <>
      <SectionHeader
        title="Genres"
        className="mt-2.5 px-5"
        onActionPress={() => router.navigate('/rooms/genres')}
      />
      <CardCarousel
        data={GENRES}
        keyExtractor={(genre) => genre}
        onScroll={() => setHasScrolled(true)}
        renderItem={({ item: genre }) => (
          <GenreCard genre={genre} room={rooms.find((room) => room.genre === genre)} now={now} />
        )}
      />
    </>
  );
}
