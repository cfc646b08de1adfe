import type { ListEntry } from '@inkgrove/domain';
import type { ReactElement } from 'react';

import { useOwnCoverUri } from '../hooks/useCoverUri';
import { BookCover } from './BookCover';
import { type BookCoverProps, PhotoCover } from './PhotoCover';

interface EntryCoverProps extends Omit<BookCoverProps, 'book'> {
  /** The signed-in reader's own entry: nobody else can read its photo. */
  entry: Pick<ListEntry, 'book' | 'ownCoverId'>;
}

function OwnPhotoCover({ coverId, ...props }: BookCoverProps & { coverId: string }): ReactElement {
  const uri = useOwnCoverUri(props.book.id, coverId);
  return uri === null ? <BookCover {...props} /> : <PhotoCover {...props} uri={uri} />;
}

/** The reader's own photo of a book, or else the book's cover. */
export function EntryCover({
  entry: { book, ownCoverId },
  ...props
}: EntryCoverProps): ReactElement {
  return ownCoverId === null ? (
    <BookCover book={book} {...props} />
  ) : (
    <OwnPhotoCover book={book} coverId={ownCoverId} {...props} />
  );
}
