import { documentIdSchema, type Event } from '@inkgrove/domain';
import { type InfiniteData, type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';

import { useHiddenHostIds } from '@/features/blocking/hooks/useHiddenHostIds';
import type { Page } from '@/lib/firebase/fetchDocuments';
import { type LiveData, type Subscribe, useLiveData } from '@/lib/firebase/useLiveData';
import { useSession } from '@/lib/session/useSession';
import { removeDeviceCopies } from '@/lib/storage/deviceCopies';

import { subscribeToEvent } from '../api/eventDocuments';
import { isHostBlocked } from '../eventFilters';
import { EVENT_LISTS_QUERY_KEY } from '../eventQueryKeys';
import { usePlannedEvents } from './usePlannedEvents';

function findListedEvent(queryClient: QueryClient, eventId: string): Event | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Event>>>({ queryKey: EVENT_LISTS_QUERY_KEY })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap(({ items }) => items)
    .find(({ id }) => id === eventId);
}

/**
 * `data` is null for an event that is missing or hidden, by a moderator or a block. With
 * `allowCached`, a list's or the device's copy is returned until the server answers.
 */
export function useEvent(eventId: string, allowCached: boolean): LiveData<Event | null> {
  const session = useSession();
  const queryClient = useQueryClient();
  const blockedUserIds = useHiddenHostIds();
  const isValidId = documentIdSchema.safeParse(eventId).success;
  const subscribe = useCallback<Subscribe<Event | null>>(
    (observer) => subscribeToEvent(session, eventId, observer),
    [session, eventId],
  );
  const liveEvent = useLiveData(isValidId ? subscribe : null);
  const isRemoved = liveEvent.data === null;
  useEffect(() => {
    if (isRemoved) removeDeviceCopies(session, eventId);
  }, [session, eventId, isRemoved]);
  const listedEvent = useMemo(() => findListedEvent(queryClient, eventId), [queryClient, eventId]);
  const plannedEvent = usePlannedEvents()[eventId]?.event;
  const cachedEvent = allowCached ? (plannedEvent ?? listedEvent) : undefined;

  const event = liveEvent.data === undefined ? cachedEvent : liveEvent.data;
  const isNotFound = !isValidId || (event && isHostBlocked(event, blockedUserIds));
  return { ...liveEvent, data: isNotFound ? null : event };
}
