import { GENRES, type Room } from '@inkgrove/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CardCarousel } from '@/components/CardCarousel';
import { SectionHeader } from '@/components/SectionHeader';

import { GenreCard } from './GenreCard';

export function GenreSection({ rooms, now }: { rooms: Room[]; now: number }): ReactElement {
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
        renderItem={({ item: genre }) => (
          <GenreCard genre={genre} room={rooms.find((room) => room.genre === genre)} now={now} />
        )}
      />
    </>
  );
}
