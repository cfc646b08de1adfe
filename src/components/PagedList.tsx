import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { getErrorMessage } from '@/lib/errorMessages';
import type { PagedQuery } from '@/lib/firebase/usePagedQuery';
import { SCREEN_PADDING } from '@/theme/layout';

import { ErrorState } from './ErrorState';
import { Notice } from './Notice';
import { renderRefreshControl } from './renderRefreshControl';
import { RowSkeletons } from './RowSkeletons';

/** The result of `usePagedQuery`, or the same fields from any other source. */
export type PagedListQuery<Item> = Partial<Omit<PagedQuery<Item>, 'items'>> & {
  items: readonly Item[];
  refresh: () => void;
};

interface PagedListProps<Item> extends Omit<
  FlatListProps<Item>,
  'data' | 'ListEmptyComponent' | 'ListFooterComponent'
> {
  query: PagedListQuery<Item>;
  emptyState: ReactElement | null;
  /** Shown for the first page, and below the items for the next one. */
  skeleton?: ReactElement;
  /** Space between items, in points. */
  gap?: number;
}

const BOTTOM_PADDING = 40;

export function PagedList<Item>({
  query,
  emptyState,
  skeleton = <RowSkeletons />,
  gap = 0,
  contentContainerStyle,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const {
    items,
    error,
    isLoading,
    isRefreshing = false,
    isLoadingNextPage,
    refresh,
    loadNextPage,
  } = query;
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);

  function renderPlaceholder(): ReactElement | null {
    if (isLoading) {
      return skeleton;
    }
    return error ? <ErrorState message={getErrorMessage(error)} onRetry={refresh} /> : emptyState;
  }

  function renderFooter(): ReactElement | null {
    if (isLoadingNextPage) {
      return skeleton;
    }
    if (error && items.length > 0) {
      return (
        <Notice
          tone="danger"
          message={getErrorMessage(error)}
          action={{ label: 'Try again', onPress: refresh }}
          className="mt-2"
        />
      );
    }
    return null;
  }

  return (
    <FlatList
      ref={listRef}
      data={items}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={renderFooter()}
      refreshControl={renderRefreshControl(isRefreshing, refresh)}
      // The footer changes height after a failure, which would otherwise retry in a loop.
      onEndReached={error ? undefined : loadNextPage}
      onEndReachedThreshold={0.6}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        { flexGrow: 1, gap, paddingHorizontal: SCREEN_PADDING, paddingBottom: BOTTOM_PADDING },
        contentContainerStyle,
      ]}
      {...listProps}
    />
  );
}
