import type { Book } from '@inkgrove/domain';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useIsCompactLayout } from '@/components/useIsCompactLayout';

import { BookActions } from './BookActions';
import { BookCoverLink } from './BookCoverLink';

interface BookSummaryProps extends PropsWithChildren {
  book: Book;
  hasActions?: boolean;
}

/** A book's cover, beside `children` and the viewer's actions. */
export function BookSummary({ book, hasActions = true, children }: BookSummaryProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const actions = hasActions && <BookActions book={book} />;

  return (
    <View className="gap-2">
      <View className="flex-row items-start gap-3.5">
        <BookCoverLink book={book} />
        <View className="flex-1 gap-1 self-center">
          {children}
          {!isCompact && actions}
        </View>
      </View>
      {isCompact && actions}
    </View>
  );
}
