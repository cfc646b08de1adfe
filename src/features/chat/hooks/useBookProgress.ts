import { getAuthorPercent, getReadPercent } from '@inkgrove/domain';
import { useStore } from 'zustand';

import { useListEntry } from '@/features/reading-list/hooks/useListEntry';
import { useReadingList } from '@/features/reading-list/hooks/useReadingList';
import { useSession } from '@/lib/session/useSession';

import { getStatedProgressStore } from '../stores/spoilerSettingsStore';

interface BookProgress {
  /** False while the list or the device may still turn out to hold the progress. */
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
  const stated = useStore(getStatedProgressStore(session));
  const listVisibility = useStore(session.userStore, (user) => user.listVisibility);

  const progress = {
    entry,
    statedPercent: bookId === null ? null : (stated.value[bookId] ?? null),
  };
  const readPercent = getReadPercent(progress);
  return {
    isLoaded: readPercent !== null || (isListComplete && stated.isLoaded),
    isListed: entry !== null,
    readPercent,
    authorPercent: getAuthorPercent(progress, listVisibility),
  };
}
