import { type Book, isHiddenBook } from '@inkgrove/domain';
import type { ReactElement } from 'react';

import { PressableScale } from '@/components/PressableScale';
import { BookCover } from '@/features/books/components/BookCover';
import { useListEntry } from '@/features/reading-list/hooks/useListEntry';
import { openBookDetail } from '@/features/reading-list/navigation';

const COVER_WIDTH = 72;

export function BookCoverLink({ book }: { book: Book }): ReactElement {
  const ownEntry = useListEntry(book.id);
  const cover = <BookCover book={book} width={COVER_WIDTH} />;

  // An imported book exists only inside list entries, so Book Detail needs the viewer's own.
  if (isHiddenBook(book) || (book.source === 'imported' && ownEntry === null)) {
    return cover;
  }
  return (
    <PressableScale
      role="link"
      aria-label={`${book.title} by ${book.author}`}
      onPress={() => openBookDetail(book.id)}
    >
      {cover}
    </PressableScale>
  );
}
