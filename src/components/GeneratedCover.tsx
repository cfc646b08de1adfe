import { memo, type ReactElement } from 'react';

import { CoverArtwork } from './cover/CoverArtwork';
import { getCoverDesign, type CoverIdentity } from './cover/getCoverDesign';

interface CoverBook extends CoverIdentity {
  title: string;
  author: string;
}

interface GeneratedCoverProps {
  book: CoverBook;
  /** The height is 1.5 times the width. */
  width: number;
  borderRadius?: number;
}

// Its props are primitives, so a new `book` object with equal fields does not redraw the cover.
const MemoizedCoverArtwork = memo(CoverArtwork);

/** Decorative: the title always appears as text beside it. */
export function GeneratedCover({ book, ...frameProps }: GeneratedCoverProps): ReactElement {
  return (
    <MemoizedCoverArtwork
      {...getCoverDesign(book)}
      title={book.title}
      author={book.author}
      {...frameProps}
    />
  );
}
