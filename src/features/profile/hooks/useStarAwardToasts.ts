import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { showToast } from '@/components/toasts';
import { formatCount } from '@/lib/formatNumbers';
import { useSession } from '@/lib/session/useSession';

import { subscribeToStarAwards } from '../api';
import { STAR_ACTION_DESCRIPTIONS } from '../starActions';
import { STAR_HISTORY_QUERY_KEY } from './useStarHistory';

// Shorter than other toasts, since it covers the newest message in a room.
const TOAST_DURATION_MS = 2200;

/** Shows a toast for each award, and keeps the star history current. */
export function useStarAwardToasts(): void {
  const session = useSession();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      subscribeToStarAwards(session, ({ action, points }) => {
        const message = `+${formatCount(points, 'star')} · ${STAR_ACTION_DESCRIPTIONS[action].label}`;
        showToast({ tone: 'star', message, durationMs: TOAST_DURATION_MS });
        void queryClient.invalidateQueries({ queryKey: STAR_HISTORY_QUERY_KEY });
      }),
    [session, queryClient],
  );
}
