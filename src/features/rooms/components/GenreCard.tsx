import { type Genre, GENRE_LABELS, getGenreRoomId, type Room } from '@inkgrove/domain';
import type { ReactElement } from 'react';

import { GenreCardBackground } from '@/components/GenreCardBackground';
import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';
import { useFontScale } from '@/components/useFontScale';

import { describeRoomActivity } from '../describeRoom';
import { openRoom } from '../openRoom';
import { RoomActivityText } from './RoomActivityText';

/** Grows with the font scale, so that the name stays below the icon. */
const MIN_HEIGHT = 108;

interface GenreCardProps {
  genre: Genre;
  /** Undefined until the server has answered; the card needs no data to open its room. */
  room: Room | undefined;
  now: number;
}

export function GenreCard({ genre, room, now }: GenreCardProps): ReactElement {
  const name = GENRE_LABELS[genre];
  const fontScale = useFontScale();
  return (
    <PressableScale
      aria-label={room ? `${name}, ${describeRoomActivity(room, now)}` : name}
      className="min-w-[150px] grow justify-end overflow-hidden rounded-card px-3.5 py-3"
      style={{ minHeight: MIN_HEIGHT * fontScale }}
      onPress={() => openRoom(getGenreRoomId(genre))}
    >
      <GenreCardBackground genre={genre} />
      <Text variant="headline" className="text-[17px]">
        {name}
      </Text>
      {room ? (
        <RoomActivityText room={room} now={now} color="secondary" />
      ) : (
        <Text variant="footnote" color="secondary">
          Genre room
        </Text>
      )}
    </PressableScale>
  );
}
