import type { ReactElement } from 'react';

import { GeneratedCover } from '@/components/GeneratedCover';

import { type BookCoverProps, PhotoCover } from './PhotoCover';

export function BookCover(props: BookCoverProps): ReactElement {
  return props.book.hasCover ? <PhotoCover {...props} /> : <GeneratedCover {...props} />;
}
