import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { EntryCover } from '@/features/books/components/EntryCover';

import { useEntriesInProgress } from '../hooks/useEntriesInProgress';
import type { EditTarget } from './JournalEditor';

/** The sheet is not virtualized. Every other book has the same buttons on its page. */
const MAX_BOOK_COUNT = 10;
const COVER_WIDTH = 48;

interface AddEntrySheetProps {
  onSelect: (target: EditTarget) => void;
  onClose: () => void;
}

export function AddEntrySheet({ onSelect, onClose }: AddEntrySheetProps): ReactElement {
  const readingEntries = useEntriesInProgress(MAX_BOOK_COUNT);

  return (
    <Sheet
      isOpen
      title="Add to your journal"
      subtitle="For any other book, open its page."
      onClose={onClose}
    >
      {readingEntries.length === 0 && (
        <EmptyState
          icon={BookOpen}
          title="You’re not reading a book"
          action={{ label: 'Go to My List', onPress: () => router.dismissTo('/list') }}
        />
      )}
      {readingEntries.map((entry) => (
        <View key={entry.bookId} className="flex-row items-center gap-3 py-2">
          <EntryCover entry={entry} width={COVER_WIDTH} />
          <View className="flex-1 gap-2">
            <Text variant="headline" numberOfLines={2}>
              {entry.book.title}
            </Text>
            <AddEntryButtons entry={entry} onSelect={onSelect} />
          </View>
        </View>
      ))}
    </Sheet>
  );
}

export function AddEntryButtons({
  entry,
  onSelect,
}: Pick<EditTarget, 'entry'> & Pick<AddEntrySheetProps, 'onSelect'>): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="Note or quote"
        aria-label={`Note or quote for ${entry.book.title}`}
        variant="secondary"
        size="small"
        onPress={() => onSelect({ entry, note: null })}
      />
      {entry.status !== 'want' && (
        <Button
          label="Log reading"
          aria-label={`Log reading for ${entry.book.title}`}
          variant="secondary"
          size="small"
          onPress={() => onSelect({ entry, dayRecord: null })}
        />
      )}
    </View>
  );
}
