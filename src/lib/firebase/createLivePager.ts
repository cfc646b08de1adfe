import { type Schema, timestampSchema } from '@inkgrove/domain';
import {
  documentId,
  limit,
  orderBy,
  type Query,
  query,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';
import { z } from 'zod';

import { reportError } from '../reportError';
import { type PageChain, type PageEntry, startPageChain } from './startPageChain';
import { type Observer, subscribeToQuery, type Unsubscribe } from './subscriptions';

interface LivePagerOptions<Item> {
  /** Has filters only; the pager adds the order, the cursors and the limit. */
  baseQuery: Query;
  schema: Schema<Item>;
  /** The Timestamp field that orders the items. */
  timeField: string;
  pageSize: number;
  /**
   * Starts with a page on each side of `time`; an item at `time` is on the older side. New items
   * then evict none. Without an anchor, the first page holds the newest items.
   */
  anchor?: { time: number; newerPageSize: number };
}

export interface LivePages<Item> {
  /** Consecutive items, newest first. */
  items: Item[];
  /** The items with a local write that the server has not confirmed. */
  pendingIds: ReadonlySet<string>;
  hasOlder: boolean;
  hasNewer: boolean;
  isLoadingOlder: boolean;
  isLoadingNewer: boolean;
}

export interface LivePager<Item> {
  /** Starts from the first page. Supports one observer at a time. */
  subscribe: (observer: Observer<LivePages<Item>>) => Unsubscribe;
  loadOlder: () => void;
  loadNewer: () => void;
}

type Direction = 'asc' | 'desc';

/** A document that fails `schema` stays in its page as a null item, so that the page counts as full. */
function createEntrySchema<Item>({
  schema,
  timeField,
}: LivePagerOptions<Item>): Schema<PageEntry<Item>> {
  return z.record(z.unknown()).transform((fields) => {
    const { data = null, error } = schema.safeParse(fields);
    if (error) {
      reportError('parsePageItem', error);
    }
    return { id: String(fields.id), time: timestampSchema.parse(fields[timeField]), item: data };
  });
}

function createPageQuery<Item>(
  { baseQuery, timeField, anchor }: LivePagerOptions<Item>,
  direction: Direction,
  cursor: PageEntry<Item> | null,
): Query {
  const ordered = query(baseQuery, orderBy(timeField, direction), orderBy(documentId(), direction));
  if (cursor !== null) {
    return query(ordered, startAfter(Timestamp.fromMillis(cursor.time), cursor.id));
  }
  const operator = direction === 'asc' ? '>' : '<=';
  return anchor
    ? query(ordered, where(timeField, operator, Timestamp.fromMillis(anchor.time)))
    : ordered;
}

/** Pages through a query with a listener on each page, so that every loaded item stays current. */
export function createLivePager<Item>(options: LivePagerOptions<Item>): LivePager<Item> {
  const entrySchema = createEntrySchema(options);
  let olderChain: PageChain<Item> | undefined;
  let newerChain: PageChain<Item> | undefined;

  function subscribe({ onData, onError }: Observer<LivePages<Item>>): Unsubscribe {
    function publishPages(): void {
      const older = olderChain?.getState();
      const newer = newerChain?.getState();
      if (!older || newer === null) {
        return;
      }
      // An item that moves to another page is in both until each listener has reported the move.
      const entries = [...[...(newer?.entries ?? [])].reverse(), ...older.entries];
      const itemsById = new Map(entries.map(({ id, item }) => [id, item]));
      onData({
        items: [...itemsById.values()].filter((item) => item !== null),
        pendingIds: new Set([...(newer?.pendingIds ?? []), ...older.pendingIds]),
        hasOlder: older.hasMore,
        hasNewer: newer?.hasMore ?? false,
        isLoadingOlder: older.isLoading,
        isLoadingNewer: newer?.isLoading ?? false,
      });
    }

    function startChain(direction: Direction, pageSize: number): PageChain<Item> {
      return startPageChain<Item>({
        pageSize,
        subscribeToPage: (cursor, onPage) =>
          subscribeToQuery(
            query(createPageQuery(options, direction, cursor), limit(pageSize)),
            entrySchema,
            { onData: onPage, onError },
          ),
        onChange: publishPages,
      });
    }

    olderChain = startChain('desc', options.pageSize);
    newerChain = options.anchor && startChain('asc', options.anchor.newerPageSize);
    const chains = [olderChain, newerChain];
    return () => chains.forEach((chain) => chain?.stop());
  }

  return {
    subscribe,
    loadOlder: () => olderChain?.loadNextPage(),
    loadNewer: () => newerChain?.loadNextPage(),
  };
}
