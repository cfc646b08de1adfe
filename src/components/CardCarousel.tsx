import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { SCREEN_PADDING } from '@/theme/layout';

const CONTENT_STYLE = { gap: 10, paddingHorizontal: SCREEN_PADDING };

export function CardCarousel<Item>(listProps: FlatListProps<Item>): ReactElement {
  return (
    <FlatList
      horizontal
      keyboardShouldPersistTaps="handled"
      initialNumToRender={4}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={CONTENT_STYLE}
      {...listProps}
    />
  );
}
