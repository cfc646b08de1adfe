import type { Book } from '@inkgrove/domain';
import BookPlus from 'lucide-react-native/icons/book-plus';
import { type ReactElement, useState } from 'react';

import { BottomActionBar } from '@/components/BottomActionBar';
import { Button } from '@/components/Button';
import { BookRow } from '@/features/books/components/BookRow';
import { useSuspensionEnd } from '@/features/moderation/hooks/useSuspensionEnd';

import { AddBookSheet } from './AddBookSheet';
import { BookSearchList } from './BookSearchList';

/** Picks any book, and offers to add a missing one. Fills its parent, with its own side padding. */
export function BookPicker({ onSelect }: { onSelect: (book: Book) => void }): ReactElement {
  const [queryText, setQueryText] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const isSuspended = useSuspensionEnd() !== null;

  return (
    <>
      <BookSearchList
        queryText={queryText}
        onChangeQueryText={setQueryText}
        renderBook={(book) => <BookRow book={book} onPress={() => onSelect(book)} />}
      />
      <BottomActionBar>
        <Button
          label="Not in catalog"
          icon={BookPlus}
          variant="secondary"
          disabled={isSuspended}
          onPress={() => setIsAdding(true)}
        />
      </BottomActionBar>
      {isAdding && (
        <AddBookSheet
          queryText={queryText}
          submitLabel="Add and continue"
          onAdded={onSelect}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
