import type { Book } from '@inkgrove/domain';
import { type ReactElement, useState } from 'react';
import { Image, View } from 'react-native';

import { GeneratedCover } from '@/components/GeneratedCover';
import { getCoverFrame } from '@/components/getCoverFrame';

import type { CoverUri } from '../hooks/useCoverUri';

export interface BookCoverProps {
  book: Book;
  /** The height is 1.5 times the width. */
  width: number;
  borderRadius?: number;
}

/** Falls back to the generated cover when the photo is missing, hidden or unreadable. */
export function PhotoCover({ uri, ...props }: BookCoverProps & { uri: CoverUri }): ReactElement {
  const { book, width, borderRadius } = props;
  const [unreadableUri, setUnreadableUri] = useState<string | null>(null);

  if (uri === null || uri === unreadableUri) {
    return <GeneratedCover {...props} />;
  }
  const frame = getCoverFrame(width);
  const style = { ...frame, borderRadius: borderRadius ?? frame.borderRadius };
  // A generated cover here would flash before every photo.
  if (uri === undefined) {
    return <View className="bg-surface-raised" style={style} />;
  }
  return (
    <Image
      aria-label={`Cover of ${book.title}`}
      accessibilityIgnoresInvertColors
      source={{ uri }}
      resizeMode="cover"
      style={style}
      onError={() => setUnreadableUri(uri)}
    />
  );
}
