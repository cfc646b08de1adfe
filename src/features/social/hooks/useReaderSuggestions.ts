import {
  describeSuggestion,
  MAX_SUGGESTION_ROOMS,
  type ReaderSuggestion,
  selectSuggestionBookIds,
  suggestReadersContract,
} from '@inkgrove/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { PagedListQuery } from '@/components/PagedList';
import { useBlockedUserIds } from '@/features/blocking/hooks/useBlockedUserIds';
import { useListEntries } from '@/features/reading-list/hooks/useListEntries';
import { useJoinedRooms } from '@/features/rooms/hooks/useJoinedRooms';
import { useSession } from '@/lib/session/useSession';
import { useDeviceCopy } from '@/lib/storage/useDeviceCopy';

import { fetchReaderSuggestions } from '../api/profiles';
import { useAreFollowsLoading } from './useFollowState';

export interface DescribedSuggestion extends ReaderSuggestion {
  reason: string;
}

export function useReaderSuggestions(): PagedListQuery<DescribedSuggestion> {
  const session = useSession();
  const areFollowsLoading = useAreFollowsLoading();
  const blockedUserIds = useBlockedUserIds();
  const entries = useListEntries();
  const rooms = useJoinedRooms() ?? [];
  const bookIds = useMemo(() => selectSuggestionBookIds(entries), [entries]);
  const entriesByBookId = useMemo(
    () => new Map(entries.map((entry) => [entry.bookId, entry])),
    [entries],
  );
  // Sorted, so that a new message, which reorders the rooms, does not repeat the request.
  const roomIds = rooms
    .map(({ id }) => id)
    .slice(0, MAX_SUGGESTION_ROOMS)
    .sort();
  const { data, error, isLoading, refetch } = useQuery({
    queryKey: ['readerSuggestions', bookIds, roomIds],
    queryFn: () => fetchReaderSuggestions(session, { bookIds, roomIds }),
    placeholderData: keepPreviousData,
  });

  const suggestions = useDeviceCopy(areFollowsLoading ? undefined : data, {
    kind: 'readerSuggestions',
    id: 'latest',
    schema: suggestReadersContract.responseSchema.shape.suggestions,
  });
  const items = (suggestions ?? [])
    .filter(({ profile }) => !blockedUserIds.has(profile.id))
    .map((suggestion) => {
      const roomName = rooms.find(({ id }) => id === suggestion.roomId)?.name ?? null;
      return { ...suggestion, reason: describeSuggestion(suggestion, entriesByBookId, roomName) };
    });
  return {
    items,
    error,
    isLoading: items.length === 0 && (isLoading || areFollowsLoading),
    refresh: () => void refetch(),
  };
}
