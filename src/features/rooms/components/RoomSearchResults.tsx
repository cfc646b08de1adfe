import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { AddBookSheet } from '@/features/book-search/components/AddBookSheet';
import { useSuspensionEnd } from '@/features/moderation/hooks/useSuspensionEnd';
import { useIsOnline } from '@/lib/useIsOnline';

import { useOpenBookRoom } from '../hooks/useOpenBookRoom';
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
  const canAddBook = useSuspensionEnd() === null && isOnline;
  const { openBookRoom } = useOpenBookRoom();
  const [isAdding, setIsAdding] = useState(false);
  const addAction = { label: 'Add this book', onPress: () => setIsAdding(true) };

  return (
    <>
      <PagedList
        query={query}
        renderItem={({ item }) =>
          'room' in item ? (
            <RoomRow room={item.room} now={now} />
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
                ? 'Check the spelling, or add the book and start its room.'
                : 'While you’re offline, search covers only your rooms.'
            }
            action={canAddBook ? addAction : undefined}
            secondaryAction={{ label: 'Browse rooms', onPress: onClear }}
          />
        }
      />
      {isAdding && (
        <AddBookSheet
          queryText={queryText}
          submitLabel="Add and open its room"
          onAdded={openBookRoom}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
