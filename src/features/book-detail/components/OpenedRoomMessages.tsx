import { getBookRoomId, getReadPercent, type ListEntry } from '@inkgrove/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useReadingList } from '@/features/reading-list/hooks/useReadingList';
import { OpenedMessagesNotice } from '@/features/rooms/components/OpenedMessagesNotice';
import { getMessagePath } from '@/lib/detailPaths';

interface OpenedRoomMessagesProps {
  bookId: string;
  entry: ListEntry | null;
}

/** Offers the messages of the book's room that progress saved on this screen has uncovered. */
export function OpenedRoomMessages({
  bookId,
  entry,
}: OpenedRoomMessagesProps): ReactElement | null {
  const isListComplete = useReadingList((state) => state.isLoaded && state.isComplete);
  const roomId = getBookRoomId(bookId);
  // An entry that loads later would look like progress.
  return entry === null && !isListComplete ? null : (
    <OpenedMessagesNotice
      key={bookId}
      roomId={roomId}
      bookId={bookId}
      readPercent={getReadPercent({ entry, statedPercent: null }) ?? 0}
      onShowMessage={(messageId) => router.navigate(getMessagePath(roomId, messageId))}
    />
  );
}
