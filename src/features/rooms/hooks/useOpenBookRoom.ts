import { type Book, getBookRoomId } from '@inkgrove/domain';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { showErrorToast } from '@/components/showErrorToast';
import { useSession } from '@/lib/session/useSession';

import { createBookRoom, ROOMS_QUERY_KEY } from '../api/rooms';
import { openRoom } from '../openRoom';
import { getRoomSummaryStore } from '../stores/roomSummaryStore';
import { createBookRoomQuery } from './useBookRoom';

interface BookRoomOpener {
  /** Creates the book's room unless it exists, and navigates to it. */
  openBookRoom: (book: Pick<Book, 'id'>) => void;
  openingBookId: string | null;
}

export function useOpenBookRoom(navigateToRoom = openRoom): BookRoomOpener {
  const session = useSession();
  const queryClient = useQueryClient();
  const mutation = useMutation({
    // The read avoids the callable's cold start when the room exists.
    mutationFn: async (bookId: string) => {
      const existingRoom = await queryClient.ensureQueryData(createBookRoomQuery(session, bookId));
      if (existingRoom === null) {
        await createBookRoom(session, bookId);
        await queryClient.invalidateQueries({ queryKey: [ROOMS_QUERY_KEY], refetchType: 'none' });
      }
    },
    onError: (error) => showErrorToast(error),
  });

  function openBookRoom(book: Pick<Book, 'id'>): void {
    const roomId = getBookRoomId(book.id);
    if (getRoomSummaryStore(session).getState().value[roomId]?.room) {
      navigateToRoom(roomId);
    } else if (!mutation.isPending) {
      mutation.mutate(book.id, { onSuccess: () => navigateToRoom(roomId) });
    }
  }

  return { openBookRoom, openingBookId: mutation.isPending ? mutation.variables : null };
}
