import { isProgressSharedByDefault, type Room } from '@inkgrove/domain';
import { useStore } from 'zustand';

import { useListEntry } from '@/features/reading-list/hooks/useListEntry';
import { useSession } from '@/lib/session/useSession';

import {
  getHasSharedProgressStore,
  getSpoilerSettingsStore,
  updateSpoilerSettings,
} from '../stores/spoilerSettingsStore';

interface ProgressSharing {
  /** The `progressPercent` of the next message. */
  progressPercent: number | null;
  /** True until the user has sent a message with their progress. */
  isFirstTime: boolean;
  /** Null when the user has no progress to share. */
  toggleSharing: (() => void) | null;
}

export function useProgressSharing(room: Room): ProgressSharing {
  const session = useSession();
  const entry = useListEntry(room.bookId);
  const listVisibility = useStore(session.userStore, (user) => user.listVisibility);
  const choice = useStore(
    getSpoilerSettingsStore(session, room.id),
    (state) => state.value.sharesProgress,
  );
  const isFirstTime = useStore(
    getHasSharedProgressStore(session),
    (state) => state.isLoaded && !state.value,
  );

  const isShared = choice ?? isProgressSharedByDefault(entry, listVisibility);
  return {
    progressPercent: entry && isShared ? entry.percent : null,
    isFirstTime,
    toggleSharing:
      entry && (() => updateSpoilerSettings(session, room.id, { sharesProgress: !isShared })),
  };
}
