import type { Book } from '@inkgrove/domain';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { BookActions } from './BookActions';
import { BookCoverLink } from './BookCoverLink';

/** Another reader's book: its cover, beside `children` and the viewer's actions. */
export function BookSummary({ book, children }: PropsWithChildren<{ book: Book }>): ReactElement {
  return (
    <View className="flex-row items-start gap-3.5">
      <BookCoverLink book={book} />
      <View className="flex-1 gap-1 self-center">
        {children}
        <BookActions book={book} />
      </View>
    </View>
  );
}
