import type { ReactElement } from 'react';

import { GeneratedCover } from '@/components/GeneratedCover';

import { useBookCoverUri } from '../hooks/useCoverUri';
import { type BookCoverProps, PhotoCover } from './PhotoCover';

function SharedPhotoCover(props: BookCoverProps): ReactElement {
  return <PhotoCover {...props} uri={useBookCoverUri(props.book)} />;
}

export function BookCover(props: BookCoverProps): ReactElement {
  return props.book.hasCover ? <SharedPhotoCover {...props} /> : <GeneratedCover {...props} />;
}
