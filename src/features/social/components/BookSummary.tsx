import type { Book } from '@inkgrove/domain';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useIsCompactLayout } from '@/components/useIsCompactLayout';

import { BookActions } from './BookActions';
import { BookCoverLink } from './BookCoverLink';

/** Another reader's book: its cover, beside `children` and the viewer's actions. */
export function BookSummary({ book, children }: PropsWithChildren<{ book: Book }>): ReactElement {
  const isCompact = useIsCompactLayout();

  return (
    <View className="gap-2">
      <View className="flex-row items-start gap-3.5">
        <BookCoverLink book={book} />
        <View className="flex-1 gap-1 self-center">
          {children}
          {!isCompact && <BookActions book={book} />}
        </View>
      </View>
      {isCompact && <BookActions book={book} />}
    </View>
  );
}
