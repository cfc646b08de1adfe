import { type Book, getBookRoomId } from '@inkgrove/domain';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { showErrorToast } from '@/components/showErrorToast';
import { CUSTOM_BOOK_QUERY_KEY } from '@/features/books/api';
import { useSession } from '@/lib/session/useSession';

import { createBookRoom, ROOMS_QUERY_KEY } from '../api/rooms';
import { openRoom } from '../openRoom';
import { getRoomSummaryStore } from '../stores/roomSummaryStore';
import { createBookRoomQuery } from './useBookRoom';

interface BookRoomOpener {
  /** Publishes the book and creates its room, unless they exist, and navigates to the room. */
  openBookRoom: (book: Book) => void;
  openingBookId: string | null;
}

export function useOpenBookRoom(navigateToRoom = openRoom): BookRoomOpener {
  const session = useSession();
  const queryClient = useQueryClient();

  /** The id differs from that of `book` when other readers know it under another spelling. */
  async function resolveRoomId(book: Book): Promise<string> {
    // The read avoids the callable's cold start when the room exists.
    const existingRoom = await queryClient.fetchQuery(createBookRoomQuery(session, book.id));
    if (existingRoom !== null) {
      return existingRoom.id;
    }
    const room = await createBookRoom(session, book);
    await queryClient.invalidateQueries({ queryKey: [ROOMS_QUERY_KEY], refetchType: 'none' });
    void queryClient.invalidateQueries({ queryKey: [CUSTOM_BOOK_QUERY_KEY] });
    return room.id;
  }

  const mutation = useMutation({
    mutationFn: resolveRoomId,
    onError: (error) => showErrorToast(error),
  });

  function openBookRoom(book: Book): void {
    const roomId = getBookRoomId(book.id);
    if (getRoomSummaryStore(session).getState().value[roomId]?.room) {
      navigateToRoom(roomId);
    } else if (!mutation.isPending) {
      mutation.mutate(book, { onSuccess: (resolvedId) => navigateToRoom(resolvedId) });
    }
  }

  return { openBookRoom, openingBookId: mutation.isPending ? mutation.variables.id : null };
}
