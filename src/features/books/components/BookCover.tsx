import { isHiddenBook } from '@inkgrove/domain';
import type { ReactElement } from 'react';

import { GeneratedCover } from '@/components/GeneratedCover';

import { useBookCoverUri } from '../hooks/useCoverUri';
import { type BookCoverProps, PhotoCover } from './PhotoCover';

function SharedPhotoCover(props: BookCoverProps): ReactElement {
  return <PhotoCover {...props} uri={useBookCoverUri(props.book)} />;
}

export function BookCover(props: BookCoverProps): ReactElement {
  // For a hidden book, `useBookCoverUri` deletes the photo that the device may still hold.
  const mayHavePhoto = props.book.hasCover || isHiddenBook(props.book);
  return mayHavePhoto ? <SharedPhotoCover {...props} /> : <GeneratedCover {...props} />;
}
