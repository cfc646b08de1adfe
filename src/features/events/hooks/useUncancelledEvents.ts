import type { Event } from '@inkgrove/domain';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import { reportError } from '@/lib/reportError';
import { useSession } from '@/lib/session/useSession';

import { subscribeToCancelledEvents } from '../api/eventLists';

/** Drops each of `events` as soon as it is cancelled, while the screen has the focus. */
export function useUncancelledEvents(events: Event[]): Event[] {
  const session = useSession();
  const [cancelledIds, setCancelledIds] = useState<ReadonlySet<string>>(new Set());
  // A string, so that a refetch with the same start times keeps the listener.
  const startTimesText = [...new Set(events.map(({ startsAt }) => startsAt))].join();

  useFocusEffect(
    useCallback(() => {
      if (startTimesText === '') return undefined;
      return subscribeToCancelledEvents(session, startTimesText.split(',').map(Number), {
        onData: (cancelledEvents) => {
          if (cancelledEvents.length === 0) return;
          setCancelledIds((ids) => new Set([...ids, ...cancelledEvents.map(({ id }) => id)]));
        },
        // The listener restarts by itself, and the list stays as it is meanwhile.
        onError: (error) => reportError('subscribeToCancelledEvents', error),
      });
    }, [session, startTimesText]),
  );

  return useMemo(() => events.filter(({ id }) => !cancelledIds.has(id)), [events, cancelledIds]);
}
