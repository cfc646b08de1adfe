import type { Room } from '@inkgrove/domain';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';

import { CardCarousel } from '@/components/CardCarousel';
import { getCoverFrame } from '@/components/getCoverFrame';
import { Notice } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { Text } from '@/components/Text';
import { getErrorMessage } from '@/lib/errorMessages';
import type { PagedQuery } from '@/lib/firebase/usePagedQuery';
import { useIsOnline } from '@/lib/useIsOnline';

import { NEW_BOOK_ROOM_ACTION } from '../openRoom';
import { BOOK_ROOM_CARD_WIDTH, BookRoomCard } from './BookRoomCard';

interface ActiveRoomSectionProps {
  query: PagedQuery<Room>;
  now: number;
}

function ActiveRoomPlaceholder({ query }: Pick<ActiveRoomSectionProps, 'query'>): ReactElement {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <Text color="muted" className="px-5">
        Book rooms load when you reconnect.
      </Text>
    );
  }
  if (query.isLoading) {
    return (
      <SkeletonGroup className="flex-row gap-2.5 overflow-hidden px-5">
        {Array.from({ length: 4 }, (_, index) => (
          <Skeleton key={index} style={getCoverFrame(BOOK_ROOM_CARD_WIDTH)} />
        ))}
      </SkeletonGroup>
    );
  }
  if (query.error) {
    return (
      <Notice
        tone="danger"
        message={getErrorMessage(query.error)}
        action={{ label: 'Try again', onPress: query.refresh }}
        className="mx-5"
      />
    );
  }
  return (
    <Notice
      icon={BookOpen}
      message="No book has a room yet. Start one for the book you’re reading."
      action={{ ...NEW_BOOK_ROOM_ACTION, label: 'Pick a book' }}
      className="mx-5"
    />
  );
}

export function ActiveRoomSection({ query, now }: ActiveRoomSectionProps): ReactElement {
  const hasRooms = query.items.length > 0;
  return (
    <>
      <SectionHeader
        title="Active book rooms"
        className="mt-2.5 px-5"
        onActionPress={hasRooms ? () => router.navigate('/rooms/active') : undefined}
      />
      {hasRooms ? (
        <CardCarousel
          data={query.items}
          renderItem={({ item }) => <BookRoomCard room={item} now={now} />}
        />
      ) : (
        <ActiveRoomPlaceholder query={query} />
      )}
    </>
  );
}
