import { getAuthorPercent, getReadPercent } from '@inkgrove/domain';
import { useStore } from 'zustand';

import { useBookMarks } from '@/features/reading-list/hooks/useBookMarks';
import { useListEntry } from '@/features/reading-list/hooks/useListEntry';
import { useReadingList } from '@/features/reading-list/hooks/useReadingList';
import { useSession } from '@/lib/session/useSession';

interface BookProgress {
  /** False while the list or the marks may still turn out to hold the progress. */
  isLoaded: boolean;
  isListed: boolean;
  /** Null, like `authorPercent`, when the user has not said where they are. */
  readPercent: number | null;
  /** The default position of the user's messages. */
  authorPercent: number | null;
}

export function useBookProgress(bookId: string | null): BookProgress {
  const session = useSession();
  const entry = useListEntry(bookId);
  const isListComplete = useReadingList((state) => state.isLoaded && state.isComplete);
  const areMarksComplete = useBookMarks((state) => state.isComplete);
  const statedPercent = useBookMarks(({ marksByBookId }) =>
    bookId === null ? null : (marksByBookId.get(bookId)?.statedPercent ?? null),
  );
  const listVisibility = useStore(session.userStore, (user) => user.listVisibility);

  const progress = { entry, statedPercent };
  const readPercent = getReadPercent(progress);
  return {
    isLoaded: readPercent !== null || (isListComplete && areMarksComplete),
    isListed: entry !== null,
    readPercent,
    authorPercent: getAuthorPercent(progress, listVisibility),
  };
}
