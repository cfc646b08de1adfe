import { router, useLocalSearchParams } from 'expo-router';
import BookPlus from 'lucide-react-native/icons/book-plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { OfflineNotice } from '@/components/OfflineNotice';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { CatalogSearchList } from '@/features/books/components/CatalogSearchList';
import { CATALOG_ERROR_MESSAGE } from '@/features/books/hooks/useCatalog';
import { useIsOnline } from '@/lib/useIsOnline';

import { BookResultRow } from '../components/BookResultRow';
import { CustomBookResults } from '../components/CustomBookResults';
import { useCustomBookSearch } from '../hooks/useCustomBookSearch';

export function BookSearchScreen(): ReactElement {
  const { query = '' } = useLocalSearchParams<{ query?: string }>();
  const [queryText, setQueryText] = useState(query);
  const customBookSearch = useCustomBookSearch(queryText);
  const isOnline = useIsOnline();
  const hasNoCustomBooks =
    customBookSearch.status !== 'loading' && customBookSearch.books.length === 0;

  return (
    <Screen
      header={<StackHeader title="Add book" />}
      footer={
        <Button
          label="Not in catalog"
          icon={BookPlus}
          variant="secondary"
          onPress={() =>
            router.navigate({ pathname: '/books/new', params: { title: queryText.trim() } })
          }
        />
      }
    >
      {!isOnline && (
        <OfflineNotice message="Offline. Searching the catalog only." className="pt-0" />
      )}
      <CatalogSearchList
        queryText={queryText}
        onChangeQueryText={setQueryText}
        renderBook={(book) => <BookResultRow book={book} />}
        renderError={(retry) => <ErrorState message={CATALOG_ERROR_MESSAGE} onRetry={retry} />}
        emptyState={
          hasNoCustomBooks ? (
            <EmptyState
              icon={SearchX}
              title="No books found"
              message="Check the spelling, or tap “Not in catalog” to add the book yourself."
            />
          ) : null
        }
        footer={<CustomBookResults {...customBookSearch} />}
      />
    </Screen>
  );
}
