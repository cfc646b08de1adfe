import type { Book } from '@inkgrove/domain';
import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { BookActions } from './BookActions';
import { BookCoverLink } from './BookCoverLink';

/** The window width, at a font scale of 1, from which both actions fit beside the cover. */
const INLINE_ACTIONS_MIN_WIDTH = 370;

/** Another reader's book: its cover, beside `children` and the viewer's actions. */
export function BookSummary({ book, children }: PropsWithChildren<{ book: Book }>): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasInlineActions = width / fontScale >= INLINE_ACTIONS_MIN_WIDTH;

  return (
    <View className="gap-2">
      <View className="flex-row items-start gap-3.5">
        <BookCoverLink book={book} />
        <View className="flex-1 gap-1 self-center">
          {children}
          {hasInlineActions && <BookActions book={book} />}
        </View>
      </View>
      {!hasInlineActions && <BookActions book={book} />}
    </View>
  );
}
