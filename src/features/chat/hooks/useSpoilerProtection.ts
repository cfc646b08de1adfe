import { getSpoilerThreshold, type ListEntry, type Room } from '@inkgrove/domain';
import { useStore } from 'zustand';

import { useListEntry } from '@/features/reading-list/hooks/useListEntry';
import { useReadingList } from '@/features/reading-list/hooks/useReadingList';
import { useSession } from '@/lib/session/useSession';

import { getSpoilerSettingsStore, updateSpoilerSettings } from '../stores/spoilerSettingsStore';

interface SpoilerProtection {
  /** Null when the book is not on the list; undefined while the list may still turn out to hold it. */
  entry: ListEntry | null | undefined;
  /** True when the user has the room's book unfinished on their list. */
  isAvailable: boolean;
  thresholdPercent: number | null;
  showsAllMessages: boolean;
  setShowsAllMessages: (showsAllMessages: boolean) => void;
}

export function useSpoilerProtection(room: Room): SpoilerProtection {
  const session = useSession();
  const knownEntry = useListEntry(room.bookId);
  const isListComplete = useReadingList((state) => state.isLoaded && state.isComplete);
  const showsAllMessages = useStore(
    getSpoilerSettingsStore(session, room.id),
    (state) => state.value.showsAllMessages,
  );

  const isEntryUnknown = room.bookId !== null && knownEntry === null && !isListComplete;
  // Covering everything until the list has loaded keeps a spoiler from showing for a moment.
  const thresholdPercent = isEntryUnknown ? 0 : getSpoilerThreshold(knownEntry);
  return {
    entry: isEntryUnknown ? undefined : knownEntry,
    isAvailable: !isEntryUnknown && thresholdPercent !== null,
    thresholdPercent: showsAllMessages ? null : thresholdPercent,
    showsAllMessages,
    setShowsAllMessages: (value) =>
      updateSpoilerSettings(session, room.id, { showsAllMessages: value }),
  };
}
