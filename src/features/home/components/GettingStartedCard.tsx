import { type Book, changeStatus, DAY_MS } from '@inkgrove/domain';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Import from 'lucide-react-native/icons/import';
import Shapes from 'lucide-react-native/icons/shapes';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/Card';
import { FullScreenModal } from '@/components/FullScreenModal';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toasts';
import { BookPicker } from '@/features/book-search/components/BookPicker';
import { useListActions } from '@/features/reading-list/hooks/useListActions';
import { useReadingList } from '@/features/reading-list/hooks/useReadingList';
import { openBookDetail } from '@/features/reading-list/navigation';
import { getReadingListStore } from '@/features/reading-list/store';
import { useJoinedRooms } from '@/features/rooms/hooks/useJoinedRooms';
import { useCurrentUser } from '@/lib/session/useCurrentUser';
import { useSession } from '@/lib/session/useSession';

import { getIsGettingStartedDismissedStore } from '../store';
import { GenrePickerSheet } from './GenrePickerSheet';

/** An older account with books needs no introduction, also on a new device. */
const MAX_ACCOUNT_AGE_MS = 7 * DAY_MS;

function CurrentBookPicker({ onClose }: { onClose: () => void }): ReactElement {
  const { addBook, editEntry } = useListActions();
  const listStore = getReadingListStore(useSession());

  async function startBook(book: Book): Promise<void> {
    onClose();
    // Read now, because "Not in catalog" has just added its book.
    const isSaved = listStore.getState().entries.some(({ bookId }) => bookId === book.id)
      ? await editEntry(book.id, (entry, today) => changeStatus(entry, 'reading', today))
      : await addBook(book, 'reading');
    if (isSaved) {
      showToast({
        tone: 'success',
        message: 'Added to Reading',
        detail: book.title,
        action: { label: 'Set page', onPress: () => openBookDetail(book.id) },
      });
    }
  }

  return (
    <FullScreenModal isOpen label="What are you reading?" onClose={onClose}>
      <Screen
        gradient="indigo"
        header={<StackHeader title="What are you reading?" onBack={onClose} />}
      >
        <BookPicker onSelect={(book) => void startBook(book)} />
      </Screen>
    </FullScreenModal>
  );
}

/** Offers a new reader the first steps that they have not taken, until it is dismissed. */
export function GettingStartedCard({ now }: { now: number }): ReactElement | null {
  const dismissal = useStore(getIsGettingStartedDismissedStore(useSession()));
  const { createdAt } = useCurrentUser();
  const entries = useReadingList((state) =>
    state.isLoaded && state.isComplete ? state.entries : null,
  );
  const joinedRooms = useJoinedRooms();
  const [openPicker, setOpenPicker] = useState<'book' | 'genres' | null>(null);
  const closePicker = (): void => setOpenPicker(null);

  if (!dismissal.isLoaded || dismissal.value || entries === null) {
    return null;
  }
  const steps = [
    {
      isDone: entries.some(({ status }) => status === 'reading'),
      icon: BookOpen,
      title: 'What are you reading?',
      subtitle: 'Keep your page, and find its room',
      onPress: () => setOpenPicker('book'),
    },
    {
      isDone: joinedRooms?.some(({ kind }) => kind === 'genre') ?? false,
      icon: Shapes,
      title: 'Pick genres',
      subtitle: 'Meet people who read what you do',
      onPress: () => setOpenPicker('genres'),
    },
    {
      isDone: entries.some(({ isImported }) => isImported),
      icon: Import,
      title: 'Bring your library',
      subtitle: 'From Goodreads or StoryGraph',
      onPress: () => router.navigate('/import'),
    },
  ].filter(({ isDone }) => !isDone);
  const isEstablished = entries.length > 0 && now - createdAt > MAX_ACCOUNT_AGE_MS;
  if (steps.length === 0 || isEstablished) {
    return null;
  }

  return (
    <Card className="mx-5 mb-2 mt-1 border-primary/30 pb-2 pt-1">
      <View className="flex-row items-center gap-2">
        <Text role="heading" variant="overline" color="primary" className="flex-1">
          Make Inkgrove yours
        </Text>
        <IconButton
          icon={X}
          label="Dismiss first steps"
          variant="plain"
          className="-mr-3"
          onPress={() => dismissal.updateValue(() => true)}
        />
      </View>
      {steps.map(({ icon, title, subtitle, onPress }) => (
        <ListRow key={title} icon={icon} title={title} subtitle={subtitle} onPress={onPress} />
      ))}
      {openPicker === 'book' && <CurrentBookPicker onClose={closePicker} />}
      {openPicker === 'genres' && <GenrePickerSheet onClose={closePicker} />}
    </Card>
  );
}
