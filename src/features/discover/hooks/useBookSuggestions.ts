import { type Book, type BookSuggestion, type Catalog, suggestBooks } from '@inkgrove/domain';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { showToast } from '@/components/toasts';
import { useBookMarks, useEditMarks } from '@/features/reading-list/hooks/useBookMarks';
import { useReadingList } from '@/features/reading-list/hooks/useReadingList';
import { useJoinedRooms } from '@/features/rooms/hooks/useJoinedRooms';
import { useFeed } from '@/features/social/hooks/useFeed';

interface BookSuggestions {
  /** Null until they are computed. */
  suggestions: BookSuggestion[] | null;
  dismissBook: (book: Book) => Promise<void>;
}

/** A list edit does not recompute them, so a book that the reader adds stays in its place. */
export function useBookSuggestions(catalog: Catalog): BookSuggestions {
  const entriesByBookId = useReadingList((state) => state.entriesByBookId);
  const isListComplete = useReadingList((state) => state.isComplete);
  const feedItems = useFeed().items;
  const joinedGenres = useJoinedRooms()?.flatMap(({ genre }) => genre ?? []) ?? [];
  const marksByBookId = useBookMarks((state) => state.marksByBookId);
  const areMarksComplete = useBookMarks((state) => state.isComplete);
  const editMarks = useEditMarks();
  const dismissedBookIds = new Set(
    [...marksByBookId].filter(([, { isDismissed }]) => isDismissed).map(([bookId]) => bookId),
  );

  const { data } = useQuery({
    queryKey: ['bookSuggestions', feedItems.map(({ id }) => id), joinedGenres, areMarksComplete],
    queryFn: isListComplete
      ? () =>
          suggestBooks({
            catalog,
            entries: [...entriesByBookId.values()],
            feedItems,
            joinedGenres,
            dismissedBookIds,
          })
      : skipToken,
    placeholderData: keepPreviousData,
    throwOnError: true,
    staleTime: 'static',
    gcTime: 0,
  });

  async function dismissBook({ id, title }: Book): Promise<void> {
    const saveDismissal = (isDismissed: boolean): Promise<boolean> =>
      editMarks([{ bookId: id, fields: { isDismissed } }]);
    if (await saveDismissal(true)) {
      showToast({
        message: `${title} won’t be suggested again.`,
        action: { label: 'Undo', onPress: () => void saveDismissal(false) },
      });
    }
  }

  return {
    suggestions: data?.filter(({ book }) => !dismissedBookIds.has(book.id)) ?? null,
    dismissBook,
  };
}
