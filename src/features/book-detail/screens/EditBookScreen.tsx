import { documentIdSchema } from '@inkgrove/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Library from 'lucide-react-native/icons/library';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { NotFoundState } from '@/components/NotFoundState';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { useCatalog } from '@/features/books/hooks/useCatalog';
import { useCustomBook } from '@/features/books/hooks/useCustomBook';
import { getErrorMessage } from '@/lib/errorMessages';
import { useCurrentUser } from '@/lib/session/useCurrentUser';

import { BookDetailSkeleton } from '../components/BookDetailSkeleton';
import { EditBookForm } from '../components/EditBookForm';
import { canEditBook } from '../hooks/useBookPermissions';

/** For the reader who added a book, and for moderators. */
export function EditBookScreen(): ReactElement {
  const params = useLocalSearchParams<{ bookId?: string }>();
  const bookId = documentIdSchema.safeParse(params.bookId).data ?? '';
  const user = useCurrentUser();
  const { catalog, status: catalogStatus } = useCatalog();
  const { data: record = null, error, isLoading, refetch } = useCustomBook(bookId, bookId !== '');

  if (record !== null && record !== 'hidden' && canEditBook(user, record)) {
    return <EditBookForm book={record} />;
  }

  function renderPlaceholder(): ReactElement {
    const catalogBook = catalog?.getBook(bookId);
    if (catalogBook) {
      return (
        <EmptyState
          icon={Library}
          title="This book is in the catalog"
          message="Its details change with an app update. To merge a duplicate into it, open the duplicate and choose Edit book."
          action={{
            label: 'Search for duplicates',
            onPress: () =>
              router.navigate({ pathname: '/books/search', params: { query: catalogBook.title } }),
          }}
        />
      );
    }
    if (isLoading || catalogStatus === 'loading') {
      return <BookDetailSkeleton />;
    }
    return error ? (
      <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />
    ) : (
      <NotFoundState
        title="This book can’t be edited"
        message="It was merged, hidden or withdrawn, or its details are up to another reader or a moderator."
      />
    );
  }

  return <ScrollScreen header={<StackHeader />}>{renderPlaceholder()}</ScrollScreen>;
}
