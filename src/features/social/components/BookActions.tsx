import type { Book } from '@inkgrove/domain';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useListActions } from '@/features/reading-list/hooks/useListActions';
import { useListEntry } from '@/features/reading-list/hooks/useListEntry';
import { openBookDetail } from '@/features/reading-list/navigation';
import { useOpenBookRoom } from '@/features/rooms/hooks/useOpenBookRoom';

export function BookActions({ book }: { book: Book }): ReactElement {
  const isOnOwnList = useListEntry(book.id) !== null;
  const { addBook } = useListActions();
  const { openBookRoom, openingBookId } = useOpenBookRoom();

  return (
    <View className="mt-1 flex-row flex-wrap gap-x-1.5 gap-y-2">
      {isOnOwnList ? (
        <Button
          label="On your list"
          aria-label={`On your list: ${book.title}`}
          icon={Check}
          variant="text"
          size="small"
          className="bg-primary/15 px-3"
          onPress={() => openBookDetail(book.id)}
        />
      ) : (
        <Button
          label="Want to read"
          aria-label={`Want to read ${book.title}`}
          icon={Plus}
          variant="outline"
          size="small"
          className="px-3"
          onPress={() => void addBook(book)}
        />
      )}
      {(book.source !== 'imported' || isOnOwnList) && (
        <Button
          label="Room"
          aria-label={`${book.title} room`}
          variant="outline"
          size="small"
          className="px-3"
          isLoading={openingBookId !== null}
          onPress={() => openBookRoom(book)}
        />
      )}
    </View>
  );
}
