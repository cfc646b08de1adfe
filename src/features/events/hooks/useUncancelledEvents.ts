import { type Event, MINUTE_MS } from '@inkgrove/domain';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import { reportError } from '@/lib/reportError';
import { useSession } from '@/lib/session/useSession';
import { removeDeviceCopies } from '@/lib/storage/deviceCopies';

import { subscribeToCancelledEvents } from '../api/eventLists';

/** Exceeds the query client's `staleTime`: an older list is refetched when its screen opens. */
const MAX_LIST_AGE_MS = MINUTE_MS;

/** Drops each public event as soon as it is cancelled, while the screen has the focus. */
export function useUncancelledEvents(events: Event[]): Event[] {
  const session = useSession();
  const [sinceTime] = useState(() => session.clock.getTime() - MAX_LIST_AGE_MS);
  const [cancelledIds, setCancelledIds] = useState<ReadonlySet<string>>(new Set());
  const publicEvents = events.filter(({ clubId }) => clubId === null);
  // A string, so that a refetch with the same start times keeps the listener.
  const startTimesText = [...new Set(publicEvents.map(({ startsAt }) => startsAt))].join();

  useFocusEffect(
    useCallback(() => {
      if (startTimesText === '') return undefined;
      const scope = { startTimes: startTimesText.split(',').map(Number), sinceTime };
      return subscribeToCancelledEvents(session, scope, {
        onData: (cancelledEvents) => {
          if (cancelledEvents.length === 0) return;
          cancelledEvents.forEach(({ id }) => removeDeviceCopies(session, id));
          setCancelledIds((ids) => new Set([...ids, ...cancelledEvents.map(({ id }) => id)]));
        },
        // The listener restarts by itself, and the list stays as it is meanwhile.
        onError: (error) => reportError('subscribeToCancelledEvents', error),
      });
    }, [session, startTimesText, sinceTime]),
  );

  return useMemo(() => events.filter(({ id }) => !cancelledIds.has(id)), [events, cancelledIds]);
}
