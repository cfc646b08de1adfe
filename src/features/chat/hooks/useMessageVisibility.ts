import { getReadPercent } from '@inkgrove/domain';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useBlockedUserIds } from '@/features/blocking/hooks/useBlockedUserIds';
import { useBookMarks } from '@/features/reading-list/hooks/useBookMarks';
import { useReadingList } from '@/features/reading-list/hooks/useReadingList';
import { useSession } from '@/lib/session/useSession';

import { getSpoilerSettingsStore } from '../stores/spoilerSettingsStore';
import type { TimelineContextValue } from './useTimelineContext';

const NO_IDS: ReadonlySet<string> = new Set();

export function useShowsAllMessages(roomId: string): [boolean, (value: boolean) => void] {
  const { value, updateValue } = useStore(getSpoilerSettingsStore(useSession(), roomId));
  return [value.showsAllMessages, (showsAllMessages) => updateValue(() => ({ showsAllMessages }))];
}

/** Treats a user whose progress in a book is unknown, or not loaded yet, as not started. */
export function useMessageVisibility(
  roomId: string,
): Pick<TimelineContextValue, 'visibility' | 'revealMessage' | 'expandRun'> {
  const session = useSession();
  const entriesByBookId = useReadingList((state) =>
    state.isLoaded ? state.entriesByBookId : null,
  );
  const marksByBookId = useBookMarks((state) => state.marksByBookId);
  const [showsAllMessages] = useShowsAllMessages(roomId);
  const blockedUserIds = useBlockedUserIds();
  const [revealedIds, setRevealedIds] = useState(NO_IDS);
  const [expandedIds, setExpandedIds] = useState(NO_IDS);

  return useMemo(() => {
    function getKnownPercent(bookId: string): number | null {
      const entry = entriesByBookId?.get(bookId);
      return getReadPercent({
        entry: entry?.deletedAt === null ? entry : null,
        statedPercent: marksByBookId.get(bookId)?.statedPercent ?? null,
      });
    }
    return {
      visibility: {
        viewerId: session.uid,
        getReadPercent: (bookId) => (entriesByBookId && getKnownPercent(bookId)) ?? 0,
        showsAllMessages,
        revealedIds,
        expandedIds,
        blockedUserIds,
      },
      revealMessage: (message) => setRevealedIds(new Set([...revealedIds, message.id])),
      expandRun: (messages) =>
        setExpandedIds(new Set([...expandedIds, ...messages.map(({ id }) => id)])),
    };
  }, [
    session,
    entriesByBookId,
    marksByBookId,
    showsAllMessages,
    revealedIds,
    expandedIds,
    blockedUserIds,
  ]);
}
