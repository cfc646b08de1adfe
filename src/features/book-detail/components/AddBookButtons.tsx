import type { Book } from '@inkgrove/domain';
import BookCheck from 'lucide-react-native/icons/book-check';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useListActions } from '@/features/reading-list/hooks/useListActions';

const BUTTON_PROPS = { variant: 'secondary', size: 'medium', className: 'grow' } as const;

interface AddBookButtonsProps {
  book: Book;
  onMarkedRead: () => void;
}

/** Adds a book as Reading or Read. Want to read is the screen's main action. */
export function AddBookButtons({ book, onMarkedRead }: AddBookButtonsProps): ReactElement {
  const { addBook } = useListActions();

  async function addReadBook(): Promise<void> {
    if (await addBook(book, 'read')) {
      onMarkedRead();
    }
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        {...BUTTON_PROPS}
        label="Start reading"
        icon={BookOpen}
        onPress={() => void addBook(book, 'reading')}
      />
      <Button
        {...BUTTON_PROPS}
        label="Already read"
        icon={BookCheck}
        onPress={() => void addReadBook()}
      />
    </View>
  );
}
