import { type Event, eventSchema } from '@inkgrove/domain';
import { hashKey } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { z } from 'zod';

import type { Page, PageCursor } from '@/lib/firebase/fetchDocuments';
import { type PagedQuery, usePagedQuery } from '@/lib/firebase/usePagedQuery';
import { useDeviceCopy } from '@/lib/storage/useDeviceCopy';

import { EVENT_LISTS_QUERY_KEY } from '../eventQueryKeys';

const MAX_COPIED_EVENT_COUNT = 50;
const eventsSchema = z.array(eventSchema);

interface EventPagesOptions {
  /** Follows `EVENT_LISTS_QUERY_KEY` in the query's key. */
  listKey: unknown[];
  fetchPage: (cursor: PageCursor) => Promise<Page<Event>>;
  copyKind?: 'eventList' | 'mapEvents';
  isEnabled?: boolean;
}

/** Pages through a list of events. Until its first page arrives, `items` is the device's copy. */
export function useEventPages({
  listKey,
  fetchPage,
  copyKind = 'eventList',
  isEnabled = true,
}: EventPagesOptions): PagedQuery<Event> {
  const queryKey = [...EVENT_LISTS_QUERY_KEY, ...listKey];
  // A covered screen reads nothing. On regaining the focus, it refetches a stale or invalidated list.
  const isActive = useIsFocused() && isEnabled;
  const query = usePagedQuery({ queryKey, fetchPage, isEnabled: isActive });
  const { items, isLoading, error } = query;
  const hasResult = items.length > 0 || (isActive && !isLoading && error === null);
  const firstEvents = useMemo(() => items.slice(0, MAX_COPIED_EVENT_COUNT), [items]);
  const copiedEvents = useDeviceCopy(hasResult ? firstEvents : undefined, {
    kind: copyKind,
    id: hashKey(listKey),
    schema: eventsSchema,
  });

  return hasResult || !isEnabled || copiedEvents === undefined
    ? query
    : { ...query, items: copiedEvents, isLoading: false };
}
