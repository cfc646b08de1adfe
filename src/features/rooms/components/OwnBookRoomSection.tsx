import type { Room } from '@inkgrove/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { CardCarousel } from '@/components/CardCarousel';
import { PressableScale } from '@/components/PressableScale';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { EntryCover } from '@/features/books/components/EntryCover';
import { useListEntries } from '@/features/reading-list/hooks/useListEntries';
import { useSession } from '@/lib/session/useSession';

import { fetchBookRooms, ROOMS_QUERY_KEY } from '../api/rooms';
import { describeRoomActivity } from '../describeRoom';
import { useOpenBookRoom } from '../hooks/useOpenBookRoom';
import { listOwnBookRooms, type OwnBookRoom, selectCandidateEntries } from '../listOwnBookRooms';
import { openRoom } from '../openRoom';
import { getMembershipStore } from '../stores/membershipStore';
import { BOOK_ROOM_CARD_WIDTH } from './BookRoomCard';
import { RoomActivityText } from './RoomActivityText';

interface OwnBookRoomSectionProps {
  /** These add listed books that are not among the MAX_CANDIDATE_COUNT looked up. */
  activeRooms: Room[];
  now: number;
}

function useOwnBookRooms(activeRooms: Room[]): OwnBookRoom[] {
  const session = useSession();
  const entries = useListEntries();
  const joinTimes = useStore(getMembershipStore(session), (state) => state.joinTimes);
  const bookIds = useMemo(
    () =>
      joinTimes
        ? selectCandidateEntries(entries, joinTimes)
            .map(({ bookId }) => bookId)
            .sort()
        : [],
    [entries, joinTimes],
  );
  const { data: rooms } = useQuery({
    queryKey: [ROOMS_QUERY_KEY, 'ownBooks', bookIds],
    queryFn: () => fetchBookRooms(session, bookIds),
    placeholderData: keepPreviousData,
  });
  return useMemo(
    () =>
      joinTimes ? listOwnBookRooms(entries, joinTimes, [...(rooms ?? []), ...activeRooms]) : [],
    [entries, joinTimes, rooms, activeRooms],
  );
}

function OwnBookRoomCard({ entry, room, now }: OwnBookRoom & { now: number }): ReactElement {
  const { openBookRoom, openingBookId } = useOpenBookRoom();
  const isOpening = openingBookId !== null;
  return (
    <PressableScale
      aria-label={`Talk about ${entry.book.title}${room ? `, ${describeRoomActivity(room, now)}` : ''}`}
      aria-busy={isOpening}
      style={{ width: BOOK_ROOM_CARD_WIDTH }}
      onPress={() => (room ? openRoom(room.id) : openBookRoom(entry.book))}
    >
      <EntryCover entry={entry} width={BOOK_ROOM_CARD_WIDTH} />
      <View className="mt-2">
        {room ? (
          <RoomActivityText room={room} now={now} color="muted" />
        ) : (
          <Text variant="footnote" weight="semibold">
            {isOpening ? 'Opening…' : 'Open its room'}
          </Text>
        )}
      </View>
    </PressableScale>
  );
}

/** The rooms of the books on the user's list that they have not joined. */
export function OwnBookRoomSection({
  activeRooms,
  now,
}: OwnBookRoomSectionProps): ReactElement | null {
  const items = useOwnBookRooms(activeRooms);
  return items.length === 0 ? null : (
    <>
      <SectionHeader title="Talk about your books" className="mt-2.5 px-5" />
      <CardCarousel
        data={items}
        renderItem={({ item }) => <OwnBookRoomCard {...item} now={now} />}
      />
    </>
  );
}
