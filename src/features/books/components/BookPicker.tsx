import type { Book } from '@inkgrove/domain';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';

import { BookRow } from './BookRow';
import { CatalogSearchList } from './CatalogSearchList';

/** Picks a catalog book. Fills its parent, and has its own side padding. */
export function BookPicker({ onSelect }: { onSelect: (book: Book) => void }): ReactElement {
  const [queryText, setQueryText] = useState('');

  return (
    <CatalogSearchList
      queryText={queryText}
      onChangeQueryText={setQueryText}
      renderBook={(book) => <BookRow book={book} onPress={() => onSelect(book)} />}
      renderError={(retry) => (
        <ErrorState message="The catalog couldn’t be opened." onRetry={retry} />
      )}
      emptyState={
        <EmptyState
          icon={SearchX}
          title="No books found"
          message="Try fewer words, or the author’s name."
        />
      }
    />
  );
}
