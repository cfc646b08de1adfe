import type { Room } from '@inkgrove/domain';
import { useMemo, useState } from 'react';

import { useBlockedUserIds } from '@/features/blocking/hooks/useBlockedUserIds';
import { useSession } from '@/lib/session/useSession';

import { useSpoilerProtection } from './useSpoilerProtection';
import type { TimelineContextValue } from './useTimelineContext';

const NO_IDS: ReadonlySet<string> = new Set();

export function useMessageVisibility(
  room: Room,
): Pick<TimelineContextValue, 'visibility' | 'revealMessage' | 'expandRun'> {
  const viewerId = useSession().uid;
  const { thresholdPercent } = useSpoilerProtection(room);
  const blockedUserIds = useBlockedUserIds();
  const [revealedIds, setRevealedIds] = useState(NO_IDS);
  const [expandedIds, setExpandedIds] = useState(NO_IDS);

  return useMemo(
    () => ({
      visibility: { viewerId, thresholdPercent, revealedIds, expandedIds, blockedUserIds },
      revealMessage: (message) => setRevealedIds(new Set([...revealedIds, message.id])),
      expandRun: (messages) =>
        setExpandedIds(new Set([...expandedIds, ...messages.map(({ id }) => id)])),
    }),
    [viewerId, thresholdPercent, revealedIds, expandedIds, blockedUserIds],
  );
}
