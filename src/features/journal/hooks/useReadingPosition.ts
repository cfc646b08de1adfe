import { getReadingPosition, type ListEntry, type ReadingPosition } from '@inkgrove/domain';

import { useMarksOfBook } from '@/features/reading-list/hooks/useBookMarks';

export function useReadingPosition(entry: ListEntry): ReadingPosition {
  return getReadingPosition(entry, useMarksOfBook(entry.bookId));
}
