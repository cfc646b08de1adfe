import { type Book, type BookSuggestion, type Catalog, suggestBooks } from '@inkgrove/domain';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { showToast } from '@/components/toasts';
import { useReadingList } from '@/features/reading-list/hooks/useReadingList';
import { useJoinedRooms } from '@/features/rooms/hooks/useJoinedRooms';
import { useFeed } from '@/features/social/hooks/useFeed';
import { useSession } from '@/lib/session/useSession';

import { getDismissedBookIdsStore } from '../store';

interface BookSuggestions {
  /** Null until they are computed. */
  suggestions: BookSuggestion[] | null;
  dismissBook: (book: Book) => void;
}

/** A list edit does not recompute them, so a book that the reader adds stays in its place. */
export function useBookSuggestions(catalog: Catalog): BookSuggestions {
  const entriesByBookId = useReadingList((state) => state.entriesByBookId);
  const isListComplete = useReadingList((state) => state.isComplete);
  const feedItems = useFeed().items;
  const joinedGenres = useJoinedRooms()?.flatMap(({ genre }) => genre ?? []) ?? [];
  const {
    value: dismissedIds,
    isLoaded,
    updateValue,
  } = useStore(getDismissedBookIdsStore(useSession()));

  const { data } = useQuery({
    queryKey: ['bookSuggestions', feedItems.map(({ id }) => id), joinedGenres],
    queryFn:
      isListComplete && isLoaded
        ? () =>
            suggestBooks({
              catalog,
              entries: [...entriesByBookId.values()],
              feedItems,
              joinedGenres,
              dismissedBookIds: new Set(dismissedIds),
            })
        : skipToken,
    placeholderData: keepPreviousData,
    throwOnError: true,
    staleTime: 'static',
    gcTime: 0,
  });

  function dismissBook({ id, title }: Book): void {
    updateValue((ids) => [...ids, id]);
    showToast({
      message: `${title} won’t be suggested again.`,
      action: {
        label: 'Undo',
        onPress: () => updateValue((ids) => ids.filter((other) => other !== id)),
      },
    });
  }

  return {
    suggestions: data?.filter(({ book }) => !dismissedIds.includes(book.id)) ?? null,
    dismissBook,
  };
}
