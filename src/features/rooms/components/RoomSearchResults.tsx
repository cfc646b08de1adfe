import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { useIsOnline } from '@/lib/useIsOnline';

import { useRoomSearch } from '../hooks/useRoomSearch';
import { BookWithoutRoomRow } from './BookWithoutRoomRow';
import { RoomRow } from './RoomRow';

interface RoomSearchResultsProps {
  queryText: string;
  now: number;
  onClear: () => void;
}

export function RoomSearchResults({
  queryText,
  now,
  onClear,
}: RoomSearchResultsProps): ReactElement {
  const query = useRoomSearch(queryText);
  const isOnline = useIsOnline();
  return (
    <PagedList
      query={query}
      renderItem={({ item }) =>
        'room' in item ? (
          <RoomRow room={item.room} isUnread={item.isUnread} now={now} />
        ) : (
          <BookWithoutRoomRow book={item.book} />
        )
      }
      emptyState={
        <EmptyState
          icon={SearchX}
          tone="info"
          title="No rooms found"
          message={
            isOnline
              ? 'No room or catalog book matches. Check the spelling, or bring it up in a genre room.'
              : 'While you’re offline, search covers only your rooms.'
          }
          action={{ label: 'Browse rooms', onPress: onClear }}
        />
      }
    />
  );
}
